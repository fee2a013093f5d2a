import { z } from 'zod';
import { endpoint } from './endpoint';
import { dateSchema, establishmentTypeSchema, idSchema, paymentMethodSchema } from './fields';
import { filterSchema, isValidRange } from './filter';
import { moneySchema } from './money';

/** A fraction of the total; 0 when the total is 0. */
export const shareSchema = z.number();

/** (now − before) ÷ before; null when there was nothing before. */
export const changeSchema = z.number().nullable();

export const salesFiguresSchema = z.object({
  total: moneySchema,
  tickets: z.number(),
  /** Null with no tickets. */
  averageTicket: moneySchema.nullable(),
});
export type SalesFigures = z.infer<typeof salesFiguresSchema>;

/** Each list holds only what has sales, highest total first. */
export const breakdownSchema = salesFiguresSchema.extend({
  companies: z.array(
    salesFiguresSchema.extend({
      companyId: idSchema,
      name: z.string(),
      establishmentType: establishmentTypeSchema,
      share: shareSchema,
    }),
  ),
  segments: z.array(z.object({ segment: z.string(), total: moneySchema, share: shareSchema })),
  paymentMethods: z.array(z.object({ paymentMethod: paymentMethodSchema, total: moneySchema, share: shareSchema })),
});
export type Breakdown = z.infer<typeof breakdownSchema>;

export const hourlyTerminalSchema = z.object({
  companyId: idSchema,
  companyName: z.string(),
  /** These three are null in the row of a company's sales that name no terminal. */
  terminalId: idSchema.nullable(),
  code: z.string().nullable(),
  label: z.string().nullable(),
  total: moneySchema,
  /** 24 totals, by local hour. */
  slots: z.array(moneySchema),
  noTime: moneySchema,
});
export type HourlyTerminal = z.infer<typeof hourlyTerminalSchema>;

export const hourlyReportSchema = z.object({
  total: moneySchema,
  slots: z.array(z.object({ hour: z.number(), total: moneySchema })),
  noTime: z.object({ total: moneySchema }),
  /** Those with sales, by company name and code. */
  terminals: z.array(hourlyTerminalSchema),
});
export type HourlyReport = z.infer<typeof hourlyReportSchema>;

const yearSchema = z.coerce.number<number | string>().int().min(2000).max(2099);

const comparedTotalsSchema = z.object({ a: moneySchema, b: moneySchema, delta: changeSchema });

export const annualComparisonSchema = z.object({
  yearA: z.number(),
  yearB: z.number(),
  a: salesFiguresSchema,
  b: salesFiguresSchema,
  delta: changeSchema,
  /** Always twelve; `month` is from 1. */
  months: z.array(comparedTotalsSchema.extend({ month: z.number() })),
});
export type AnnualComparison = z.infer<typeof annualComparisonSchema>;

export const periodComparisonSchema = z.object({ a: salesFiguresSchema, b: salesFiguresSchema, delta: changeSchema });
export type PeriodComparison = z.infer<typeof periodComparisonSchema>;

export const periodReportSchema = salesFiguresSchema.extend({
  /** The total over the range's number of days. */
  dailyAverage: moneySchema,
  /** What refunds took off the total, as a negative amount. */
  refunds: moneySchema,
  channels: z.object({ counter: moneySchema, delivery: moneySchema }),
});
export type PeriodReport = z.infer<typeof periodReportSchema>;

export const dailyReportSchema = salesFiguresSchema.extend({
  days: z.array(z.object({ date: dateSchema, total: moneySchema, tickets: z.number() })),
});
export type DailyReport = z.infer<typeof dailyReportSchema>;

export const salesReportEndpoints = {
  breakdown: endpoint({
    method: 'GET',
    path: '/companies/breakdown',
    summary: 'Sales by company, segment and payment method',
    access: 'read',
    query: filterSchema.safeExtend({ establishmentType: establishmentTypeSchema.optional() }),
    response: breakdownSchema,
  }),
  hourly: endpoint({
    method: 'GET',
    path: '/hourly',
    summary: 'Sales by local hour, in all and by terminal',
    access: 'read',
    query: filterSchema,
    response: hourlyReportSchema,
  }),
  annual: endpoint({
    method: 'GET',
    path: '/bi/annual',
    summary: 'Two years month by month. B is by default the year of `to` (else this year), and A the one before B',
    access: 'read',
    query: z.object({
      companyIds: filterSchema.shape.companyIds,
      to: dateSchema.optional(),
      yearA: yearSchema.optional(),
      yearB: yearSchema.optional(),
    }),
    response: annualComparisonSchema,
  }),
  between: endpoint({
    method: 'GET',
    path: '/bi/between',
    summary: "The filter's range (A) beside another (B)",
    access: 'read',
    query: filterSchema
      .safeExtend({ fromB: dateSchema, toB: dateSchema })
      .refine(({ fromB, toB }) => isValidRange({ from: fromB, to: toB }), { error: 'invalid_range', path: ['toB'] }),
    response: periodComparisonSchema,
  }),
  period: endpoint({
    method: 'GET',
    path: '/bi/period',
    summary: 'Totals for one range',
    access: 'read',
    query: filterSchema,
    response: periodReportSchema,
  }),
  daily: endpoint({
    method: 'GET',
    path: '/bi/daily',
    summary: 'Sales on every day of a range',
    access: 'read',
    query: filterSchema,
    response: dailyReportSchema,
  }),
};
