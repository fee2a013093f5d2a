import { z } from 'zod';
import { endpoint } from './endpoint';
import { channelSchema, dateSchema, idSchema, lineSchema, listOf, paymentMethodSchema } from './fields';
import { amountSchema, moneySchema } from './money';

const MAX_FED_SALES = 1000;
const MAX_FED_ITEMS = 990;
const MAX_FED_PAYMENTS = 100;

/** A quantity or a unit price: a decimal string, or a JSON number that reads as one. */
const decimalSchema = z
  .union([z.string(), z.number().transform(String)], 'invalid_amount')
  .pipe(z.string().regex(/^-?\d{1,8}(\.\d{1,10})?$/, 'invalid_amount'));

export const fedSaleSchema = z
  .object({
    externalId: lineSchema(64),
    occurredAt: z.iso
      .datetime({ offset: true, local: true, error: 'invalid_date' })
      .regex(/^20/, 'invalid_date')
      .describe("With no offset, it is in the network's time zone. A cancellation carries the sale's own time."),
    pos: lineSchema(40).nullish(),
    segment: lineSchema(60).nullish(),
    channel: channelSchema.nullish(),
    payments: z
      .array(z.object({ paymentMethod: paymentMethodSchema, amount: amountSchema }))
      .max(MAX_FED_PAYMENTS)
      .default([])
      .describe('Their sum is the total. A negative total is a refund.'),
    items: z
      .array(
        z.object({ sku: lineSchema(60), name: lineSchema(120), quantity: decimalSchema, unitPrice: decimalSchema }),
      )
      .max(MAX_FED_ITEMS)
      .nullish(),
    cancelled: z.boolean().nullish(),
  })
  .refine((sale) => sale.cancelled || sale.payments.length > 0, { error: 'required', path: ['payments'] });
export type FedSale = z.output<typeof fedSaleSchema>;

export const feedReceiptSchema = z.object({
  accepted: z.number(),
  /** Sales and cancellations that were already known, and changed nothing. */
  duplicates: z.number(),
  /** The ids among the duplicates whose total differs from the stored one, which stays. */
  conflicts: z.array(z.string()),
});
export type FeedReceipt = z.infer<typeof feedReceiptSchema>;

export const salesSourceKindSchema = z.enum(['feed', 'nfce', 'file']);
export type SalesSourceKind = z.infer<typeof salesSourceKindSchema>;

/** A company's day whose sales came from more than one source, so that some may count twice. */
export const mixedSourceDaySchema = z.object({
  companyId: idSchema,
  companyName: z.string(),
  date: dateSchema,
  sources: z.array(z.object({ kind: salesSourceKindSchema, sales: z.number(), total: moneySchema })),
});
export type MixedSourceDay = z.infer<typeof mixedSourceDaySchema>;

export const MAX_MIXED_SOURCE_DAYS = 100;

export const salesEndpoints = {
  feed: endpoint({
    method: 'POST',
    path: '/feed/sales',
    summary: "Store or cancel sales of the key's company, all or none. Resending is safe",
    access: 'feedKey',
    body: z.object({ sales: z.array(fedSaleSchema).max(MAX_FED_SALES) }),
    response: feedReceiptSchema,
  }),
  mixedSourceDays: endpoint({
    method: 'GET',
    path: '/sales/mixed-source-days',
    summary: 'The latest days on which a company has sales from two sources, and how many such days there are',
    access: 'import',
    response: listOf(mixedSourceDaySchema).extend({ count: z.number() }),
  }),
};
