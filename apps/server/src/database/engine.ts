import type { Insertable } from 'kysely';
import type { ServerEvent } from '../events';
import type { EngineName } from './columns';
import type { Db, Tables } from './schema';

export type Row = Record<string, unknown>;

export interface OnConflict<Column extends string> {
  /** The unique key. With neither `add` nor `replace`, a conflicting row is left as it is. */
  key: Column[];
  /** Columns to which the new value is added. */
  add?: Column[];
  /** Columns that take the new value. */
  replace?: Column[];
}

/** Inserts any number of rows, which all have the first one's columns and differ in their key. */
export type InsertMany = <Table extends keyof Tables>(
  table: Table,
  rows: Insertable<Tables[Table]>[],
  onConflict?: OnConflict<keyof Tables[Table] & string>,
) => Promise<void>;

export interface WriteTransaction {
  tx: Db;
  insertMany: InsertMany;
  /** Waits for the other writes of a network, and keeps new ones out until this transaction ends. */
  lock(networkId: string): Promise<void>;
  /** The event is heard only if the transaction commits. */
  publish(event: ServerEvent): void;
}

export interface Committed<Result> {
  result: Result;
  /** The events that the engine does not carry by itself. */
  undelivered: ServerEvent[];
}

/** All that differs between SQLite and PostgreSQL once the tables exist. */
export interface Engine {
  name: EngineName;
  db: Db;
  /** Runs several reads against one state of the database. */
  snapshot<Result>(read: (db: Db) => Promise<Result>): Promise<Result>;
  /** Reads a whole table in batches, inside a snapshot or a write. */
  scan(db: Db, table: keyof Tables, batchSize: number): AsyncIterable<Row[]>;
  /** Runs `work` in a transaction. Writes with the same `lockKey` never overlap. */
  write<Result>(lockKey: string, work: (transaction: WriteTransaction) => Promise<Result>): Promise<Committed<Result>>;
  /** Hears the events that the engine carries between processes, until it is closed. */
  listen(hear: (event: ServerEvent) => void): Promise<void>;
  close(): Promise<void>;
}

export function quoteName(name: string): string {
  return `"${name}"`;
}

export function conflictClause(table: string, onConflict?: OnConflict<string>): string {
  if (!onConflict) return '';
  const { key, add = [], replace = [] } = onConflict;
  const updates = [
    ...add.map(quoteName).map((column) => `${column} = ${quoteName(table)}.${column} + excluded.${column}`),
    ...replace.map(quoteName).map((column) => `${column} = excluded.${column}`),
  ];
  return ` on conflict (${key.map(quoteName).join()}) do ${updates.length > 0 ? `update set ${updates.join()}` : 'nothing'}`;
}
