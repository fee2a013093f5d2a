import { deliveryStatusSchema, divideRounded, toMoney, type DeliveryFigures, type DeliveryReport } from '@ffm/models';
import type { Db } from '../database/schema';
import type { Filter } from '../http/scope';
import { periodsOf } from '../period-totals';
import { MEASURES, type Measure } from './totals';

function figuresOf(rows: Record<Measure, number>[]): DeliveryFigures {
  const sumOf = (measure: Measure): number => rows.reduce((sum, row) => sum + row[measure], 0);
  const counts = deliveryStatusSchema.options.map((status) => [status, sumOf(status)] as const);
  const timedOrders = sumOf('timed_orders');
  return {
    orders: counts.reduce((sum, [, count]) => sum + count, 0),
    value: toMoney(sumOf('value')),
    statuses: Object.fromEntries(counts) as DeliveryFigures['statuses'],
    averagePrepMinutes: timedOrders === 0 ? null : divideRounded(10 * sumOf('prep_minutes'), timedOrders) / 10,
  };
}

export async function readDeliveryReport(db: Db, filter: Filter): Promise<DeliveryReport> {
  const rows = await db
    .selectFrom('delivery_totals')
    .select('platform')
    .select(({ fn }) => MEASURES.map((measure) => fn.sum<number>(measure).as(measure)))
    .where('network_id', '=', filter.networkId)
    .where('period', 'in', periodsOf(filter))
    .where('company_id', 'in', filter.companyIds)
    .groupBy('platform')
    .orderBy('platform')
    .execute();
  rows.sort((a, b) => b.value - a.value);
  return { ...figuresOf(rows), platforms: rows.map((row) => ({ platform: row.platform, ...figuresOf([row]) })) };
}
