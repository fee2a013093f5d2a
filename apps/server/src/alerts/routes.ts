import type { Route } from '../http/route';
import { deviceRoutes } from './devices';
import { feedKeyRoutes } from './feed-keys';
import { inboxRoutes } from './inbox';
import { preferenceRoutes } from './preferences';
import { scriptRoutes } from './script';
import { targetRoutes } from './targets';

export const alertRoutes: Route[] = [
  ...deviceRoutes,
  ...feedKeyRoutes,
  ...inboxRoutes,
  ...preferenceRoutes,
  ...scriptRoutes,
  ...targetRoutes,
];
