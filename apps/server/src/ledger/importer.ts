import { groupBy, toMoney, type Centavos, type ImportProblem, type ImportTally } from '@ffm/models';
import { raiseImportFinished } from '../alerts/raise';
import { requireActiveCompany } from '../companies/active-company';
import type { Db } from '../database/schema';
import { readLedgerUpload } from '../files/ledger-upload';
import { Fault } from '../files/problems';
import type { LedgerFile } from '../files/readings';
import { ApiError } from '../http/api-error';
import type { CompanyScope } from '../http/scope';
import { newId } from '../ids';
import type { Importer } from '../imports/importer';
import { accountFinder } from './account-finder';
import { readChart } from './chart';
import { compareWithStored, type FileEntry } from './duplicates';
import { changeEntries } from './totals';
import { countUndoEffect, undoLedgerBatch } from './undo';

interface LedgerPayload {
  files: FileEntry[][];
  rowsFailed: number;
  rowsIgnored: number;
}

/** Credits minus debits. */
function netOf(entries: FileEntry[]): Centavos {
  return entries.reduce((sum, { direction, amount }) => sum + (direction === 'credit' ? amount : -amount), 0);
}

function tallyOf({ files, rowsFailed, rowsIgnored }: LedgerPayload, added: FileEntry[]): ImportTally {
  const dates = [...new Set(added.map((entry) => entry.date))].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return {
    rowsOk: added.length,
    rowsFailed,
    rowsDuplicate: files.flat().length - added.length,
    rowsIgnored,
    total: toMoney(netOf(added)),
    period: from && to ? { from, to } : null,
  };
}

async function findAccounts(
  db: Db,
  scope: CompanyScope,
  readFiles: LedgerFile[],
): Promise<{ files: FileEntry[][]; errors: ImportProblem[] }> {
  const findAccount = accountFinder(await readChart(db, scope));
  const errors: ImportProblem[] = [];
  const files = readFiles.map(({ name, source, entries }) =>
    entries.flatMap(({ line, account: written, companyId, date, direction, amount, description }) => {
      const account = findAccount(written);
      if (account instanceof Fault) {
        errors.push(account.at(name, line));
        return [];
      }
      return { company_id: companyId, account_id: account.id, date, direction, amount, description, source };
    }),
  );
  return { files, errors };
}

function inFileOrder(problems: ImportProblem[]): ImportProblem[] {
  const byFile = [...groupBy(problems, (problem) => problem.file).values()];
  return byFile.flatMap((ofFile) => ofFile.sort((a, b) => (a.line ?? 0) - (b.line ?? 0)));
}

/** Companies and accounts may have changed since the preview. */
async function requireOpen(db: Db, scope: CompanyScope, entries: FileEntry[]): Promise<void> {
  for (const companyId of new Set(entries.map((entry) => entry.company_id))) {
    await requireActiveCompany(db, scope, companyId);
  }
  const open = new Set((await readChart(db, scope)).flatMap(({ id, archived }) => (archived ? [] : id)));
  if (!entries.every((entry) => open.has(entry.account_id))) throw new ApiError('chart_changed');
}

export const ledgerImporter: Importer<LedgerPayload> = {
  async inspect(db, scope, upload) {
    const reading = await readLedgerUpload(db, scope, upload);
    const { files, errors } = await findAccounts(db, scope, reading.files);
    const payload = { files, rowsFailed: reading.rowsFailed + errors.length, rowsIgnored: reading.rowsIgnored };
    const { fresh, duplicates, heldBack } = await compareWithStored(db, scope, files);
    const keepable = [...duplicates, ...heldBack];
    return {
      tally: tallyOf(payload, fresh),
      findings: {
        errors: inFileOrder([...reading.errors, ...errors]),
        warnings: reading.warnings,
        tables: reading.tables,
        keepable: { rows: keepable.length, heldBack: heldBack.length, total: toMoney(netOf(keepable)) },
      },
      companyIds: [...new Set(files.flat().map((entry) => entry.company_id))],
      payload,
    };
  },

  async commit(writing, scope, { batchId, fileName, fileCount, payload, keepDuplicates }) {
    const { networkId } = scope;
    const { fresh, duplicates } = keepDuplicates
      ? { fresh: payload.files.flat(), duplicates: [] }
      : await compareWithStored(writing.tx, scope, payload.files);
    if (fresh.length === 0) throw new ApiError('nothing_to_import');
    await requireOpen(writing.tx, scope, fresh);

    // Numbered ids keep a day's entries in the order of their file.
    const prefix = newId();
    const add = fresh.map((entry, index) => ({
      ...entry,
      network_id: networkId,
      created_at: writing.now,
      id: prefix + index.toString(36).padStart(4, '0'),
      batch_id: batchId,
    }));
    await changeEntries(writing, networkId, { add });
    const claims = new Map(duplicates.flatMap(({ storedId, source }) => (storedId ? [[storedId, source]] : [])));
    await writing.insertMany(
      'ledger_claims',
      [...claims].map(([id, source]) => ({ network_id: networkId, entry_id: id, batch_id: batchId, source })),
    );

    const tally = tallyOf(payload, fresh);
    const figures = [...groupBy(fresh, (entry) => entry.company_id)].map(([companyId, entries]) => ({
      companyId,
      count: entries.length,
      total: netOf(entries),
    }));
    await raiseImportFinished(writing, scope, {
      kind: 'ledger',
      batchId,
      fileName,
      fileCount,
      period: tally.period,
      figures,
    });
    return tally;
  },

  undoEffect: countUndoEffect,
  undo: undoLedgerBatch,
};
