import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { MAX_TABLE_COLUMNS } from '@ffm/models';
import { CsvError, parse } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import { ApiError } from '../../http/api-error';
import { Fault } from '../problems';
import { HEADER_SEARCH_ROWS, MAX_GRID_LINES, tidyCell, type Cell, type Grid, type GridRow } from './grid';

const SEPARATORS = [';', '\t', ',', '|'];
const MAX_LINE_LENGTH = 65_536;

interface TextLine {
  line: number;
  text: string;
}

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

/** `headerScore` says how much a row looks like the wanted header, which tells the true separator from the others. */
export function readCsv(name: string, bytes: Uint8Array, headerScore: (cells: Cell[]) => number): Grid | Fault {
  const text = decodeText(bytes);
  if (text.startsWith('%PDF') || isBinary(text)) return new Fault('file_not_a_table');
  const lines = filledLines(text);
  if (lines.some((line) => line.text.length > MAX_LINE_LENGTH)) return new Fault('file_not_a_table');
  const separator = chooseSeparator(lines.slice(0, HEADER_SEARCH_ROWS), headerScore);
  return { name, separator, rows: splitLines(lines, separator) };
}

/** A till may leave a stray NUL in a name. A photo or a program has them throughout. */
function isBinary(text: string): boolean {
  return (text.slice(0, 1000).match(/[^\P{Cc}\t\r\n]/gu)?.length ?? 0) > 20;
}

/** A line ends in LF, CR LF, CR CR LF or a lone CR. */
function endsLine(text: string, at: number): boolean {
  if (text[at] !== '\r') return text[at] === '\n';
  return text[at + 1] !== '\n' && !text.startsWith('\r\n', at + 1);
}

/** Walks the text, since replacing or splitting it whole would take memory for each of millions of line ends. */
function filledLines(text: string): TextLine[] {
  const lines: TextLine[] = [];
  let [at, start, line] = [0, 0, 1];
  for (const { index, 0: content } of text.matchAll(/[^\s;,|][^\r\n]*/g)) {
    for (; at < index; at++) {
      if (!endsLine(text, at)) continue;
      line++;
      start = at + 1;
    }
    at += content.length;
    if (lines.push({ line, text: text.slice(start, at) }) > MAX_GRID_LINES) throw new ApiError('too_many_rows');
  }
  return lines;
}

function chooseSeparator(sample: TextLine[], headerScore: (cells: Cell[]) => number): string {
  let best = { separator: ',', score: -1, steadiness: 0 };
  for (const separator of SEPARATORS.filter((candidate) => sample.some(({ text }) => text.includes(candidate)))) {
    const rows = splitLines(sample, separator).filter(({ cells }) => cells.length > 1);
    const score = Math.max(0, ...rows.map(({ cells }) => headerScore(cells)));
    const rowsAsWideAs = ({ cells }: GridRow): number => rows.filter((row) => row.cells.length === cells.length).length;
    const steadiness = Math.max(0, ...rows.map(rowsAsWideAs));
    if (score > best.score || (score === best.score && steadiness > best.steadiness)) {
      best = { separator, score, steadiness };
    }
  }
  return best.separator;
}

function splitLines(lines: TextLine[], separator: string): GridRow[] {
  // Most exports quote nothing, and a plain split reads them several times faster.
  const quotedRows = lines.some(isQuoted) ? splitQuoted(lines, separator) : null;
  const rows = quotedRows ?? lines.map((line) => splitAlone(line, separator));
  return rows.filter(({ cells }) => cells.some((cell) => cell !== ''));
}

function isQuoted({ text }: TextLine): boolean {
  return text.includes('"');
}

/** Null where a stray quotation mark never closes, or would swallow the rows up to the next one. */
function splitQuoted(lines: TextLine[], separator: string): GridRow[] | null {
  const records = parseRecords(lines.map(({ text }) => text).join('\n'), separator);
  if (!records) return null;
  const rows: GridRow[] = [];
  let index = 0;
  for (const record of records) {
    const spanning = record.filter((cell) => cell.includes('\n'));
    const rowWidth = Math.max(record.length, 3);
    if (spanning.some((cell) => cell.split(separator, rowWidth).length === rowWidth)) return null;
    rows.push({ line: lines[index]?.line ?? 0, cells: record.map(tidyCell) });
    index += spanning.join('').split('\n').length;
  }
  return rows;
}

function splitAlone(line: TextLine, separator: string): GridRow {
  const record = isQuoted(line) ? parseRecords(line.text, separator)?.[0] : undefined;
  return { line: line.line, cells: (record ?? line.text.split(separator, MAX_TABLE_COLUMNS + 1)).map(tidyCell) };
}

function parseRecords(text: string, delimiter: string): string[][] | null {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_quotes: true,
      relax_column_count: true,
      ignore_last_delimiters: MAX_TABLE_COLUMNS + 1,
      // A space may come before an opening quote. Where tabs separate, trimming would also eat empty cells.
      ltrim: delimiter !== '\t',
    });
  } catch (error) {
    if (error instanceof CsvError) return null;
    throw error;
  }
}
