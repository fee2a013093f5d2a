import { z } from 'zod';

// A failed rule's message is a code, which the app translates.

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'invalid_id');

export const idParamsSchema = z.object({ id: idSchema });

/** A day in the network's time zone, as YYYY-MM-DD. */
export type LocalDate = string;

export const FIRST_DATE: LocalDate = '2000-01-01';
export const LAST_DATE: LocalDate = '2099-12-31';

export const dateSchema = z.iso
  .date('invalid_date')
  .refine((date) => date >= FIRST_DATE && date <= LAST_DATE, 'invalid_date');

/** A moment, in ISO 8601. */
export type Instant = string;

export const instantSchema = z.string().meta({ format: 'date-time' });

/** One line typed by a person: trimmed, not empty, and free of control characters. */
export function lineSchema(maxLength: number): z.ZodString {
  return z
    .string('required')
    .trim()
    .min(1, 'required')
    .max(maxLength, 'too_long')
    .refine((text) => !/\p{Cc}/u.test(text), 'invalid_characters');
}

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export const MAX_PAGE_SIZE = 200;

export const pageQueryFields = {
  cursor: z
    .string()
    .regex(/^[\w.:-]{1,200}$/, 'invalid_cursor')
    .optional(),
  limit: z.coerce.number<number | string>().int().min(1).max(MAX_PAGE_SIZE).default(50),
};

export const nextCursorSchema = z.string().nullable();

export const localeSchema = z.enum(['pt-BR', 'en']);
export type Locale = z.infer<typeof localeSchema>;

export const establishmentTypeSchema = z.enum(['store', 'drive_thru', 'box', 'kiosk', 'other']);
export type EstablishmentType = z.infer<typeof establishmentTypeSchema>;

export const paymentMethodSchema = z.enum(['cash', 'credit', 'debit', 'pix', 'voucher', 'other']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const channelSchema = z.enum(['counter', 'delivery']);
export type Channel = z.infer<typeof channelSchema>;

export const directionSchema = z.enum(['credit', 'debit']);
export type Direction = z.infer<typeof directionSchema>;

/** The kinds of data that a live message can report as changed. */
export const topicSchema = z.enum([
  'sales',
  'invoices',
  'ledger',
  'delivery',
  'imports',
  'companies',
  'members',
  'products',
  'targets',
  'notifications',
]);
export type Topic = z.infer<typeof topicSchema>;
