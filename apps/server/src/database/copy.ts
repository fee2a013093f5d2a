import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Engine, Row } from './engine';
import type { Db, Tables } from './schema';

export interface TablePlan {
  name: keyof Tables;
  batchSize: number;
}

/** The tables of a SQLite database, each after those that it refers to. */
export async function planTables(sqlite: Db): Promise<TablePlan[]> {
  const { rows } = await sql<{ name: keyof Tables; parents: string; blobs: number }>`
    select name,
      (select json_group_array("table") from pragma_foreign_key_list(t.name)) as parents,
      (select count(*) from pragma_table_info(t.name) where lower(type) = 'blob') as blobs
    from sqlite_schema as t
    where type = 'table' and name not like 'sqlite_%' and name not like 'kysely_%'`.execute(sqlite);
  const ordered: TablePlan[] = [];
  const waiting = new Map(rows.map((row) => [row.name as string, row]));
  function place(name: string): void {
    const table = waiting.get(name);
    if (!table) return;
    waiting.delete(name);
    (JSON.parse(table.parents) as string[]).forEach(place);
    // A row with bytes may hold a whole file.
    ordered.push({ name: table.name, batchSize: table.blobs > 0 ? 100 : 5000 });
  }
  rows.forEach(({ name }) => place(name));
  return ordered;
}

/** A digest of a table's rows that does not depend on their order. */
class TableDigest {
  rows = 0;
  private sum = 0n;

  add(batch: Row[]): void {
    for (const row of batch) {
      const hash = createHash('sha256');
      const values = Object.values(row).map((value) =>
        value instanceof Uint8Array ? hash.update(value) && value.length : value,
      );
      this.sum += hash.update(JSON.stringify(values)).digest().readBigUInt64BE();
    }
    this.rows += batch.length;
  }

  equals(other: TableDigest): boolean {
    return this.rows === other.rows && this.sum === other.sum;
  }
}

/** Copies one state of `source` into the empty tables of `target`, reads it back, and commits only if it is the same. */
export async function copyTables(source: Engine, target: Engine, tables: TablePlan[]): Promise<number> {
  const { result } = await source.snapshot((from) =>
    target.write('accounts', async ({ tx, insertMany }) => {
      let rows = 0;
      for (const { name, batchSize } of tables) {
        const [sent, stored] = [new TableDigest(), new TableDigest()];
        for await (const batch of source.scan(from, name, batchSize)) {
          sent.add(batch);
          await insertMany(name, batch as never[]);
        }
        for await (const batch of target.scan(tx, name, batchSize)) stored.add(batch);
        if (!sent.equals(stored)) throw new Error(`The copy of ${name} differs from the original`);
        rows += sent.rows;
      }
      return rows;
    }),
  );
  return result;
}
