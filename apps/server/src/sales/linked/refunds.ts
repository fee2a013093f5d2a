import { addDays, codeKeyOf, groupBy, toMoney, type Centavos, type ImportProblem, type LocalDate } from '@ffm/models';
import type { Db } from '../../database/schema';
import { Fault, shorten } from '../../files/problems';
import { NFCE_SOURCE, type SaleInFile, type SalesFile } from '../../files/readings';
import { sumOf } from '../exact';
import { totalOf } from '../incoming';
import { distinct, knownEntry } from '../maps';
import { numberOf } from '../store/claims';
import { searchClaims, type Search } from '../store/search';
import { impliedCancellation, type FileOffer } from './cancellation';

export const MAX_DAYS_TO_REFUND = 90;
const NEAR_DAYS = 7;
/** The latest sale, the one that a late cancellation may mean, and one to show that the number recurs. */
const NAMESAKES_WEIGHED = 3;

interface Listed {
  file: SalesFile;
  sale: SaleInFile;
  total: Centavos;
}

/** A version or a cancellation of a sale: stored, or, with no supplier, in the upload. */
interface Mention {
  date: LocalDate;
  cancels: number;
  total: Centavos;
  supplier?: number;
}

/** All that is said of one day's sale of a number. */
interface Namesake {
  date: LocalDate;
  /** Zero where nothing gave it. */
  total: Centavos;
  /** False where only its cancellation has come. */
  isSupplied: boolean;
  cancelledBy: Mention['supplier'][];
}

export interface RefundLinks {
  offers: FileOffer[];
  warnings: ImportProblem[];
  /** Whether a refund of the upload has found its sale, or a sale its refund. */
  isLinked(sale: SaleInFile): boolean;
}

/**
 * A cancelled sale is out already, so the money that goes back for it must not lower the total again. A refund under
 * its sale's terminal and id is cancelled with that sale, whichever of the two comes first.
 */
export async function cancelRefunds(db: Db, networkId: string, files: SalesFile[]): Promise<RefundLinks> {
  const listed = listNumbered(files, (sale) => sale.cancelled || totalOf(sale) < 0);
  const cancellations = listed.filter(({ total }) => total >= 0);
  const refunds = [
    ...listed.filter(({ sale }) => !sale.cancelled),
    ...(await findStoredRefunds(db, networkId, cancellations)),
  ];
  if (refunds.length === 0) return { offers: [], warnings: [], isLinked: () => false };

  const namesakes = await findNamesakes(
    db,
    networkId,
    files,
    refunds.map(({ sale }) => sale),
  );
  const links = refunds.flatMap((refund, index) => {
    const sale = saleOf(refund, namesakes[index] ?? []);
    return sale ? [{ refund, sale }] : [];
  });
  const voided = links.filter(({ sale }) => sale.cancelledBy.length > 0);
  const bySale = groupBy(voided, ({ refund, sale }) => `${sale.date} ${keyOf(refund.sale)}`);
  const linkedRefunds = new Set(links.map(({ refund }) => refund.sale));

  return {
    offers: voided.flatMap(({ refund, sale }) =>
      sale.cancelledBy.map((supplier) => impliedCancellation(refund.file, refund.sale, supplier)),
    ),
    warnings: [...bySale.values()].flatMap((ofSale) => {
      const [{ refund, sale }] = ofSale;
      const byDay = new Map(ofSale.map(({ refund }) => [refund.sale.date, -refund.total]));
      const refunded = sumOf([...byDay.values()], (amount) => amount);
      if (sale.total === 0 || refunded === sale.total) return [];
      return refundWarning(refund.sale, sale.total, refunded).at(refund.file.name, refund.sale.lines[0] ?? null);
    }),
    isLinked: (sale) => linkedRefunds.has(sale) || (sale.cancelled && bySale.has(`${sale.date} ${keyOf(sale)}`)),
  };
}

/** Of some reversed rows, those that are dated after their sale, which stands for its refund to take out. */
export async function findLateReversals(
  db: Db,
  networkId: string,
  files: SalesFile[],
  reversed: SaleInFile[],
): Promise<Set<SaleInFile>> {
  const namesakes = await findNamesakes(db, networkId, files, reversed);
  const stands = (ofNumber: Namesake[] = []): boolean => isCancelledLate(ofNumber) && !ofNumber[1]?.cancelledBy.length;
  return new Set(reversed.filter((_, index) => stands(namesakes[index])));
}

export function refundWarning({ externalId }: SaleInFile, total: Centavos, refunded: Centavos): Fault {
  const values = { value: shorten(externalId ?? ''), total: toMoney(total), refund: toMoney(refunded) };
  return new Fault('refund_of_cancelled_sale', values);
}

