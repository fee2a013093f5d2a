import type { ImportKind } from '@ffm/models';
import { orNotFound } from '../http/api-error';
import { invoiceImporter } from '../invoices/importer';
import { ledgerImporter } from '../ledger/importer';
import { salesImporter } from '../sales/importer';
import type { Importer } from './importer';

// prettier-ignore
const importers: Partial<Record<ImportKind, Importer<unknown>>> = {
  invoice: invoiceImporter,
  ledger: ledgerImporter,
  sales: salesImporter,
};

export function importerFor(kind: ImportKind): Importer<unknown> {
  return orNotFound(importers[kind]);
}
