import { companyNameOf, MAX_MIXED_SOURCE_DAYS, toMoney, type MixedSourceDay, type SalesSourceKind } from '@ffm/models';
import { sql } from 'kysely';
import type { Db } from '../database/schema';
import { NFCE_SOURCE } from '../files/readings';
import type { CompanyScope } from '../http/scope';
import { FEED_SOURCE } from './store/claims';
import type { SourceTally } from './store/days';

function kindOf(source: string): SalesSourceKind {
  if (source === FEED_SOURCE) return 'feed';
  return source === NFCE_SOURCE ? 'nfce' : 'file';
}

export async function listMixedSourceDays(
  db: Db,
  scope: CompanyScope,
): Promise<{ items: MixedSourceDay[]; count: number }> {
  // The literal lets both engines use the partial index.
  const mixed = db
    .selectFrom('sales_days')
    .where('company_id', 'in', scope.companyIds)
    .where('source_count', '>', sql.lit(1));
  const { count } = await mixed.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow();
  if (count === 0) return { items: [], count };
  const days = await mixed
    .innerJoin('companies', 'companies.id', 'sales_days.company_id')
    .select(['company_id as companyId', 'legal_name as legalName', 'trade_name as tradeName', 'date', 'sources'])
    .orderBy('date', 'desc')
    .orderBy('legal_name')
    .limit(MAX_MIXED_SOURCE_DAYS)
    .execute();
  const items = days.map((day) => ({
    companyId: day.companyId,
    companyName: companyNameOf(day),
    date: day.date,
    sources: (JSON.parse(day.sources) as SourceTally[]).map(([source, sales, total]) => ({
      kind: kindOf(source),
      sales,
      total: toMoney(total),
    })),
  }));
  return { items, count };
}
