import { afterEach, expect, test, vi } from 'vitest';
import { bodyOf, cancelOrders, inboxOf, joinNetwork, numbers, signInAgain } from '../../test/alerts';
import { createNetwork, TestClient } from '../../test/client';
import { useTestServer } from '../../test/server';
import { dropOldAlerts } from './inbox';

const server = useTestServer();
afterEach(() => vi.useRealTimers());

const unreadOf = async (user) => (await user.get('/notifications')).unread;

test('pages newest first, and marks one, or all that the reader has seen, as read', async () => {
  const { admin, a } = await createNetwork(server.url);
  await cancelOrders(await admin.addTill(a), ...numbers(5));

  const first = await admin.get('/notifications', { limit: 3 });
  const second = await admin.get('/notifications', { limit: 3, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ cursor }) => cursor)).toEqual(['5', '4', '3', '2', '1']);
  expect([first.unread, second.nextCursor]).toEqual([5, null]);

  expect(await admin.post(`/notifications/${first.items[1].id}/read`)).toEqual({ unread: 4 });
  expect(await admin.post(`/notifications/${first.items[1].id}/read`)).toEqual({ unread: 4 });
  expect(await admin.post('/notifications/read', { upTo: '3' })).toEqual({ unread: 1 });
  expect(await admin.post('/notifications/read')).toEqual({ unread: 0 });
  expect((await admin.send('GET', '/notifications', { query: { cursor: 'x' } })).status).toBe(400);
});

test("spans the user's networks, in their present language", async () => {
  const [one, other] = [await createNetwork(server.url), await createNetwork(server.url)];
  await joinNetwork(one.admin, other.admin);
  await cancelOrders(await one.admin.addTill(one.a), 1);
  await cancelOrders(await other.admin.addTill(other.b), 2);
  await one.admin.patch('/me', { locale: 'en' });

  expect((await inboxOf(one.admin)).map((alert) => [alert.networkId, alert.title, bodyOf(alert)])).toEqual([
    [other.admin.networkId, 'Delivery order cancelled', 'Company B · iFood, order 2 · R$55.90'],
    [one.admin.networkId, 'Delivery order cancelled', 'Company A · iFood, order 1 · R$55.90'],
  ]);
  expect((await inboxOf(other.admin)).map(({ title }) => title)).toEqual(['Pedido de delivery cancelado']);
});

test('alerts leave with their company or network, and a wider scope brings no old ones', async () => {
  const { admin, a, b } = await createNetwork(server.url);
  const [manager, other] = [await admin.addMember('manager', [a, b]), await admin.addMember('manager', [b])];
  await cancelOrders(await admin.addTill(a), 1);
  await cancelOrders(await admin.addTill(b), 2);
  const [, aboutA] = await inboxOf(manager);

  await admin.patch(`/members/${manager.memberId}`, { companyIds: [b] });
  await admin.patch(`/members/${other.memberId}`, { companyIds: [] });
  for (const user of [manager, other]) {
    expect([(await inboxOf(user)).map(({ companyId }) => companyId), await unreadOf(user)]).toEqual([[b], 1]);
    expect((await user.send('GET', `/notifications/${aboutA.id}`)).status).toBe(404);
    expect((await user.send('POST', `/notifications/${aboutA.id}/read`)).status).toBe(404);
  }
  await admin.delete(`/members/${manager.memberId}`);
  expect(await manager.get('/notifications')).toEqual({ items: [], unread: 0, nextCursor: null });
});

test('a type that is turned off raises nothing, for that user alone', async () => {
  const { admin, a } = await createNetwork(server.url);
  const [manager, till] = [await admin.addMember('manager'), await admin.addTill(a)];
  await manager.put('/notifications/preferences', { delivery_cancelled: false, invoice_received: false });
  await cancelOrders(till, 1);
  await manager.put('/notifications/preferences', { delivery_cancelled: true });
  await cancelOrders(till, 2);

  expect([await unreadOf(admin), await unreadOf(manager)]).toEqual([2, 1]);
  expect(await manager.get('/notifications/preferences')).toMatchObject({
    delivery_cancelled: true,
    invoice_received: false,
    import_finished: true,
  });
  expect((await manager.send('PUT', '/notifications/preferences', { body: { rumours: true } })).status).toBe(400);
});

test('the inbox token catches up on unread alerts, opens nothing else, and ends with the device or session', async () => {
  const { admin, a } = await createNetwork(server.url);
  const till = await admin.addTill(a);
  await cancelOrders(till, 1);
  const register = async (user) => {
    const { inboxToken, ...rest } = await user.put('/devices', { token: `push-${user.token}`, platform: 'android' });
    return Object.assign(new TestClient(server.url, inboxToken), rest);
  };
  const catchUp = (caller, after = '1') => caller.send('POST', '/inbox/catch-up', { body: { after } });
  const phone = await register(admin);
  expect(phone).toMatchObject({ cursor: '1', relayed: false });

  await cancelOrders(till, 2, 3, 4);
  await admin.post('/notifications/read', { upTo: '2' });
  expect((await catchUp(phone)).body).toMatchObject({
    items: [{ cursor: '3' }, { cursor: '4' }],
    cursor: '4',
    unread: 2,
  });
  expect((await catchUp(phone, '4')).body.items).toEqual([]);
  for (const path of ['/notifications', '/companies', '/me']) expect((await phone.send('GET', path)).status).toBe(401);

  const other = await signInAgain(admin);
  const tablet = await register(other);
  await admin.delete('/devices');
  expect([(await catchUp(phone)).status, (await catchUp(tablet)).status]).toEqual([401, 200]);
  await other.post('/auth/logout', { refreshToken: other.refreshToken });
  expect((await catchUp(tablet)).status).toBe(401);
});

test('alerts are kept for 90 days', async () => {
  const { admin, a } = await createNetwork(server.url);
  await cancelOrders(await admin.addTill(a), 1);
  const start = Date.now();
  const counts = [];
  for (const days of [89, 91]) {
    vi.useFakeTimers({ toFake: ['Date'], now: start + days * 86_400_000 });
    await server.services.run(dropOldAlerts, {});
    vi.useRealTimers();
    counts.push(await unreadOf(admin));
  }
  expect(counts).toEqual([1, 0]);
});

test('only the demo takes scripted alerts, and they retell what really happened without listing it twice', async () => {
  const { admin, a } = await createNetwork(server.url);
  await cancelOrders(await admin.addTill(a), ...numbers(1));
  const [real] = await inboxOf(admin);
  const play = (step) => admin.send('POST', '/notifications/scripted', { body: { step } });
  expect((await play(0)).status).toBe(404);

  server.services.settings.isDemo = true;
  const played = [];
  for (const step of [0, 1, 2, 0]) played.unshift(...(await play(step)).body.items);
  server.services.settings.isDemo = false;
  const retold = { type: real.type, body: real.body, subject: real.subject };
  expect(played).toMatchObject([retold, retold]);
  expect(await inboxOf(admin)).toEqual([played[0]]);
});
