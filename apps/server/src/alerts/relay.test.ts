import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { cancelOrders, eventually, inboxOf, numbers, signInAgain } from '../../test/alerts';
import { createNetwork, TestClient } from '../../test/client';
import { freePort } from '../../test/ports';
import { TestServer } from '../../test/server';
import { drainRelayOutbox } from './relay';

/** Stands in for Gorush's POST /api/push. */
class Receiver {
  mode: 'accept' | 'refuse' | 'hang up' = 'accept';
  requests: any[] = [];
  accepted: any[] = [];
  readonly http = createServer(async (request, response) => {
    const { notifications } = (await json(request)) as any;
    this.requests.push({ url: request.url, authorization: request.headers.authorization, size: notifications.length });
    if (this.mode === 'hang up') return request.socket.destroy();
    if (this.mode === 'accept') this.accepted.push(...notifications);
    response.writeHead(this.mode === 'accept' ? 200 : 503, { connection: 'close' });
    response.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs: [] }));
  });
}

let relay: Receiver, server: TestServer, port: number;
const listen = () => once(relay.http.listen(port, '127.0.0.1'), 'listening');

beforeEach(async () => {
  [relay, port] = [new Receiver(), await freePort()];
  await listen();
  server = await new TestServer({
    PUSH_RELAY_URL: `http://127.0.0.1:${port}/api/push`,
    PUSH_RELAY_AUTHORIZATION: 'Bearer relay-key',
    PUSH_RELAY_IOS_TOPIC: 'com.example.app',
  }).start();
});
afterEach(async () => {
  vi.useRealTimers();
  await server.remove();
  relay.http.close();
});

const drain = () => drainRelayOutbox(server.services);
const outbox = () => server.services.db.selectFrom('relay_outbox').select(['attempts', 'due_at']).execute();
const skipAhead = (seconds: number) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + seconds * 1000 });
const failed = (attempts: number) =>
  eventually(async () => expect(await outbox()).toEqual([{ attempts, due_at: expect.any(Number) }]));

async function networkWithPhone() {
  const { admin, a, b } = await createNetwork(server.url);
  const manager = await admin.addMember('manager', [a]);
  const { inboxToken } = await manager.put('/devices', { token: 'android-token', platform: 'android' });
  const catchUp = async () =>
    (await new TestClient(server.url, inboxToken).post('/inbox/catch-up', { after: '0' })).items;
  return { admin, manager, b, till: await admin.addTill(a), catchUp };
}

test("pushes in Gorush's format with no amount or name, a burst as one, to phones with a push token", async () => {
  const { manager, till, catchUp } = await networkWithPhone();
  const relayed = [];
  for (const [token, platform] of [
    ['ios-token', 'ios'],
    ['installation:1', 'ios'],
    ['browser', 'web'],
  ]) {
    relayed.push((await (await signInAgain(manager)).put('/devices', { token, platform })).relayed);
  }
  expect(relayed).toEqual([true, false, false]);
  await cancelOrders(till, 1, 2, 3);
  await eventually(() => expect(relay.accepted).toHaveLength(2));

  const [{ id }] = await inboxOf(manager);
  const common = {
    notif_id: id,
    title: '3 pedidos de delivery cancelados',
    message: 'Abra o app para ver os detalhes.',
    priority: 'high',
    sound: 'default',
  };
  expect(relay.accepted.sort((x, y) => x.platform - y.platform)).toEqual([
    {
      ...common,
      platform: 1,
      tokens: ['ios-token'],
      topic: 'com.example.app',
      push_type: 'alert',
      collapse_id: id,
      'thread-id': 'delivery_cancelled',
      badge: 3,
      data: { body: { alertId: id } },
    },
    {
      ...common,
      platform: 2,
      tokens: ['android-token'],
      android: { notification: { channel_id: 'delivery_cancelled', tag: id } },
      data: { alertId: id, tag: id },
    },
  ]);
  expect(relay.requests).toEqual([{ url: '/api/push', authorization: 'Bearer relay-key', size: 2 }]);
  expect(await catchUp()).toEqual([]);
});

test('retries a relay that is down or refuses, also after a restart, until it accepts once', async () => {
  const { till } = await networkWithPhone();
  await once(relay.http.close(), 'close');
  await cancelOrders(till, 1);
  await failed(1);

  relay.mode = 'refuse';
  await listen();
  skipAhead(6);
  await failed(2);
  await drain();
  expect(relay.requests).toHaveLength(1);

  await server.stop();
  relay.mode = 'accept';
  skipAhead(11);
  await server.start();
  await eventually(() => expect(relay.accepted).toHaveLength(1));
  skipAhead(3600);
  await drain();
  expect(relay.requests).toHaveLength(2);
});

test('gives up after nine attempts, and leaves the alert to the catch-up', async () => {
  const { till, catchUp } = await networkWithPhone();
  relay.mode = 'refuse';
  await cancelOrders(till, 1);
  for (const attempt of numbers(8)) {
    await failed(attempt);
    skipAhead(3600);
  }
  await eventually(async () => expect(await outbox()).toEqual([]));
  expect([relay.requests.length, (await catchUp()).length]).toEqual([9, 1]);
});

test('does not repeat a request that got no answer', async () => {
  const { till, catchUp } = await networkWithPhone();
  relay.mode = 'hang up';
  await cancelOrders(till, 1);
  await eventually(async () => expect(await outbox()).toEqual([]));
  expect([relay.requests.length, (await catchUp()).length]).toEqual([1, 1]);
});

test.each<[string, (network: any) => Promise<unknown>]>([
  ['was read', ({ manager }) => manager.post('/notifications/read')],
  ['was fetched by the phone', async ({ catchUp }) => expect(await catchUp()).toHaveLength(1)],
  ['left the scope', ({ admin, manager, b }) => admin.patch(`/members/${manager.memberId}`, { companyIds: [b] })],
  [
    'is for a phone that signed out',
    ({ manager }) => manager.post('/auth/logout', { refreshToken: manager.refreshToken }),
  ],
  [
    'is for a phone that changed hands',
    ({ admin }) => admin.put('/devices', { token: 'android-token', platform: 'android' }),
  ],
])('a waiting alert that %s is not pushed', async (_, intervene) => {
  const network = await networkWithPhone();
  skipAhead(0);
  relay.mode = 'refuse';
  await cancelOrders(network.till, 1);
  await failed(1);
  await intervene(network);
  relay.mode = 'accept';
  skipAhead(6);
  await drain();
  expect(relay.accepted).toEqual([]);
});

test('senders that run at once send each push once', async () => {
  const { manager, till } = await networkWithPhone();
  for (const index of numbers(24))
    await (await signInAgain(manager)).put('/devices', { token: `token-${index}`, platform: 'ios' });
  await cancelOrders(till, 1);
  await Promise.all(numbers(6).map(drain));
  await eventually(() => expect(relay.accepted).toHaveLength(25));
  expect(new Set(relay.accepted.map(({ tokens }) => tokens[0])).size).toBe(25);
  expect((await outbox()).every(({ attempts, due_at }) => attempts === 1 && due_at === null)).toBe(true);
});
