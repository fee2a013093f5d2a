import { addDays, codeKeyOf, groupBy, toMoney, type Centavos, type ImportProblem, type LocalDate } from '@ffm/models';
import type { Db } from '../../database/schema';
import { Fault, shorten } from '../../files/problems';
import { NFCE_SOURCE, type SaleInFile, type SalesFile } from '../../files/readings';
import { sumOf } from '../exact';
import { totalOf } from '../incoming';
import { distinct } from '../maps';
import { numberOf } from '../store/claims';
import { searchClaims, type Search } from '../store/search';
import { impliedCancellation, type FileOffer } from './cancellation';

const MAX_DAYS_TO_REFUND = 90;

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

/**
 * A cancelled sale is out already, so the money that goes back for it must not lower the total again. A refund belongs
 * to the latest sale of its terminal and id, and is cancelled with it, whichever of the two is imported first.
 */
export async function cancelRefunds(
  db: Db,
  networkId: string,
  files: SalesFile[],
): Promise<{ offers: FileOffer[]; warnings: ImportProblem[] }> {
  const listed = listNumbered(files, (sale) => sale.cancelled || totalOf(sale) < 0);
  const cancellations = listed.filter(({ total }) => total >= 0);
  const refunds = [
    ...listed.filter(({ sale }) => !sale.cancelled),
    ...(await findStoredRefunds(db, networkId, cancellations)),
  ];
  if (refunds.length === 0) return { offers: [], warnings: [] };

  const ids = new Set(refunds.map(({ sale }) => idOf(sale)));
  const namesakes = listNumbered(files, (sale) => ids.has(idOf(sale)) && totalOf(sale) >= 0);
  const uploaded = groupBy(namesakes, keyOf);
  const stored = await searchClaims(
    db,
    networkId,
    refunds.map(({ sale }) => searchFrom(sale, -MAX_DAYS_TO_REFUND)),
  );
  const voided = refunds.flatMap((refund, index) => {
    const { from, to } = searchFrom(refund.sale, -MAX_DAYS_TO_REFUND);
    const inUpload = (uploaded.get(keyOf(refund)) ?? [])
      .filter(({ sale }) => sale.date >= from && sale.date <= to)
      .map(({ sale, total }): Mention => ({ date: sale.date, cancels: Number(sale.cancelled), total }));
    const sale = latestCancelled([...(stored[index] ?? []), ...inUpload]);
    return sale && (sale.total === 0 || -refund.total <= sale.total) ? [{ refund, sale }] : [];
  });

  return {
    offers: voided.flatMap(({ refund, sale }) =>
      sale.suppliers.map((supplier) => impliedCancellation(refund.file, refund.sale, supplier)),
    ),
    warnings: [...groupBy(voided, ({ refund, sale }) => `${sale.date} ${keyOf(refund)}`).values()].flatMap((ofSale) => {
      const [{ refund, sale }] = ofSale;
      const byDay = new Map(ofSale.map(({ refund }) => [refund.sale.date, -refund.total]));
      const refunded = sumOf([...byDay.values()], (amount) => amount);
      if (sale.total === 0 || refunded === sale.total) return [];
      const values = {
        value: shorten(refund.sale.externalId ?? ''),
        total: toMoney(sale.total),
        refund: toMoney(refunded),
      };
      return new Fault('refund_of_cancelled_sale', values).at(refund.file.name, refund.sale.lines[0] ?? null);
    }),
  };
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

function keyOf({ sale }: Listed): string {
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

/** The latest sale, if it is cancelled, and by whom. Its total is zero where nothing gave it. */
function latestCancelled(
  mentions: Mention[],
): { date: LocalDate; total: Centavos; suppliers: Mention['supplier'][] } | null {
  const date = mentions.reduce((latest, mention) => (mention.date > latest ? mention.date : latest), '');
  const ofSale = mentions.filter((mention) => mention.date === date);
  const suppliers = distinct(
    ofSale.filter(({ cancels }) => cancels),
    ({ supplier }) => supplier,
  );
  if (suppliers.length === 0) return null;
  return { date, suppliers, total: ofSale.reduce((most, { total }) => Math.max(most, total), 0) };
}
