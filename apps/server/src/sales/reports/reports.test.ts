import { describe, expect, test } from 'vitest';
import { ALWAYS, CNPJS, createNetwork } from '../../../test/client';
import { DAY, row, salesFile } from '../../../test/sales';
import { useTestServer } from '../../../test/server';

const server = useTestServer();

const item = (sku, quantity, total) => row({ sku, product: `Product ${sku}`, quantity, total });

describe('scope', () => {
  const query = { from: DAY, to: DAY, fromB: DAY, toB: DAY };
  const paths = [
    '/dashboard',
    '/companies/breakdown',
    '/hourly',
    '/products',
    '/bi/annual',
    '/bi/between',
    '/bi/period',
    '/bi/daily',
  ];

  test.each(paths)('%s tells a manager nothing of other companies', async (path) => {
    const { admin, a, b } = await createNetwork(server.url);
    const ofA = row({ total: '777.00', pos: 'Hidden', segment: 'Hidden', sku: 'Hidden' });
    await admin.importFiles('sales', salesFile(ofA, row({ cnpj: CNPJS.b, total: '22.00', sku: 'S' })));
    await admin.put('/targets', { companyId: a, span: 'day', amount: '777.00' });
    const manager = await admin.addMember('manager', [b]);

    const answer = JSON.stringify(await manager.get(path, query));
    expect(answer).toContain('"22.00"');
    expect(answer).not.toMatch(new RegExp(`${a}|Company A|Hidden|777\\.00|799\\.00`));
    expect(JSON.stringify(await admin.get(path, { ...query, companyIds: b }))).toBe(answer);
    expect((await manager.send('GET', path, { query: { ...query, companyIds: `${b},${a}` } })).status).toBe(403);
  });

  test('a product is found only in its network, and edited only with a scope of all companies', async () => {
    const [{ admin, a }, other] = [await createNetwork(server.url), await createNetwork(server.url)];
    await admin.importFiles('sales', salesFile(item('A', 1, '1.00')));
    const path = `/products/${(await admin.get('/products', ALWAYS)).items[0].productId}`;
    const patch = async (client) => (await client.send('PATCH', path, { body: { unitCost: '1.00' } })).status;
    expect([await patch(other.admin), (await other.admin.send('GET', path)).status]).toEqual([404, 404]);
    expect(await patch(await admin.addMember('controller', [a]))).toBe(403);
    expect(await patch(await admin.addMember('controller'))).toBe(200);
  });
});

describe('products', () => {
  async function setUp() {
    const { admin } = await createNetwork(server.url);
    await admin.importFiles(
      'sales',
      salesFile(item('A', 2, '50.00'), item('B', 10, '30.00'), item('C', '0.5', '80.00')),
    );
    const list = (query = {}) => admin.get('/products', { ...ALWAYS, ...query });
    const ids = Object.fromEntries((await list()).items.map(({ sku, productId }) => [sku, productId]));
    await admin.patch(`/products/${ids.A}`, { unitCost: '9.00', marketingCost: '1.00' });
    await admin.patch(`/products/${ids.B}`, { unitCost: '2.50' });
    return { admin, list, ids };
  }

  test.each([
    ['quantity', 'BAC'],
    ['revenue', 'CAB'],
    ['marketingCogs', 'BAC'],
    ['margin', 'ABC'],
  ])('sort by %s, with no cost last', async (sort, order) => {
    const { list } = await setUp();
    const first = await list({ sort, limit: 2 });
    const second = await list({ sort, limit: 2, cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ sku }) => sku).join('')).toBe(order);
    expect(second).toMatchObject({
      nextCursor: null,
      totals: { products: 3, withoutCost: 1, revenue: '160.00', marketingCogs: '45.00' },
    });
  });

  test('marketing COGS and margin follow the costs, which are set one at a time or cleared', async () => {
    const { admin, list, ids } = await setUp();
    await admin.patch(`/products/${ids.C}`, { unitCost: '0.05' });
    await admin.patch(`/products/${ids.A}`, { marketingCost: '3.50' });
    await admin.patch(`/products/${ids.B}`, { unitCost: null });
    expect((await list()).items).toMatchObject([
      { quantity: '0.5', marketingCogs: '0.03' },
      { quantity: '2', unitCost: '9.00', marketingCogs: '25.00', margin: 0.5 },
      { quantity: '10', marketingCogs: null, margin: null },
    ]);
    expect((await admin.send('PATCH', `/products/${ids.A}`, { body: { unitCost: '-1.00' } })).status).toBe(400);
  });
});

test('the annual comparison pairs the months of two years, and a change from nothing is null', async () => {
  const { admin } = await createNetwork(server.url);
  await admin.importFiles(
    'sales',
    salesFile(row({ date: '2024-03-31', total: '8.00' }), row(), row({ date: '2025-12-31', total: '2.00' })),
  );
  const annual = await admin.get('/bi/annual', { yearB: 2025 });
  expect(annual).toMatchObject({ yearA: 2024, a: { total: '8.00' }, b: { total: '12.00', tickets: 2 }, delta: 0.5 });
  expect([annual.months[2], annual.months[11]]).toEqual([
    { month: 3, a: '8.00', b: '10.00', delta: 0.25 },
    { month: 12, a: '0.00', b: '2.00', delta: null },
  ]);
});

test("a segment is one whatever its case and accents, and a sale with none takes its company's", async () => {
  const { admin } = await createNetwork(server.url);
  await admin.importFiles('sales', salesFile(row({ segment: 'Café' }), row({ segment: 'CAFE', time: '13:00' }), row()));
  expect((await admin.get('/companies/breakdown', ALWAYS)).segments).toMatchObject([
    { segment: 'Café', total: '20.00' },
    { segment: 'Food', total: '10.00' },
  ]);
});
