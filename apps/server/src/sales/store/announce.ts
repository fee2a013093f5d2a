import { raiseTargetsReached, type SalesTotals } from '../../alerts/raise';
import type { CompanyScope } from '../../http/scope';
import type { Writing } from '../../workers/tasks';
import { distinct } from '../maps';
import { DailySales } from '../rollups/daily-sales';
import type { SalesDay } from './days';

/** Tells open screens, and checks the targets, once the days are saved. */
export async function announceSalesChange(
  writing: Writing,
  scope: CompanyScope,
  days: SalesDay[],
  batchId?: string,
): Promise<void> {
  const changed = days.filter((day) => day.change);
  if (changed.length === 0) return;
  const companyIds = distinct(changed, (day) => day.companyId);
  writing.publish({ type: 'changed', networkId: scope.networkId, topics: ['sales'], companyIds });

  const totalsOf: SalesTotals = async (ids, period) => {
    const tallies = (await DailySales.load(writing.tx, ids, [period])).byCompany(period);
    return new Map([...tallies].map(([id, { total }]) => [id, total]));
  };
  await raiseTargetsReached(writing, scope, { days: changed.filter((day) => day.gain > 0), totalsOf, batchId });
}
