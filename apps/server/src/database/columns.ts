import { sql, type ColumnDefinitionBuilder, type CreateTableBuilder, type Kysely, type RawBuilder } from 'kysely';

/** SQLite has no boolean, so both engines store 0 or 1. */
export type Flag = 0 | 1;

export type EngineName = 'sqlite' | 'postgres';

/** What a migration needs to write one definition for both engines. */
export interface SchemaKit {
  db: Kysely<unknown>;
  /** Compared byte by byte on both engines, so that they sort alike. */
  text: RawBuilder<unknown>;
  /** 64 bits: amounts, counts, flags and timestamps. */
  integer: RawBuilder<unknown>;
  bytes: RawBuilder<unknown>;
  /** A `clustered` table is stored in the order of its primary key, where the engine can. */
  table(name: string, options?: { clustered: boolean }): CreateTableBuilder<string, string>;
}

export type SchemaChange = (kit: SchemaKit) => Promise<void>;

type ColumnRule = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: ColumnRule = (column) => column.notNull();

export const primaryKey: ColumnRule = (column) => column.notNull().primaryKey();

/** The row goes when the row that it refers to does. */
export function ownedBy(table: string): ColumnRule {
  return (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
}

/** Authorship, which turns anonymous when the user is deleted. */
export const author: ColumnRule = (column) => column.references('users.id').onDelete('set null');

export function schemaKit(db: Kysely<unknown>, engine: EngineName): SchemaKit {
  if (engine === 'postgres') {
    const table: SchemaKit['table'] = (name) => db.schema.createTable(name);
    return { db, text: sql`text collate "C"`, integer: sql`bigint`, bytes: sql`bytea`, table };
  }
  return {
    db,
    text: sql`text`,
    integer: sql`integer`,
    bytes: sql`blob`,
    table: (name, options) =>
      db.schema.createTable(name).modifyEnd(options?.clustered ? sql`strict, without rowid` : sql`strict`),
  };
}
