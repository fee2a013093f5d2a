import { sql } from 'kysely';
import type { Engine } from './engine';

/** What SQLite finds wrong with its own file. PostgreSQL checks as it reads, so nothing is asked of it. */
export async function findDamage({ name, db }: Engine): Promise<string[]> {
  if (name !== 'sqlite') return [];
  const pages = await sql<{ quick_check: string }>`select * from pragma_quick_check`.execute(db);
  const orphans = await sql<{ table: string }>`select distinct "table" from pragma_foreign_key_check`.execute(db);
  return [
    ...pages.rows.map((row) => row.quick_check).filter((finding) => finding !== 'ok'),
    ...orphans.rows.map(({ table }) => `${table} has rows that refer to nothing`),
  ];
}
