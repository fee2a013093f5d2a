import { groupBy, type UndoEffect } from '@ffm/models';
import type { Db, Tables } from '../database/schema';
import type { CompanyScope } from '../http/scope';
import type { Writing } from '../workers/tasks';
import { changeEntries, type EntryRow } from './totals';

/** A batch's entries that go with it, and for each of the others the claim of the batch that inherits it. */
async function planUndo(
  db: Db,
  { networkId }: CompanyScope,
  batchId: string,
): Promise<{ removed: EntryRow[]; heirs: Tables['ledger_claims'][] }> {
  const entries = await db
    .selectFrom('ledger_entries')
    .selectAll()
    .where('network_id', '=', networkId)
    .where('batch_id', '=', batchId)
    .execute();
  const claims = await db
    .selectFrom('ledger_claims')
    .selectAll()
    .where(
      'entry_id',
      'in',
      entries.map(({ id }) => id),
    )
    .execute();
  const heirs = new Map(claims.map((claim) => [claim.entry_id, claim]));
  return { removed: entries.filter(({ id }) => !heirs.has(id)), heirs: [...heirs.values()] };
}

/** Counts in the database, from the claims' side: a batch has thousands of entries, and seldom any claim on them. */
export async function countUndoEffect(db: Db, { networkId }: CompanyScope, batchId: string): Promise<UndoEffect> {
  const ofBatch = db.selectFrom('ledger_entries').where('network_id', '=', networkId).where('batch_id', '=', batchId);
  const claimed = db
    .selectFrom('ledger_claims')
    .select('entry_id')
    .where('batch_id', 'in', db.selectFrom('import_batches').select('id').where('network_id', '=', networkId));
  const count = db.fn.countAll<number>().as('entries');
  const all = await ofBatch.select(count).executeTakeFirstOrThrow();
  const kept = await ofBatch.select(count).where('id', 'in', claimed).executeTakeFirstOrThrow();
  return { removed: all.entries - kept.entries, kept: kept.entries };
}

export async function undoLedgerBatch(writing: Writing, scope: CompanyScope, batchId: string): Promise<void> {
  const { tx } = writing;
  const { removed, heirs } = await planUndo(tx, scope, batchId);
  await changeEntries(writing, scope.networkId, { remove: removed });
  await tx.deleteFrom('ledger_claims').where('batch_id', '=', batchId).execute();

  for (const claims of groupBy(heirs, (claim) => `${claim.batch_id} ${claim.source}`).values()) {
    const [{ batch_id, source }] = claims;
    const ids = claims.map((claim) => claim.entry_id);
    await tx
      .updateTable('ledger_entries')
      .set({ batch_id, source })
      .where('network_id', '=', scope.networkId)
      .where('id', 'in', ids)
      .execute();
    await tx.deleteFrom('ledger_claims').where('batch_id', '=', batch_id).where('entry_id', 'in', ids).execute();
  }
}
