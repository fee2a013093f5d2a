import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate';
import { schemaChanges } from '../../src/database/migrations';
import { openEngine, withEngine } from '../../src/database/open';
import { readSettings } from '../../src/settings';
import { ALWAYS, type TestClient } from '../client';
import { invoiceFile, listInvoices } from '../invoices';
import { createLedger, ledgerFile } from '../ledger';
import { runFfm } from '../process';
import { engines, install, salesOn, totalOf } from './installation';

const DAY = '2026-03-10';
const READINGS = ['/dashboard', '/companies/breakdown', '/hourly', '/products', '/invoices', '/transactions', '/pnl'];

/** A running installation with sales, an invoice and a ledger. */
async function inUse(engine: string) {
  const installation = await install(engine);
  const server = await installation.serve();
  const { admin, entry } = await createLedger(server.url);
  await admin.importFiles('sales', salesOn(DAY, 200));
  await admin.importFiles('invoice', invoiceFile(1));
  await admin.importFiles('ledger', ledgerFile(`${DAY},4401,Aluguel de março,1500.00,debit`));
  await admin.post('/transactions', entry());
  expect(await totalOf(admin)).toBe('200.00');
  expect((await admin.get('/transactions', ALWAYS)).debits).toBe('1600.00');
  return { ...installation, server, admin, backupFile: join(installation.env.DATA_DIR, 'copies', 'backup.sqlite') };
}

async function answersOf(admin: TestClient, { url }: { url: string }) {
  admin.url = url;
  const [{ id }] = (await listInvoices(admin)).items;
  return {
    xml: (await admin.send('GET', `/invoices/${id}/xml`)).bytes.toString(),
    readings: await Promise.all([...READINGS, '/imports', `/invoices/${id}`].map((path) => admin.get(path, ALWAYS))),
  };
}

const success = { code: 0, output: expect.any(String) };
const failure = (cause: string) => ({ code: 1, output: expect.stringContaining(cause) });

describe.each(engines)('on %s', (engine) => {
  test('a backup of a running server restores to either engine, but never over data', async () => {
    const { ffm, server, admin, backupFile } = await inUse(engine);
    const answers = await answersOf(admin, server);
    expect(await ffm('backup', backupFile)).toEqual(success);
    expect(await ffm('backup', backupFile)).toEqual(failure('never overwrites'));
    await server.stop('SIGTERM');

    for (const destinationEngine of engines) {
      const destination = await install(destinationEngine);
      expect(await destination.ffm('restore', backupFile)).toEqual(success);
      const restored = await destination.serve();
      expect(await answersOf(admin, restored)).toEqual(answers);

      await admin.importFiles('sales', salesOn('2026-03-11', 5));
      await restored.stop('SIGTERM');
      expect(await destination.ffm('restore', backupFile)).toEqual(failure('already holds data'));
      admin.url = (await destination.serve()).url;
      expect(await totalOf(admin)).toBe('205.00');
    }
  });

  test('a damaged backup is refused, and a sound one restores afterwards', async () => {
    const { ffm, backupFile } = await inUse(engine);
    await ffm('backup', backupFile);
    const sound = readFileSync(backupFile);
    const half = Math.floor(sound.length / 2);
    const destination = await install(engine);
    const oneLetterChanged = Buffer.from(sound);
    oneLetterChanged.write('E', sound.indexOf('Aluguel de mar'));
    const zeroed = Buffer.from(sound).fill(0, half, half + 16_384);
    const cutOff = [half, half - (half % 4096), -4096 - (sound.length % 4096), -1].map((end) => sound.subarray(0, end));
    for (const bytes of ['', 'some text', ...cutOff, zeroed, oneLetterChanged]) {
      writeFileSync(`${backupFile}.damaged`, bytes);
      expect(await destination.ffm('restore', `${backupFile}.damaged`)).toEqual(failure('is not a sound backup'));
    }
    expect(await destination.ffm('restore', backupFile)).toEqual(success);
  });

  test('verify reports a rollup that was tampered with, and restore loads nothing of it', async () => {
    const { ffm, env, backupFile, admin } = await inUse(engine);
    expect(await ffm('verify')).toEqual(success);
    await withEngine(openEngine(readSettings(env), { readOnly: false }), (database) =>
      database.write('test', ({ tx }) => tx.deleteFrom('sales_rollups').where('period', '=', 20260300).execute()),
    );
    expect(await ffm('verify')).toEqual(failure('rollup of 20260300'));

    await ffm('backup', backupFile);
    const destination = await install(engine);
    expect(await destination.ffm('restore', backupFile)).toEqual(failure('rollup of 20260300'));
    admin.url = (await destination.serve()).url;
    expect(await admin.refusal('GET', '/me')).toBe('unauthorized');

    const lastResort = await install('sqlite');
    mkdirSync(lastResort.env.DATA_DIR, { recursive: true });
    copyFileSync(backupFile, join(lastResort.env.DATA_DIR, 'ffm.sqlite'));
    admin.url = (await lastResort.serve()).url;
    await admin.importFiles('sales', salesOn('2026-04-01', 5));
    expect(await totalOf(admin, '2026-04-01')).toBe('5.00');
    expect((await admin.get('/transactions', ALWAYS)).debits).toBe('1600.00');
  });

  test.each(['SIGTERM', 'SIGKILL'] as const)('the database file of a server ended by %s restores', async (signal) => {
    const { env, server, admin } = await inUse('sqlite');
    const answers = await answersOf(admin, server);
    await server.stop(signal);
    const destination = await install(engine);
    const restored = await destination.ffm('restore', join(env.DATA_DIR, 'ffm.sqlite'));
    expect(restored).toEqual({ code: 0, output: expect.stringContaining('no checksum') });
    expect(await answersOf(admin, await destination.serve())).toEqual(answers);
  });

  test('the backup that an upgrade makes restores, with its checksum or without', async () => {
    const { env } = await install(engine);
    const location = readSettings(env);
    await migrateDatabase(location, Object.fromEntries(Object.entries(schemaChanges).slice(0, 8)));
    const user = { id: 'owner', email: 'owner@example.com', display_name: 'Owner', password_hash: '', created_at: 0 };
    await withEngine(openEngine(location, { readOnly: false }), ({ db }) =>
      db
        .insertInto('users')
        .values({ ...user, locale: 'en' })
        .execute(),
    );
    await migrateDatabase(location);
    const file = join(env.DATA_DIR, 'backups', readdirSync(join(env.DATA_DIR, 'backups'))[0]);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.bare`, bytes.subarray(0, bytes.lastIndexOf('\nffm-sha256:')));
    for (const backup of [file, `${file}.bare`]) {
      const destination = await install(engine);
      expect(await destination.ffm('restore', backup)).toEqual(success);
      expect(await destination.ffm('reset-password', user.email)).toEqual(success);
    }
  });
});

test('the move to PostgreSQL waits for the server to stop, and keeps every answer', async () => {
  const { env, server, admin } = await inUse('sqlite');
  const answers = await answersOf(admin, server);
  const destination = await install('postgres');
  const move = () => runFfm(['move-to-postgres'], { ...env, DATABASE_URL: destination.env.DATABASE_URL });

  expect(await move()).toEqual(failure('A server is running'));
  await server.stop('SIGTERM');
  expect(await move()).toEqual(success);
  expect(await move()).toEqual(failure('already holds data'));
  expect(await answersOf(admin, await destination.serve())).toEqual(answers);
});
