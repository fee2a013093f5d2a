import type { Route } from '../http/route';
import { feedKeyRoutes } from './feed-keys';
import { targetRoutes } from './targets';

export const alertRoutes: Route[] = [...feedKeyRoutes, ...targetRoutes];
