import type { ImportProblem, TableKind } from '@ffm/models';
import { ApiError } from '../../http/api-error';
import type { UploadedFile } from '../../imports/importer';
import type { ReadingContext } from '../context';
import { Fault } from '../problems';
import type { UploadReading } from '../readings';
import { asBuffer, isOfficeFile, isZip, listZip, UnpackingBudget } from '../zip';
import { decodeText, readCsv } from './csv';
import { askOfDateOrders } from './date-order';
import type { Grid } from './grid';
import { headerScore } from './headers';
import { findTable, IncompleteTable, type Table } from './table';
import { readWorkbook } from './workbook';

const MAX_UPLOAD_ROWS = 200_000;
/** How .xls files and password-protected workbooks begin. */
const COMPOUND_FILE_MARK = 'd0cf11e0';

export interface TableVisitor {
  table(table: Table): void;
  /** Takes the XML files and ZIPs. Without it they are refused. */
  documents?(files: UploadedFile[], budget: UnpackingBudget): Promise<void>;
}

/** Opens each file of an upload in turn. A file that cannot be read is an error of the preview, unless none can. */
export async function visitTables(
  kind: TableKind,
  files: UploadedFile[],
  context: ReadingContext,
  reading: UploadReading<unknown>,
  visitor: TableVisitor,
): Promise<void> {
  const budget = new UnpackingBudget();
  const documents: UploadedFile[] = [];
  const unreadable: ImportProblem[] = [];
  let rowCount = 0;

  for (const file of files) {
    const grids = await openGrids(kind, file, budget);
    if (grids === 'documents' && visitor.documents) {
      documents.push(file);
      continue;
    }
    const opened = grids === 'documents' ? new Fault('file_not_a_table') : grids;
    const tables = opened instanceof Fault ? opened : chooseTables(kind, opened, context, reading.warnings);
    if (tables instanceof Fault) {
      unreadable.push(tables.at(file.name, null));
      continue;
    }
    for (const table of tables) {
      rowCount += table.rows.length;
      if (rowCount > MAX_UPLOAD_ROWS) throw new ApiError('too_many_upload_rows');
      visitor.table(table);
    }
  }

  askOfDateOrders(reading);

  const [problem] = unreadable;
  if (problem && unreadable.length === files.length) {
    throw new ApiError('file_unusable', { message: problem.message, problem, headers: [] });
  }
  reading.errors.unshift(...unreadable);
  reading.rowsFailed += unreadable.length;
  if (documents.length > 0) await visitor.documents?.(documents, budget);
}

/** Goes by a file's content, since phones and mail programs rename files freely. */
async function openGrids(
  kind: TableKind,
  { name, bytes }: UploadedFile,
  budget: UnpackingBudget,
): Promise<Grid[] | Fault | 'documents'> {
  if (isZip(bytes)) {
    const entries = await listZip(bytes, budget);
    if (entries && isOfficeFile(entries)) return readWorkbook(name, entries);
    return !entries && /\.xlsx$/i.test(name) ? new Fault('file_damaged_spreadsheet') : 'documents';
  }
  if (asBuffer(bytes).toString('hex', 0, 4) === COMPOUND_FILE_MARK) return new Fault('file_old_spreadsheet');
  if (/^\s*</.test(decodeText(bytes.subarray(0, 64)))) {
    return /\.xls$/i.test(name) ? new Fault('file_old_spreadsheet') : 'documents';
  }
  const grid = readCsv(name, bytes, (cells) => headerScore(kind, cells));
  return grid instanceof Fault ? grid : [grid];
}

/** Of a workbook's sheets, those with the fullest header. Another sheet may be a summary of the same sales. */
function chooseTables(
  kind: TableKind,
  grids: Grid[],
  context: ReadingContext,
  warnings: ImportProblem[],
): Table[] | Fault {
  const found = grids.map((grid) => findTable(kind, grid, context));
  const merit = (table: Table | IncompleteTable | Fault): number => {
    if (table instanceof Fault) return -1;
    const completeness = table instanceof IncompleteTable ? 0 : 100 + Math.sign(table.rows.length) * 100;
    return completeness + Object.keys(table.layout.columns).length;
  };
  const [best = new Fault('file_empty')] = found.toSorted((a, b) => merit(b) - merit(a));
  if (best instanceof Fault) return best;
  if (best instanceof IncompleteTable) throw columnsMissing(best);

  return found.filter((table, index): table is Table => {
    const isRead = merit(table) >= 100 && (table as Table).layout.signature === best.layout.signature;
    if (!isRead) warnings.push(new Fault('sheet_skipped').at(grids[index]?.name ?? '', null));
    return isRead;
  });
}

function columnsMissing({ layout, missing }: IncompleteTable): ApiError {
  const message = `The file has no column for: ${missing.join(', ')}. Its headers are: ${layout.headers.join(', ')}`;
  return new ApiError('columns_missing', { ...layout, missing, message });
}
