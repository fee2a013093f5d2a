import type { Centavos, TotalsMode } from '@ffm/models';
import type { SaleRow } from './rows';
import type { Ticket } from './tickets';

/** A sale shows a mode for `sure` through its prices, and otherwise only by whether its totals vary. */
interface Evidence {
  mode: TotalsMode;
  sure: boolean;
}

export function hasOneAmount(rows: SaleRow[]): boolean {
  return rows.every(({ amount }) => amount === rows[0]?.amount);
}

/** Quantity × price over the rows; null where one has no price. */
export function listedValueOf(rows: SaleRow[]): Centavos | null {
  if (rows.some(({ item }) => item?.listedValue === null)) return null;
  return rows.reduce((sum, { item }) => sum + (item?.listedValue ?? 0), 0);
}

/** Rounding may move a value by a centavo a row. */
export function addsUpTo(rows: SaleRow[], amount: Centavos): boolean {
  const listed = listedValueOf(rows);
  return listed !== null && Math.abs(listed - Math.abs(amount)) <= rows.length;
}

function evidenceOf(ticket: Ticket): Evidence | null {
  if (ticket.length === 1 || ticket[0].fault) return null;
  const rows = ticket.filter(({ item, amount, status }) => item && amount !== 0 && status !== 'unpaid');
  const [first, second] = rows;
  if (!first || !second) return null;
  if (rows.every((row) => addsUpTo([row], row.amount))) return { mode: 'per_line', sure: true };
  if (!hasOneAmount(rows)) return { mode: 'per_line', sure: false };
  const live = rows.filter(({ status }) => status === 'live');
  if (addsUpTo(rows, first.amount) || (live.length > 1 && addsUpTo(live, first.amount))) {
    return { mode: 'per_sale', sure: true };
  }
  return rows.some(({ item }) => item?.sku !== first.item?.sku) ? { mode: 'per_sale', sure: false } : null;
}

/** Null where no sale has several item rows, so that it does not matter. */
export function decideTotalsMode(tickets: Ticket[], remembered?: TotalsMode): TotalsMode | 'ambiguous' | null {
  const evidence = tickets.flatMap((ticket) => evidenceOf(ticket) ?? []);
  const [perLine, perSale] = [
    evidence.filter(({ mode }) => mode === 'per_line'),
    evidence.filter(({ mode }) => mode === 'per_sale'),
  ];
  if (remembered && !evidence.some(({ mode, sure }) => sure && mode !== remembered)) return remembered;
  if (perSale.length === 0) return perLine.length === 0 ? null : 'per_line';
  if (perLine.length === 0) return 'per_sale';
  // Among many sales with line totals, a few have two items of the same value.
  return perLine.length > perSale.length && !perSale.some(({ sure }) => sure) ? 'per_line' : 'ambiguous';
}
