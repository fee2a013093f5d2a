import { notificationEndpoints } from '@ffm/models';
import { ApiError, orNotFound } from '../http/api-error';
import { route, type Route } from '../http/route';
import type { Scope } from '../http/scope';
import { defineWrite, type Writing } from '../workers/tasks';
import { listAlerts } from './describe';
import type { AlertFacts } from './facts';
import { newestPosition } from './inbox-queries';
import { storeAlerts, type NewAlert } from './store';

const SCRIPT: AlertFacts['type'][] = ['delivery_cancelled', 'invoice_received', 'sales_target_reached'];

/** The newest real alert of a type about the user's companies, so that what the script says agrees with the data. */
async function newestOfType({ tx }: Writing, scope: Scope, type: AlertFacts['type']): Promise<NewAlert[]> {
  if (scope.companyIds.length === 0) return [];
  const found = await tx
    .selectFrom('alerts')
    .innerJoin('alert_companies', 'alert_companies.alert_id', 'alerts.id')
    .select(['facts', 'batch_id', 'company_id as companyId', 'count', 'total'])
    .where('company_id', 'in', scope.companyIds)
    .where('facts', 'like', `%"type":"${type}"%`)
    .orderBy('alerts.created_at', 'desc')
    .limit(1)
    .execute();
  return found.map(({ facts, batch_id, ...figures }) => ({
    facts: JSON.parse(facts) as AlertFacts,
    figures: [figures],
    batchId: batch_id ?? undefined,
    isFor: (reader) => reader === scope.userId,
  }));
}

const playStep = defineWrite('alerts.playScript', async (writing, { scope, step }: { scope: Scope; step: number }) => {
  const { userId, networkId } = scope;
  const before = await newestPosition(writing.tx, userId);
  await storeAlerts(writing, networkId, await newestOfType(writing, scope, orNotFound(SCRIPT[step])));
  const rows = await writing.tx
    .selectFrom('notifications')
    .selectAll()
    .where('user_id', '=', userId)
    .where('position', '>', before)
    .execute();
  return { items: await listAlerts(writing.tx, rows) };
});

/** Where the app's scripted gateway writes. Only the demo has it: a real inbox holds only real events. */
export const scriptRoutes: Route[] = [
  route(notificationEndpoints.playScript, ({ run, settings, scope, body }) => {
    if (!settings.isDemo) throw new ApiError('not_found');
    return run(playStep, { scope, step: body.step });
  }),
];
