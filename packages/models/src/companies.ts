import { z } from 'zod';
import { cnpjSchema } from './cnpj';
import { endpoint } from './endpoint';
import { establishmentTypeSchema, idParamsSchema, idSchema, lineSchema, listOf } from './fields';
import { foldText } from './text';

export const companySchema = z.object({
  id: idSchema,
  legalName: z.string(),
  tradeName: z.string().nullable(),
  cnpj: z.string(),
  segment: z.string(),
  establishmentType: establishmentTypeSchema,
  active: z.boolean(),
});
export type Company = z.infer<typeof companySchema>;

/** The name that screens and alerts call a company by. */
export function companyNameOf(company: Pick<Company, 'legalName' | 'tradeName'>): string {
  return company.tradeName ?? company.legalName;
}

/** Whether typed text is the company's legal or trade name, blind to case and accents. */
export function isNameOf(company: Pick<Company, 'legalName' | 'tradeName'>, typed: string): boolean {
  return [company.legalName, companyNameOf(company)].map(foldText).includes(foldText(typed));
}

export const companyFieldsSchema = z.object({
  legalName: lineSchema(150),
  tradeName: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(lineSchema(80).nullable())
    .nullish(),
  cnpj: cnpjSchema,
  segment: lineSchema(60),
  establishmentType: establishmentTypeSchema,
});
export type CompanyFields = z.input<typeof companyFieldsSchema>;

/** With `hasData`, the CNPJ is fixed and deleting deactivates. */
export const companyDetailSchema = companySchema.extend({ hasData: z.boolean() });
export type CompanyDetail = z.infer<typeof companyDetailSchema>;

/** A record in use is kept, inactive, instead of being deleted. */
export const removalSchema = z.object({ deleted: z.boolean() });
export type Removal = z.infer<typeof removalSchema>;

export const companyEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/companies',
    summary: "List the companies in the caller's scope by name, deactivated ones included",
    access: 'read',
    response: listOf(companySchema),
  }),
  get: endpoint({
    method: 'GET',
    path: '/companies/:id',
    summary: 'Read one company',
    access: 'read',
    params: idParamsSchema,
    response: companyDetailSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/companies',
    summary: 'Add a company',
    access: 'administer',
    body: companyFieldsSchema,
    response: companySchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/companies/:id',
    summary: 'Edit or reactivate a company',
    access: 'administer',
    params: idParamsSchema,
    body: companyFieldsSchema.extend({ active: z.literal(true) }).partial(),
    response: companySchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/companies/:id',
    summary: 'Delete a company. One with data is deactivated instead, and needs its legal or trade name as confirmName',
    access: 'administer',
    params: idParamsSchema,
    query: z.object({ confirmName: z.string().max(200).optional() }),
    response: removalSchema,
  }),
};

export const terminalSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  code: z.string(),
  label: z.string(),
  archived: z.boolean(),
});
export type Terminal = z.infer<typeof terminalSchema>;

export const terminalFieldsSchema = z.object({ code: lineSchema(60), label: lineSchema(60) });
export type TerminalFields = z.infer<typeof terminalFieldsSchema>;

export const terminalEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/companies/:id/terminals',
    summary: "List a company's terminals, archived ones included",
    access: 'read',
    params: idParamsSchema,
    response: listOf(terminalSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/companies/:id/terminals',
    summary: 'Add a terminal to a company',
    access: 'administer',
    params: idParamsSchema,
    body: terminalFieldsSchema,
    response: terminalSchema,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/terminals/:id',
    summary: 'Edit or restore a terminal. The code of one with sales is fixed',
    access: 'administer',
    params: idParamsSchema,
    body: terminalFieldsSchema.extend({ archived: z.literal(false) }).partial(),
    response: terminalSchema,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/terminals/:id',
    summary: 'Delete a terminal. One with sales is archived instead',
    access: 'administer',
    params: idParamsSchema,
    response: removalSchema,
  }),
};
