import { sql, SqliteAdapter, type RawBuilder } from 'kysely';
import type { Db } from './schema';

/**
 * An aggregate: a column's byte values end to end, or null with no rows. A driver spends far longer on making a
 * buffer than on filling it, so hundreds of small values are read much faster as one.
 */
export function joinedBytes(db: Db, column: string): RawBuilder<Uint8Array | null> {
  return db.getExecutor().adapter instanceof SqliteAdapter
    ? sql`cast(string_agg(${sql.ref(column)}, '') as blob)`
    : sql`string_agg(${sql.ref(column)}, ''::bytea)`;
}
