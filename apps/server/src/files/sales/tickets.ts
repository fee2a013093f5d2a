import { codeKeyOf } from '@ffm/models';
import { Fault } from '../problems';
import type { SaleRow } from './rows';

/** The rows of one sale or refund, in the file's order. */
export type Ticket = [SaleRow, ...SaleRow[]];

const REFUND_MARK = '\nrefund';

export function rowsWith(status: SaleRow['status'], rows: SaleRow[]): SaleRow[] {
  return rows.filter((row) => row.status === status);
}

export function amountOf(rows: SaleRow[]): number {
  return rows.reduce((sum, { amount }) => sum + amount, 0);
}

function identityOf(row: SaleRow, companyId = row.companyId, date = row.date): string {
  return `${companyId}\n${date}\n${codeKeyOf(row.terminal ?? '')}\n${codeKeyOf(row.saleId ?? '')}`;
}

/** A sale's identity on whatever day. */
export function numberOf([first]: Ticket): string {
  return identityOf(first, first.companyId, '');
}

/** The tickets that share an id with one of the few, which is cheaper to find than a whole number. */
export function namesakesOf(few: Ticket[], tickets: Ticket[]): Ticket[] {
  const idOf = (ticket: Ticket): string => codeKeyOf(ticket[0].saleId ?? '');
  const ids = new Set(few.map(idOf));
  return tickets.filter((ticket) => ids.has(idOf(ticket)));
}

function append<Value>(lists: Map<string, [Value, ...Value[]]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Rows with one identity are one ticket, and its negative rows are another. A bad row gives its fault to the rest. */
export function groupIntoTickets(rows: SaleRow[]): Ticket[] {
  const byIdentity = new Map<string, Ticket>();
  const tickets: Ticket[] = [];
  for (const row of rows) {
    const key = row.saleId === null ? null : `${identityOf(row)}${row.amount < 0 ? REFUND_MARK : ''}`;
    const known = key === null ? undefined : byIdentity.get(key);
    if (known) {
      known.push(row);
      continue;
    }
    const ticket: Ticket = [row];
    tickets.push(ticket);
    if (key !== null) byIdentity.set(key, ticket);
  }

  for (const ticket of byIdentity.values()) {
    const bad = ticket.find((row) => row.fault);
    if (bad) failBecauseOf(bad, ticket);
  }
  failOwnersOfStrays(rows, [...byIdentity.values()]);
  failUnnumberedRepeats(rows);
  return tickets;
}

function failBecauseOf(bad: SaleRow, ticket: Ticket): void {
  for (const row of ticket) row.fault ??= new Fault('row_sale_failed', { line: String(bad.line) });
}

/** A row whose date or company cannot be read still fails its sale: the only one that it fits, or one next to it. */
function failOwnersOfStrays(rows: SaleRow[], tickets: Ticket[]): void {
  const isStray = ({ saleId, companyId, date }: SaleRow): boolean => saleId !== null && (!companyId || !date);
  if (!rows.some(isStray)) return;
  const fitting = new Map<string, [Ticket, ...Ticket[]]>();
  const ticketOf = new Map<SaleRow | undefined, Ticket>();
  for (const ticket of tickets.filter(([first]) => !isStray(first))) {
    const [first] = ticket;
    const partialKeys = [identityOf(first, ''), identityOf(first, first.companyId, ''), identityOf(first, '', '')];
    for (const key of partialKeys) append(fitting, key, ticket);
    for (const row of ticket) ticketOf.set(row, ticket);
  }
  rows.forEach((row, index) => {
    const candidates: Ticket[] = isStray(row) ? (fitting.get(identityOf(row)) ?? []) : [];
    const neighbours = [ticketOf.get(rows[index - 1]), ticketOf.get(rows[index + 1])];
    for (const ticket of candidates.length === 1 ? candidates : neighbours) {
      if (ticket && candidates.includes(ticket)) failBecauseOf(row, ticket);
    }
  });
}

/** With no sale id, item rows that each repeat their sale's total would count it several times. */
function failUnnumberedRepeats(rows: SaleRow[]): void {
  const alike = new Map<string, Ticket>();
  for (const row of rows) {
    const listedValue = row.item?.listedValue ?? null;
    if (row.saleId !== null || row.status !== 'live' || listedValue === null || listedValue >= row.amount) continue;
    append(alike, `${identityOf(row)}\n${row.secondOfDay}\n${row.amount}`, row);
  }
  for (const repeats of alike.values()) {
    const listed = repeats.reduce((sum, { item }) => sum + (item?.listedValue ?? 0), 0);
    if (repeats.length === 1 || listed % repeats[0].amount !== 0) continue;
    for (const row of repeats) row.fault ??= new Fault('row_sale_id_needed');
  }
}
