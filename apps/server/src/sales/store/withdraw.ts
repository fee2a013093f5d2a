import { toMoney, type UndoEffect } from '@ffm/models';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../database/schema';
import type { CompanyScope } from '../../http/scope';
import type { Writing } from '../../workers/tasks';
import { sumOf } from '../exact';
import { announceSalesChange } from './announce';
import { bySale, countedClaim, factsOf, loadClaims, onDay, type StoredClaim } from './claims';
import { SalesDay, saveDays } from './days';

/** What counts of one sale with a batch's claims, and without them. */
interface Withdrawal {
  before?: StoredClaim;
  after?: StoredClaim;
  claims: number;
}

async function loadSupply(
  db: Db,
  { networkId }: CompanyScope,
  batchId: string,
): Promise<{ suppliers: number[]; days: SalesDay[] }> {
  const rows = await db
    .selectFrom('sales_suppliers')
    .select(['key', 'day_keys'])
    .where('batch_id', '=', batchId)
    .execute();
  const dayKeys = rows.flatMap((row) => JSON.parse(row.day_keys) as number[]);
  const days = await db
    .selectFrom('sales_days')
    .selectAll()
    .where('network_id', '=', networkId)
    .where('key', 'in', dayKeys)
    .execute();
  return { suppliers: rows.map(({ key }) => key), days: days.map((row) => new SalesDay(row)) };
}

type Identities = SelectQueryBuilder<Tables, 'sales', { identity: string }>;

function identitiesOn(db: Db, networkId: string, day: SalesDay): Identities {
  return db.selectFrom('sales').select('identity').where('network_id', '=', networkId).where(onDay(day.key));
}

async function withdrawalsOf(
  db: Db,
  networkId: string,
  identities: Identities,
  suppliers: number[],
): Promise<Withdrawal[]> {
  const stored = await loadClaims(db, networkId, (where) => where('sales.identity', 'in', identities));
  return bySale(stored).flatMap((claims) => {
    const others = claims.filter((claim) => !suppliers.includes(claim.supplier));
    const own = claims.length - others.length;
    return own === 0 ? [] : { before: countedClaim(claims), after: countedClaim(others), claims: own };
  });
}

export async function withdrawalEffect(db: Db, scope: CompanyScope, batchId: string): Promise<UndoEffect> {
  const { networkId } = scope;
  const { suppliers, days } = await loadSupply(db, scope, batchId);
  const effect = { removed: 0, kept: 0 };
  const restored: StoredClaim[] = [];
  for (const day of days) {
    const ofDay = identitiesOn(db, networkId, day);
    const { supplied } = await ofDay
      .clearSelect()
      .select(({ fn }) => fn.countAll<number>().as('supplied'))
      .where('supplier', 'in', suppliers)
      .executeTakeFirstOrThrow();
    // A sale with one claim simply goes, so only the others are read.
    const contested = ofDay.where((is) => is.or([is('turn', '>', 0), is('cancels', '=', 1)]));
    const withdrawals = await withdrawalsOf(db, networkId, contested, suppliers);
    effect.removed += supplied - sumOf(withdrawals, ({ claims }) => claims);
    for (const { before, after } of withdrawals) {
      if (before) effect[after ? 'kept' : 'removed']++;
      else if (after) restored.push(after);
    }
  }
  return { ...effect, restored: { sales: restored.length, total: toMoney(sumOf(restored, ({ total }) => total)) } };
}

/** Takes back all that a batch said. Its sales go or pass to their next supplier, and what it cancelled comes back. */
export async function withdrawBatch(writing: Writing, scope: CompanyScope, batchId: string): Promise<void> {
  const { tx } = writing;
  const { networkId } = scope;
  const { suppliers, days } = await loadSupply(tx, scope, batchId);
  for (const day of days) {
    const supplied = identitiesOn(tx, networkId, day).where('supplier', 'in', suppliers);
    for (const { before, after, claims } of await withdrawalsOf(tx, networkId, supplied, suppliers)) {
      day.claims -= claims;
      if (before === after) continue;
      if (before) day.count(before.source, factsOf(before), -1);
      if (after) day.count(after.source, factsOf(after), 1);
    }
    await tx
      .deleteFrom('sales')
      .where('network_id', '=', networkId)
      .where(onDay(day.key))
      .where('supplier', 'in', suppliers)
      .execute();
  }
  await tx.deleteFrom('sales_suppliers').where('batch_id', '=', batchId).execute();
  await saveDays(writing, networkId, days);
  await announceSalesChange(writing, scope, days);
}
