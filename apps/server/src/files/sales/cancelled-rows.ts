import { groupBy, type CancellationMode } from '@ffm/models';
import { entryOf } from '../../sales/maps';
import { Fault } from '../problems';
import type { SaleRow } from './rows';
import { amountOf, namesakesOf, numberOf, rowsWith, type Ticket } from './tickets';
import { hasOneAmount } from './totals-mode';

// A statement lists a cancelled sale twice: as approved, and again as cancelled. A till lists an item or a payment that
// was cancelled and rung again in nearly the same way, and there the live row stands.

/** Cancelled rows that repeat live ones, and how well the file shows that they cancel them. */
interface Repeat {
  live: SaleRow[];
  cancelling: SaleRow[];
  evidence: 'sure' | 'likely' | 'open';
}

/**
 * Marks as cancelled the live rows that other rows cancel, and fails those that the user must be asked about.
 * Answers the mode that it went by, or null where none mattered.
 */
export function applyCancelledRows(tickets: Ticket[], mode: CancellationMode | undefined): CancellationMode | null {
  const sound = tickets.filter((ticket) => !ticket[0].fault && ticket[0].saleId !== null);
  const repeats = [...sound.filter((ticket) => ticket.length > 1).flatMap(repeatsWithin), ...repeatsAcross(sound)];
  for (const { live, cancelling, evidence } of repeats) {
    if (evidence === 'open' && !mode) {
      for (const row of [...live, ...cancelling]) row.fault = new Fault('row_cancellation_ambiguous');
    } else if (evidence === 'sure' || mode !== 'stands_alone') {
      const isReversal = cancelling.some((row) => row.isReversal);
      for (const row of live) Object.assign(row, { status: 'cancelled', isReversal });
      for (const row of cancelling) row.status = 'unpaid';
    }
  }
  if (repeats.some(({ evidence }) => evidence === 'open')) return mode ?? null;
  return repeats.some(({ evidence }) => evidence === 'likely') ? (mode ?? 'cancels_twin') : null;
}

function repeatsWithin(ticket: Ticket): Repeat[] {
  if (!ticket.some(({ status }) => status === 'cancelled')) return [];
  const live = rowsWith('live', ticket);
  const lastLive = live.at(-1);
  if (!lastLive) return [];
  const lastSecond = live.reduce((last, { secondOfDay }) => Math.max(last, secondOfDay ?? 0), 0);
  const secondOf = ({ secondOfDay }: SaleRow): number => secondOfDay ?? lastSecond;
  const cancelling = rowsWith('cancelled', ticket).filter((row) => secondOf(row) >= lastSecond);
  if (!repeatsAll(cancelling, live)) return repeatedPayments(ticket, secondOf);

  const isLater = lastLive.secondOfDay !== null && cancelling.every((row) => secondOf(row) > lastSecond);
  const follows = isLater || cancelling.every(({ line }) => line > lastLive.line);
  const as = (evidence: Repeat['evidence']): Repeat[] => [{ live, cancelling, evidence }];
  const skus = new Set(cancelling.flatMap(({ item }) => item?.sku ?? []));
  // One item may have been rung twice by mistake, but hardly a whole order.
  if (skus.size > 0) return follows ? as(skus.size > 1 ? 'likely' : 'open') : [];
  if (amountOf(cancelling) === 0) return as('open');
  if (isLater) return as('sure');
  const methods = new Set(live.map(({ paymentMethod }) => paymentMethod)).add('other');
  const wasPaidAnotherWay = cancelling.some(({ paymentMethod }) => !methods.has(paymentMethod));
  return wasPaidAnotherWay ? [] : as(follows ? 'likely' : 'open');
}

/** Item by item, or in rows with no item that give the sale's total or no amount. */
function repeatsAll(cancelling: SaleRow[], live: SaleRow[]): boolean {
  if (cancelling.length === 0) return false;
  if (cancelling.some(({ item }) => item)) return itemsIn(cancelling) === itemsIn(live);
  const repeatedTotal = live[0]?.item && hasOneAmount(live) ? live[0].amount : 0;
  return [0, amountOf(live), repeatedTotal].some((total) => Math.abs(total) === Math.abs(amountOf(cancelling)));
}

function itemsIn(rows: SaleRow[]): string {
  return rows
    .map(({ item, amount }) => `${item?.sku}\t${item?.quantity}\t${Math.abs(amount)}`)
    .sort()
    .join('\n');
}

/** One payment of several that is listed as approved and then as cancelled. */
function repeatedPayments(ticket: Ticket, secondOf: (row: SaleRow) => number): Repeat[] {
  const standing = new Map<string, SaleRow[]>();
  const payments = ticket.filter(({ item }) => !item).sort((a, b) => secondOf(a) - secondOf(b));
  return payments.flatMap((row): Repeat[] => {
    const alike = entryOf(standing, `${row.paymentMethod} ${row.amount}`, () => []);
    if (row.status === 'live') alike.push(row);
    const twin = row.status === 'cancelled' ? alike.pop() : undefined;
    if (!twin) return [];
    return [{ live: [twin], cancelling: [row], evidence: secondOf(row) > secondOf(twin) ? 'sure' : 'open' }];
  });
}

/** A cancellation with a minus may be a cancelled refund, and one of a later day may be another sale of that number. */
function repeatsAcross(tickets: Ticket[]): Repeat[] {
  const cancellations = tickets.filter((ticket) => ticket.every(({ status }) => status === 'cancelled'));
  if (cancellations.length === 0) return [];
  const isLiveSale = (ticket: Ticket): boolean =>
    ticket.every(({ status, amount }) => status === 'live' && amount >= 0);
  const salesByNumber = groupBy(namesakesOf(cancellations, tickets).filter(isLiveSale), numberOf);
  const restartsNumbers = (): boolean => {
    const sales = tickets.filter(isLiveSale);
    return new Set(sales.map(numberOf)).size < sales.length;
  };

  let restarts: boolean | undefined;
  return cancellations.flatMap((cancelling): Repeat[] => {
    const [{ date, amount }] = cancelling;
    const sales = salesByNumber.get(numberOf(cancelling)) ?? [];
    const live =
      sales.find(([first]) => first.date === date) ??
      sales.find(([first]) => first.date < date && !(restarts ??= restartsNumbers()));
    return live && amount !== 0 && repeatsAll(cancelling, live) ? [{ live, cancelling, evidence: 'open' }] : [];
  });
}
