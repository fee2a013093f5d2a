import { sql } from 'kysely';
import type { SchemaKit } from '../columns';

// A `days` sheet at this release: rows of a key and six cells, each a little-endian double.
const [ROW_LENGTH, CELL_BYTES] = [7, 8];

/** The month's row in its year's sheet, or nothing if it has no day with sales. */
function monthRow(key: number, days: Buffer): Buffer {
  if (days.length === 0) return days;
  const row = Buffer.alloc(ROW_LENGTH * CELL_BYTES);
  for (let offset = 0; offset < days.length; offset += CELL_BYTES) {
    const inRow = offset % row.length;
    row.writeDoubleLE(row.readDoubleLE(inRow) + days.readDoubleLE(offset), inRow);
  }
  row.writeDoubleLE(key, 0);
  return row;
}

/** Gives each company a `days` sheet for each year, with a row per month. */
export async function addYearSheets({ db }: SchemaKit): Promise<void> {
  const companies = await sql<{ id: string; network_id: string }>`select id, network_id from companies`.execute(db);
  for (const { id, network_id } of companies.rows) {
    const months = await sql<{ period: number; cells: Buffer }>`
      select period, cells from sales_rollups where company_id = ${id} and kind = 'days' order by period`.execute(db);
    const years = new Map<number, Buffer[]>();
    for (const { period, cells } of months.rows) {
      const key = period % 10_000;
      years.set(period - key, [...(years.get(period - key) ?? []), monthRow(key, cells)]);
    }
    for (const [year, rows] of years) {
      await sql`insert into sales_rollups (company_id, period, kind, network_id, copied_days, cells)
        values (${id}, ${year}, 'days', ${network_id}, 0, ${Buffer.concat(rows)})`.execute(db);
    }
  }
}
