import { zipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { Fault } from '../problems';
import type { ZipEntry } from '../zip';
import { SheetNumber, tidyCell, type Cell, type Grid } from './grid';
import { WorkbookExtent } from './workbook-extent';

const UNREAD_PARTS =
  /^(customXml|docProps)\/|^xl\/(calcChain|charts|comments|drawings|externalLinks|pivot|theme|worksheets\/_rels)/;
/** Many cells can share one text, so no more than this of it is looked at. */
const MAX_TEXT_LENGTH = 1000;
/** Several times the longest text that a cell can hold. */
const PIECE_BYTES = 1024 * 1024;

/** A grid for each sheet that holds anything. */
export async function readWorkbook(name: string, entries: ZipEntry[]): Promise<Grid[] | Fault> {
  if (!entries.some(({ path }) => path === 'xl/workbook.xml')) return new Fault('file_old_spreadsheet');
  // The library sets no limit of its own, so it gets only what was unpacked under ours.
  const parts: Record<string, Uint8Array> = {};
  const extent = new WorkbookExtent();
  for (const entry of entries.filter(({ path }) => /\.(xml|rels)$/.test(path) && !UNREAD_PARTS.test(path))) {
    const bytes = await entry.unpack();
    if (bytes instanceof Fault) return new Fault('file_damaged_spreadsheet');
    // Measured as the library will see it.
    const part = respellInPieces(bytes);
    if (!part) return new Fault('file_damaged_spreadsheet');
    const fault = extent.add(part);
    if (fault) return fault;
    parts[entry.path] = part;
  }

  const options = { trim: false, parseNumber: (text: string) => new SheetNumber(asShown(text)) };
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

/** The XML before its last tag, or before a CDATA section that is still open there. */
function upToLastTag(xml: string): string {
  const whole = xml.slice(0, Math.max(0, xml.lastIndexOf('<')));
  const section = whole.lastIndexOf('<![CDATA[');
  return section < 0 || whole.includes(']]>', section) ? whole : whole.slice(0, section);
}

/** Replacing in a whole part would take memory for each of millions of matches. Null for what no program writes. */
function respellInPieces(bytes: Buffer): Buffer | null {
  const pieces: Buffer[] = [];
  for (let at = 0, size = 0; at < bytes.length;) {
    const next = bytes.toString('latin1', at, at + PIECE_BYTES);
    const xml = at + next.length < bytes.length ? upToLastTag(next) : next;
    const piece = Buffer.from(respell(xml), 'latin1');
    at += xml.length;
    size += piece.length;
    if (xml === '' || size > 1.5 * at + PIECE_BYTES) return null;
    pieces.push(piece);
  }
  return Buffer.concat(pieces);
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

/** Excel stores 5.1 as "5.0999999999999996", and one in the morning as "4.1666666666666664E-2". It shows 15 digits. */
function asShown(stored: string): string {
  return /\.\d{11}|E-/i.test(stored) && !/E\+/i.test(stored) ? String(Number(Number(stored).toPrecision(15))) : stored;
}

function toCell(value: unknown): Cell {
  if (value instanceof SheetNumber) return value;
  if (!(value instanceof Date)) return tidyCell(String(value ?? '').slice(0, MAX_TEXT_LENGTH));
  // A workbook's dates are fractions of a day with no zone, which the library hands over as UTC.
  const stamp = new Date(Math.round(value.getTime() / 1000) * 1000).toJSON() ?? '';
  const [date, time] = [stamp.slice(0, 10), stamp.slice(11, 19)];
  return date < '1905' ? time : `${date} ${time}`;
}
