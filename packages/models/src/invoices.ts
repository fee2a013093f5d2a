import { z } from 'zod';
import { endpoint } from './endpoint';
import { idParamsSchema, idSchema, listOf, nextCursorSchema, pageQueryFields } from './fields';
import { filterSchema } from './filter';
import { moneySchema } from './money';
import { invoiceStatusSchema, nfeDocumentSchema, nfeEventSchema } from './nfe-document';

/** Returns (`finNFe` 4) and the issuer's entry notes (`tpNF` 0) are totalled apart from purchases. */
export const invoiceKindSchema = z.enum(['purchase', 'return', 'entry']);
export type InvoiceKind = z.infer<typeof invoiceKindSchema>;

export const INVOICE_TAXES = ['icms', 'icmsSt', 'ipi', 'pis', 'cofins', 'ibs', 'cbs', 'is'] as const;
export type InvoiceTax = (typeof INVOICE_TAXES)[number];

/** What a list or a preview shows of an invoice. */
const invoiceHeadingSchema = z.object({
  companyId: idSchema,
  accessKey: z.string(),
  number: z.string(),
  series: z.string(),
  issuerName: z.string(),
  issuerCnpj: z.string().describe('A CPF where the issuer is a person.'),
  issueDate: z.string().describe('YYYY-MM-DD, as the issuer wrote it.'),
  totalValue: moneySchema,
  status: invoiceStatusSchema,
  isTest: z.boolean(),
  kind: invoiceKindSchema,
});
export type InvoiceHeading = z.infer<typeof invoiceHeadingSchema>;

export const invoiceListItemSchema = invoiceHeadingSchema.extend({ id: idSchema });
export type InvoiceListItem = z.infer<typeof invoiceListItemSchema>;

/** Null where the XML has none. */
const invoiceTaxesSchema = z.record(z.enum(INVOICE_TAXES), moneySchema.nullable());
export type InvoiceTaxes = z.infer<typeof invoiceTaxesSchema>;

/** An invoice in an import's preview. `update` is a copy that brings a protocol or a cancellation. */
export const previewedInvoiceSchema = invoiceHeadingSchema.extend({
  file: z.string(),
  outcome: z.enum(['new', 'update', 'duplicate']),
  taxes: invoiceTaxesSchema,
  itemCount: z.number(),
});
export type PreviewedInvoice = z.infer<typeof previewedInvoiceSchema>;

/** An event file in an import's preview. `invoice` is null while its invoice has not been imported. */
export const previewedEventSchema = nfeEventSchema.pick({ accessKey: true, kind: true, text: true }).extend({
  invoice: invoiceHeadingSchema
    .pick({ companyId: true, number: true, series: true, issuerName: true, issueDate: true, totalValue: true })
    .nullable(),
});
export type PreviewedEvent = z.infer<typeof previewedEventSchema>;

const invoiceTotalSchema = z.object({
  count: z.number(),
  value: moneySchema,
  taxes: z.record(z.enum(INVOICE_TAXES), moneySchema),
  taxTotal: moneySchema,
});
export type InvoiceTotal = z.infer<typeof invoiceTotalSchema>;

/** Covers the whole filter, search and status included. Only authorized production invoices enter the three totals. */
export const invoiceSummarySchema = z.object({
  count: z.number().describe('Every listed invoice.'),
  purchases: invoiceTotalSchema,
  returns: invoiceTotalSchema,
  entryNotes: invoiceTotalSchema,
  uncounted: z.number().describe('Cancelled, denied, unconfirmed and test invoices.'),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

export const invoicePageSchema = listOf(invoiceListItemSchema).extend({
  nextCursor: nextCursorSchema,
  summary: invoiceSummarySchema.nullable().describe('On the first page only.'),
});
export type InvoicePage = z.infer<typeof invoicePageSchema>;

/** A figure that does not add up. The app words it from `code` and `values`: `stated` and `computed`, both amounts. */
export const invoiceWarningSchema = z.object({
  code: z.enum(['items_total_mismatch', 'invoice_total_mismatch']),
  message: z.string(),
  values: z.object({ stated: moneySchema, computed: moneySchema }),
});
export type InvoiceWarning = z.infer<typeof invoiceWarningSchema>;

/** The invoice's own protocol, then each event. Of the correction letters, only the `standing` one holds. */
export const timelineEntrySchema = nfeEventSchema
  .pick({ description: true, text: true, occurredAt: true, protocolNumber: true })
  .extend({
    kind: z.enum(['authorization', 'denial', ...nfeEventSchema.shape.kind.options]),
    type: z.string().nullable(),
    sequence: z.number().nullable(),
    standing: z.boolean(),
  });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

/** The last price that the caller's companies paid this supplier, before this invoice, for the same code and unit. */
export const lastPriceSchema = z.object({
  invoiceId: idSchema,
  companyId: idSchema,
  number: z.string(),
  issueDate: z.string(),
  unitValue: z.string(),
  change: z.number().nullable().describe('A fraction of the last price; null when that was zero.'),
});
export type LastPrice = z.infer<typeof lastPriceSchema>;

export const invoiceDetailSchema = invoiceListItemSchema.extend({
  taxes: invoiceTaxesSchema,
  /** In the order of `document.items`. */
  items: z.array(
    z.object({
      description: z.string(),
      ncm: z.string().nullable(),
      qty: z.string().nullable(),
      unitValue: z.string().nullable(),
      lastPrice: lastPriceSchema.nullable(),
    }),
  ),
  xmlStored: z.boolean(),
  /** Its `status` is the invoice's, with the events of other files applied. */
  document: nfeDocumentSchema,
  warnings: z.array(invoiceWarningSchema),
  timeline: z.array(timelineEntrySchema).describe('Oldest first.'),
});
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;

export const MAX_INVOICE_SEARCH = 120;

export const invoiceEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/invoices',
    summary: 'List received invoices by issue date, newest first, with the totals of the whole filter',
    access: 'read',
    query: filterSchema.safeExtend({
      ...pageQueryFields,
      search: z.string().max(MAX_INVOICE_SEARCH, 'too_long').optional().describe('Issuer, CNPJ, number or access key.'),
      status: invoiceStatusSchema.optional(),
    }),
    response: invoicePageSchema,
  }),
  get: endpoint({
    method: 'GET',
    path: '/invoices/:id',
    summary: 'Read an invoice with its whole document, its events and its price check',
    access: 'read',
    params: idParamsSchema,
    response: invoiceDetailSchema,
  }),
  xml: endpoint({
    method: 'GET',
    path: '/invoices/:id/xml',
    summary: "Download an invoice's XML as it was uploaded",
    access: 'read',
    params: idParamsSchema,
  }),
};
