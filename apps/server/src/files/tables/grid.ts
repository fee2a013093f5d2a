import { MAX_TABLE_ROWS } from '@ffm/models';

/** A workbook's numeric cell. Unlike typed text, it does not depend on the file's number format. */
export class SheetNumber {
  constructor(readonly text: string) {}
}

/** Text is trimmed, and on one line. */
export type Cell = string | SheetNumber;

export interface GridRow {
  /** Where the row starts in its file, from 1. */
  line: number;
  cells: Cell[];
}

/** The rows of a CSV file or of one sheet, without the blank ones. */
export interface Grid {
  name: string;
  rows: GridRow[];
  /** Null for a sheet. */
  separator: string | null;
}

/** The header is looked for among this many rows. */
export const HEADER_SEARCH_ROWS = 50;

/** Beyond this no allowance for titles, subtotals and line breaks inside cells brings a file under the row limit. */
export const MAX_GRID_LINES = 3 * MAX_TABLE_ROWS;

export function textOf(cell: Cell | undefined): string {
  return typeof cell === 'string' ? cell : (cell?.text ?? '');
}

/** More than any column keeps. */
const MAX_CELL_LENGTH = 300;
const UNTIDY = /[^!-~\u00a1-\u00ac\u00ae-\u024f ]|^[ '=]| $| {2}/;

/** Drops what a person does not see in a cell: spare spaces, invisible characters, and a spreadsheet's text markers. */
export function tidyCell(whole: string): string {
  const text = whole.length > MAX_CELL_LENGTH ? whole.trim().slice(0, MAX_CELL_LENGTH) : whole;
  if (!UNTIDY.test(text)) return text;
  return text
    .replace(/(?!\u200d)\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+-])/, '$1')
    .normalize();
}
