import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { AlertTables } from './tables/alerts';
import type { DeliveryTables } from './tables/delivery';
import type { FileLayoutTables } from './tables/file-layouts';
import type { ImportTables } from './tables/imports';
import type { InvoiceTables } from './tables/invoices';
import type { LedgerTables } from './tables/ledger';
import type { SalesTables } from './tables/sales';

// prettier-ignore
export type Tables =
  & AccountTables
  & AlertTables
  & DeliveryTables
  & FileLayoutTables
  & ImportTables
  & InvoiceTables
  & LedgerTables
  & SalesTables;

export type Db = Kysely<Tables>;
