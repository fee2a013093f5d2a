import { z } from 'zod';
import { accountErrors } from './accounts';
import { fileErrors } from './files';
import { generalErrors } from './general';
import { importErrors } from './imports';
import { invoiceErrors } from './invoices';
import { ledgerErrors } from './ledger';
import { salesErrors } from './sales';

export { fileProblems, type FileProblemCode } from './files';

/** Every refusal of the API: its code, then its HTTP status and English message. The app translates by code. */
export const errorCatalog = {
  ...accountErrors,
  ...fileErrors,
  ...generalErrors,
  ...importErrors,
  ...invoiceErrors,
  ...ledgerErrors,
  ...salesErrors,
} satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof errorCatalog;

/** Some codes add fields, such as the headers found in a file. */
export const errorBodySchema = z.looseObject({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
