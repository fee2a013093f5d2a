import { groupBy } from '@ffm/models';
import { amountOf, namesakesOf, numberOf, rowsWith, type Ticket } from './tickets';

/**
 * A file may mark a sale as reversed and also list the money going back, with no id or one of its own. The two are
 * paired by company, payment method and amount. A refund under its sale's id is left to `cancelRefunds`.
 */
export function pairReversals(tickets: Ticket[]): void {
  const reversed = tickets.filter(isReversedSale);
  if (reversed.length === 0) return;
  const refunds = tickets.filter(([{ amount, status, fault }]) => amount < 0 && status === 'live' && !fault);
  if (refunds.length === 0) return;
  const saleNumbers = numbersOf(namesakesOf(refunds, tickets).filter(([{ amount }]) => amount >= 0));
  const refundNumbers = numbersOf(refunds);
  const unpaired = groupBy(refunds.filter((refund) => !saleNumbers.has(numberOf(refund))).sort(byDate), likenessOf);

  for (const sale of reversed
    .filter((ticket) => !refundNumbers.has(numberOf(ticket)))
    .sort(byDate)
    .reverse()) {
    const alike = unpaired.get(likenessOf(sale));
    const refund = (alike?.at(-1)?.[0].date ?? '') >= sale[0].date ? alike?.pop() : undefined;
    if (!refund) continue;
    // A row with no id cannot cancel what an earlier file stored, so there the sale stands and its refund takes it out.
    const saleStands = sale[0].saleId === null || refund[0].saleId === null;
    if (saleStands) for (const row of rowsWith('cancelled', sale)) row.status = 'live';
    else for (const row of rowsWith('live', refund)) row.status = 'cancelled';
  }
}

function isReversedSale(ticket: Ticket): boolean {
  return (
    ticket.some(({ isReversal }) => isReversal) && ticket.every(({ status, fault }) => status !== 'live' && !fault)
  );
}

function numbersOf(tickets: Ticket[]): Set<string> {
  return new Set(tickets.filter(([{ saleId }]) => saleId !== null).map(numberOf));
}

function likenessOf(ticket: Ticket): string {
  const [{ companyId, paymentMethod }] = ticket;
  return `${companyId} ${paymentMethod} ${Math.abs(amountOf(ticket) - amountOf(rowsWith('unpaid', ticket)))}`;
}

function byDate([a]: Ticket, [b]: Ticket): number {
  return a.date.localeCompare(b.date);
}
