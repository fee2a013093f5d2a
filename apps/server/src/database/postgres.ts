import { CompiledQuery, Kysely, PostgresDialect, sql, type QueryCompiler } from 'kysely';
import pg from 'pg';
import type { ServerEvent } from '../events';
import { conflictClause, quoteName, type Engine, type InsertMany, type Row } from './engine';
import { EventListener, notifyEvents } from './postgres-events';
import type { Db, Tables } from './schema';
import { PostgresListCompiler } from './value-lists';

const MAX_PARAMETERS = 30_000;
const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 5;

// Amounts are 64-bit and their sums are numeric, both of which pg hands over as text.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

class ListDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new PostgresListCompiler();
  }
}

function bulkInserter(tx: Db): InsertMany {
  return async (table, rows: Row[], onConflict) => {
    const columns = Object.keys(rows[0] ?? {});
    const head = `insert into ${quoteName(table)} (${columns.map(quoteName).join()}) values `;
    const size = Math.floor(MAX_PARAMETERS / columns.length);
    for (let done = 0; done < rows.length; done += size) {
      const values: unknown[] = [];
      const tuples = rows
        .slice(done, done + size)
        .map((row) => `(${columns.map((column) => `$${values.push(row[column])}`).join()})`);
      await tx.executeQuery(CompiledQuery.raw(head + tuples.join() + conflictClause(table, onConflict), values));
    }
  };
}

export function openPostgres(connectionString: string, { readOnly }: { readOnly: boolean }): Engine {
  const connection = { connectionString, types, connectionTimeoutMillis: 30_000, keepAlive: true };
  const pool = new pg.Pool({ ...connection, max: 8 });
  // A lost connection fails the query that uses it, and the pool opens a new one.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<Tables>({
    dialect: new ListDialect({
      pool,
      async onCreateConnection(created) {
        if (!readOnly) return;
        await created.executeQuery(CompiledQuery.raw('set default_transaction_read_only = on'));
        // Rollups stay in memory. At the default cost, made for spinning disks, the planner scans them whole.
        await created.executeQuery(CompiledQuery.raw('set random_page_cost = 1.1'));
      },
    }),
  });
  const listener = new EventListener(connection);

  const writeOnce: Engine['write'] = (lockKey, work) =>
    db.transaction().execute(async (tx) => {
      const events: ServerEvent[] = [];
      const lock = async (key: string): Promise<void> => {
        await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(tx);
      };
      await lock(lockKey);
      const result = await work({
        tx,
        insertMany: bulkInserter(tx),
        lock,
        publish: (event) => void events.push(event),
      });
      await notifyEvents(tx, events);
      return { result, undelivered: [] };
    });

  return {
    name: 'postgres',
    db,
    snapshot: (read) => db.transaction().setIsolationLevel('repeatable read').execute(read),
    async *scan(tx, table, batchSize) {
      await sql`declare whole_table no scroll cursor for select * from ${sql.table(table)}`.execute(tx);
      for (let isDone = false; !isDone;) {
        const { rows } = await sql<Row>`fetch ${sql.lit(batchSize)} from whole_table`.execute(tx);
        isDone = rows.length < batchSize;
        yield rows;
      }
      await sql`close whole_table`.execute(tx);
    },
    async write(lockKey, work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await writeOnce(lockKey, work);
        } catch (error) {
          // Writes of two networks can meet on a user whom they share.
          const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK;
          if (!isDeadlock || attempt === MAX_ATTEMPTS) throw error;
        }
      }
    },
    listen: (hear) => listener.start(hear),
    async close() {
      await listener.stop();
      await db.destroy();
    },
  };
}
