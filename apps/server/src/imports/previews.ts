import { MAX_LISTED_PROBLEMS, type ImportBatch, type ImportKind, type ImportPreview } from '@ffm/models';
import { ApiError } from '../http/api-error';
import { seesAll, type Scope } from '../http/scope';
import { newId } from '../ids';
import { defineRead, defineWrite, type RunTask } from '../workers/tasks';
import { findBatch, tallyColumns } from './batches';
import type { Inspection, Upload } from './importer';
import { importerFor } from './importers';
import { packPending } from './pending';

const PREVIEW_LIFETIME_MS = 2 * 60 * 60 * 1000;
const MAX_OPEN_PREVIEWS = 20;

const inspectUpload = defineRead(
  'imports.inspect',
  async (db, { scope, upload }: { scope: Scope; upload: Upload }): Promise<Inspection<Uint8Array>> => {
    const { findings, payload, ...rest } = await importerFor(upload.kind).inspect(db, scope, upload);
    const [errors, warnings] = [
      findings.errors.slice(0, MAX_LISTED_PROBLEMS),
      findings.warnings.slice(0, MAX_LISTED_PROBLEMS),
    ];
    const choices = (upload.choices ?? []).filter(({ signature }) =>
      findings.tables?.some((table) => table.signature === signature),
    );
    return { ...rest, findings: { ...findings, errors, warnings }, payload: packPending({ payload, choices }) };
  },
);

interface NewPreview extends Omit<Inspection<Uint8Array>, 'findings'> {
  scope: Scope;
  kind: ImportKind;
  fileName: string;
  fileCount: number;
}

const savePreview = defineWrite(
  'imports.savePreview',
  async ({ tx, now }, preview: NewPreview): Promise<ImportBatch> => {
    const { scope } = preview;
    const open = await tx
      .selectFrom('import_payloads')
      .innerJoin('import_batches', 'import_batches.id', 'import_payloads.batch_id')
      .select('batch_id')
      .where('import_payloads.network_id', '=', scope.networkId)
      .where('created_by', '=', scope.userId)
      .orderBy('created_at', 'desc')
      .execute();
    const surplus = open.slice(MAX_OPEN_PREVIEWS - 1).map((row) => row.batch_id);
    if (surplus.length > 0) await tx.deleteFrom('import_batches').where('id', 'in', surplus).execute();

    const id = newId();
    await tx
      .insertInto('import_batches')
      .values({
        id,
        network_id: scope.networkId,
        kind: preview.kind,
        file_name: preview.fileName,
        file_count: preview.fileCount,
        status: 'previewed',
        created_by: scope.userId,
        created_at: now,
        ...tallyColumns(preview.tally),
      })
      .execute();
    await tx
      .insertInto('import_payloads')
      .values({
        batch_id: id,
        network_id: scope.networkId,
        company_ids: JSON.stringify(preview.companyIds),
        payload: preview.payload,
      })
      .execute();
    return findBatch(tx, scope, id);
  },
);

export async function previewUpload(run: RunTask, scope: Scope, upload: Upload): Promise<ImportPreview> {
  const [first] = upload.files;
  if (!first) throw new ApiError('no_file');
  if (upload.companyId && !seesAll(scope, [upload.companyId])) throw new ApiError('not_found');
  const handOver = upload.files.map(({ bytes }) => bytes);
  const { findings, ...inspection } = await run(inspectUpload, { scope, upload }, { handOver });
  const described = { kind: upload.kind, fileName: first.name, fileCount: upload.files.length };
  const batch = await run(savePreview, { scope, ...described, ...inspection }, { handOver: [inspection.payload] });
  return { ...batch, ...findings };
}

export const dropStalePreviews = defineWrite('imports.dropStalePreviews', async ({ tx, now }, _input: object) => {
  await tx
    .deleteFrom('import_batches')
    .where('id', 'in', tx.selectFrom('import_payloads').select('batch_id'))
    .where('status', '=', 'previewed')
    .where('created_at', '<', now - PREVIEW_LIFETIME_MS)
    .execute();
});
