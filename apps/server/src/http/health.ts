import { healthEndpoint } from '@ffm/models';
import { route, type Route } from './route';

export const healthRoutes: Route[] = [
  route(healthEndpoint, async ({ db, settings }) => {
    await db.selectFrom('networks').select('id').limit(1).execute();
    return { status: 'ok' as const, isDemo: settings.isDemo };
  }),
];
