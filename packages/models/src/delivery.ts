import { z } from 'zod';
import { endpoint } from './endpoint';
import { lineSchema } from './fields';
import { filterSchema } from './filter';
import { amountSchema, moneySchema } from './money';

export const MAX_FED_ORDERS = 1000;

/** In the order that an order goes through them. It never goes back, so cancelled is final. */
export const deliveryStatusSchema = z.enum(['received', 'preparing', 'dispatched', 'delivered', 'cancelled']);
export type DeliveryStatus = z.infer<typeof deliveryStatusSchema>;

export const fedOrderSchema = z.object({
  platform: lineSchema(60),
  externalId: lineSchema(100),
  placedAt: z.iso
    .datetime({ offset: true, local: true, error: 'invalid_date' })
    .regex(/^20/, 'invalid_date')
    .describe("With no offset, it is in the network's time zone"),
  value: amountSchema.refine((value) => !value.startsWith('-'), 'invalid_amount'),
  status: deliveryStatusSchema,
  prepMinutes: z.int().min(0).max(1440).nullish(),
});
export type FedOrder = z.infer<typeof fedOrderSchema>;

const deliveryFiguresSchema = z.object({
  orders: z.number().describe('Includes the cancelled'),
  value: moneySchema.describe('Leaves out the cancelled'),
  statuses: z.record(deliveryStatusSchema, z.number()),
  averagePrepMinutes: z.number().nullable().describe('To one decimal, over the orders that have a preparation time'),
});
export type DeliveryFigures = z.infer<typeof deliveryFiguresSchema>;

export const deliveryReportSchema = deliveryFiguresSchema.extend({
  platforms: z.array(deliveryFiguresSchema.extend({ platform: z.string() })),
});
export type DeliveryReport = z.infer<typeof deliveryReportSchema>;

export const deliveryEndpoints = {
  report: endpoint({
    method: 'GET',
    path: '/delivery',
    summary: 'Delivery orders in all and by platform, highest value first',
    access: 'read',
    query: filterSchema,
    response: deliveryReportSchema,
  }),
  feed: endpoint({
    method: 'POST',
    path: '/feed/delivery-orders',
    summary: "Add or advance delivery orders of the key's company. Resending is safe",
    access: 'feedKey',
    body: z.object({ orders: z.array(fedOrderSchema).max(MAX_FED_ORDERS) }),
    response: z.object({ accepted: z.number() }),
  }),
};
