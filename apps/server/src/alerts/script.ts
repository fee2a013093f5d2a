import { monthOf, notificationEndpoints, type LocalDate } from '@ffm/models';
import { ApiError, orNotFound } from '../http/api-error';
import { route, type Route } from '../http/route';
import type { Scope } from '../http/scope';
import { localTimeOf } from '../local-time';
import { defineWrite } from '../workers/tasks';
import { listAlerts } from './describe';
import { newestPosition } from './inbox-queries';
import { storeAlerts, type NewAlert } from './store';

function scriptFor(companyId: string, today: LocalDate): NewAlert[] {
  const period = { from: today, to: today };
  return [
    {
      facts: { type: 'delivery_cancelled', platform: 'iFood', externalId: '4821', period },
      figures: [{ companyId, count: 1, total: 6790 }],
    },
    {
      facts: { type: 'invoice_received', invoice: null, period: monthOf(today) },
      figures: [{ companyId, count: 3, total: 841_250 }],
    },
    {
      facts: { type: 'sales_target_reached', span: 'day', target: 150_000, period },
      figures: [{ companyId, count: 1, total: 152_340 }],
    },
  ];
}

const playStep = defineWrite('alerts.playScript', async (writing, { scope, step }: { scope: Scope; step: number }) => {
  const { userId, networkId, companyIds, timeZone } = scope;
  const script = scriptFor(orNotFound(companyIds[step % companyIds.length]), localTimeOf(writing.now, timeZone).date);
  const before = await newestPosition(writing.tx, userId);
  await storeAlerts(writing, networkId, [{ ...orNotFound(script[step]), isFor: (reader) => reader === userId }]);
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
