import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { sql } from 'kysely';
import { OperatorError } from '../settings';
import { appendChecksum } from './checksum';
import { copyTables, planTables } from './copy';
import type { Engine } from './engine';
import { withEngine } from './open';
import { openSqlite } from './sqlite';
import { appliedChanges, applyChanges, type SchemaChanges } from './versions';

export function removeSqliteFile(file: string): void {
  for (const suffix of ['', '-wal', '-shm']) rmSync(file + suffix, { force: true });
}

/** Has `fill` write a private draft, which takes the name `file` only once it is whole and on disk. */
export async function writeWhole(file: string, fill: (draft: string) => Promise<void>): Promise<void> {
  const draft = `${file}.${process.pid}.partial`;
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  try {
    writeFileSync(draft, '', { mode: 0o600 });
    await fill(draft);
    writeFileSync(draft, '', { flag: 'a', flush: true });
    renameSync(draft, file);
  } finally {
    removeSqliteFile(draft);
  }
}

/** A backup is one SQLite file, whichever engine it came from, so it restores to either. */
export async function writeBackup(source: Engine, file: string, changes: SchemaChanges): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists. A backup never overwrites a file.`);
  const version = (await appliedChanges(source, changes)).at(-1);
  if (!version) throw new OperatorError('This database is empty. Check DATA_DIR and DATABASE_URL.');
  await writeWhole(file, async (draft) => {
    if (source.name === 'sqlite') await sql`vacuum into ${draft}`.execute(source.db);
    else
      await withEngine(openSqlite(draft, { readOnly: false }), async (target) => {
        await applyChanges(target, changes, version);
        await copyTables(source, target, await planTables(target.db));
      });
    await appendChecksum(draft);
  });
}
