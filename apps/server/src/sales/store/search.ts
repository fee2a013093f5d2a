import { groupBy, type DateRange, type LocalDate } from '@ffm/models';
import type { Db } from '../../database/schema';
import { distinct } from '../maps';
import { identityOfNumber, loadClaims, withIdentity, type StoredClaim } from './claims';

const SEARCHES_AT_ONCE = 1000;

/** A sale or refund whose day is not known. */
export interface Search extends DateRange {
  companyId: string;
  /** From `numberOf`. */
  number: string;
  isRefund: boolean;
}

export interface DatedClaim extends StoredClaim {
  date: LocalDate;
}

/** The claims that each search finds, in the order of the searches. */
export async function searchClaims(db: Db, networkId: string, searches: Search[]): Promise<DatedClaim[][]> {
  if (searches.length === 0) return [];
  const edges = [...distinct(searches, ({ from }) => from), ...distinct(searches, ({ to }) => to)].sort();
  const days = await db
    .selectFrom('sales_days')
    .select(['company_id', 'date', 'key'])
    .where(
      'company_id',
      'in',
      distinct(searches, ({ companyId }) => companyId),
    )
    .where((is) => is.between('date', edges[0] ?? '', edges.at(-1) ?? ''))
    .execute();
  const daysByCompany = groupBy(days, (day) => day.company_id);
  const found: DatedClaim[][] = [];
  for (let start = 0; start < searches.length; start += SEARCHES_AT_ONCE) {
    const places = searches
      .slice(start, start + SEARCHES_AT_ONCE)
      .map(({ companyId, from, to, number, isRefund }) =>
        (daysByCompany.get(companyId) ?? [])
          .filter(({ date }) => date >= from && date <= to)
          .map(({ date, key }) => ({ date, identity: identityOfNumber(key, number, isRefund) })),
      );
    const identities = distinct(places.flat(), ({ identity }) => identity);
    const claims = identities.length > 0 ? await loadClaims(db, networkId, withIdentity(identities)) : [];
    const byIdentity = groupBy(claims, ({ identity }) => identity);
    for (const ofSearch of places) {
      found.push(
        ofSearch.flatMap(({ date, identity }) => byIdentity.get(identity)?.map((claim) => ({ ...claim, date })) ?? []),
      );
    }
  }
  return found;
}
