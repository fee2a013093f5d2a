import { z } from 'zod';
import { removalSchema } from './companies';
import { endpoint } from './endpoint';
import { idParamsSchema, idSchema, lineSchema, listOf, type Direction } from './fields';

export const MAX_LEDGER_ACCOUNTS = 1000;

/** The first level of the P&L, in the order of the statement. The result is computed from these. */
export const ledgerGroupSchema = z.enum(['revenue', 'deductions', 'costs', 'expenses']);
export type LedgerGroup = z.infer<typeof ledgerGroupSchema>;

export const accountSignSchema = z.enum(['+', '-']);
export type AccountSign = z.infer<typeof accountSignSchema>;

export function usualDirection(sign: AccountSign): Direction {
  return sign === '+' ? 'credit' : 'debit';
}

export const ledgerAccountInputSchema = z.object({
  level1: z.enum(ledgerGroupSchema.options, 'required'),
  level2: lineSchema(80).describe('The category'),
  code: lineSchema(30),
  name: lineSchema(120),
  sign: z.enum(accountSignSchema.options, 'required'),
});
export type LedgerAccountInput = z.infer<typeof ledgerAccountInputSchema>;

export const ledgerAccountSchema = z.object({
  id: idSchema,
  level1: ledgerGroupSchema,
  level2: z.string(),
  code: z.string(),
  name: z.string(),
  sign: accountSignSchema,
  archived: z.boolean(),
});
export type LedgerAccount = z.infer<typeof ledgerAccountSchema>;

export const ledgerAccountEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/accounts',
    summary: 'List the chart of accounts, by group and code',
    access: 'read',
    response: listOf(ledgerAccountSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/accounts',
    summary: 'Add an account to the chart',
    access: 'editCatalog',
    body: ledgerAccountInputSchema,
    response: ledgerAccountSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/accounts/:id',
    summary: 'Change, archive or restore an account',
    access: 'editCatalog',
    params: idParamsSchema,
    body: ledgerAccountInputSchema.extend({ archived: z.boolean() }).partial(),
    response: ledgerAccountSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/accounts/:id',
    summary: 'Delete an account, or archive it if it has entries',
    access: 'editCatalog',
    params: idParamsSchema,
    response: removalSchema,
  }),
};
