import { divideRounded, fractionOf, toMoney, type Centavos, type SalesFigures } from '@ffm/models';
import { sumOf } from '../exact';
import type { Tally } from '../rollups/daily-sales';

export function averageTicketOf({ total, tickets }: Tally): Centavos | null {
  return tickets === 0 ? null : divideRounded(total, tickets);
}

export function figuresOf(tally: Tally): SalesFigures {
  const average = averageTicketOf(tally);
  return {
    total: toMoney(tally.total),
    tickets: tally.tickets,
    averageTicket: average === null ? null : toMoney(average),
  };
}

export function addTallies(tallies: Tally[]): Tally {
  return { total: sumOf(tallies, ({ total }) => total), tickets: sumOf(tallies, ({ tickets }) => tickets) };
}

export function shareOf(part: Centavos, whole: Centavos): number {
  return fractionOf(part, whole) ?? 0;
}

export function deltaOf(before: number, after: number): number | null {
  return fractionOf(after - before, before);
}

export function highestFirst(a: { total: Centavos }, b: { total: Centavos }): number {
  return b.total - a.total;
}
