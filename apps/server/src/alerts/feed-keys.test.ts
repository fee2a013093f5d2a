import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { cancelOrders, feedSale } from '../../test/alerts';
import { ALWAYS, createNetwork, TestClient } from '../../test/client';
import { useTestServer } from '../../test/server';

const server = useTestServer();

test('a key is shown once, stored hashed, shows its last use, and stops when revoked', async () => {
  const { admin, a } = await createNetwork(server.url);
  const { key, ...listed } = await admin.post('/feed-keys', { companyId: a, label: ' Front till ' });
  const till = new TestClient(server.url, key);
  expect((await admin.get('/feed-keys')).items).toEqual([{ ...listed, label: 'Front till', lastUsedAt: null }]);
  expect(JSON.stringify(await server.services.db.selectFrom('feed_keys').selectAll().execute())).not.toContain(key);

  await feedSale(till, '1', '5.00');
  await cancelOrders(await admin.addTill(a), 1);
  expect((await admin.get('/feed-keys')).items.map(({ lastUsedAt }) => typeof lastUsedAt)).toEqual([
    'string',
    'string',
  ]);

  await admin.delete(`/feed-keys/${listed.id}`);
  await expect(feedSale(till, '2', '5.00')).rejects.toThrow('401');
});

test("only a network's admin manages its keys", async () => {
  const [{ admin, a }, stranger] = [await createNetwork(server.url), (await createNetwork(server.url)).admin];
  const { id } = await admin.post('/feed-keys', { companyId: a, label: 'Till' });
  const attempts = async (user) => [
    (await user.send('POST', '/feed-keys', { body: { companyId: a, label: 'Till' } })).status,
    (await user.send('DELETE', `/feed-keys/${id}`)).status,
  ];
  expect(await attempts(await admin.addMember('controller'))).toEqual([403, 403]);
  expect(await attempts(stranger)).toEqual([404, 404]);
  expect((await stranger.get('/feed-keys')).items).toEqual([]);
});

test('the curl examples in the docs work as written, and may be sent twice', async () => {
  const { admin, a } = await createNetwork(server.url);
  const env = { PATH: process.env.PATH, FFM_URL: server.url, FEED_KEY: (await admin.addTill(a)).token };
  const page = readFileSync(new URL('../../../../docs/feed.md', import.meta.url), 'utf8');
  const examples = [...page.matchAll(/```sh\n(curl .*?)```\s+```json\n(.*?)```/gs)];
  expect(examples).toHaveLength(2);

  for (const [, command, answer] of examples) {
    const send = async () => JSON.parse((await promisify(execFile)('sh', ['-c', command], { env })).stdout);
    expect(await send()).toEqual(JSON.parse(answer));
    await send();
  }
  expect(await admin.get('/dashboard', ALWAYS)).toMatchObject({ total: '42.50', tickets: 1 });
  expect(await admin.get('/delivery', ALWAYS)).toMatchObject({ orders: 1, value: '58.90' });
});
