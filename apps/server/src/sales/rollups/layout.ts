import { paymentMethodSchema, type LocalDate } from '@ffm/models';
import type { SaleFacts } from '../store/claims';
import { Sheet } from './sheet';

// A company has four sheets for each month with sales. `days` has a row per day. The other three have a row per
// segment, terminal or product, and are running totals: beside the month's sheet lies a copy of it as it stood at the
// end of each earlier day. Any range is then its months, less one copy, however many days it has.
// Each year has a `days` sheet too, with a row per month, so that a long range need not read all of its days.

export const PAYMENT_METHODS = paymentMethodSchema.options;
export const HOURS_IN_DAY = 24;
export const SECONDS_IN_HOUR = 3600;

/** `records` counts tickets and refunds, so a day has a row exactly when it has any. `untimed` counts those with no time. */
export const DAY_COLUMNS = { total: 0, tickets: 1, records: 2, untimed: 3, refunds: 4, delivery: 5 } as const;

/** First a total for each payment method. A ticket counts in the segment of its first part. */
export const SEGMENT_COLUMNS = { tickets: PAYMENT_METHODS.length } as const;

/** The 24 hours are followed by the slot of sales with no time. */
export const NO_TIME_SLOT = HOURS_IN_DAY;
/** Each starts a run of 25 slots. */
export const TERMINAL_COLUMNS = { totals: 0, tickets: NO_TIME_SLOT + 1 } as const;
export const NO_TERMINAL = 0;

export const PRODUCT_COLUMNS = { quantity: 0, revenue: 1 } as const;

export const SHEET_WIDTHS = {
  days: Object.keys(DAY_COLUMNS).length,
  segments: PAYMENT_METHODS.length + 1,
  terminals: 2 * (NO_TIME_SLOT + 1),
  products: Object.keys(PRODUCT_COLUMNS).length,
};

export type SheetKind = keyof typeof SHEET_WIDTHS;
export type RunningKind = Exclude<SheetKind, 'days'>;
export const SHEET_KINDS = Object.keys(SHEET_WIDTHS) as SheetKind[];

/** YYYYMMDD for a running total at the end of that day, YYYYMM00 for a month's own sheet, and YYYY0000 for a year's. */
export type Period = number;

export function periodOf(date: LocalDate): Period {
  return Number(date.slice(0, 4)) * 10_000 + Number(date.slice(5, 7)) * 100 + Number(date.slice(8, 10));
}

export function dayOfMonth(period: Period): number {
  return period % 100;
}

export function monthPeriod(period: Period): Period {
  return period - dayOfMonth(period);
}

/** A month's key in its year's sheet is what its period adds to the year's. */
export function yearPeriod(period: Period): Period {
  return period - (period % 10_000);
}

export function daysInMonth(period: Period): number {
  return new Date(Date.UTC(Math.floor(period / 10_000), Math.floor(period / 100) % 100, 0)).getUTCDate();
}

export function monthPeriods(from: Period, to: Period): Period[] {
  const months: Period[] = [];
  for (let month = monthPeriod(from); month < to; month += month % 10_000 === 1200 ? 8900 : 100) months.push(month);
  return months;
}

/** What some sales of one company and day add to each sheet. */
export class DaySheets {
  readonly days = new Sheet(SHEET_WIDTHS.days);
  readonly segments = new Sheet(SHEET_WIDTHS.segments);
  readonly terminals = new Sheet(SHEET_WIDTHS.terminals);
  readonly products = new Sheet(SHEET_WIDTHS.products);

  constructor(
    readonly companyId: string,
    readonly period: Period,
  ) {}

  add(sale: SaleFacts, sign: 1 | -1): void {
    const day = dayOfMonth(this.period);
    const total = sign * sale.total;
    const tickets = sale.total < 0 ? 0 : sign;

    this.days.add(day, DAY_COLUMNS.total, total);
    this.days.add(day, DAY_COLUMNS.tickets, tickets);
    this.days.add(day, DAY_COLUMNS.records, sign);
    if (sale.second === null) this.days.add(day, DAY_COLUMNS.untimed, sign);
    if (sale.total < 0) this.days.add(day, DAY_COLUMNS.refunds, total);
    if (sale.delivery) this.days.add(day, DAY_COLUMNS.delivery, total);

    const slot = sale.second === null ? NO_TIME_SLOT : Math.floor(sale.second / SECONDS_IN_HOUR);
    this.terminals.add(sale.terminal, TERMINAL_COLUMNS.totals + slot, total);
    this.terminals.add(sale.terminal, TERMINAL_COLUMNS.tickets + slot, tickets);

    sale.parts.forEach(([segment, method, amount], index) => {
      this.segments.add(segment, method, sign * amount);
      if (index === 0) this.segments.add(segment, SEGMENT_COLUMNS.tickets, tickets);
    });

    for (const [product, quantity, revenue] of sale.items) {
      this.products.add(product, PRODUCT_COLUMNS.quantity, sign * quantity);
      this.products.add(product, PRODUCT_COLUMNS.revenue, sign * revenue);
    }
  }
}
