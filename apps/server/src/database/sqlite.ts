import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { ServerEvent } from '../events';
import { conflictClause, quoteName, type Engine, type InsertMany, type Row } from './engine';
import { groupCommits } from './group-commit';
import type { Db, Tables } from './schema';
import { SqliteListCompiler } from './value-lists';

const ROWS_PER_INSERT = 50;

type Prepare = (source: string) => Sqlite.Statement;

/** SQLite does roll back schema changes, so a crash never leaves half a migration. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function dialectFor(connection: Sqlite.Database, prepare: Prepare): Dialect {
  const plain = new SqliteDialect({ database: { prepare, close: () => void connection.close() } });
  return {
    createAdapter: () => new TransactionalSqliteAdapter(),
    createDriver: () => plain.createDriver(),
    createIntrospector: (db) => plain.createIntrospector(db),
    createQueryCompiler: () => new SqliteListCompiler(),
  };
}

function bulkInserter(prepare: Prepare): InsertMany {
  return async (table, rows: Row[], onConflict) => {
    const columns = Object.keys(rows[0] ?? {});
    const tuple = `(${columns.map(() => '?').join()})`;
    const head = `insert into ${quoteName(table)} (${columns.map(quoteName).join()}) values `;
    let done = 0;
    for (const size of [ROWS_PER_INSERT, 1]) {
      if (rows.length - done < size) continue;
      const statement = prepare(head + Array(size).fill(tuple).join() + conflictClause(table, onConflict));
      const values = Array<unknown>(size * columns.length);
      for (; done + size <= rows.length; done += size) {
        let next = 0;
        for (const row of rows.slice(done, done + size)) for (const column of columns) values[next++] = row[column];
        // The driver reads arguments faster than the elements of an array.
        statement.run(...values);
      }
    }
  };
}

export function openSqlite(file: string, { readOnly }: { readOnly: boolean }): Engine {
  const connection = new Sqlite(file, { timeout: 30_000 });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('journal_size_limit = 67108864');
  // Deleted personal data is overwritten wherever that costs no extra write.
  connection.pragma('secure_delete = FAST');
  if (readOnly) connection.pragma('query_only = ON');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (source) => connection.prepare(source),
  });
  const prepare: Prepare = (source) => statements.memo(source);
  const db = new Kysely<Tables>({ dialect: dialectFor(connection, prepare) });
  const insertMany = bulkInserter(prepare);

  function inTransaction<Result>(begin: string, work: (tx: Db) => Promise<Result>): Promise<Result> {
    return db.connection().execute(async (tx) => {
      prepare(begin).run();
      try {
        const result = await work(tx);
        prepare('commit').run();
        return result;
      } finally {
        // After a full disk SQLite has rolled back by itself.
        if (connection.inTransaction) prepare('rollback').run();
      }
    });
  }

  const inGroup = groupCommits<Db>({
    transaction: (work) => inTransaction('begin immediate', work),
    async savepoint(work) {
      prepare('savepoint one_write').run();
      const outcome = await work().then(
        (result) => ({ result }),
        (error: unknown) => {
          if (!connection.inTransaction) throw error;
          prepare('rollback to one_write').run();
          return { error };
        },
      );
      prepare('release one_write').run();
      return outcome;
    },
  });

  return {
    name: 'sqlite',
    db,
    snapshot: (read) => inTransaction('begin', read),
    async *scan(_db, table, batchSize) {
      let batch: Row[] = [];
      for (const row of connection.prepare<[], Row>(`select * from ${quoteName(table)}`).iterate()) {
        if (batch.push(row) < batchSize) continue;
        yield batch;
        batch = [];
      }
      yield batch;
    },
    async write(_lockKey, work) {
      const undelivered: ServerEvent[] = [];
      const publish = (event: ServerEvent): void => void undelivered.push(event);
      // There is one writer at a time, so every network is already locked.
      const lock = (): Promise<void> => Promise.resolve();
      const result = await inGroup(async (tx) => work({ tx, insertMany, lock, publish }));
      return { result, undelivered };
    },
    listen: () => Promise.resolve(),
    async close() {
      await db.destroy();
      connection.close();
    },
  };
}
