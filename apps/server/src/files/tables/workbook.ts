import { MAX_TABLE_COLUMNS } from '@ffm/models';
import { zipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { ApiError } from '../../http/api-error';
import { Fault } from '../problems';
import type { ZipEntry } from '../zip';
import { MAX_GRID_LINES, SheetNumber, tidyCell, type Cell, type Grid } from './grid';

const MAX_CELLS = MAX_GRID_LINES * MAX_TABLE_COLUMNS;
const LAST_SHEET_ROW = 1_048_576;

/** A grid for each sheet that holds anything. */
export async function readWorkbook(name: string, entries: ZipEntry[]): Promise<Grid[] | Fault> {
  if (!entries.some(({ path }) => path === 'xl/workbook.xml')) return new Fault('file_old_spreadsheet');
  // The library sets no limit of its own, so it gets only what was unpacked under ours.
  const parts: Record<string, Uint8Array> = {};
  let cellsLeft = MAX_CELLS;
  for (const entry of entries.filter(({ path }) => /\.(xml|rels)$/.test(path))) {
    const bytes = await entry.unpack();
    if (bytes instanceof Fault) return new Fault('file_damaged_spreadsheet');
    const xml = bytes.toString('latin1');
    const { rows, columns, lastRow } = extentOf(xml);
    if (lastRow > LAST_SHEET_ROW) return new Fault('file_damaged_spreadsheet');
    if (columns > MAX_TABLE_COLUMNS) return new Fault('file_too_wide');
    cellsLeft -= rows * columns + lastRow;
    if (rows > MAX_GRID_LINES || cellsLeft < 0) throw new ApiError('too_many_rows');
    parts[entry.path] = Buffer.from(respell(xml), 'latin1');
  }

  const options = { parseNumber: (text: string) => new SheetNumber(asShown(text)) };
  const sheets = await readSheets(zipSync(parts, { level: 0 }), options).catch(() => null);
  if (!sheets) return new Fault('file_damaged_spreadsheet');
  // A sheet that is only a chart comes with no data.
  const filled = sheets.filter(({ data }) => data?.length > 0);
  return filled.map(({ sheet, data }) => ({
    name: filled.length > 1 ? `${name}/${sheet}` : name,
    separator: null,
    rows: data
      .map((row, index) => ({ line: index + 1, cells: row.map(toCell) }))
      .filter(({ cells }) => cells.some((cell) => cell !== '')),
  }));
}

/**
 * Rewrites what the library misreads: LibreOffice's mark for dates counted from 1904, errors such as #N/A, which it
 * empties, ISO dates, which it takes to be in the server's zone, and CDATA, which it drops.
 */
function respell(xml: string): string {
  const [head = '', ...sections] = xml
    .replace(/\bdate1904=(["'])true\1/, 'date1904="1"')
    .replace(/\st=(["'])[ed]\1(?=[\s>])/g, ' t="str"')
    .split('<![CDATA[');
  const escape = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return head + sections.map((section) => section.replace(/^(.*?)\]\]>/s, (_, text: string) => escape(text))).join('');
}

/** How far a sheet's values reach. The library fills in every cell up to the farthest one. */
function extentOf(xml: string): { rows: number; columns: number; lastRow: number } {
  const extent = { rows: 0, columns: 0, lastRow: 0 };
  for (const [, tag, letters = '', digits, closing] of xml.matchAll(
    /<(?:\w+:)?(c|row)\s[^<>]{0,200}?\br\s*=\s*["']([A-Z]*)(\d+)["'][^<>]{0,400}?(\/?)>/g,
  )) {
    extent.lastRow = Math.max(extent.lastRow, Number(digits));
    if (tag === 'row' || closing) continue;
    const column = [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
    extent.rows = Math.max(extent.rows, Number(digits));
    extent.columns = Math.max(extent.columns, column);
  }
  return extent;
}

/** Excel stores 5.1 as "5.0999999999999996", and one in the morning as "4.1666666666666664E-2". It shows 15 digits. */
function asShown(stored: string): string {
  return /\.\d{11}|E-/i.test(stored) && !/E\+/i.test(stored) ? String(Number(Number(stored).toPrecision(15))) : stored;
}

function toCell(value: unknown): Cell {
  if (value instanceof SheetNumber) return value;
  if (!(value instanceof Date)) return tidyCell(String(value ?? ''));
  // A workbook's dates are fractions of a day with no zone, which the library hands over as UTC.
  const stamp = new Date(Math.round(value.getTime() / 1000) * 1000).toJSON() ?? '';
  const [date, time] = [stamp.slice(0, 10), stamp.slice(11, 19)];
  return date < '1905' ? time : `${date} ${time}`;
}
