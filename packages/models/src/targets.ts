import { z } from 'zod';
import { endpoint } from './endpoint';
import { idSchema, listOf } from './fields';
import { amountSchema, moneySchema } from './money';

export const targetSpanSchema = z.enum(['day', 'month']);
export type TargetSpan = z.infer<typeof targetSpanSchema>;

export const targetAmountSchema = amountSchema.refine((amount) => /^[\d.]*[1-9]/.test(amount), 'amount_not_positive');

export const salesTargetSchema = z.object({ companyId: idSchema, span: targetSpanSchema, amount: moneySchema });
export type SalesTarget = z.infer<typeof salesTargetSchema>;

export const targetEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/targets',
    summary: "List the sales targets of the caller's companies",
    access: 'read',
    response: listOf(salesTargetSchema),
  }),
  set: endpoint({
    method: 'PUT',
    path: '/targets',
    summary: "Set a company's daily or monthly sales target; a null amount removes it",
    access: 'editTargets',
    body: salesTargetSchema.extend({ amount: targetAmountSchema.nullable() }),
  }),
};
