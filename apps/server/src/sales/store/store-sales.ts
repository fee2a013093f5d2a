import { groupBy } from '@ffm/models';
import { ApiError } from '../../http/api-error';
import { seesAll, type CompanyScope } from '../../http/scope';
import type { Writing } from '../../workers/tasks';
import type { IncomingSale } from '../incoming';
import { distinct, knownEntry } from '../maps';
import { NO_TERMINAL } from '../rollups/layout';
import { announceSalesChange } from './announce';
import { factsOf, FEED_SOURCE, FEED_SUPPLIER, type SaleFacts, type SaleRow } from './claims';
import { judge, loadComparison, type Offer, type Verdict } from './compare';
import { saveDays } from './days';
import { nextKey } from './keys';
import { registerLabels } from './labels';

export interface Storing<Sale extends IncomingSale> {
  offers: Offer<Sale>[];
  /** Left out by the feed. */
  batch?: { id: string; keepDuplicates: boolean };
}

type AnyVerdict = Verdict<IncomingSale>;

const CANCELLATION: SaleFacts = { terminal: NO_TERMINAL, second: null, delivery: 0, total: 0, parts: [], items: [] };

/** The one way in for sales: compares them with what is stored, saves what is new, and keeps the rollups. */
export async function storeSales<Sale extends IncomingSale>(
  writing: Writing,
  scope: CompanyScope,
  { offers, batch }: Storing<Sale>,
): Promise<Verdict<Sale>[]> {
  const { networkId } = scope;
  const verdicts = judge(await loadComparison(writing.tx, scope, offers), batch?.keepDuplicates ?? false);
  const claiming = verdicts.filter((verdict) => verdict.place);
  if (claiming.length === 0) return verdicts;

  const liveSales = claiming.map(({ sale }) => sale).filter((sale) => !sale.cancelled);
  const toFacts = await registerLabels(writing, networkId, liveSales, await admitCompanies(writing, scope, claiming));
  await extendSuppliers(writing, networkId, claiming);
  const suppliers = batch
    ? await registerSuppliers(writing, networkId, batch.id, claiming)
    : new Map([[FEED_SOURCE, FEED_SUPPLIER]]);

  const rows: SaleRow[] = [];
  for (const { sale, offer, day, identity, total, outcome, place, cancelled } of claiming) {
    if (!place) continue;
    const facts = sale.cancelled ? { ...CANCELLATION, total } : toFacts(sale);
    if (outcome === 'added') day.count(offer.source, facts, 1);
    if (cancelled) day.count(cancelled.source, factsOf(cancelled), -1);
    day.claims++;
    rows.push({
      network_id: networkId,
      identity,
      copy: place.copy,
      turn: place.turn,
      supplier: offer.supplier ?? knownEntry(suppliers, offer.source),
      cancels: sale.cancelled ? 1 : 0,
      terminal: facts.terminal,
      second: facts.second,
      delivery: facts.delivery,
      total: facts.total,
      parts: JSON.stringify(facts.parts),
      items: facts.items.length > 0 ? JSON.stringify(facts.items) : '[]',
    });
  }
  await writing.insertMany('sales', rows);

  const days = distinct(claiming, ({ day }) => day);
  await saveDays(writing, networkId, days);
  await announceSalesChange(writing, scope, days, batch?.id);
  return verdicts;
}

/** Refuses new sales of a deactivated company, and answers each company's own segment. */
async function admitCompanies(
  { tx }: Writing,
  scope: CompanyScope,
  verdicts: AnyVerdict[],
): Promise<Map<string, string>> {
  const ids = distinct(verdicts, ({ day }) => day.companyId);
  const companies = await tx
    .selectFrom('companies')
    .select(['id', 'segment', 'active'])
    .where('id', 'in', ids)
    .execute();
  if (companies.length < ids.length || !seesAll(scope, ids)) throw new ApiError('not_found');
  const inactive = new Set(companies.filter(({ active }) => !active).map(({ id }) => id));
  if (verdicts.some(({ outcome, day }) => outcome === 'added' && inactive.has(day.companyId))) {
    throw new ApiError('company_inactive');
  }
  return new Map(companies.map(({ id, segment }) => [id, segment]));
}

async function registerSuppliers(
  writing: Writing,
  networkId: string,
  batchId: string,
  verdicts: AnyVerdict[],
): Promise<Map<string, number>> {
  const own = verdicts.filter(({ offer }) => offer.supplier === undefined);
  const firstKey = await nextKey(writing.tx, 'sales_suppliers', networkId);
  const rows = [...groupBy(own, ({ offer }) => offer.source)].map(([source, ofSource], index) => ({
    network_id: networkId,
    key: firstKey + index,
    batch_id: batchId,
    source,
    day_keys: JSON.stringify(distinct(ofSource, ({ day }) => day.key)),
  }));
  await writing.insertMany('sales_suppliers', rows);
  return new Map(rows.map(({ source, key }) => [source, key]));
}

/** An undo finds a supplier's claims by its days, so a claim left in an earlier supplier's name adds its day there. */
async function extendSuppliers({ tx }: Writing, networkId: string, verdicts: AnyVerdict[]): Promise<void> {
  const inherited = groupBy(
    verdicts.filter(({ offer }) => offer.supplier !== undefined),
    ({ offer }) => offer.supplier ?? FEED_SUPPLIER,
  );
  for (const [key, ofSupplier] of inherited) {
    if (key === FEED_SUPPLIER) continue;
    const stored = await tx
      .selectFrom('sales_suppliers')
      .select('day_keys')
      .where('network_id', '=', networkId)
      .where('key', '=', key)
      .executeTakeFirstOrThrow();
    const dayKeys = new Set([...(JSON.parse(stored.day_keys) as number[]), ...ofSupplier.map(({ day }) => day.key)]);
    await tx
      .updateTable('sales_suppliers')
      .set({ day_keys: JSON.stringify([...dayKeys]) })
      .where('network_id', '=', networkId)
      .where('key', '=', key)
      .execute();
  }
}
