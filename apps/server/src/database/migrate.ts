import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { writeBackup } from './backup';
import type { Engine } from './engine';
import { schemaChanges } from './migrations';
import { openEngine, withEngine, type DatabaseLocation } from './open';
import { appliedChanges, applyChanges } from './versions';

const UPGRADE_LOCK = 7_310_001;

/** Processes that start together take turns, so that none backs up a database that another is changing. */
async function inTurn(engine: Engine, work: () => Promise<void>): Promise<void> {
  if (engine.name === 'sqlite') return work();
  await engine.db.connection().execute(async (holder) => {
    // The lock goes with its connection, when the engine closes.
    await sql`select pg_advisory_lock(${UPGRADE_LOCK})`.execute(holder);
    await work();
  });
}

/** Creates the database, or backs it up and brings it up to this release. */
export async function migrateDatabase(location: DatabaseLocation, changes = schemaChanges): Promise<void> {
  mkdirSync(location.dataDir, { recursive: true, mode: 0o700 });
  await withEngine(openEngine(location, { readOnly: false }), (engine) =>
    inTurn(engine, async () => {
      const applied = await appliedChanges(engine, changes);
      const next = Object.keys(changes).find((name) => !applied.includes(name));
      if (!next) return;
      if (applied.length > 0) {
        await writeBackup(engine, join(location.dataDir, 'backups', `before-${next}-${Date.now()}.sqlite`), changes);
      }
      await applyChanges(engine, changes);
    }),
  );
}
