import { mkdirSync } from 'node:fs';
import { Migrator, type Kysely, type Migration } from 'kysely';
import { schemaKit } from './columns';
import { schemaChanges } from './migrations';
import { openEngine, type DatabaseLocation } from './open';

/** Creates the database, or brings it up to this release. */
export async function migrateDatabase(location: DatabaseLocation): Promise<void> {
  mkdirSync(location.dataDir, { recursive: true, mode: 0o700 });
  const engine = openEngine(location, { readOnly: false });
  const migrations: Record<string, Migration> = {};
  for (const [name, change] of Object.entries(schemaChanges)) {
    migrations[name] = { up: (db: Kysely<unknown>) => change(schemaKit(db, engine.name)) };
  }
  try {
    const migrator = new Migrator({ db: engine.db, provider: { getMigrations: () => Promise.resolve(migrations) } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    await engine.close();
  }
}
