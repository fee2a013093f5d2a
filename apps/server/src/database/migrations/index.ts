import type { SchemaChange } from '../columns';
import { createAccountTables } from './0001-accounts';
import { createImportTables } from './0002-imports';
import { createSalesTables } from './0003-sales';
import { createInvoiceTables } from './0004-invoices';
import { createAlertTables } from './0005-alerts';
import { createLedgerTables } from './0006-ledger';
import { createDeliveryTables } from './0007-delivery';
import { createFileLayoutTables } from './0008-file-layouts';
import { addYearSheets } from './0009-sales-years';
import { packLedgerTotals } from './0010-ledger-sheets';
import { countInvoicesOfIssuers } from './0011-invoice-counts';
import { orderBooksByCompany } from './0012-books-by-company';
import { dropOpenPreviews } from './0013-drop-previews';

/** Applied in the order of their names. A released one never changes. */
export const schemaChanges: Record<string, SchemaChange> = {
  '0001-accounts': createAccountTables,
  '0002-imports': createImportTables,
  '0003-sales': createSalesTables,
  '0004-invoices': createInvoiceTables,
  '0005-alerts': createAlertTables,
  '0006-ledger': createLedgerTables,
  '0007-delivery': createDeliveryTables,
  '0008-file-layouts': createFileLayoutTables,
  '0009-sales-years': addYearSheets,
  '0010-ledger-sheets': packLedgerTotals,
  '0011-invoice-counts': countInvoicesOfIssuers,
  '0012-books-by-company': orderBooksByCompany,
  '0013-drop-previews': dropOpenPreviews,
};
