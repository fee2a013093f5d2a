import type { Dashboard, SilentUnit } from '@ffm/models';
import type { Db } from '../../database/schema';
import type { Filter } from '../../http/scope';
import type { ReportedCompany } from './companies';

function clockTime(second: number): string {
  return new Date(second * 1000).toISOString().slice(11, 16);
}

async function lastSales(db: Db, companyIds: string[], { to }: Filter): Promise<Map<string, SilentUnit['lastSale']>> {
  if (companyIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('companies')
    .select('id')
    .select(({ selectFrom }) => {
      const latestDay = selectFrom('sales_days')
        .whereRef('company_id', '=', 'companies.id')
        .where('date', '<=', to)
        .where('records', '>', 0)
        .orderBy('date', 'desc')
        .limit(1);
      return [latestDay.select('date').as('date'), latestDay.select('last_second').as('second')];
    })
    .where('id', 'in', companyIds)
    .execute();
  return new Map(
    rows.map(({ id, date, second }) => [
      id,
      date === null ? null : { date, time: second === null ? null : clockTime(second) },
    ]),
  );
}

export async function unitsOf(
  db: Db,
  filter: Filter,
  companies: ReportedCompany[],
  hasReported: (companyId: string) => boolean,
): Promise<Dashboard['units']> {
  const expected = companies.filter(({ active }) => active);
  const silent = expected.filter(({ id }) => !hasReported(id));
  const last = await lastSales(
    db,
    silent.map(({ id }) => id),
    filter,
  );
  return {
    expected: expected.length,
    reported: expected.length - silent.length,
    silent: silent.map(({ id, name }) => ({ companyId: id, name, lastSale: last.get(id) ?? null })),
  };
}

export async function hasAnySale(db: Db, { companyIds }: Filter): Promise<boolean> {
  const query = db
    .selectFrom('sales_days')
    .select('key')
    .where('company_id', 'in', companyIds)
    .where('records', '>', 0);
  return (await query.limit(1).executeTakeFirst()) !== undefined;
}
