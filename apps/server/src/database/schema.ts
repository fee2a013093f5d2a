import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { ImportTables } from './tables/imports';

// prettier-ignore
export type Tables =
  & AccountTables
  & ImportTables;

export type Db = Kysely<Tables>;
