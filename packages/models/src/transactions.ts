import { z } from 'zod';
import { endpoint } from './endpoint';
import {
  dateSchema,
  directionSchema,
  idParamsSchema,
  idSchema,
  lineSchema,
  listOf,
  nextCursorSchema,
  pageQueryFields,
} from './fields';
import { filterSchema } from './filter';
import { amountSchema, moneySchema } from './money';

export const MAX_DESCRIPTION_LENGTH = 200;

export const transactionInputSchema = z.object({
  companyId: idSchema,
  accountId: idSchema,
  date: dateSchema,
  description: lineSchema(MAX_DESCRIPTION_LENGTH),
  amount: amountSchema.refine((amount) => Number(amount) > 0, 'amount_not_positive'),
  direction: directionSchema,
});
export type TransactionInput = z.infer<typeof transactionInputSchema>;

export const transactionSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  companyName: z.string(),
  accountId: idSchema,
  accountCode: z.string(),
  accountName: z.string(),
  date: dateSchema,
  description: z.string(),
  amount: moneySchema,
  direction: directionSchema,
  source: z.enum(['manual', 'import']),
  importBatchId: idSchema.nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const transactionQuerySchema = filterSchema.safeExtend({
  accountId: idSchema.optional(),
  direction: directionSchema.optional(),
  ...pageQueryFields,
});
export type TransactionQuery = z.infer<typeof transactionQuerySchema>;

/** The sums and the count cover all pages. */
export const transactionPageSchema = listOf(transactionSchema).extend({
  nextCursor: nextCursorSchema,
  count: z.number(),
  credits: moneySchema,
  debits: moneySchema,
  total: moneySchema.describe('Credits minus debits'),
});
export type TransactionPage = z.infer<typeof transactionPageSchema>;

export const transactionEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/transactions',
    summary: 'List ledger entries, newest first, with their total over all pages',
    access: 'read',
    query: transactionQuerySchema,
    response: transactionPageSchema,
  }),
  get: endpoint({
    method: 'GET',
    path: '/transactions/:id',
    summary: 'Read one entry',
    access: 'read',
    params: idParamsSchema,
    response: transactionSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/transactions',
    summary: 'Add a manual entry. Requests with the same id save one entry, with the last values sent',
    access: 'editTransactions',
    body: transactionInputSchema.extend({ id: idSchema.optional() }),
    response: transactionSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/transactions/:id',
    summary: 'Change a manual entry',
    access: 'editTransactions',
    params: idParamsSchema,
    body: transactionInputSchema.partial(),
    response: transactionSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/transactions/:id',
    summary: 'Delete a manual entry',
    access: 'editTransactions',
    params: idParamsSchema,
  }),
};
