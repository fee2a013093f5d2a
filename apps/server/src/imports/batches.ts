import { toCentavos, toMoney, type ImportBatch, type ImportTally } from '@ffm/models';
import type { Db, Tables } from '../database/schema';
import { orNotFound } from '../http/api-error';
import { pageOf, readCursor } from '../http/paging';
import type { Scope } from '../http/scope';
import { toInstant } from '../local-time';

type BatchRow = Tables['import_batches'];
type TallyColumns = Pick<
  BatchRow,
  `rows_${'ok' | 'failed' | 'duplicate' | 'ignored'}` | 'total' | 'first_date' | 'last_date'
>;

export function tallyColumns(tally: ImportTally): TallyColumns {
  return {
    rows_ok: tally.rowsOk,
    rows_failed: tally.rowsFailed,
    rows_duplicate: tally.rowsDuplicate,
    rows_ignored: tally.rowsIgnored,
    total: toCentavos(tally.total),
    first_date: tally.period?.from ?? null,
    last_date: tally.period?.to ?? null,
  };
}

function toBatch(row: BatchRow & { display_name: string | null }): ImportBatch {
  return {
    id: row.id,
    kind: row.kind,
    fileName: row.file_name,
    fileCount: row.file_count,
    status: row.status,
    rowsOk: row.rows_ok,
    rowsFailed: row.rows_failed,
    rowsDuplicate: row.rows_duplicate,
    rowsIgnored: row.rows_ignored,
    total: toMoney(row.total),
    period: row.first_date && row.last_date ? { from: row.first_date, to: row.last_date } : null,
    createdBy: row.display_name,
    createdAt: toInstant(row.created_at),
  };
}

/** A preview is its uploader's alone. Any other batch shows to those who see all of its companies. */
function visibleBatches(db: Db, scope: Scope) {
  return db
    .selectFrom('import_batches as batch')
    .leftJoin('users', 'users.id', 'batch.created_by')
    .selectAll('batch')
    .select('users.display_name')
    .where('batch.network_id', '=', scope.networkId)
    .where((is) => is('batch.status', '!=', 'previewed').or('batch.created_by', '=', scope.userId))
    .$if(!scope.allCompanies, (query) =>
      query.where(({ exists, not, or, eb, selectFrom }) => {
        const companies = selectFrom('import_batch_companies')
          .select('company_id')
          .whereRef('batch_id', '=', 'batch.id');
        const touchesOthers = exists(companies.where('company_id', 'not in', scope.companyIds));
        // A batch of early invoice events has no company yet.
        const isTheirs = or([exists(companies), eb('batch.created_by', '=', scope.userId)]);
        return eb.and([not(touchesOthers), isTheirs]);
      }),
    );
}

export async function findBatch(db: Db, scope: Scope, id: string): Promise<ImportBatch> {
  return toBatch(orNotFound(await visibleBatches(db, scope).where('batch.id', '=', id).executeTakeFirst()));
}

export async function listBatches(
  db: Db,
  scope: Scope,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<{ items: ImportBatch[]; nextCursor: string | null }> {
  let query = visibleBatches(db, scope).where('batch.status', '!=', 'previewed');
  if (cursor) {
    const [createdAt, id] = readCursor(cursor, ['integer', 'text']);
    query = query.where((is) => is(is.refTuple('batch.created_at', 'batch.id'), '<', is.tuple(createdAt, id)));
  }
  const found = await query
    .orderBy('batch.created_at', 'desc')
    .orderBy('batch.id', 'desc')
    .limit(limit + 1)
    .execute();
  const { rows, nextCursor } = pageOf(found, limit, (row) => [row.created_at, row.id]);
  return { items: rows.map(toBatch), nextCursor };
}
