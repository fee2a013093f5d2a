import type { Centavos } from '@ffm/models';
import type { Db } from '../../database/schema';
import type { CompanyScope } from '../../http/scope';
import { totalOf, type IncomingSale } from '../incoming';
import { entryOf } from '../maps';
import {
  countedClaim,
  FEED_SOURCE,
  FEED_SUPPLIER,
  identityOf,
  loadClaims,
  withIdentity,
  type SaleRow,
  type StoredClaim,
} from './claims';
import { loadDaysOf, type SalesDay } from './days';
import { Twins } from './twins';

/** The sales of one file, or of one request of the feed. */
export interface Offer<Sale extends IncomingSale> {
  source: string;
  sales: Sale[];
  /** Set for cancellations that follow from an earlier supplier's, so that they go when that one is undone. */
  supplier?: number;
}

export type Outcome =
  /** New, and counts. */
  | 'added'
  /** New, but its cancellation came first. */
  | 'void'
  | 'duplicate'
  /** Stored with another total. */
  | 'conflict'
  /** Unmatched, on a day that another source covers. */
  | 'held_back'
  /** A cancellation that takes out a sale. */
  | 'cancels'
  /** A cancellation whose sale has not come. */
  | 'cancels_early'
  /** A cancellation of what is cancelled already, or one with no id. */
  | 'cancels_nothing';

export interface Offered<Sale extends IncomingSale> {
  sale: Sale;
  offer: Offer<Sale>;
  day: SalesDay;
  identity: string;
  total: Centavos;
}

export interface Verdict<Sale extends IncomingSale> extends Offered<Sale> {
  outcome: Outcome;
  /** Where its claim goes. It leaves none if it is turned away, or if its supplier has said the same before. */
  place?: Pick<SaleRow, 'copy' | 'turn'>;
  /** In a conflict. */
  storedTotal?: Centavos;
  /** What a cancellation takes out. */
  cancelled?: StoredClaim;
}

/** The offered sales, and the stored claims on the same identities. */
export interface Comparison<Sale extends IncomingSale> {
  offered: Offered<Sale>[];
  stored: StoredClaim[];
}

export async function loadComparison<Sale extends IncomingSale>(
  db: Db,
  { networkId }: CompanyScope,
  offers: Offer<Sale>[],
): Promise<Comparison<Sale>> {
  const dayOf = await loadDaysOf(
    db,
    networkId,
    offers.flatMap((offer) => offer.sales),
  );
  const offered = offers.flatMap((offer) =>
    offer.sales.map((sale) => {
      const day = dayOf(sale);
      return { sale, offer, day, identity: identityOf(day.key, sale), total: totalOf(sale) };
    }),
  );
  const identities = offered.filter(({ day }) => day.claims > 0).map(({ identity }) => identity);
  return { offered, stored: identities.length > 0 ? await loadClaims(db, networkId, withIdentity(identities)) : [] };
}

interface Claim extends Pick<SaleRow, 'turn' | 'cancels' | 'total'> {
  /** Undefined for the batch that makes the offers, which has no key yet. */
  supplier: number | undefined;
  stored?: StoredClaim;
}

interface KnownSale {
  copy: number;
  second: number | null;
  claims: Claim[];
}

/** Decides, in memory, what each offered sale does. The preview, the commit and the feed all go by it. */
class Judge<Sale extends IncomingSale> {
  private readonly known = new Map<string, KnownSale[]>();
  private readonly coverage = new Map<SalesDay, Map<string, number>>();
  private readonly unmatched = new Map<Offer<Sale>, Map<string, Twins<KnownSale>>>();

  constructor(
    stored: StoredClaim[],
    private readonly isFeed: boolean,
    private readonly keepDuplicates: boolean,
  ) {
    for (const claim of stored) {
      const { identity, copy, turn, cancels, total } = claim;
      const copies = entryOf(this.known, identity, () => []);
      if (copies.at(-1)?.copy !== copy) copies.push({ copy, second: claim.second, claims: [] });
      copies.at(-1)?.claims.push({ turn, cancels, total, supplier: claim.supplier, stored: claim });
    }
  }

