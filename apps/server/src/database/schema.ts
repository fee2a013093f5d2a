import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { AlertTables } from './tables/alerts';
import type { FileLayoutTables } from './tables/file-layouts';
import type { ImportTables } from './tables/imports';

// prettier-ignore
export type Tables =
  & AccountTables
  & AlertTables
  & FileLayoutTables
  & ImportTables;

export type Db = Kysely<Tables>;
