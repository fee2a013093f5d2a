import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { writeBackup } from './backup';
import { schemaChanges } from './migrations';
import { openEngine, withEngine, type DatabaseLocation } from './open';
import { appliedChanges, applyChanges } from './versions';

/** Creates the database, or backs it up and brings it up to this release. */
export async function migrateDatabase(location: DatabaseLocation, changes = schemaChanges): Promise<void> {
  mkdirSync(location.dataDir, { recursive: true, mode: 0o700 });
  await withEngine(openEngine(location, { readOnly: false }), async (engine) => {
    const applied = await appliedChanges(engine, changes);
    const next = Object.keys(changes).find((name) => !applied.includes(name));
    if (!next) return;
    if (applied.length > 0) {
      await writeBackup(engine, join(location.dataDir, 'backups', `before-${next}-${Date.now()}.sqlite`), changes);
    }
    await applyChanges(engine, changes);
  });
}
