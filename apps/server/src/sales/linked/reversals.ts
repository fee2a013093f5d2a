import { addDays, groupBy, type ImportProblem } from '@ffm/models';
import type { Db } from '../../database/schema';
import type { SaleInFile, SalesFile } from '../../files/readings';
import { sumOf } from '../exact';
import { totalOf } from '../incoming';
import { findLateReversals, MAX_DAYS_TO_REFUND, refundWarning } from './refunds';

interface Pair {
  reversed: SaleInFile;
  refund: SaleInFile;
}

export interface PairedFile {
  file: SalesFile;
  warnings: ImportProblem[];
  /** To add to the reader's count. */
  rowsIgnored: number;
}

/**
 * A file may mark a sale as reversed and also list the money going back, with no id or one of its own. Answers each file
 * with such pairs adding up to nothing. What `cancelRefunds` has linked by its id is left alone.
 */
export async function pairReversals(
  db: Db,
  networkId: string,
  files: SalesFile[],
  isLinked: (sale: SaleInFile) => boolean,
): Promise<PairedFile[]> {
  const found = files.map((file) => ({ file, pairs: findPairs(file.sales, isLinked) }));
  const numbered = found.flatMap(({ pairs }) =>
    pairs.flatMap(({ reversed }) => (reversed.externalId === null ? [] : reversed)),
  );
  const late = await findLateReversals(db, networkId, files, numbered);
  return found.map(({ file, pairs }) =>
    withPairs(
      file,
      pairs.filter(({ reversed }) => !late.has(reversed)),
    ),
  );
}

function withPairs(file: SalesFile, pairs: Pair[]): PairedFile {
  if (pairs.length === 0) return { file, warnings: [], rowsIgnored: 0 };
  // A reversed row with no id leaves the sale that an earlier file stored, so there the refund takes the sale out.
  const standing = pairs.filter(({ reversed }) => reversed.externalId === null);
  const voided = pairs.filter(({ reversed }) => reversed.externalId !== null);
  const changed = new Map<SaleInFile, SaleInFile>([
    ...standing.map(({ reversed }) => [reversed, { ...reversed, cancelled: false }] as const),
    ...voided.map(({ refund }) => [refund, { ...refund, cancelled: true, cancelsTwin: true }] as const),
  ]);
  return {
    file: { ...file, sales: file.sales.map((sale) => changed.get(sale) ?? sale) },
    warnings: voided.map(({ reversed, refund }) =>
      refundWarning(reversed, totalOf(reversed), -totalOf(refund)).at(file.name, refund.lines[0] ?? null),
    ),
    rowsIgnored:
      sumOf(voided, ({ refund }) => refund.lines.length) - sumOf(standing, ({ reversed }) => reversed.lines.length),
  };
}

/** Refunds choose in the order of time, so that a longer export pairs the rows of a shorter one as that did. */
function findPairs(sales: SaleInFile[], isLinked: (sale: SaleInFile) => boolean): Pair[] {
  if (!sales.some(({ isReversal }) => isReversal)) return [];
  const candidates = sales.filter((sale) => (sale.cancelled ? sale.isReversal : totalOf(sale) < 0) && !isLinked(sale));
  const pairs = [...groupBy(candidates.sort(inTurn), likenessOf).values()].flatMap((alike) => {
    const waiting: SaleInFile[] = [];
    return alike.flatMap((sale): Pair[] => {
      if (sale.cancelled) waiting.push(sale);
      const reversed = sale.cancelled ? undefined : waiting.pop();
      return reversed && sale.date <= addDays(reversed.date, MAX_DAYS_TO_REFUND) ? [{ reversed, refund: sale }] : [];
    });
  });
  // Where most of both kinds are left over, the file does not list a reversal twice, and amounts meet by chance.
  const reversals = candidates.filter(({ cancelled }) => cancelled).length;
  const isUsual = 2 * pairs.length >= Math.min(reversals, candidates.length - reversals);
  return pairs.filter(({ reversed, refund }) => isUsual || reversed.date === refund.date);
}

/** A day's reversed sales come before its refunds, whatever their times. */
function inTurn(a: SaleInFile, b: SaleInFile): number {
  return (
    a.date.localeCompare(b.date) ||
    Number(b.cancelled) - Number(a.cancelled) ||
    (a.secondOfDay ?? 0) - (b.secondOfDay ?? 0)
  );
}

function likenessOf(sale: SaleInFile): string {
  return `${sale.companyId} ${sale.parts[0]?.paymentMethod} ${Math.abs(totalOf(sale))}`;
}
