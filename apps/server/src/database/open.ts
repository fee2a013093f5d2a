import type { Settings } from '../settings';
import type { Engine } from './engine';
import { openPostgres } from './postgres';
import { openSqlite, sqliteFileIn } from './sqlite';

export type DatabaseLocation = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export function openEngine({ dataDir, databaseUrl }: DatabaseLocation, mode: { readOnly: boolean }): Engine {
  return databaseUrl ? openPostgres(databaseUrl, mode) : openSqlite(sqliteFileIn(dataDir), mode);
}
