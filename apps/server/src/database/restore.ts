import { chmodSync, copyFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { OperatorError } from '../settings';
import { removeSqliteFile, writeWhole } from './backup';
import { consumeChecksum, isBareDatabase } from './checksum';
import { claimDatabase } from './claim';
import { copyTables, planTables } from './copy';
import type { Engine } from './engine';
import { migrateDatabase } from './migrate';
import { schemaChanges } from './migrations';
import { openEngine, sqliteFileIn, withEngine, type DatabaseLocation } from './open';
import { openSqlite } from './sqlite';
import { appliedChanges, applyChanges } from './versions';

async function requireEmpty(location: DatabaseLocation): Promise<void> {
  await migrateDatabase(location);
  const user = await withEngine(openEngine(location, { readOnly: true }), ({ db }) =>
    db.selectFrom('users').select('id').limit(1).executeTakeFirst(),
  );
  if (user) throw new OperatorError('The destination already holds data. Use an empty DATA_DIR or an empty database.');
}

async function copyToPostgres(file: string, destination: DatabaseLocation): Promise<number> {
  return withEngine(openSqlite(file, { readOnly: true }), (source) =>
    withEngine(openEngine(destination, { readOnly: false }), async (target) => {
      const rows = await copyTables(source, target, await planTables(source.db));
      await sql`analyze`.execute(target.db);
      return rows;
    }),
  );
}

/** Answers what is wrong with a database of this release. */
type FindFaults = (database: Engine) => Promise<string[]>;

async function upgradeAndCheck(backup: Engine, findFaults: FindFaults): Promise<void> {
  if ((await appliedChanges(backup, schemaChanges)).length === 0) throw new Error('it holds none of our tables');
  await applyChanges(backup, schemaChanges);
  const [fault] = await findFaults(backup);
  if (fault) throw new Error(fault);
}

/** Works on a copy, so that the backup itself is never changed. */
async function stageBackup(backupFile: string, staged: string, findFaults: FindFaults): Promise<void> {
  await writeWhole(staged, async (draft) => {
    const isBare = isBareDatabase(backupFile);
    // The newest writes of a server that was killed are still in its log.
    const suffixes = isBare && existsSync(`${backupFile}-wal`) ? ['', '-wal'] : [''];
    for (const suffix of suffixes) {
      copyFileSync(backupFile + suffix, draft + suffix);
      chmodSync(draft + suffix, 0o600);
    }
    try {
      if (!isBare) await consumeChecksum(draft);
      await withEngine(openSqlite(draft, { readOnly: false }), (backup) => upgradeAndCheck(backup, findFaults));
    } catch (error) {
      if (error instanceof OperatorError) throw error;
      throw new OperatorError(`${backupFile} is not a sound backup: ${(error as Error).message}`);
    }
  });
}

/** Restores into an empty installation only, so that a slip never costs the present data. */
export async function restoreBackup(
  backupFile: string,
  destination: DatabaseLocation,
  findFaults: FindFaults,
): Promise<void> {
  const release = claimDatabase(destination);
  const staged = destination.databaseUrl
    ? join(destination.dataDir, 'restoring.sqlite')
    : sqliteFileIn(destination.dataDir);
  try {
    await requireEmpty(destination);
    await stageBackup(backupFile, staged, findFaults);
    if (destination.databaseUrl) await copyToPostgres(staged, destination).finally(() => removeSqliteFile(staged));
  } finally {
    release();
  }
}

/** Copies the SQLite database of `dataDir` to the empty one at `databaseUrl`, and answers the count of rows. */
export async function moveToPostgres({ dataDir, databaseUrl }: DatabaseLocation): Promise<number> {
  if (!databaseUrl) throw new OperatorError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  if (!existsSync(sqliteFileIn(dataDir))) throw new OperatorError(`There is no SQLite database in ${dataDir}.`);
  const release = claimDatabase({ dataDir });
  try {
    await migrateDatabase({ dataDir });
    await requireEmpty({ dataDir, databaseUrl });
    return await copyToPostgres(sqliteFileIn(dataDir), { dataDir, databaseUrl });
  } finally {
    release();
  }
}
