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

/**
 * Takes the user's newest alert of a type out of their inbox, to be told again. So the script agrees with the data,
 * and no alert is listed twice however often it plays.
 */
async function takeNewest({ tx }: Writing, scope: Scope, type: AlertFacts['type']): Promise<NewAlert[]> {
  if (scope.companyIds.length === 0) return [];
  const found = await tx
    .selectFrom('notifications')
    .innerJoin('alerts', 'alerts.id', 'notifications.alert_id')
    .innerJoin('alert_companies', 'alert_companies.alert_id', 'alerts.id')
    .select(['position', 'facts', 'batch_id', 'company_id as companyId', 'count', 'total'])
    .where('user_id', '=', scope.userId)
    .where('company_id', 'in', scope.companyIds)
    .where('facts', 'like', `%"type":"${type}"%`)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!found) return [];
  const { position, facts, batch_id, ...figures } = found;
  await tx.deleteFrom('notifications').where('user_id', '=', scope.userId).where('position', '=', position).execute();
  return [
    {
      facts: JSON.parse(facts) as AlertFacts,
      figures: [figures],
      batchId: batch_id ?? undefined,
      isFor: (reader) => reader === scope.userId,
    },
  ];
}

const playStep = defineWrite('alerts.playScript', async (writing, { scope, step }: { scope: Scope; step: number }) => {
  const { userId, networkId } = scope;
  const before = await newestPosition(writing.tx, userId);
  await storeAlerts(writing, networkId, await takeNewest(writing, scope, orNotFound(SCRIPT[step])));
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
