import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { OperatorError } from '../settings';
import type { DatabaseLocation } from './open';

// A connection that nothing refers to is collected, and its lock with it.
const held = new Set<Sqlite.Database>();

/**
 * Keeps a second server off a SQLite folder, where each would miss the other's events. The lock is
 * the system's, so it goes with a killed process. Answers the function that releases it.
 */
export function claimDatabase({ dataDir, databaseUrl }: DatabaseLocation): () => void {
  if (databaseUrl) return () => {};
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 1000 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new OperatorError(`A server is running on ${dataDir}. Stop it first, or share PostgreSQL to run several.`);
  }
  held.add(lock);
  return () => void held.delete(lock.close());
}
