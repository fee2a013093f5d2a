import type { LocalDate } from './fields';

// Local dates carry no zone, so their arithmetic is done in UTC, where every day has 24 hours.

const DAY_MS = 86_400_000;

export interface DateRange {
  from: LocalDate;
  /** Included. */
  to: LocalDate;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function dayCount({ from, to }: DateRange): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function daysOf(range: DateRange): LocalDate[] {
  return Array.from({ length: dayCount(range) }, (_, index) => addDays(range.from, index));
}

/** The whole month that holds `date`, or the one `offset` months from it. */
export function monthOf(date: LocalDate, offset = 0): DateRange {
  const [year, month] = [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1 + offset];
  const dateAt = (time: number): LocalDate => new Date(time).toISOString().slice(0, 10);
  return { from: dateAt(Date.UTC(year, month, 1)), to: dateAt(Date.UTC(year, month + 1, 0)) };
}