  cancel(verdict: Verdict<Sale>): void {
    if (verdict.sale.externalId === null && !verdict.sale.cancelsTwin) return;
    const known = this.match(verdict) ?? this.open(verdict);
    verdict.cancelled = countedClaim(known.claims)?.stored;
    if (verdict.cancelled) {
      verdict.outcome = 'cancels';
      this.cover(verdict.day, verdict.cancelled.source, -1);
    } else if (known.claims.length === 0) verdict.outcome = 'cancels_early';
    this.claim(known, verdict);
  }

  supply(verdict: Verdict<Sale>): void {
    const known = this.match(verdict);
    if (!known) return this.add(verdict);
    const version = known.claims.find((claim) => !claim.cancels);
    if (!version) verdict.outcome = 'void';
    else if (version.total === verdict.total) verdict.outcome = 'duplicate';
    else Object.assign(verdict, { outcome: 'conflict', storedTotal: version.total });
    // The feed's request was acknowledged, so its version must outlive the file that it differs from.
    if (verdict.outcome !== 'conflict' || this.isFeed) this.claim(known, verdict);
  }

  private match({ sale, offer, identity }: Verdict<Sale>): KnownSale | undefined {
    if (sale.externalId !== null) return this.known.get(identity)?.[0];
    if (this.keepDuplicates) return undefined;
    const unmatched = entryOf(this.unmatched, offer, () => new Map<string, Twins<KnownSale>>());
    return entryOf(unmatched, identity, () => new Twins(this.known.get(identity) ?? [])).take(sale.secondOfDay);
  }

  private add(verdict: Verdict<Sale>): void {
    const { day, offer } = verdict;
    if (!this.isFeed && !this.keepDuplicates && this.isCoveredByOther(day, offer.source)) {
      verdict.outcome = 'held_back';
      return;
    }
    verdict.outcome = 'added';
    this.cover(day, offer.source, 1);
    this.claim(this.open(verdict), verdict);
  }

  private open({ identity, sale }: Verdict<Sale>): KnownSale {
    const copies = this.known.get(identity);
    const known = { copy: (copies?.at(-1)?.copy ?? -1) + 1, second: sale.secondOfDay, claims: [] };
    if (copies) copies.push(known);
    else this.known.set(identity, [known]);
    return known;
  }

  private claim(known: KnownSale, verdict: Verdict<Sale>): void {
    const { copy, claims } = known;
    const cancels = verdict.sale.cancelled ? 1 : 0;
    const supplier = verdict.offer.supplier ?? (this.isFeed ? FEED_SUPPLIER : undefined);
    if (claims.some((claim) => claim.supplier === supplier && claim.cancels === cancels)) return;
    const turn = (claims.at(-1)?.turn ?? -1) + 1;
    const claim: Claim = { turn, cancels, total: verdict.total, supplier };
    // A push reserves room for many, and nearly every sale has one claim.
    if (claims.length === 0) known.claims = [claim];
    else claims.push(claim);
    verdict.place = { copy, turn };
  }

  private recordsBySource(day: SalesDay): Map<string, number> {
    return entryOf(this.coverage, day, () => new Map(day.sources.map(([source, records]) => [source, records])));
  }

  private cover(day: SalesDay, source: string, records: number): void {
    const bySource = this.recordsBySource(day);
    bySource.set(source, (bySource.get(source) ?? 0) + records);
  }

  private isCoveredByOther(day: SalesDay, source: string): boolean {
    for (const [other, records] of this.recordsBySource(day)) if (other !== source && records > 0) return true;
    return false;
  }
}

/** A verdict for each offered sale, in their order. Changes nothing. */
export function judge<Sale extends IncomingSale>(
  { offered, stored }: Comparison<Sale>,
  keepDuplicates: boolean,
): Verdict<Sale>[] {
  const court = new Judge<Sale>(stored, offered[0]?.offer.source === FEED_SOURCE, keepDuplicates);
  const verdicts = offered.map(({ sale, offer, day, identity, total }): Verdict<Sale> => ({
    sale,
    offer,
    day,
    identity,
    total,
    outcome: 'cancels_nothing',
    place: undefined,
  }));
  // Cancellations go first, so that the order of the files never matters.
  for (const verdict of verdicts) if (verdict.sale.cancelled) court.cancel(verdict);
  for (const verdict of verdicts) if (!verdict.sale.cancelled) court.supply(verdict);
  return verdicts;
}
