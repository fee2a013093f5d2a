import type { Db } from '../database/schema';
import type { CompanyScope } from '../http/scope';
import type { Upload, UploadedFile } from '../imports/importer';
import { loadContext, type ReadingContext } from './context';
import { emptyReading, type SalesFile, type SalesReading } from './readings';
import { readNfceFiles } from './sales/nfce';
import { readSalesTable } from './sales/table';
import { visitTables } from './tables/uploaded-tables';

/** Reads CSV, .xlsx, NFC-e and ZIPs of NFC-e. Throws a 422 for a file that lacks columns, and a 413 past a limit. */
export async function readSalesUpload(db: Db, scope: CompanyScope, upload: Upload): Promise<SalesReading> {
  return readSalesFiles(upload.files, await loadContext(db, scope, 'sales', upload));
}

export async function readSalesFiles(files: UploadedFile[], context: ReadingContext): Promise<SalesReading> {
  const reading = emptyReading<SalesFile>();
  await visitTables('sales', files, context, reading, {
    table: (table) => readSalesTable(table, context, reading),
    documents: (documents, budget) => readNfceFiles(documents, budget, context, reading),
  });
  return reading;
}
