import { divideRounded, type Centavos, type TotalsMode } from '@ffm/models';
import { totalOf, type IncomingItem, type IncomingPart } from '../../sales/incoming';
import type { ReadingContext } from '../context';
import { Fault } from '../problems';
import type { SaleInFile, SalesReading } from '../readings';
import type { Table } from '../tables/table';
import { TableReader } from '../tables/table-reader';
import { applyCancelledRows } from './cancelled-rows';
import { readSaleRows, type SaleRow } from './rows';
import { groupIntoTickets, rowsWith, type Ticket } from './tickets';
import { addsUpTo, decideTotalsMode, hasOneAmount, listedValueOf } from './totals-mode';

export function readSalesTable(table: Table, context: ReadingContext, reading: SalesReading): void {
  const reader = new TableReader('sales', table, context);
  const tickets = groupIntoTickets(readSaleRows(reader));
  const cancellationMode = applyCancelledRows(
    tickets,
    table.chosen.cancellationMode ?? table.remembered.cancellationMode,
  );
  const mode = table.chosen.totalsMode ?? decideTotalsMode(tickets, table.remembered.totalsMode);
  const sales: SaleInFile[] = [];
  let sum = 0;
  let reversed = 0;

  for (const ticket of tickets) {
    const live = rowsWith('live', ticket);
    const fault = ticket.find((row) => row.fault)?.fault ?? faultOfTotals(live, mode);
    if (fault) {
      for (const row of ticket) reader.fail(row.fault ?? fault, row.line);
      continue;
    }
    reading.rowsIgnored += ticket.length - live.length;
    const rows = live.length > 0 ? live : rowsWith('cancelled', ticket);
    if (!isTicket(rows)) continue;
    const sale = toSale(rows, mode === 'per_sale' ? repeatedTotalOf(ticket, rows) : null);
    sales.push(sale);
    if (!sale.cancelled) sum += totalOf(sale);
    else if (rows.some(({ isReversal }) => isReversal)) {
      sale.isReversal = true;
      reversed += totalOf(sale);
    }
  }

  reading.files.push({ name: table.layout.file, source: table.layout.signature, sales });
  // Beside their refunds, reversed sales are part of the file's own total.
  const statedTotal = reader.checkTotal('total', sum, sum + reversed);
  reader.report(reading, { statedTotal, cancellationMode, totalsMode: mode === 'ambiguous' ? null : mode });
}

function isTicket(rows: SaleRow[]): rows is Ticket {
  return rows.length > 0;
}

function faultOfTotals(live: SaleRow[], mode: TotalsMode | 'ambiguous' | null): Fault | null {
  if (live.length < 2) return null;
  if (mode === 'ambiguous') return new Fault('row_totals_ambiguous');
  const stating = live.filter(({ amount }) => amount !== 0);
  return mode === 'per_sale' && !hasOneAmount(stating) ? new Fault('row_totals_differ') : null;
}

/** The total that the rows repeat, less any cancelled item that it still includes. */
function repeatedTotalOf(ticket: Ticket, kept: Ticket): Centavos {
  const total = kept.find(({ amount }) => amount !== 0)?.amount ?? 0;
  const includesDropped = kept.length < ticket.length && addsUpTo(ticket, total);
  return includesDropped ? Math.sign(total) * (listedValueOf(kept) ?? 0) : total;
}

/** Splits a total by the rows' listed values, or evenly where they have none, losing no centavo. */
function shareOut(total: Centavos, rows: Ticket): Centavos[] {
  const weights = listedValueOf(rows) ? rows.map(({ item }) => item?.listedValue ?? 0) : rows.map(() => 1);
  let [left, weightLeft] = [total, weights.reduce((sum, weight) => sum + weight)];
  return weights.map((weight) => {
    const share = weight >= weightLeft ? left : divideRounded(BigInt(left) * BigInt(weight), weightLeft);
    [left, weightLeft] = [left - share, weightLeft - weight];
    return share;
  });
}

function toSale(rows: Ticket, repeatedTotal: Centavos | null): SaleInFile {
  const [first] = rows;
  const shares = repeatedTotal === null ? null : shareOut(repeatedTotal, rows);
  const signed = (value: number): number => (first.amount < 0 ? 0 - value : value);
  const parts: IncomingPart[] = [];
  const items: IncomingItem[] = [];

  rows.forEach(({ segment, paymentMethod, item, amount: written }, index) => {
    const amount = shares?.[index] ?? written;
    const last = parts.at(-1);
    if (last?.segment === segment && last.paymentMethod === paymentMethod) last.amount += amount;
    else parts.push({ segment, paymentMethod, amount });
    if (item) items.push({ sku: item.sku, name: item.name, quantity: signed(item.quantity), revenue: amount });
  });
  return {
    companyId: first.companyId,
    terminal: first.terminal,
    externalId: first.saleId,
    date: first.date,
    secondOfDay: rows.find(({ secondOfDay }) => secondOfDay !== null)?.secondOfDay ?? null,
    channel: first.channel,
    // Copied, to shed the spare room of an array that grew.
    parts: parts.slice(),
    items: items.slice(),
    cancelled: first.status === 'cancelled',
    lines: rows.map(({ line }) => line),
  };
}
