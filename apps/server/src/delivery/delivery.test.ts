import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ALWAYS, createNetwork, type TestClient } from '../../test/client';
import { useTestServer } from '../../test/server';
import { verifyDeliveryTotals } from './totals';

const server = useTestServer();
const usual = {
  platform: 'iFood',
  externalId: '1',
  placedAt: '2026-03-10T15:00:00Z',
  value: '10.00',
  status: 'received',
};

function send(till: TestClient, ...orders: any[]) {
  return till.send('POST', '/feed/delivery-orders', {
    body: { orders: orders.map((order) => ({ ...usual, ...order })) },
  });
}

async function createKitchen() {
  const network = await createNetwork(server.url);
  return { ...network, till: await network.admin.addTill(network.a) };
}

test('the report counts every order, and values only those not cancelled', async () => {
  const { admin, till } = await createKitchen();
  const { body } = await send(
    till,
    { externalId: '1', status: 'delivered', prepMinutes: 10 },
    { externalId: '2', status: 'cancelled', platform: 'IFOOD' },
    { externalId: '3', status: 'dispatched', prepMinutes: 15, value: '0.10' },
    { externalId: '1', platform: 'Rappi', value: '99.90', prepMinutes: 0 },
  );
  expect(body).toEqual({ accepted: 4 });
  expect(await admin.get('/delivery', ALWAYS)).toMatchObject({
    orders: 4,
    value: '110.00',
    averagePrepMinutes: 8.3,
    statuses: { received: 1, preparing: 0, dispatched: 1, delivered: 1, cancelled: 1 },
    platforms: [
      { platform: 'Rappi', orders: 1, value: '99.90', averagePrepMinutes: 0 },
      { platform: 'iFood', orders: 3, value: '10.10', averagePrepMinutes: 12.5 },
    ],
  });
  expect((await admin.get('/dashboard', ALWAYS)).total).toBe('0.00');
});

test('messages give the same order whichever way they are shuffled, repeated or split', async () => {
  const { admin, till } = await createKitchen();
  const life = [
    { status: 'received' },
    { status: 'preparing' },
    { status: 'dispatched', prepMinutes: 12 },
    { status: 'delivered', value: '12.50' },
  ];
  const shuffles = fc.sample(fc.shuffledSubarray([...life, ...life], { minLength: 8 }), { numRuns: 20, seed: 3 });
  for (const [index, shuffle] of shuffles.entries()) {
    const messages = shuffle.map((message) => ({ ...message, externalId: `${index}` }));
    for (const part of [messages.slice(0, index % 8), messages.slice(index % 8)]) await send(till, ...part);
  }
  const report = await admin.get('/delivery', ALWAYS);
  expect(report).toMatchObject({ orders: 20, value: '250.00', statuses: { delivered: 20 }, averagePrepMinutes: 12 });
  expect(await verifyDeliveryTotals(server.services.db)).toEqual([]);
});

test('cancelled is final, and alerts once', async () => {
  const { admin, till } = await createKitchen();
  for (const status of ['received', 'cancelled', 'delivered', 'cancelled']) await send(till, { status });
  expect(await admin.get('/delivery', ALWAYS)).toMatchObject({ orders: 1, value: '0.00', statuses: { cancelled: 1 } });
  expect((await admin.get('/notifications')).items).toMatchObject([{ type: 'delivery_cancelled' }]);
});

test("an order belongs to the network's day, on which its number is its own", async () => {
  const { admin, till } = await createKitchen();
  await send(
    till,
    { placedAt: '2026-04-01T02:30:00Z' },
    { placedAt: '2026-03-31T23:30:00', externalId: '001' },
    { placedAt: '2026-04-01T00:10' },
  );
  const ordersIn = async (from: string, to: string) => (await admin.get('/delivery', { from, to })).orders;
  expect([await ordersIn('2026-03-01', '2026-03-31'), await ordersIn('2026-03-31', '2026-04-30')]).toEqual([1, 2]);
});

test("a manager sees only their own companies' orders", async () => {
  const { admin, a, b, till } = await createKitchen();
  await send(till, {});
  await send(await admin.addTill(b), { platform: 'Rappi', value: '5.00' });
  const manager = await admin.addMember('manager', [b]);
  expect(await manager.get('/delivery', ALWAYS)).toMatchObject({ value: '5.00', platforms: [{ platform: 'Rappi' }] });
  expect((await manager.send('GET', '/delivery', { query: { ...ALWAYS, companyIds: a } })).status).toBe(403);
});

test('a request with one bad order, or with too many, stores nothing', async () => {
  const { admin, till } = await createKitchen();
  for (const bad of [
    { value: '-1.00' },
    { status: 'lost' },
    { placedAt: '1970-01-01T00:00:00Z' },
    { prepMinutes: -1 },
  ]) {
    expect((await send(till, {}, bad)).status).toBe(400);
  }
  expect((await send(till, ...Array(1001).fill({}))).status).toBeOneOf([400, 413]);
  expect((await admin.get('/delivery', ALWAYS)).orders).toBe(0);
});

test('a deactivated company takes cancellations but no new orders', async () => {
  const { admin, a, till } = await createKitchen();
  await send(till, {});
  expect(await admin.delete(`/companies/${a}`, { confirmName: 'Company A' })).toEqual({ deleted: false });
  expect((await send(till, { externalId: '2' })).body.code).toBe('company_inactive');
  await send(till, { status: 'cancelled' });
  expect(await admin.get('/delivery', ALWAYS)).toMatchObject({ orders: 1, statuses: { cancelled: 1 } });
});
