import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export type DatabaseLocation = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'ffm.sqlite');
}

export function openEngine({ dataDir, databaseUrl }: DatabaseLocation, mode: { readOnly: boolean }): Engine {
  return databaseUrl ? openPostgres(databaseUrl, mode) : openSqlite(sqliteFileIn(dataDir), mode);
}

/** Does `work` with an engine, and closes it whatever happens. */
export async function withEngine<Result>(engine: Engine, work: (engine: Engine) => Promise<Result>): Promise<Result> {
  try {
    return await work(engine);
  } finally {
    await engine.close();
  }
}
