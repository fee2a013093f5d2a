import { z } from 'zod';
import { endpoint } from './endpoint';
import { localeSchema } from './fields';
import { moneySchema } from './money';

export const MAX_TABLE_ROWS = 20_000;
export const MAX_TABLE_COLUMNS = 256;

export const tableKindSchema = z.enum(['sales', 'ledger']);
export type TableKind = z.infer<typeof tableKindSchema>;

/** The columns that each kind of table may have. Their names are the headers of the templates. */
export const tableFields = {
  sales: [
    'date',
    'time',
    'cnpj',
    'total',
    'payment_method',
    'sale_id',
    'pos',
    'segment',
    'channel',
    'status',
    'sku',
    'product',
    'quantity',
    'unit_price',
  ],
  ledger: ['date', 'cnpj', 'account', 'description', 'amount', 'direction', 'debit', 'credit'],
} as const;

export const tableFieldSchema = z.enum([...tableFields.sales, ...tableFields.ledger]);
export type TableField = z.infer<typeof tableFieldSchema>;

/** Each field's column, counted from 0. A field that is left out is not read. */
export const columnMapSchema = z.partialRecord(
  tableFieldSchema,
  z
    .int()
    .min(0)
    .max(MAX_TABLE_COLUMNS - 1),
);
export type ColumnMap = z.infer<typeof columnMapSchema>;

/** The fields that a table still needs. A company named for the whole file stands in for the CNPJ. */
export function missingFields(kind: TableKind, columns: ColumnMap, hasCompany: boolean): TableField[] {
  const hasSides = columns.debit !== undefined && columns.credit !== undefined;
  const needed: TableField[] = kind === 'sales' ? ['total', 'payment_method'] : ['account'];
  if (kind === 'ledger' && !hasSides) needed.push('amount');
  if (!hasCompany) needed.unshift('cnpj');
  return ['date' as const, ...needed].filter((field) => columns[field] === undefined);
}

export const numberFormatSchema = z.enum(['decimal_comma', 'decimal_point']);
export type NumberFormat = z.infer<typeof numberFormatSchema>;

export const dateOrderSchema = z.enum(['day_first', 'month_first', 'year_first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** Whether the total on each row of a sale is that line's, or the whole sale's repeated. */
export const totalsModeSchema = z.enum(['per_line', 'per_sale']);
export type TotalsMode = z.infer<typeof totalsModeSchema>;

/** Whether a cancelled row that repeats a live one of its sale cancels that one too, or is only left out. */
export const cancellationModeSchema = z.enum(['cancels_twin', 'stands_alone']);
export type CancellationMode = z.infer<typeof cancellationModeSchema>;

/** What the user picked for the tables whose header has this signature. What is left out is worked out. */
export const tableChoiceSchema = z.object({
  signature: z.string().max(64),
  columns: columnMapSchema.optional(),
  numberFormat: numberFormatSchema.optional(),
  dateOrder: dateOrderSchema.optional(),
  totalsMode: totalsModeSchema.optional(),
  cancellationMode: cancellationModeSchema.optional(),
});
export type TableChoice = z.infer<typeof tableChoiceSchema>;

/** A form field holds text, so the choices travel as JSON. */
export const tableChoicesFieldSchema = z
  .string()
  .transform((text): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      return null;
    }
  })
  .pipe(z.array(tableChoiceSchema).max(50));

/** A table's header and the columns matched in it. A 422 `columns_missing` carries these fields too. */
export const tableLayoutSchema = z.object({
  file: z.string(),
  signature: z.string(),
  headerLine: z.number(),
  headers: z.array(z.string()),
  /** A value from each column, to tell them apart in the picker. */
  examples: z.array(z.string()),
  columns: columnMapSchema,
});
export type TableLayout = z.infer<typeof tableLayoutSchema>;

/** How a table was understood. A format is null where the table has nothing that depends on it. */
export const tableReadingSchema = tableLayoutSchema.extend({
  numberFormat: numberFormatSchema.nullable(),
  dateOrder: dateOrderSchema.nullable(),
  totalsMode: totalsModeSchema.nullable(),
  cancellationMode: cancellationModeSchema.nullable(),
  /** What the file leaves open. Until the user chooses, dates keep `dateOrder`, and rows that depend on the rest fail. */
  questions: z.array(z.enum(['numberFormat', 'dateOrder', 'totalsMode', 'cancellationMode'])),
  /** Whether choices made for an earlier file with this header were used. */
  remembered: z.boolean(),
  /** The amount on the file's own total line. */
  statedTotal: moneySchema.nullable(),
});
export type TableReading = z.infer<typeof tableReadingSchema>;

export const fileEndpoints = {
  template: endpoint({
    method: 'GET',
    path: '/import-templates/:kind',
    summary: 'Download a CSV template, with the separator and the formats of a locale',
    access: 'import',
    params: z.object({ kind: tableKindSchema }),
    query: z.object({ locale: localeSchema.default('en') }),
  }),
};
