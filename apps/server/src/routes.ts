import { alertRoutes } from './alerts/routes';
import { fileRoutes } from './files/templates';
import { healthRoutes } from './http/health';
import type { Route } from './http/route';
import { importRoutes } from './imports/routes';

// prettier-ignore
export const routes: Route[] = [
  ...alertRoutes,
  ...fileRoutes,
  ...healthRoutes,
  ...importRoutes,
];
