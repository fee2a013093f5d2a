import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createStorage } from '../../test/storage';
import { readSettings } from '../settings';
import { findDamage } from './integrity';
import { migrateDatabase } from './migrate';
import { schemaChanges } from './migrations';
import { openEngine, withEngine } from './open';
import { restoreBackup } from './restore';

const user = {
  id: 'u',
  email: 'owner@example.com',
  display_name: 'Owner',
  password_hash: '',
  locale: 'en',
  created_at: 1,
};
const addNotes = ({ table, text }) => table('notes').addColumn('id', text).execute();
const nextRelease = { ...schemaChanges, '9999-notes': addNotes };
const query = (location, read) => withEngine(openEngine(location, { readOnly: false }), ({ db }) => read(db));

async function emptyInstallation() {
  const storage = await createStorage(process.env.TEST_DATABASE_URL);
  onTestFinished(storage.remove);
  return readSettings(storage.env);
}

async function installationInUse() {
  const location = await emptyInstallation();
  await migrateDatabase(location);
  await query(location, (db) => db.insertInto('users').values(user).execute());
  return location;
}

test('an upgrade first writes a backup, which the earlier release restores', async () => {
  const location = await installationInUse();
  const backups = join(location.dataDir, 'backups');
  await migrateDatabase(location);
  expect(existsSync(backups)).toBe(false);

  await migrateDatabase(location, nextRelease);
  const [backup] = readdirSync(backups);
  const fresh = await emptyInstallation();
  await restoreBackup(join(backups, backup), fresh, findDamage);
  expect(await query(fresh, (db) => db.selectFrom('users').selectAll().execute())).toMatchObject([user]);
});

test('a database from a newer release is refused', async () => {
  const location = await installationInUse();
  await migrateDatabase(location, nextRelease);
  await expect(migrateDatabase(location)).rejects.toThrow('comes from a newer release (9999-notes)');
});

test('a migration that fails halfway leaves nothing behind', async () => {
  const location = await installationInUse();
  const failing = (kit) => addNotes(kit).then(() => Promise.reject(new Error('halfway')));
  await expect(migrateDatabase(location, { ...schemaChanges, '9999-notes': failing })).rejects.toThrow('halfway');
  await expect(query(location, (db) => sql`select * from notes`.execute(db))).rejects.toThrow(/notes/);
});
