import { once } from 'node:events';
import { HEARTBEAT_MS } from '@ffm/models';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { cancelOrders, eventually, feedSale, joinNetwork, Listener, numbers, signInAgain } from '../../../test/alerts';
import { createNetwork, PASSWORD, TestClient } from '../../../test/client';
import { TestServer, useTestServer } from '../../../test/server';

const server = useTestServer();
afterEach(() => vi.useRealTimers());

const cursorsOf = (listener: Listener) => listener.alerts.map(({ cursor }) => Number(cursor));

test('alerts come from every network of the user; changes only from the named one, within scope', async () => {
  const [{ admin, a, b }, other] = [await createNetwork(server.url), await createNetwork(server.url)];
  const manager = await admin.addMember('manager', [b]);
  await joinNetwork(manager, other.admin);
  const [tillA, tillB, otherTill] = [
    await admin.addTill(a),
    await admin.addTill(b),
    await other.admin.addTill(other.a),
  ];
  const live = await Listener.of(manager);

  await cancelOrders(otherTill, 1);
  await Promise.all([cancelOrders(tillA, 1), cancelOrders(tillA, 2), feedSale(tillB, '1', '5.00')]);
  await eventually(() =>
    expect(live.changes.at(-1)).toMatchObject({ topics: expect.arrayContaining(['sales']), companyIds: [b] }),
  );
  await eventually(() => expect(live.alerts.map(({ companyId }) => companyId)).toEqual([other.a]));
  expect(JSON.stringify(live.changes)).not.toMatch(new RegExp(`${a}|${other.a}|delivery`));
});

test('a stream of changes is coalesced, and its last one is still told', async () => {
  const { admin, a, b } = await createNetwork(server.url);
  const live = await Listener.of(admin);
  for (const companyId of [...Array(500).fill(a), b]) {
    server.services.events.emit('event', {
      type: 'changed',
      networkId: admin.networkId,
      topics: ['sales'],
      companyIds: [companyId],
    });
  }
  const sales = () => live.changes.filter(({ topics }) => topics.includes('sales')).map(({ companyIds }) => companyIds);
  await eventually(() => expect(sales()).toEqual([[a], [a, b]]));
});

test('a long backlog is resent in order, joined to what is raised meanwhile', async () => {
  const { admin, a } = await createNetwork(server.url);
  const till = await admin.addTill(a);
  await cancelOrders(till, ...numbers(900));
  const [resumed, fresh, ahead] = [
    await Listener.of(admin, '50'),
    await Listener.of(admin),
    await Listener.of(admin, '99999'),
  ];
  await cancelOrders(till, 901);

  await eventually(() => expect(cursorsOf(resumed)).toEqual(numbers(901).slice(50)));
  await eventually(() => expect([cursorsOf(fresh), cursorsOf(ahead)]).toEqual([[901], [901]]));
  expect(resumed.messages[0]).toEqual({ type: 'ready', cursor: '900' });
});

test('reading on one device tells the others', async () => {
  const { admin, a } = await createNetwork(server.url);
  await cancelOrders(await admin.addTill(a), 1);
  const live = await Listener.of(await signInAgain(admin));
  await admin.post('/notifications/read');
  await eventually(() =>
    expect(live.changes).toContainEqual({ type: 'changed', topics: ['notifications'], companyIds: [] }),
  );
});

test('a narrower scope holds at once, also for a backlog', async () => {
  const { admin, a, b } = await createNetwork(server.url);
  const [manager, tillA, tillB] = [
    await admin.addMember('manager', [a, b]),
    await admin.addTill(a),
    await admin.addTill(b),
  ];
  await cancelOrders(tillA, 1);
  const live = await Listener.of(manager);
  await admin.patch(`/members/${manager.memberId}`, { companyIds: [b] });
  await eventually(() => expect(live.changes.flatMap(({ topics }) => topics)).toContain('companies'));
  const resumed = await Listener.of(manager, '0');

  await cancelOrders(tillA, 2);
  await cancelOrders(tillB, 3);
  for (const listener of [live, resumed]) {
    await eventually(() => expect(listener.alerts.map(({ companyId }) => companyId)).toEqual([b]));
  }
});

test('after events were missed, sockets get their alerts and are told to refetch', async () => {
  const { admin, a } = await createNetwork(server.url);
  const [till, live] = [await admin.addTill(a), await Listener.of(admin)];
  const deaf = vi.spyOn(server.services.events, 'emit').mockReturnValue(false);
  await cancelOrders(till, 1);
  await eventually(() => expect(deaf).toHaveBeenCalledWith('event', expect.objectContaining({ type: 'notified' })));
  deaf.mockRestore();

  server.services.events.emit('event', { type: 'resync' });
  await eventually(() => expect(cursorsOf(live)).toEqual([1]));
  expect(live.changes.at(-1).topics).toContain('delivery');
});

