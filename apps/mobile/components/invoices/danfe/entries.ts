import {
  columnWidths,
  itemColumns,
  type Danfe,
  type DanfeBlock,
  type DanfeColumn,
  type DanfeField,
  type DanfeHeader,
  type DanfeItem,
  type DanfeMark,
} from '@ffm/nfe/danfe';

export interface SizedColumn extends DanfeColumn {
  width: number;
}

export interface SizedField extends DanfeField {
  leastWidth: number;
}

/** One band of the sheet. The sheet is a flat list of them, so that only those in view are drawn. */
export type SheetEntry =
  | { type: 'identity'; header: DanfeHeader }
  | { type: 'mark'; mark: DanfeMark }
  | { type: 'title'; title: string }
  | { type: 'fields'; fields: SizedField[] }
  | { type: 'headings'; columns: SizedColumn[] }
  | { type: 'tableItem'; item: DanfeItem; columns: SizedColumn[] }
  | { type: 'stackedItem'; item: DanfeItem };

export function isItemEntry({ type }: SheetEntry): boolean {
  return type === 'headings' || type === 'tableItem' || type === 'stackedItem';
}

export interface SheetRoom {
  width: number;
  /** How much the user has enlarged text. */
  fontScale: number;
}

const LEAST_PAPER_WIDTH = 720;
const LEAST_DESCRIPTION_WIDTH = 150;
const LEAST_FIELD_WIDTH = 100;

// The width of a digit in each style, and of a box's padding and rule.
const FIELD_CHARACTER = 9.1;
const FIELD_PADDING = 18;
const CELL_CHARACTER = 7.4;
const HEADING_CHARACTER = 6.6;
const CELL_PADDING = 10;

function widthOf(text: string, character: number): number {
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return (text.length - 0.5 * count(/[ .,:/I-]/g) + 0.17 * count(/[A-Z]/g) + 0.4 * count(/[MWmw]/g)) * character;
}

/** Whether the boxes can stand as they do on paper. */
export function fitsPaperLayout({ width, fontScale }: SheetRoom): boolean {
  return width >= LEAST_PAPER_WIDTH * fontScale;
}

/** Even an empty box keeps room for two characters. */
function boxWidth({ value }: DanfeField, { fontScale }: SheetRoom): number {
  return widthOf(value.padEnd(2, '0'), FIELD_CHARACTER) * fontScale + FIELD_PADDING;
}

/** A row of the paper form on a phone: empty boxes go, short ones stand in pairs, and the rest take a line each. */
function reflow(fields: DanfeField[], room: SheetRoom): SizedField[][] {
  const isShort = (field: DanfeField): boolean => field.look !== 'total' && boxWidth(field, room) <= room.width / 2;
  const rows: DanfeField[][] = [];
  for (const field of fields.filter(({ value }) => value !== '')) {
    const last = rows.at(-1);
    if (last?.length === 1 && last.every(isShort) && isShort(field)) last.push(field);
    else rows.push([field]);
  }
  return rows.map((row) => row.map((field) => ({ ...field, share: 100 / row.length, leastWidth: 0 })));
}

function fieldEntries(rows: DanfeField[][], room: SheetRoom): SheetEntry[] {
  const laidOut = rows.flatMap((row) => {
    // A figure, a date or a code must not break, so its box takes room from its neighbours.
    const sized = row.map((field) => ({
      ...field,
      leastWidth: /\s/.test(field.value) ? LEAST_FIELD_WIDTH : boxWidth(field, room),
    }));
    const fits = fitsPaperLayout(room) && sized.reduce((sum, field) => sum + field.leastWidth, 0) < room.width - 2;
    return fits ? [sized] : reflow(row, room);
  });
  return laidOut.map((fields) => ({ type: 'fields', fields }));
}

function itemEntries(items: DanfeItem[], room: SheetRoom): SheetEntry[] {
  const stacked = (): SheetEntry[] => items.map((item) => ({ type: 'stackedItem', item }));
  if (!fitsPaperLayout(room)) return stacked();

  const unsized = itemColumns(items);
  const widths = columnWidths(
    unsized,
    items,
    room.width,
    (text, isHeading) => widthOf(text, isHeading ? HEADING_CHARACTER : CELL_CHARACTER) * room.fontScale + CELL_PADDING,
  );
  const columns = unsized.map((column, index) => ({ ...column, width: widths[index] ?? 0 }));
  if (columns.some(({ look, width }) => look === 'description' && width < LEAST_DESCRIPTION_WIDTH)) return stacked();
  return [{ type: 'headings', columns }, ...items.map((item): SheetEntry => ({ type: 'tableItem', item, columns }))];
}

function blockEntries(block: DanfeBlock, room: SheetRoom): SheetEntry[] {
  const body = block.kind === 'items' ? itemEntries(block.items, room) : fieldEntries(block.rows, room);
  return body.length > 0 ? [{ type: 'title', title: block.title }, ...body] : [];
}

export function sheetEntries({ header, marks, blocks }: Danfe, room: SheetRoom): SheetEntry[] {
  return [
    { type: 'identity', header },
    ...fieldEntries(header.rows, room),
    ...marks.map((mark): SheetEntry => ({ type: 'mark', mark })),
    ...blocks.flatMap((block) => blockEntries(block, room)),
  ];
}
