import { addDays, monthOf, type DateRange } from '@ffm/models';
import type { Db } from '../../database/schema';
import { NFCE_SOURCE, type SaleInFile, type SalesFile } from '../../files/readings';
import { numberOf } from '../store/claims';
import { searchClaims } from '../store/search';
import { impliedCancellation, type FileOffer } from './cancellation';

// An NFC-e's cancellation event bears its own date, and one by substitution or out of time comes days after its sale.
// Of the sale's date it knows only the month, from the access key.

interface Document {
  file: SalesFile;
  sale: SaleInFile;
  accessKey: string;
}

/**
 * Moves each event to the day on which its document is stored. One whose document has not come waits under the access
 * key, on the month's first day, where the document looks for it.
 */
export async function linkNfceEvents(db: Db, networkId: string, files: SalesFile[]): Promise<FileOffer[]> {
  const all = files.flatMap((file) => {
    const [sale] = file.sales;
    return sale && file.accessKey ? [{ file, sale, accessKey: file.accessKey }] : [];
  });
  const events = all.filter(({ sale }) => sale.cancelled && sale.parts.length === 0);
  const live = all.filter(({ sale }) => !sale.cancelled);
  return [...(await placeEvents(db, networkId, events)), ...(await findWaitingEvents(db, networkId, live))];
}

async function placeEvents(db: Db, networkId: string, events: Document[]): Promise<FileOffer[]> {
  const searches = events.map(({ sale, accessKey }) => {
    const { from, to } = monthOfKey(accessKey);
    // The issuer's zone may not be the network's.
    return {
      companyId: sale.companyId,
      number: numberOf(sale),
      isRefund: false,
      from: addDays(from, -1),
      to: addDays(to, 1),
    };
  });
  const found = await searchClaims(db, networkId, searches);
  return events.flatMap((event, index) => {
    const stored = found[index]?.find(({ source, cancels }) => source === NFCE_SOURCE && !cancels);
    if (!stored) return impliedCancellation(event.file, waitingPlaceOf(event));
    event.sale.date = stored.date;
    return [];
  });
}

async function findWaitingEvents(db: Db, networkId: string, documents: Document[]): Promise<FileOffer[]> {
  const searches = documents.map(waitingPlaceOf).map((place) => ({
    companyId: place.companyId,
    number: numberOf(place),
    isRefund: false,
    from: place.date,
    to: place.date,
  }));
  const found = await searchClaims(db, networkId, searches);
  return documents.flatMap(({ file, sale }, index) =>
    (found[index] ?? []).flatMap(({ cancels, supplier }) => (cancels ? impliedCancellation(file, sale, supplier) : [])),
  );
}

function waitingPlaceOf({ sale, accessKey }: Document): SaleInFile {
  return { ...sale, date: monthOfKey(accessKey).from, terminal: null, externalId: accessKey };
}

function monthOfKey(accessKey: string): DateRange {
  return monthOf(`20${accessKey.slice(2, 4)}-01-01`, Number(accessKey.slice(4, 6)) - 1);
}
