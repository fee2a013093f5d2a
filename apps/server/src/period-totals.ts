import { daysOf, monthOf, type DateRange, type LocalDate } from '@ffm/models';

// The ledger and delivery keep their totals twice, by day and by month. A range is its whole months and its edge days.

/** A day as YYYY-MM-DD, or a month as YYYY-MM. */
export type Period = string;

export function monthPeriodOf(date: LocalDate): Period {
  return date.slice(0, 7);
}

/** The fewest periods that cover the range, with no overlap. */
export function periodsOf({ from, to }: DateRange): Period[] {
  const periods: Period[] = [];
  for (let month = monthOf(from); month.from <= to; month = monthOf(month.from, 1)) {
    if (from <= month.from && month.to <= to) periods.push(monthPeriodOf(month.from));
    else periods.push(...daysOf(month).filter((day) => from <= day && day <= to));
  }
  return periods;
}

type TotalsRow<Key, Measure extends string> = Key & Record<Measure, number> & { period: Period };

/** Adds up changes to a table of totals, into one row for each key and period. */
export class PeriodTotals<Key extends Record<string, string>, Measure extends string> {
  private readonly totals = new Map<string, { key: Key; period: Period; sums: Record<Measure, number> }>();

  constructor(
    private readonly keyColumns: (keyof Key & string)[],
    private readonly measures: Measure[],
  ) {}

  /** Counts towards the day and its month. */
  add(key: Key, date: LocalDate, amounts: Partial<Record<Measure, number>>, sign: 1 | -1): void {
    this.addTo(key, date, amounts, sign);
    this.addTo(key, monthPeriodOf(date), amounts, sign);
  }

  /** Leaves out the rows that change nothing. */
  rows(): TotalsRow<Key, Measure>[] {
    return [...this.totals.values()]
      .filter(({ sums }) => this.measures.some((measure) => sums[measure] !== 0))
      .map(({ key, period, sums }) => ({ ...key, period, ...sums }));
  }

  /** Takes the stored totals away from the recomputed ones, and answers the periods where anything is left. */
  periodsDifferingFrom(stored: TotalsRow<Key, Measure>[]): Period[] {
    for (const row of stored) this.addTo(row, row.period, row, -1);
    return [...new Set(this.rows().map((row) => row.period))].sort();
  }

  private addTo(key: Key, period: Period, amounts: Partial<Record<Measure, number>>, sign: 1 | -1): void {
    const name = this.keyColumns.reduce<string>((text, column) => `${text}\n${key[column]}`, period);
    let total = this.totals.get(name);
    if (!total) {
      const sums = Object.fromEntries(this.measures.map((measure) => [measure, 0])) as Record<Measure, number>;
      this.totals.set(name, (total = { key, period, sums }));
    }
    for (const measure of this.measures) total.sums[measure] += sign * (amounts[measure] ?? 0);
  }
}