function listNumbered(files: SalesFile[], isWanted: (sale: SaleInFile) => boolean): Listed[] {
  return files
    .filter(({ source }) => source !== NFCE_SOURCE)
    .flatMap((file) =>
      file.sales
        .filter((sale) => sale.externalId !== null && isWanted(sale))
        .map((sale) => ({ file, sale, total: totalOf(sale) })),
    );
}

function idOf(sale: SaleInFile): string {
  return codeKeyOf(sale.externalId ?? '');
}

function keyOf(sale: SaleInFile): string {
  return `${sale.companyId} ${numberOf(sale)}`;
}

/** Forwards for a sale's refunds, and backwards for a refund's sale. */
function searchFrom(sale: SaleInFile, days: number): Search {
  const far = addDays(sale.date, days);
  const range = days > 0 ? { from: sale.date, to: far } : { from: far, to: sale.date };
  return { ...range, companyId: sale.companyId, number: numberOf(sale), isRefund: days > 0 };
}

/** Each stands on the lines of the cancellation that found it. */
async function findStoredRefunds(db: Db, networkId: string, cancellations: Listed[]): Promise<Listed[]> {
  const found = await searchClaims(
    db,
    networkId,
    cancellations.map(({ sale }) => searchFrom(sale, MAX_DAYS_TO_REFUND)),
  );
  return cancellations.flatMap(({ file, sale }, index) =>
    (found[index] ?? [])
      .filter(({ cancels }) => !cancels)
      .map(({ date, total }): Listed => {
        return {
          file,
          total,
          sale: { ...sale, date, parts: [{ segment: null, paymentMethod: 'other', amount: total }] },
        };
      }),
  );
}

/** For each record, the latest sales of its number in the days up to it, stored or in the upload, the latest first. */
async function findNamesakes(
  db: Db,
  networkId: string,
  files: SalesFile[],
  records: SaleInFile[],
): Promise<Namesake[][]> {
  if (records.length === 0) return [];
  const ids = new Set(records.map(idOf));
  const uploaded = groupBy(
    listNumbered(files, (sale) => ids.has(idOf(sale)) && totalOf(sale) >= 0),
    ({ sale }) => keyOf(sale),
  );
  const found = new Map<SaleInFile, Namesake[]>();
  // A number that recurs daily is settled within days, and reading all of its sales would be slow.
  for (const days of [NEAR_DAYS, MAX_DAYS_TO_REFUND]) {
    const open = records.filter((record) => (found.get(record)?.length ?? 0) < NAMESAKES_WEIGHED);
    const stored = await searchClaims(
      db,
      networkId,
      open.map((record) => searchFrom(record, -days)),
    );
    open.forEach((record, index) => {
      const { from, to } = searchFrom(record, -days);
      const inUpload = (uploaded.get(keyOf(record)) ?? [])
        .filter(({ sale }) => sale.date >= from && sale.date <= to)
        .map(({ sale, total }): Mention => ({ date: sale.date, cancels: Number(sale.cancelled), total }));
      found.set(record, namesakesIn([...(stored[index] ?? []), ...inUpload]).slice(0, NAMESAKES_WEIGHED));
    });
  }
  return records.map((record) => knownEntry(found, record));
}

function namesakesIn(mentions: Mention[]): Namesake[] {
  return [...groupBy(mentions, ({ date }) => date)]
    .map(([date, ofDay]) => ({
      date,
      total: ofDay.reduce((most, { total }) => Math.max(most, total), 0),
      isSupplied: ofDay.some(({ cancels }) => !cancels),
      cancelledBy: distinct(
        ofDay.filter(({ cancels }) => cancels),
        ({ supplier }) => supplier,
      ),
    }))
    .sort((a, b) => b.date.localeCompare(a.date));
}

/** A cancellation that bears its own day, and not its sale's, takes nothing out. */
function isCancelledLate([latest, earlier, ...rest]: Namesake[]): boolean {
  return !!latest && !latest.isSupplied && rest.length === 0 && earlier?.total === latest.total;
}

function saleOf(refund: Listed, namesakes: Namesake[]): Namesake | undefined {
  const [sale, earlier] = isCancelledLate(namesakes) ? namesakes.slice(1) : namesakes;
  if (!sale) return undefined;
  // Where a till restarts its numbers, one that recurs on another day shows nothing unless the amount does too.
  const isReused = earlier && sale.date !== refund.sale.date;
  const fits = isReused ? -refund.total === sale.total : sale.total === 0 || -refund.total <= sale.total;
  return fits ? sale : undefined;
}
