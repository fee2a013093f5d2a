import type { Centavos, Direction, ImportProblem, LocalDate, TableReading } from '@ffm/models';
import type { IncomingSale } from '../sales/incoming';
import type { TableWithOpenDates } from './tables/date-order';

/** What an upload's files hold, before any of it is compared with what is stored. */
export interface UploadReading<File> {
  files: File[];
  /** In file and line order, and not yet cut to the number that a preview lists. */
  errors: ImportProblem[];
  warnings: ImportProblem[];
  rowsFailed: number;
  /** Cancelled, declined and pending rows, entries of zero, and test documents. */
  rowsIgnored: number;
  /** Goes into the preview's findings as it is. */
  tables: TableReading[];
  /** For `askOfDateOrders`, once every table is read. */
  openDates: TableWithOpenDates[];
}

export function emptyReading<File>(): UploadReading<File> {
  return { files: [], errors: [], warnings: [], rowsFailed: 0, rowsIgnored: 0, tables: [], openDates: [] };
}

export interface SaleInFile extends IncomingSale {
  /**
   * The lines of its rows; `[1]` for an NFC-e. A live sale's rows are in no count yet.
   * A cancelled sale's rows are already in `rowsIgnored`.
   */
  lines: number[];
  /** Cancelled by sending the money back. */
  isReversal?: boolean;
}

export const NFCE_SOURCE = 'nfce';

/** A CSV file, a sheet of a workbook, or an XML file. */
export interface SalesFile {
  name: string;
  /** The signature of the table's header, or `NFCE_SOURCE`. Sale ids are comparable within one source. */
  source: string;
  /** Of an NFC-e or its cancellation, which is then the only sale. */
  accessKey?: string;
  /** An id appears once as a sale and at most once more as a refund. Live sales are of active companies in scope. */
  sales: SaleInFile[];
}

export interface EntryInFile {
  line: number;
  /** An active company in scope. */
  companyId: string;
  date: LocalDate;
  /** As written: a code, a name, or both. */
  account: string;
  /** Empty where the file gives none. */
  description: string;
  /** Above zero. */
  amount: Centavos;
  direction: Direction;
}

export interface LedgerFile {
  name: string;
  source: string;
  entries: EntryInFile[];
}

export type SalesReading = UploadReading<SalesFile>;
export type LedgerReading = UploadReading<LedgerFile>;
