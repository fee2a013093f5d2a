import { z } from 'zod';
import { endpoint } from './endpoint';
import {
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  listOf,
  nextCursorSchema,
  pageQueryFields,
} from './fields';
import { previewedEventSchema, previewedInvoiceSchema } from './invoices';
import { tableChoicesFieldSchema, tableReadingSchema } from './files';
import { moneySchema } from './money';

export const MAX_UPLOAD_BYTES = 100 * 1024 * 1024;
export const MAX_UPLOAD_FILES = 5000;
/** A preview lists this many errors and this many warnings. Its counts cover them all. */
export const MAX_LISTED_PROBLEMS = 1000;

export const importKindSchema = z.enum(['sales', 'ledger', 'invoice']);
export type ImportKind = z.infer<typeof importKindSchema>;

/** An error or a warning about a row or a document. The app words it from `code` and `values`. */
export const importProblemSchema = z.object({
  file: z.string(),
  /** From 1; null when the problem is the whole file's. */
  line: z.number().nullable(),
  code: z.string(),
  message: z.string(),
  values: z.record(z.string(), z.string()).optional(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

/** The form fields that come before the files of an upload. */
export const uploadFieldsSchema = z.object({
  kind: importKindSchema,
  companyId: idSchema.optional(),
  choices: tableChoicesFieldSchema.optional(),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const importTallySchema = z.object({
  rowsOk: z.number(),
  rowsFailed: z.number(),
  rowsDuplicate: z.number(),
  rowsIgnored: z.number(),
  total: moneySchema,
  /** The days that the rows cover, so that the app can offer to show them. */
  period: z.object({ from: dateSchema, to: dateSchema }).nullable(),
});
export type ImportTally = z.infer<typeof importTallySchema>;

export const importBatchSchema = importTallySchema.extend({
  id: idSchema,
  kind: importKindSchema,
  fileName: z.string(),
  fileCount: z.number(),
  status: z.enum(['previewed', 'committed', 'undone']),
  /** The uploader's name; null once that user is deleted. */
  createdBy: z.string().nullable(),
  createdAt: instantSchema,
});
export type ImportBatch = z.infer<typeof importBatchSchema>;

/** What a preview tells beyond its tally. Each kind of import fills in its own fields. */
export const importFindingsSchema = z.object({
  errors: z.array(importProblemSchema),
  warnings: z.array(importProblemSchema),
  /** How each table of a sales or ledger upload was understood. */
  tables: z.array(tableReadingSchema).optional(),
  /** The duplicates that `keepDuplicates` would add: rows with no id, and rows held back for another source. */
  keepable: z.object({ rows: z.number(), heldBack: z.number(), total: moneySchema }).optional(),
  /**
   * The stored sales that the upload's cancellations would take out, and how many come `early`, before their sale.
   * Any of either makes it worth a commit, even with no row OK.
   */
  cancels: z.object({ sales: z.number(), total: moneySchema, early: z.number() }).optional(),
  /** Every readable invoice of an invoice upload, in the order of the files. */
  invoices: z.array(previewedInvoiceSchema).optional(),
  /** The event files of an invoice upload that are not duplicates. */
  events: z.array(previewedEventSchema).optional(),
});
export type ImportFindings = z.infer<typeof importFindingsSchema>;

export const importPreviewSchema = importBatchSchema.extend(importFindingsSchema.shape);
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const undoEffectSchema = z.object({
  removed: z.number(),
  /** The records that stay because another batch or the feed also supplied them. */
  kept: z.number(),
  /** The sales and refunds that count again, once the batch's cancellations are gone. */
  restored: z.object({ sales: z.number(), total: moneySchema }).optional(),
});
export type UndoEffect = z.infer<typeof undoEffectSchema>;

export const importEndpoints = {
  preview: endpoint({
    method: 'POST',
    path: '/imports/preview',
    summary: 'Read a multipart upload (kind, an optional companyId, parts named file) without saving its rows',
    access: 'import',
    response: importPreviewSchema,
  }),
  commit: endpoint({
    method: 'POST',
    path: '/imports/:id/commit',
    summary: 'Save a preview, once',
    access: 'import',
    params: idParamsSchema,
    body: z.object({ keepDuplicates: z.boolean().optional() }).nullish(),
    response: importBatchSchema,
  }),
  undoEffect: endpoint({
    method: 'GET',
    path: '/imports/:id/undo',
    summary: 'Count what an undo would remove, keep and restore',
    access: 'import',
    params: idParamsSchema,
    response: undoEffectSchema,
  }),
  undo: endpoint({
    method: 'POST',
    path: '/imports/:id/undo',
    summary: 'Remove what a batch added',
    access: 'import',
    params: idParamsSchema,
    response: importBatchSchema,
  }),
  get: endpoint({
    method: 'GET',
    path: '/imports/:id',
    summary: 'Read one batch',
    access: 'import',
    params: idParamsSchema,
    response: importBatchSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/imports',
    summary: 'List committed and undone batches, newest first',
    access: 'import',
    query: z.object(pageQueryFields),
    response: listOf(importBatchSchema).extend({ nextCursor: nextCursorSchema }),
  }),
};
