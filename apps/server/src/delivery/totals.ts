import { deliveryStatusSchema } from '@ffm/models';
import type { Db, Tables } from '../database/schema';
import { PeriodTotals } from '../period-totals';

export type OrderRow = Tables['delivery_orders'];

export const MEASURES = [
  ...deliveryStatusSchema.options,
  'value' as const,
  'timed_orders' as const,
  'prep_minutes' as const,
];
export type Measure = (typeof MEASURES)[number];

type Totals = PeriodTotals<Pick<OrderRow, 'network_id' | 'platform' | 'company_id'>, Measure>;

export function totalsOf(added: OrderRow[], removed: OrderRow[] = []): Totals {
  const totals: Totals = new PeriodTotals(['platform', 'company_id'], MEASURES);
  function count(
    { network_id, platform, company_id, date, status, value, prep_minutes }: OrderRow,
    sign: 1 | -1,
  ): void {
    const amounts = {
      [status]: 1,
      value: status === 'cancelled' ? 0 : value,
      timed_orders: prep_minutes === null ? 0 : 1,
      prep_minutes: prep_minutes ?? 0,
    };
    totals.add({ network_id, platform, company_id }, date, amounts, sign);
  }
  for (const order of added) count(order, 1);
  for (const order of removed) count(order, -1);
  return totals;
}

/** Recomputes the totals from the orders, a company at a time, and describes each difference. */
export async function verifyDeliveryTotals(db: Db): Promise<string[]> {
  const faults: string[] = [];
  for (const company of await db.selectFrom('companies').select(['network_id', 'id as company_id']).execute()) {
    const orders = await db
      .selectFrom('delivery_orders')
      .selectAll()
      .where((is) => is.and(company))
      .execute();
    const stored = await db
      .selectFrom('delivery_totals')
      .selectAll()
      .where((is) => is.and(company))
      .execute();
    for (const period of totalsOf(orders).periodsDifferingFrom(stored)) {
      faults.push(`The delivery totals of company ${company.company_id} differ from its orders in ${period}`);
    }
  }
  return faults;
}
