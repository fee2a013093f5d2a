import { MAX_TABLE_COLUMNS } from '@ffm/models';
import { SaxesParser } from 'saxes';
import { ApiError } from '../../http/api-error';
import { Fault } from '../problems';
import { MAX_GRID_LINES } from './grid';

const MAX_CELLS = MAX_GRID_LINES * MAX_TABLE_COLUMNS;
const LAST_SHEET_ROW = 1_048_576;
const MAX_DEPTH = 32;
const MAX_ATTRIBUTES = 100;
/** Styles, names, merged ranges and the like. */
const MAX_OTHER_ELEMENTS = 1_000_000;
const CHUNK_BYTES = 64 * 1024;

class TooWide extends Error {}

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

function requireSound(isSound: unknown): asserts isSound {
  if (!isSound) throw new Error('The workbook is damaged');
}

function placeOf(address: string): { column: number; row: number } {
  const [, letters = '', digits] = /^([A-Z]{0,3})(\d{1,7})$/.exec(address) ?? [];
  requireSound(Number(digits) <= LAST_SHEET_ROW);
  let column = 0;
  for (const letter of letters) column = column * 26 + letter.charCodeAt(0) - 64;
  return { column, row: Number(digits) };
}

/**
 * Measures the parts of one workbook before the library reads them. It sets no limit of its own, and fills in every
 * cell up to the farthest one.
 */
export class WorkbookExtent {
  private cellsLeft = MAX_CELLS;
  private othersLeft = MAX_OTHER_ELEMENTS;
  private readonly sheetLinks = new Set<string>();

  /** Answers why the workbook cannot be read, if so. Throws past the limit of rows. */
  add(part: Buffer): Fault | undefined {
    try {
      this.measure(part);
      return undefined;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      return new Fault(error instanceof TooWide ? 'file_too_wide' : 'file_damaged_spreadsheet');
    }
  }

  /** A sheet that is listed twice would be read twice. */
  private noteSheetLink(link: string): void {
    requireSound(!this.sheetLinks.has(link));
    this.sheetLinks.add(link);
  }

  private measure(part: Buffer): void {
    const open: string[] = [];
    let [rows, columns, lastRow, rowCount, attributeCount] = [0, 0, 0, 0, 0];
    let place: ReturnType<typeof placeOf> | undefined;
    const size = (): number => rows * columns + Math.max(lastRow, rowCount);
    const parser = new SaxesParser({ position: false, xmlns: false });

    parser.on('opentagstart', ({ name }) => {
      attributeCount = 0;
      requireSound(open.push(withoutPrefix(name)) <= MAX_DEPTH);
      if (open.at(-1) === 'c') place = undefined;
    });
    parser.on('attribute', ({ name, value }) => {
      requireSound(++attributeCount <= MAX_ATTRIBUTES);
      const [tag, attribute] = [open.at(-1), withoutPrefix(name)];
      if (tag === 'sheet' && attribute === 'id') this.noteSheetLink(value);
      if (attribute !== 'r' || (tag !== 'c' && tag !== 'row')) return;
      const named = placeOf(value);
      lastRow = Math.max(lastRow, named.row);
      if (tag === 'c')
        place = { row: Math.max(named.row, place?.row ?? 0), column: Math.max(named.column, place?.column ?? 0) };
    });
    parser.on('opentag', ({ attributes, isSelfClosing }) => {
      const tag = open.at(-1);
      if (tag === 'row') rowCount++;
      else if (tag === 'si') this.cellsLeft -= 2;
      else if (tag === 'c' && open.includes('sheetData')) {
        requireSound(place);
        if (isSelfClosing) return;
        rows = Math.max(rows, place.row, lastRow, rowCount);
        columns = Math.max(columns, place.column);
      } else if (!open.includes('c') && !open.includes('si')) requireSound(--this.othersLeft >= 0);
      if (attributes.Type?.endsWith('/worksheet')) this.noteSheetLink(`/${attributes.Target?.split('/').at(-1)}`);
      if (columns > MAX_TABLE_COLUMNS) throw new TooWide();
      if (rows > MAX_GRID_LINES || rowCount > LAST_SHEET_ROW || size() > this.cellsLeft)
        throw new ApiError('too_many_rows');
    });
    parser.on('closetag', () => void open.pop());

    const decoder = new TextDecoder();
    for (let at = 0; at < part.length; at += CHUNK_BYTES) {
      parser.write(decoder.decode(part.subarray(at, at + CHUNK_BYTES), { stream: true }));
    }
    this.cellsLeft -= size();
  }
}
