import { z } from 'zod';
import { dayCount, type DateRange } from './calendar';
import { dateSchema } from './fields';

export const MAX_RANGE_DAYS = 3660;

/** A range runs forwards and spans at most ten years. */
export function isValidRange(range: DateRange): boolean {
  return range.from <= range.to && dayCount(range) <= MAX_RANGE_DAYS;
}

/** The query of every data call. Extend it for a call's own parameters. */
export const filterSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    companyIds: z.string().optional().describe('Comma-separated. Left out, it means all that the caller may see.'),
  })
  .refine(isValidRange, { error: 'invalid_range', path: ['to'] });

export type FilterQuery = z.infer<typeof filterSchema>;
