import { existsSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { writeBackup } from '../database/backup';
import { isBareDatabase } from '../database/checksum';
import type { Engine } from '../database/engine';
import { findDamage } from '../database/integrity';
import { schemaChanges } from '../database/migrations';
import { openEngine, sqliteFileIn, withEngine } from '../database/open';
import { moveToPostgres, restoreBackup } from '../database/restore';
import { appliedChanges } from '../database/versions';
import { verifyDeliveryTotals } from '../delivery/totals';
import { verifyInvoiceTotals } from '../invoices/totals';
import { verifyLedgerTotals } from '../ledger/totals';
import { findRollupMismatches } from '../sales/verify';
import { OperatorError, type Settings } from '../settings';

const MAX_FINDINGS_SHOWN = 20;

/** Opening would create a database, which in the wrong folder only misleads. */
export function requireDatabase(settings: Settings): void {
  if (!settings.databaseUrl && !existsSync(sqliteFileIn(settings.dataDir))) {
    throw new OperatorError(`There is no database in ${settings.dataDir}. Check DATA_DIR and DATABASE_URL.`);
  }
}

function openExisting(settings: Settings): Engine {
  requireDatabase(settings);
  return openEngine(settings, { readOnly: false });
}

async function findFaults(engine: Engine): Promise<string[]> {
  if ((await appliedChanges(engine, schemaChanges)).length < Object.keys(schemaChanges).length) {
    throw new OperatorError('This database is not on this release yet. Start the server once, then verify.');
  }
  const damage = await findDamage(engine);
  const rollups = await engine.snapshot(async (db) => [
    ...(await verifyDeliveryTotals(db)),
    ...(await verifyInvoiceTotals(db)),
    ...(await verifyLedgerTotals(db)),
    ...(await findRollupMismatches(db)),
  ]);
  return [...damage, ...rollups];
}

export async function verify(settings: Settings): Promise<void> {
  const faults = await withEngine(openExisting(settings), findFaults);
  if (faults.length > 0) {
    throw new OperatorError(`Faults found: ${faults.length}\n${faults.slice(0, MAX_FINDINGS_SHOWN).join('\n')}`);
  }
  console.log('The database is sound, and every rollup equals its raw rows.');
}

export async function backup(settings: Settings, file: string): Promise<void> {
  await withEngine(openExisting(settings), (engine) => writeBackup(engine, resolve(file), schemaChanges));
  console.log(`Backed up to ${resolve(file)}`);
}

export async function restore(settings: Settings, file: string): Promise<void> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new OperatorError(`${resolve(file)} is not a file.`);
  await restoreBackup(resolve(file), settings, findFaults);
  console.log(`Verified and restored ${resolve(file)}`);
  if (isBareDatabase(file)) console.log('It has no checksum, so only its structure and its rollups were checked.');
}

export async function move(settings: Settings): Promise<void> {
  console.log(`Copied and compared ${await moveToPostgres(settings)} rows.`);
  await verify(settings);
  console.log('Keep DATABASE_URL set from now on. The SQLite file is unchanged, and is no longer used.');
}
