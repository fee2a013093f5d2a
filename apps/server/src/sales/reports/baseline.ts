import { addDays, dayCount, monthOf, type Baseline, type DateRange, type LocalDate } from '@ffm/models';

export type BaselineRange = Pick<Baseline, 'kind' | 'from' | 'to'>;
export type Cut = Baseline['cut'];

/** The network's local date and hour. */
export interface Clock {
  date: LocalDate;
  hour: number;
}

/** Days 1 to 7 are both a week and a month so far. They are taken for a week unless `preset` says otherwise. */
export function baselineOf(range: DateRange, preset?: 'month'): BaselineRange {
  const days = dayCount(range);
  if (days === 1) return { kind: 'same_weekday', from: addDays(range.from, -7), to: addDays(range.to, -7) };
  if (range.from === monthOf(range.to).from && (days !== 7 || preset === 'month')) {
    const month = monthOf(range.from, -1);
    return { kind: 'previous_month', from: month.from, to: earlierOf(addDays(month.from, days - 1), month.to) };
  }
  return { kind: 'previous_range', from: addDays(range.from, -days), to: addDays(range.from, -1) };
}

/** The day of `other` that stands where `date` stands in `range`. */
export function counterpartOf(date: LocalDate, range: DateRange, other: DateRange): LocalDate {
  return addDays(other.from, dayCount({ from: range.from, to: date }) - 1);
}

/**
 * Where both sides must stop to be alike: at the baseline's end where its month is shorter, and at the last completed
 * hour. Sales with no time cannot be cut by the hour, so they move the cut to the last completed day.
 */
export function cutOf(range: DateRange, baseline: DateRange, now: Clock, hasUntimedSales: () => boolean): Cut {
  const lastShared = counterpartOf(baseline.to, baseline, range);
  if (now.date > lastShared) return lastShared < range.to ? { date: lastShared, hour: null } : null;
  if (now.date < range.from) return { date: addDays(range.from, -1), hour: null };
  const byDay = now.hour === 0 || hasUntimedSales();
  return byDay ? { date: addDays(now.date, -1), hour: null } : now;
}

export function earlierOf(a: LocalDate, b: LocalDate): LocalDate {
  return a < b ? a : b;
}
