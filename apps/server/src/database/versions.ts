import { Migrator, NO_MIGRATIONS, sql, type Kysely } from 'kysely';
import { OperatorError } from '../settings';
import { schemaKit, type SchemaChange } from './columns';
import type { Engine } from './engine';

export type SchemaChanges = Record<string, SchemaChange>;

/** The names of the changes that a database has had, oldest first. Refuses one from a newer release. */
export async function appliedChanges({ db, name: engine }: Engine, known: SchemaChanges): Promise<string[]> {
  const findHistory =
    engine === 'sqlite'
      ? sql`select 1 from sqlite_schema where name = 'kysely_migration'`
      : sql`select 1 where to_regclass('kysely_migration') is not null`;
  if ((await findHistory.execute(db)).rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  const unknown = rows.find(({ name }) => !(name in known));
  if (unknown)
    throw new OperatorError(`This database comes from a newer release (${unknown.name}). Upgrade ffm to open it.`);
  return rows.map(({ name }) => name);
}

/** Applies what the database lacks, up to `last`, in one transaction. Several processes may do so at once. */
export async function applyChanges(
  engine: Engine,
  changes: SchemaChanges,
  last = Object.keys(changes).at(-1),
): Promise<void> {
  const migrations = Object.entries(changes).map(([name, change]) => [
    name,
    { up: (db: Kysely<unknown>) => change(schemaKit(db, engine.name)) },
  ]);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(migrations)) };
  const { error } = await new Migrator({ db: engine.db, provider }).migrateTo(last ?? NO_MIGRATIONS);
  if (error) throw error;
}