describe('closes with 4401', () => {
  test.each<[string, (users: any) => Promise<unknown>]>([
    ['on revocation', ({ admin, manager }) => admin.delete(`/members/${manager.memberId}`)],
    ['on sign-out', ({ manager }) => manager.post('/auth/logout', { refreshToken: manager.refreshToken })],
    [
      'on a new password',
      async ({ manager }) =>
        (await signInAgain(manager)).post('/me/password', { currentPassword: PASSWORD, newPassword: `${PASSWORD}-2` }),
    ],
    ['on deletion', ({ manager }) => manager.post('/me/deletion-request', { password: PASSWORD })],
    [
      'instead of alerting an expired token',
      ({ till }) => {
        vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 86_400_000 });
        return cancelOrders(till, 1);
      },
    ],
  ])('%s', async (_, endAccess) => {
    const { admin, a } = await createNetwork(server.url);
    const [manager, till] = [await admin.addMember('manager'), await admin.addTill(a)];
    const live = await Listener.of(manager);
    await endAccess({ admin, manager, till });
    expect([await live.closed, live.alerts]).toEqual([4401, []]);
  });

  test("for a feed key, an inbox token or another's network", async () => {
    const [{ admin, a }, other] = [await createNetwork(server.url), await createNetwork(server.url)];
    const { inboxToken } = await admin.put('/devices', { token: 'socket-test', platform: 'ios' });
    const trespasser = Object.assign(new TestClient(server.url, other.admin.token), { networkId: admin.networkId });
    for (const caller of [await admin.addTill(a), new TestClient(server.url, inboxToken), trespasser]) {
      const live = await Listener.of(caller);
      expect([await live.closed, live.messages]).toEqual([4401, []]);
    }
  });
});

describe('limits', () => {
  test.each([
    ['says nothing', undefined, 4408],
    ['sends no JSON', 'hello', 4400],
    ['sends a bad cursor', '{"type":"auth","accessToken":"x","after":"-1"}', 4400],
    ['sends over 2 KB', 'x'.repeat(2049), 1009],
  ])('a client that %s is closed', async (_, message, code) => {
    const live = await Listener.opened(server.url);
    if (message) live.socket.send(message);
    expect(await live.closed).toBe(code);
  });

  test('a user holds 20 sockets, and a closed one frees its place', async () => {
    const { admin } = await createNetwork(server.url);
    const [first] = await Promise.all(numbers(20).map(() => Listener.of(admin)));
    expect(await (await Listener.of(admin)).closed).toBe(4429);
    first.socket.close();
    await eventually(async () => expect((await Listener.of(admin)).messages[0]).toMatchObject({ type: 'ready' }));
  });

  test('on a full server a socket that has not signed in gives way, and then new ones are refused', async () => {
    const own = await new TestServer({ MAX_SOCKETS: '2' }).start();
    onTestFinished(() => own.remove());
    const { admin } = await createNetwork(own.url);
    const silent = await Listener.opened(own.url);
    const [first, second] = [await Listener.of(admin), await Listener.of(admin)];
    expect([first.messages[0].type, second.messages[0].type, await silent.closed]).toEqual(['ready', 'ready', 4408]);
    expect(await (await Listener.opened(own.url)).closed).toBe(4429);
    first.socket.close();
    await eventually(async () => expect((await Listener.of(admin)).messages[0]).toMatchObject({ type: 'ready' }));
  });

  test('a reader that falls a heartbeat behind is dropped, and shutdown closes the rest', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const own = await new TestServer().start();
    onTestFinished(() => own.remove());
    const { admin } = await createNetwork(own.url);
    const [healthy, stalled, stalledAtShutdown] = [
      await Listener.of(admin),
      await Listener.of(admin),
      await Listener.of(admin),
    ];
    stalled.socket.pause();

    for (let beat = 0; beat < 2; beat++) {
      vi.advanceTimersByTime(HEARTBEAT_MS);
      for (const { socket } of [healthy, stalledAtShutdown]) {
        while (!healthy.messages.filter(({ type }) => type === 'heartbeat')[beat])
          await once(healthy.socket, 'message');
        // The server answers this only after it has read the pong before it.
        socket.ping();
        await once(socket, 'pong');
      }
    }
    stalled.socket.resume();
    expect(await stalled.closed).toBe(1006);

    stalledAtShutdown.socket.pause();
    await once(new WebSocket(`${own.url.replace('http', 'ws')}/elsewhere`), 'error');
    await own.stop();
    expect(await healthy.closed).toBe(1012);
    stalledAtShutdown.socket.terminate();
    await own.start();
  });
});
