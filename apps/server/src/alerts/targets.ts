import { targetEndpoints, toCentavos, toMoney, type ParsedRequestOf } from '@ffm/models';
import { ApiError } from '../http/api-error';
import { route, type Route } from '../http/route';
import { seesAll, type Scope } from '../http/scope';
import { defineWrite } from '../workers/tasks';
import { requireActiveCompany } from '../companies/active-company';

type TargetChange = ParsedRequestOf<typeof targetEndpoints.set>['body'] & { scope: Scope };

const setTarget = defineWrite('targets.set', async (writing, { scope, companyId, span, amount }: TargetChange) => {
  if (!seesAll(scope, [companyId])) throw new ApiError('not_found');
  const before = await writing.tx
    .deleteFrom('targets')
    .where('company_id', '=', companyId)
    .where('span', '=', span)
    .returning(['amount', 'reached_in'])
    .executeTakeFirst();
  if (amount !== null) {
    await requireActiveCompany(writing.tx, scope, companyId);
    const centavos = toCentavos(amount);
    // A higher amount is a new target, which may be reached in the same period.
    const reached_in = before && centavos <= before.amount ? before.reached_in : null;
    await writing.insertMany('targets', [
      { network_id: scope.networkId, company_id: companyId, span, amount: centavos, reached_in },
    ]);
  }
  writing.publish({ type: 'changed', networkId: scope.networkId, topics: ['targets'], companyIds: [companyId] });
});

export const targetRoutes: Route[] = [
  route(targetEndpoints.list, async ({ db, scope }) => {
    const targets = await db
      .selectFrom('targets')
      .select(['company_id as companyId', 'span', 'amount'])
      .where('company_id', 'in', scope.companyIds)
      .orderBy('company_id')
      .orderBy('span')
      .execute();
    return { items: targets.map((target) => ({ ...target, amount: toMoney(target.amount) })) };
  }),
  route(targetEndpoints.set, ({ run, scope, body }) => run(setTarget, { scope, ...body })),
];
