import { z } from 'zod';
import { endpoint } from './endpoint';
import { dateSchema, establishmentTypeSchema, idSchema } from './fields';
import { filterSchema } from './filter';
import { moneySchema } from './money';
import { changeSchema, salesFiguresSchema, shareSchema } from './sales-reports';

const baselineKindSchema = z.enum(['same_weekday', 'previous_month', 'previous_range']);

export const baselineSchema = z.object({
  kind: baselineKindSchema,
  from: dateSchema,
  to: dateSchema,
  /**
   * Where both sides stop, as a day of the filter's range; null when both are whole. With an `hour`, that day
   * counts up to the start of that hour; without one, it counts whole.
   */
  cut: z.object({ date: dateSchema, hour: z.number().nullable() }).nullable(),
  /** False while no hour or day of the range is complete. Every change is then null. */
  comparable: z.boolean(),
  /** The filter's range up to the cut. */
  current: salesFiguresSchema,
  /** The baseline's range up to the cut. */
  previous: salesFiguresSchema,
});
export type Baseline = z.infer<typeof baselineSchema>;

export const salesChartSchema = z.object({
  grain: z.enum(['hour', 'day', 'month']),
  points: z.array(
    z.object({
      /** The point's first day. */
      date: dateSchema,
      /** Null unless the grain is the hour. */
      hour: z.number().nullable(),
      /** Null for a time that has not come yet. */
      total: moneySchema.nullable(),
      /** Both null where the baseline is shorter than the range. */
      baselineDate: dateSchema.nullable(),
      baselineTotal: moneySchema.nullable(),
    }),
  ),
  /** What an hourly chart leaves out: sales with no time. Zero at the other grains. */
  noTime: z.object({ total: moneySchema, baselineTotal: moneySchema }),
});
export type SalesChart = z.infer<typeof salesChartSchema>;

const sliceFields = { total: moneySchema, tickets: z.number(), share: shareSchema, change: changeSchema };

export const typeCardSchema = z.object({
  establishmentType: establishmentTypeSchema,
  companyCount: z.number(),
  ...sliceFields,
});
export type TypeCard = z.infer<typeof typeCardSchema>;

export const rankedCompanySchema = z.object({
  companyId: idSchema,
  name: z.string(),
  ...sliceFields,
});
export type RankedCompany = z.infer<typeof rankedCompanySchema>;

export const silentUnitSchema = z.object({
  companyId: idSchema,
  name: z.string(),
  /** Its latest sale up to the end of the range, in local time (HH:MM, or null with no time). Null with none. */
  lastSale: z.object({ date: dateSchema, time: z.string().nullable() }).nullable(),
});
export type SilentUnit = z.infer<typeof silentUnitSchema>;

/** A target against the range's last day (today at the latest), or against that day's month so far. */
export const targetProgressSchema = z.object({
  companyId: idSchema,
  name: z.string(),
  span: z.enum(['day', 'month']),
  from: dateSchema,
  to: dateSchema,
  amount: moneySchema,
  total: moneySchema,
  /** 1 is the target reached. */
  progress: z.number(),
});
export type TargetProgress = z.infer<typeof targetProgressSchema>;

export const dashboardSchema = salesFiguresSchema.extend({
  /** Whether the filter's companies have a sale on any day at all. */
  hasSales: z.boolean(),
  baseline: baselineSchema,
  changes: z.object({ total: changeSchema, tickets: changeSchema, averageTicket: changeSchema }),
  chart: salesChartSchema,
  /** Every type among the filter's companies, highest total first. */
  types: z.array(typeCardSchema),
  /** Active companies only. */
  units: z.object({ expected: z.number(), reported: z.number(), silent: z.array(silentUnitSchema) }),
  /** The companies with sales in the range, highest total first. */
  ranking: z.array(rankedCompanySchema),
  targets: z.array(targetProgressSchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const dashboardEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/dashboard',
    summary: 'Sales against a baseline, by type and company, with silent units and targets',
    access: 'read',
    query: filterSchema.safeExtend({
      preset: z
        .literal('month')
        .optional()
        .describe('Days 1 to 7 are compared with the week before, unless this says that they are the month so far.'),
    }),
    response: dashboardSchema,
  }),
};
