import type { ImportBatch } from '@ffm/models';
import { rememberChoices } from '../files/remembered-choices';
import { ApiError } from '../http/api-error';
import { seesAll, type Scope } from '../http/scope';
import { defineWrite } from '../workers/tasks';
import { findBatch, tallyColumns } from './batches';
import { importerFor } from './importers';
import { unpackPending } from './pending';

interface BatchRequest {
  scope: Scope;
  batchId: string;
}

export const commitBatch = defineWrite(
  'imports.commit',
  async (
    writing,
    { scope, batchId, keepDuplicates }: BatchRequest & { keepDuplicates: boolean },
  ): Promise<ImportBatch> => {
    const { tx } = writing;
    const batch = await findBatch(tx, scope, batchId);
    if (batch.status !== 'previewed') return batch;

    const stored = await tx
      .deleteFrom('import_payloads')
      .where('batch_id', '=', batchId)
      .returning(['company_ids', 'payload'])
      .executeTakeFirstOrThrow();
    const companyIds = JSON.parse(stored.company_ids) as string[];
    if (!seesAll(scope, companyIds)) throw new ApiError('preview_outdated');
    await writing.insertMany(
      'import_batch_companies',
      companyIds.map((companyId) => ({ network_id: scope.networkId, batch_id: batchId, company_id: companyId })),
    );

    const { payload, choices } = unpackPending(stored.payload);
    if (batch.kind !== 'invoice') await rememberChoices(writing, scope, batch.kind, choices);
    const tally = await importerFor(batch.kind).commit(writing, scope, {
      batchId,
      fileName: batch.fileName,
      fileCount: batch.fileCount,
      payload,
      keepDuplicates,
    });
    await tx
      .updateTable('import_batches')
      .set({ status: 'committed', ...tallyColumns(tally) })
      .where('id', '=', batchId)
      .execute();
    writing.publish({ type: 'changed', networkId: scope.networkId, topics: ['imports'], companyIds });
    return { ...batch, ...tally, status: 'committed' };
  },
);

export const undoBatch = defineWrite(
  'imports.undo',
  async (writing, { scope, batchId }: BatchRequest): Promise<ImportBatch> => {
    const { tx } = writing;
    const batch = await findBatch(tx, scope, batchId);
    if (batch.status === 'previewed') throw new ApiError('import_not_committed');
    if (batch.status === 'undone') return batch;

    await importerFor(batch.kind).undo(writing, scope, batchId);
    await tx.updateTable('import_batches').set({ status: 'undone' }).where('id', '=', batchId).execute();
    const companies = await tx
      .selectFrom('import_batch_companies')
      .select('company_id')
      .where('batch_id', '=', batchId)
      .execute();
    const companyIds = companies.map((row) => row.company_id);
    writing.publish({ type: 'changed', networkId: scope.networkId, topics: ['imports'], companyIds });
    return { ...batch, status: 'undone' };
  },
);
