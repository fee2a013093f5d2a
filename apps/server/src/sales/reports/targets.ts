import {
  groupBy,
  monthOf,
  toMoney,
  type DateRange,
  type LocalDate,
  type TargetProgress,
  type TargetSpan,
} from '@ffm/models';
import type { Db } from '../../database/schema';
import type { DailySales } from '../rollups/daily-sales';
import type { ReportedCompany } from './companies';
import { shareOf } from './figures';

export function targetRanges(date: LocalDate): Record<TargetSpan, DateRange> {
  return { day: { from: date, to: date }, month: { from: monthOf(date).from, to: date } };
}

export async function targetProgress(
  db: Db,
  companies: ReportedCompany[],
  sales: DailySales,
  ranges: Record<TargetSpan, DateRange>,
): Promise<TargetProgress[]> {
  const active = companies.filter((company) => company.active);
  const targets = await db
    .selectFrom('targets')
    .select(['company_id', 'span', 'amount'])
    .where(
      'company_id',
      'in',
      active.map(({ id }) => id),
    )
    .orderBy('span')
    .execute();
  if (targets.length === 0) return [];

  const byCompany = groupBy(targets, (target) => target.company_id);
  const sold = { day: sales.byCompany(ranges.day), month: sales.byCompany(ranges.month) };
  return active.flatMap(({ id, name }) =>
    (byCompany.get(id) ?? []).map(({ span, amount }) => {
      const total = sold[span].get(id)?.total ?? 0;
      const { from, to } = ranges[span];
      return {
        companyId: id,
        name,
        span,
        from,
        to,
        amount: toMoney(amount),
        total: toMoney(total),
        progress: shareOf(total, amount),
      };
    }),
  );
}
