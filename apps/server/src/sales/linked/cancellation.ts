import type { SaleInFile, SalesFile } from '../../files/readings';
import type { Offer } from '../store/compare';

export type FileOffer = SalesFile & Offer<SaleInFile>;

/** A cancellation that no row states, but that follows from one. With no lines, it is in none of the preview's counts. */
export function impliedCancellation({ name, source }: SalesFile, sale: SaleInFile, supplier?: number): FileOffer {
  return { name, source, supplier, sales: [{ ...sale, cancelled: true, lines: [] }] };
}
