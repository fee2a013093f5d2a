import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openSqlite } from './sqlite';

test('when the disk fills up under writes that share a commit, exactly the acknowledged ones are stored', async () => {
  const engine = openSqlite(':memory:', { readOnly: false });
  onTestFinished(() => engine.close());
  await sql`create table notes (id integer primary key, body blob)`.execute(engine.db);
  await sql`pragma max_page_count = 10`.execute(engine.db);

  const outcomes = await Promise.allSettled(
    [1, 1_000_000, 1].map((size, id) =>
      engine.write('', ({ tx }) => sql`insert into notes values (${id}, ${Buffer.alloc(size)})`.execute(tx)),
    ),
  );
  expect(outcomes.slice(1)).toMatchObject([{ reason: { code: 'SQLITE_FULL' } }, { status: 'fulfilled' }]);
  const { rows } = await sql`select id from notes order by id`.execute(engine.db);
  expect(rows).toEqual(outcomes.flatMap(({ status }, id) => (status === 'fulfilled' ? { id } : [])));
});

test('a write that throws before its first await fails alone, and its events are not announced', async () => {
  const engine = openSqlite(':memory:', { readOnly: false });
  onTestFinished(() => engine.close());
  const changed = (networkId) => ({ type: 'changed', networkId, topics: [], companyIds: [] }) as any;

  const outcomes = await Promise.allSettled(
    ['first', 'refused', 'last'].map((name) =>
      engine.write('', ({ publish }) => {
        publish(changed(name));
        if (name === 'refused') throw new Error(name);
        return Promise.resolve(name);
      }),
    ),
  );
  expect(outcomes).toMatchObject([
    { value: { result: 'first', undelivered: [changed('first')] } },
    { reason: { message: 'refused' } },
    { value: { result: 'last', undelivered: [changed('last')] } },
  ]);
});
