import {
  MAX_TABLE_COLUMNS,
  MAX_TABLE_ROWS,
  missingFields,
  tableFields,
  type ColumnMap,
  type TableChoice,
  type TableField,
  type TableKind,
  type TableLayout,
} from '@ffm/models';
import { ApiError } from '../../http/api-error';
import type { ReadingContext } from '../context';
import { Fault, shorten } from '../problems';
import { separateBody, textAt, type TableBody } from './body';
import { HEADER_SEARCH_ROWS, textOf, type Grid, type GridRow } from './grid';
import { headerScore, matchColumns, signatureOf } from './headers';

/** A grid whose header was found and has the needed columns. */
export interface Table extends TableBody {
  layout: TableLayout;
  separator: string | null;
  /** Picked for this upload, and followed whatever the file looks like. */
  chosen: Omit<TableChoice, 'signature'>;
  /** Picked for an earlier file with this header. Its formats only settle what this file leaves open. */
  remembered: Omit<TableChoice, 'signature'>;
}

/** A grid that lacks a needed column, as the column picker shows it. */
export class IncompleteTable {
  constructor(
    readonly layout: TableLayout,
    readonly missing: TableField[],
  ) {}
}

export function findTable(kind: TableKind, grid: Grid, context: ReadingContext): Table | IncompleteTable | Fault {
  const header = findHeader(kind, grid.rows.slice(0, HEADER_SEARCH_ROWS), context);
  if (!header) return new Fault('file_empty');
  if (header.cells.some((cell) => /^\d{1,4}[-/.]\d\d?[-/.]\d{1,4}\b/.test(textOf(cell))))
    return new Fault('file_no_header');
  if (header.cells.length > MAX_TABLE_COLUMNS) return new Fault('file_too_wide');

  const signature = signatureOf(header.cells);
  const chosen = context.chosen.get(signature) ?? { signature };
  const remembered = context.remembered.get(signature) ?? { signature };
  const picked = chosen.columns ?? remembered.columns;
  const columns = picked ? withinHeader(kind, picked, header) : matchColumns(kind, header.cells);
  const below = grid.rows.slice(grid.rows.indexOf(header) + 1);
  const sample = below.slice(0, HEADER_SEARCH_ROWS);
  const layout: TableLayout = {
    file: grid.name,
    signature,
    headerLine: header.line,
    headers: header.cells.map((cell) => shorten(textOf(cell))),
    examples: header.cells.map((_, column) => shorten(sample.map((row) => textAt(row, column)).find(Boolean) ?? '')),
    columns,
  };
  const missing = missingFields(kind, columns, context.companies.hasDefault);
  if (missing.length > 0) return new IncompleteTable(layout, missing);

  const body = separateBody(header, below, columns);
  if (body.rows.length > MAX_TABLE_ROWS) throw new ApiError('too_many_rows');
  return { ...body, layout, separator: grid.separator, chosen, remembered };
}

/** The row that the user has picked columns for; else the one with most known names; else the first as wide as the table. */
function findHeader(kind: TableKind, rows: GridRow[], { chosen, remembered }: ReadingContext): GridRow | undefined {
  if (chosen.size + remembered.size > 0) {
    const known = rows.find(({ cells }) => [chosen, remembered].some((choices) => choices.has(signatureOf(cells))));
    if (known) return known;
  }
  const scores = rows.map(({ cells }) => headerScore(kind, cells));
  const bestScore = Math.max(...scores);
  if (bestScore >= 3) return rows[scores.indexOf(bestScore)];

  const filledCounts = rows.map(({ cells }) => cells.filter((cell) => cell !== '').length);
  const widest = Math.max(...filledCounts);
  const wordCounts = rows.map(({ cells }) => cells.filter((cell) => /^[^\d]*\p{L}/u.test(textOf(cell))).length);
  return rows[wordCounts.indexOf(widest)] ?? rows[filledCounts.findIndex((count) => count > widest / 2)];
}

function withinHeader(kind: TableKind, picked: ColumnMap, header: GridRow): ColumnMap {
  const fields = tableFields[kind].filter((field) => (picked[field] ?? Infinity) < header.cells.length);
  return Object.fromEntries(fields.map((field) => [field, picked[field]]));
}

/** Whether an unquoted separator inside a value has pushed the row's cells out of their columns. */
export function overflows({ layout: { headers, columns }, separator }: Table, row: GridRow): boolean {
  if (separator === null || row.cells.length <= headers.length) return false;
  if (row.cells.slice(headers.length).some((cell) => cell !== '')) return true;
  const amountColumn = columns.total ?? columns.amount ?? columns.debit ?? 0;
  const rejoined = `${textAt(row, amountColumn)},${textAt(row, amountColumn + 1)}`;
  return separator === ',' && /^[^.]*\d,(\d{1,2}|\d{3}\.\d\d)$|\.\d{3},\d\d$/.test(rejoined);
}
