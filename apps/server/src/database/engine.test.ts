import { expect, test, vi } from 'vitest';
import { useTestServer } from '../../test/server';
import { ApiError } from '../http/api-error';
import { newId } from '../ids';
import { defineWrite } from '../workers/tasks';

const server = useTestServer();
const network = (id, created_at = 1) => ({ id, name: 'Network', time_zone: 'UTC', created_at });
const read = (ids) =>
  server.services.db.selectFrom('networks').select(['id', 'created_at']).where('id', 'in', ids).execute();

const addNetworks = defineWrite('test.addNetworks', async (writing, { rows, thenFail }: any) => {
  await writing.insertMany('networks', rows, { key: ['id'], add: ['created_at'] });
  writing.publish({ type: 'notified', userIds: rows.map((row) => row.id) });
  if (thenFail) throw new ApiError('forbidden');
});

test('a bulk insert and a list of values take any number of rows, none included', async () => {
  const ids = Array.from({ length: 70_003 }, () => newId());
  await server.services.run(addNetworks, { rows: ids.map((id) => network(id)) });
  await server.services.run(addNetworks, { rows: [] });
  expect(await read(ids)).toHaveLength(ids.length);
  expect(await read([])).toEqual([]);
});

test('a conflicting row adds to the stored one, beyond 32 bits', async () => {
  const id = newId();
  await Promise.all([1, 2, 3].map(() => server.services.run(addNetworks, { rows: [network(id, 2 ** 40)] })));
  expect(await read([id])).toEqual([{ id, created_at: 3 * 2 ** 40 }]);
});

test('a write that fails saves nothing and is never announced; one that commits is, whole', async () => {
  const heard = [];
  server.services.events.on('event', (event) => heard.push(event));
  const [lost, kept] = [[newId()], Array.from({ length: 2000 }, () => newId())];
  const failing = server.services.run(addNetworks, { rows: lost.map((id) => network(id)), thenFail: true });
  await expect(failing).rejects.toMatchObject({ code: 'forbidden', statusCode: 403 });
  await server.services.run(addNetworks, { rows: kept.map((id) => network(id)) });
  await vi.waitFor(() => expect(heard.at(-1)).toEqual({ type: 'notified', userIds: kept }), 10_000);
  expect(heard.flatMap((event) => event.userIds)).not.toContain(lost[0]);
  expect(await read(lost)).toEqual([]);
});

test('of writes that wait together, each saves or fails by itself', async () => {
  const ids = Array.from({ length: 30 }, () => newId());
  const fails = (index) => index % 3 === 1;
  const outcomes = await Promise.allSettled(
    ids.map((id, index) => server.services.run(addNetworks, { rows: [network(id)], thenFail: fails(index) })),
  );
  expect(outcomes.map(({ status }) => status === 'rejected')).toEqual(ids.map((_, index) => fails(index)));
  expect((await read(ids)).map(({ id }) => id).sort()).toEqual(ids.filter((_, index) => !fails(index)).sort());
});

test("a route's own connection cannot write", async () => {
  await expect(server.services.db.insertInto('networks').values(network(newId())).execute()).rejects.toThrow(
    /read-?only/,
  );
});
