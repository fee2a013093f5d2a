import {
  groupBy,
  toMoney,
  type DateRange,
  type ImportFindings,
  type ImportProblem,
  type ImportTally,
} from '@ffm/models';
import { raiseImportFinished } from '../alerts/raise';
import type { Db } from '../database/schema';
import { Fault, shorten } from '../files/problems';
import type { SaleInFile, SalesFile } from '../files/readings';
import { readSalesUpload } from '../files/sales-upload';
import { ApiError } from '../http/api-error';
import type { Importer } from '../imports/importer';
import { sumOf } from './exact';
import type { FileOffer } from './linked/cancellation';
import { linkNfceEvents } from './linked/nfce-events';
import { cancelRefunds } from './linked/refunds';
import { pairReversals } from './linked/reversals';
import { distinct } from './maps';
import { judge, loadComparison, type Outcome, type Verdict } from './store/compare';
import { storeSales } from './store/store-sales';
import { withdrawalEffect, withdrawBatch } from './store/withdraw';

interface SalesPayload {
  files: SalesFile[];
  /** As the reader counted them. */
  rowsFailed: number;
  rowsIgnored: number;
}

type FileVerdict = Verdict<SaleInFile>;

export const salesImporter: Importer<SalesPayload> = {
  async inspect(db, scope, upload) {
    const { files, errors, warnings, tables, rowsFailed, rowsIgnored } = await readSalesUpload(db, scope, upload);
    const payload = { files, rowsFailed, rowsIgnored };
    const linked = await withLinkedCancellations(db, scope.networkId, payload);
    const comparison = await loadComparison(db, scope, linked.offers);
    const verdicts = judge(comparison, false);
    const cancelled = verdicts.flatMap((verdict) => verdict.cancelled ?? []);
    const mayKeepMore = verdicts.some(
      ({ outcome, sale }) => outcome === 'held_back' || (outcome === 'duplicate' && sale.externalId === null),
    );
    return {
      tally: tallyOf(verdicts, linked),
      findings: {
        errors: withConflicts(errors, linked.files, verdicts),
        warnings: [...warnings, ...linked.warnings],
        tables,
        keepable: keepableOf(verdicts, mayKeepMore ? judge(comparison, true) : verdicts),
        cancels: { sales: cancelled.length, total: toMoney(totalIn(cancelled)), early: earlyIn(verdicts).length },
      },
      companyIds: distinct(verdicts, ({ sale }) => sale.companyId),
      payload,
    };
  },

  async commit(writing, scope, { batchId, fileName, fileCount, payload, keepDuplicates }) {
    const linked = await withLinkedCancellations(writing.tx, scope.networkId, payload);
    const verdicts = await storeSales(writing, scope, {
      offers: linked.offers,
      batch: { id: batchId, keepDuplicates },
    });
    const changes = [...having(verdicts, 'added', 'cancels'), ...earlyIn(verdicts)];
    if (changes.length === 0) throw new ApiError('nothing_to_import');

    const tally = tallyOf(verdicts, linked);
    const figures = [...groupBy(changes, ({ sale }) => sale.companyId)].map(([companyId, ofCompany]) => {
      const added = having(ofCompany, 'added');
      return { companyId, count: added.length, total: totalIn(added) };
    });
    await raiseImportFinished(writing, scope, {
      kind: 'sales',
      batchId,
      fileName,
      fileCount,
      period: tally.period,
      figures,
    });
    return tally;
  },

  undoEffect: withdrawalEffect,
  undo: withdrawBatch,
};

/** The files, and the cancellations that follow from them on other days or of other records. */
async function withLinkedCancellations(
  db: Db,
  networkId: string,
  payload: SalesPayload,
): Promise<SalesPayload & { offers: FileOffer[]; warnings: ImportProblem[] }> {
  const ofEvents = await linkNfceEvents(db, networkId, payload.files);
  const refunds = await cancelRefunds(db, networkId, payload.files);
  const paired = await pairReversals(db, networkId, payload.files, refunds.isLinked);
  const files = paired.map(({ file }) => file);
  return {
    files,
    rowsFailed: payload.rowsFailed,
    rowsIgnored: payload.rowsIgnored + sumOf(paired, ({ rowsIgnored }) => rowsIgnored),
    offers: [...files, ...ofEvents, ...refunds.offers],
    warnings: [...refunds.warnings, ...paired.flatMap(({ warnings }) => warnings)],
  };
}

function isStated({ sale }: FileVerdict): boolean {
  return sale.lines.length > 0;
}

function earlyIn(verdicts: FileVerdict[]): FileVerdict[] {
  return having(verdicts, 'cancels_early').filter(isStated);
}

function having(verdicts: FileVerdict[], ...outcomes: Outcome[]): FileVerdict[] {
  return verdicts.filter(({ outcome }) => outcomes.includes(outcome));
}

function rowsIn(verdicts: FileVerdict[]): number {
  return sumOf(verdicts, ({ sale }) => sale.lines.length);
}

function totalIn(sales: { total: number }[]): number {
  return sumOf(sales, ({ total }) => total);
}

function periodOf(verdicts: FileVerdict[]): DateRange | null {
  const dates = distinct(verdicts.filter(isStated), ({ sale }) => sale.date).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? { from, to } : null;
}

function tallyOf(verdicts: FileVerdict[], { rowsFailed, rowsIgnored }: SalesPayload): ImportTally {
  const added = having(verdicts, 'added');
  return {
    rowsOk: rowsIn(added),
    rowsFailed: rowsFailed + rowsIn(having(verdicts, 'conflict')),
    rowsDuplicate: rowsIn(having(verdicts, 'duplicate', 'held_back')),
    rowsIgnored: rowsIgnored + rowsIn(having(verdicts, 'void')),
    total: toMoney(totalIn(added)),
    period: periodOf(verdicts),
  };
}

function keepableOf(verdicts: FileVerdict[], ifKept: FileVerdict[]): ImportFindings['keepable'] {
  const gained = ifKept.filter(({ outcome }, index) => outcome === 'added' && verdicts[index]?.outcome !== 'added');
  return { rows: rowsIn(gained), heldBack: rowsIn(having(verdicts, 'held_back')), total: toMoney(totalIn(gained)) };
}

/** The reader's errors and the conflicts with stored sales, in file and line order. */
function withConflicts(errors: ImportProblem[], files: SalesFile[], verdicts: FileVerdict[]): ImportProblem[] {
  const conflicts = groupBy(having(verdicts, 'conflict'), ({ offer }) => offer);
  if (conflicts.size === 0) return errors;
  const conflictErrors = files.flatMap((file) =>
    (conflicts.get(file) ?? []).flatMap(({ sale, storedTotal = 0 }) => {
      const fault = new Fault('row_sale_conflict', {
        value: shorten(sale.externalId ?? ''),
        stored: toMoney(storedTotal),
      });
      return sale.lines.map((line) => fault.at(file.name, line));
    }),
  );
  return [...groupBy([...errors, ...conflictErrors], ({ file }) => file).values()].flatMap((ofFile) =>
    ofFile.sort((a, b) => (a.line ?? 0) - (b.line ?? 0)),
  );
}
