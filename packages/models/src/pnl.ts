import { z } from 'zod';
import { endpoint } from './endpoint';
import { idSchema } from './fields';
import { filterSchema } from './filter';
import { accountSignSchema, ledgerGroupSchema } from './ledger-accounts';
import { moneySchema } from './money';

// Every total is credits minus debits.

const pnlAccountSchema = z.object({
  accountId: idSchema,
  code: z.string(),
  name: z.string(),
  sign: accountSignSchema,
  total: moneySchema,
});
export type PnlAccount = z.infer<typeof pnlAccountSchema>;

const pnlCategorySchema = z.object({ name: z.string(), total: moneySchema, accounts: z.array(pnlAccountSchema) });
export type PnlCategory = z.infer<typeof pnlCategorySchema>;

const pnlGroupSchema = z.object({
  level1: ledgerGroupSchema,
  total: moneySchema,
  categories: z.array(pnlCategorySchema),
});

export const pnlSchema = z.object({
  result: moneySchema,
  recordedSales: moneySchema.describe('The sales of the same filter, for comparison. They are no part of the result.'),
  groups: z.array(pnlGroupSchema).describe('Always the four groups, each with the accounts that have entries'),
});
export type Pnl = z.infer<typeof pnlSchema>;

export const pnlEndpoints = {
  get: endpoint({
    method: 'GET',
    path: '/pnl',
    summary: 'The profit and loss statement, by group, category and account',
    access: 'read',
    query: filterSchema,
    response: pnlSchema,
  }),
};
