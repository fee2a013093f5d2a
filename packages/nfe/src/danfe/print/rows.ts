import { columnWidths, itemColumns } from '../items';
import type { DanfeBlock, DanfeField, DanfeItem } from '../types';
import { drawBox, drawDashes, drawLine, drawRule, type Line } from './shapes';
import { textWidth, wrapText, type Font } from './type';

/** A4, in points. */
export const PAPER = { width: 595, height: 842 };
export const MARGIN = 18;
export const FORM_WIDTH = PAPER.width - 2 * MARGIN;
export const PADDING = 2;
export const LABEL_FONT: Font = { size: 5.5 };

const LINE_HEIGHT = 8.4;
const ITEM_LINE_HEIGHT = 7.4;
const ITEM_FONT: Font = { size: 6.2 };
const HEADING_FONT: Font = { size: 5.5, bold: true };
const LEAST_DESCRIPTION_WIDTH = 110;

interface Cell {
  width: number;
  lines: Line[];
}

/** A band across the form. Its lines are already broken, so its height is known before it is drawn. */
export interface Row {
  cells: Cell[];
  lineHeight: number;
  /** Each cell in a box, the cells between the uprights of the items' table, or bare text. */
  frame: 'boxes' | 'table' | 'none';
}

/** A block as rows. Its `heading` is drawn again on each sheet that it runs on to. */
export interface Section {
  heading: Row[];
  rows: Row[];
}

export function lineCount(row: Row): number {
  return Math.max(...row.cells.map((cell) => cell.lines.length));
}

export function rowHeight(row: Row): number {
  return lineCount(row) * row.lineHeight + 2 * PADDING;
}

export function totalHeight(rows: Row[]): number {
  return rows.reduce((sum, row) => sum + rowHeight(row), 0);
}

export function sliceRow(row: Row, from: number, to?: number): Row {
  return { ...row, cells: row.cells.map((cell) => ({ ...cell, lines: cell.lines.slice(from, to) })) };
}

export function wrappedLines(line: Line, boxWidth: number, mostLines?: number): Line[] {
  return wrapText(line.text, line.font, boxWidth - 2 * PADDING, mostLines).map((text) => ({ ...line, text }));
}

export function fieldRow(fields: DanfeField[], mostLines?: number): Row {
  const cells = fields.map(({ label, value, share, look }): Cell => {
    const width = (FORM_WIDTH * share) / 100;
    const valueLines: Line[] =
      look === 'text'
        ? wrappedLines({ text: value, font: { size: value.length > 200 ? 7 : 8 } }, width, mostLines)
        : [{ text: value, font: look === 'total' ? { size: 10, bold: true } : { size: 8 }, align: 'end' }];
    return { width, lines: [...wrappedLines({ text: label, font: LABEL_FONT }, width), ...valueLines] };
  });
  const unused = cells.reduce((left, cell) => left - cell.width, FORM_WIDTH);
  if (unused > 1) cells.push({ width: unused, lines: [] });
  return { cells, lineHeight: LINE_HEIGHT, frame: 'boxes' };
}

function itemRows(items: DanfeItem[]): Section {
  const columns = itemColumns(items);
  const wanted = columnWidths(
    columns,
    items,
    FORM_WIDTH,
    (text, isHeading) => textWidth(text, isHeading ? HEADING_FONT : ITEM_FONT) + 2 * PADDING + 1,
  );
  // When huge figures leave the description too little, they are squeezed instead.
  const left = wanted[columns.findIndex(({ look }) => look === 'description')] ?? 0;
  const descriptionWidth = Math.max(left, LEAST_DESCRIPTION_WIDTH);
  const squeeze = (FORM_WIDTH - descriptionWidth) / (FORM_WIDTH - left);
  const sized = columns.map((column, index) => ({
    ...column,
    width: column.look === 'description' ? descriptionWidth : (wanted[index] ?? 0) * squeeze,
  }));

  const headings = sized.map(({ heading, width }): Cell => ({
    width,
    lines: [{ text: heading, font: HEADING_FONT, align: 'middle' }],
  }));
  const rows = items.map((item): Row => {
    const cells = sized.map(({ look, linesOf, width }): Cell => {
      const lines = linesOf(item).flatMap((text) => {
        const line: Line = { text, font: ITEM_FONT, align: look === 'figure' ? 'end' : 'start' };
        return look === 'code' || look === 'description' ? wrappedLines(line, width) : line;
      });
      return { width, lines };
    });
    return { cells, lineHeight: ITEM_LINE_HEIGHT, frame: 'table' };
  });
  return { heading: [{ cells: headings, lineHeight: ITEM_LINE_HEIGHT, frame: 'boxes' }], rows };
}

export function sectionOf(block: DanfeBlock): Section {
  const title: Row = {
    cells: [{ width: FORM_WIDTH, lines: [{ text: block.title, font: { size: 6.5, bold: true } }] }],
    lineHeight: 7,
    frame: 'none',
  };
  if (block.kind === 'fields') return { heading: [title], rows: block.rows.map((fields) => fieldRow(fields)) };
  const { heading, rows } = itemRows(block.items);
  return { heading: [title, ...heading], rows };
}

/** Draws a row, `spare` points taller than its lines need. */
function drawRow(row: Row, top: number, spare: number): string {
  const height = rowHeight(row) + spare;
  const inset = row.frame === 'none' ? 0 : PADDING;
  const parts: string[] = [];
  let left = MARGIN;
  for (const { width, lines } of row.cells) {
    if (row.frame === 'boxes') parts.push(drawBox(left, top, width, height));
    if (row.frame === 'table') parts.push(drawRule(left, top, 0, height));
    lines.forEach((line, index) => {
      // A title sits low, close to its boxes. A label sits high, clear of its value.
      const drop = row.frame === 'none' ? row.lineHeight : 0.85 * line.font.size;
      parts.push(drawLine(line, left + inset, top + PADDING + index * row.lineHeight + drop, width - 2 * inset));
    });
    left += width;
  }
  if (row.frame === 'table') parts.push(drawRule(left, top, 0, height), drawDashes(MARGIN, top + height, FORM_WIDTH));
  return parts.join('');
}

/** Draws rows one under another. As on the paper form, the items' table and the notes under it take up the `spare` height. */
export function drawRows(rows: Row[], top: number, spare = 0): string {
  const lastItem = rows.map((row) => row.frame).lastIndexOf('table');
  const notesSpare = lastItem >= 0 && lastItem < rows.length - 1 ? Math.min(spare, 45) : 0;
  return rows
    .map((row, index) => {
      const extra = index === lastItem ? spare - notesSpare : index === rows.length - 1 ? notesSpare : 0;
      const drawn = drawRow(row, top, extra);
      top += rowHeight(row) + extra;
      return index === lastItem ? drawn + drawRule(MARGIN, top, FORM_WIDTH, 0) : drawn;
    })
    .join('');
}
