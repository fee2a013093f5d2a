import { alertRoutes } from './alerts/routes';
import { healthRoutes } from './http/health';
import type { Route } from './http/route';
import { importRoutes } from './imports/routes';

// prettier-ignore
export const routes: Route[] = [
  ...alertRoutes,
  ...healthRoutes,
  ...importRoutes,
];
