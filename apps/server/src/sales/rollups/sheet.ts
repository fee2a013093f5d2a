import { exact, tooLarge } from '../exact';

export const CELL_BYTES = 8;

/** No stored cell may pass this, which leaves room to add up years and companies exactly. */
const MAX_CELL = 1e14;

export type SheetRow = [key: number, cells: number[]];

/**
 * A small table of whole numbers: a row per key, each `width` cells wide. It is stored packed in one value, so that a
 * report reads a company's month of products or terminals as one database row. A row of zeros is the same as no row.
 */
export class Sheet {
  private readonly cells = new Map<number, number[]>();

  constructor(readonly width: number) {}

  add(key: number, column: number, amount: number): void {
    const row = this.rowOf(key);
    row[column] = exact((row[column] ?? 0) + amount);
  }

  addRows(rows: Iterable<SheetRow>): this {
    for (const [key, amounts] of rows) {
      const row = this.rowOf(key);
      for (let column = 0; column < this.width; column++)
        row[column] = exact((row[column] ?? 0) + (amounts[column] ?? 0));
    }
    return this;
  }

  addSheet(other: Sheet): this {
    return this.addRows(other.cells);
  }

  addPacked({ view, start, end }: PackedCells, sign: 1 | -1 = 1): this {
    const { width } = this;
    for (let cell = start; cell < end; cell += width + 1) {
      const row = this.rowOf(cellAt(view, cell) | 0);
      for (let column = 0; column < width; column++) {
        row[column] = exact((row[column] ?? 0) + sign * cellAt(view, cell + 1 + column));
      }
    }
    return this;
  }

  rows(): SheetRow[] {
    return [...this.cells].filter(([, row]) => row.some((cell) => cell !== 0));
  }

  /** Each row as its key and then its cells, in key order, so that equal sheets pack to equal bytes. */
  pack(): Buffer {
    const rows = this.rows().sort(([a], [b]) => a - b);
    const packed = Buffer.allocUnsafe(rows.length * (this.width + 1) * CELL_BYTES);
    const { view } = packedCells(packed);
    let offset = -CELL_BYTES;
    for (const [key, row] of rows) {
      view.setFloat64((offset += CELL_BYTES), key, true);
      for (const cell of row) {
        if (Math.abs(cell) > MAX_CELL) throw tooLarge();
        view.setFloat64((offset += CELL_BYTES), cell, true);
      }
    }
    return packed;
  }

  private rowOf(key: number): number[] {
    let row = this.cells.get(key);
    if (!row) this.cells.set(key, (row = new Array<number>(this.width).fill(0)));
    return row;
  }
}

export function sumOfColumns(cells: number[], first: number, count: number): number {
  let sum = 0;
  for (let column = first; column < first + count; column++) sum = exact(sum + (cells[column] ?? 0));
  return sum;
}

/** A packed sheet: the cells of `view` from `start` up to `end`. */
export interface PackedCells {
  view: DataView;
  start: number;
  end: number;
}

export function packedCells({ buffer, byteOffset, byteLength }: Uint8Array): PackedCells {
  return { view: new DataView(buffer, byteOffset, byteLength), start: 0, end: byteLength / CELL_BYTES };
}

/** A cell is a safe integer kept in the 8 bytes of a JavaScript number, which hold it exactly. */
export function cellAt(view: DataView, index: number): number {
  return view.getFloat64(index * CELL_BYTES, true);
}
