import { addDays, toCentavos, toMoney } from '@ffm/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ALWAYS, CNPJS, csvFile, type TestClient } from '../../test/client';
import { createLedger, ledgerFile } from '../../test/ledger';
import { useTestServer } from '../../test/server';
import { defineWrite } from '../workers/tasks';
import { verifyLedgerTotals } from './totals';

const server = useTestServer();

async function allPages(client: TestClient, query: any) {
  const first = await client.get('/transactions', query);
  const items = [...first.items];
  for (let cursor = first.nextCursor; cursor;) {
    const page = await client.get('/transactions', { ...query, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return { ...first, items };
}

const netOf = (entries: any[]) =>
  toMoney(
    entries.reduce((sum, { amount, direction }) => sum + toCentavos(amount) * (direction === 'debit' ? -1 : 1), 0),
  );

test('the P&L rolls accounts up into categories and groups, beside the recorded sales', async () => {
  const { admin } = await createLedger(server.url);
  await admin.importFiles('sales', csvFile('date,cnpj,total,payment_method', `2026-03-01,${CNPJS.a},777.70,pix`));
  await admin.importFiles(
    'ledger',
    ledgerFile(
      '2026-03-01,1101,Counter,1000.10,credit',
      '2026-03-01,1104,Apps,0.20,credit',
      '2026-03-02,3101,Goods,300.00,debit',
      '2026-03-03,3101,Returned goods,50.00,credit',
      '2026-03-04,4401,Rent,80.00,debit',
      '2026-03-04,4401,Rent reversed,80.00,credit',
    ),
  );
  expect(await admin.get('/pnl', ALWAYS)).toMatchObject({
    result: '750.30',
    recordedSales: '777.70',
    groups: [
      { total: '1000.30', categories: [{ total: '1000.30', accounts: [{ total: '1000.10' }, { total: '0.20' }] }] },
      { level1: 'deductions', total: '0.00', categories: [] },
      { level1: 'costs', total: '-250.00' },
      { total: '0.00', categories: [{ accounts: [{ code: '4401', total: '0.00' }] }] },
    ],
  });
});

test('an entry sent twice is saved once, and its id means nothing to another network', async () => {
  const [{ admin, entry }, other] = [await createLedger(server.url), await createLedger(server.url)];
  await Promise.all([1, 2, 3].map(() => admin.post('/transactions', entry({ id: 'tap' }))));
  await other.admin.post('/transactions', other.entry({ id: 'tap', amount: '7.00' }));
  expect(await admin.get('/transactions', ALWAYS)).toMatchObject({ count: 1, total: '-100.00' });
  await admin.post('/transactions', entry({ id: 'tap', amount: '110.00' }));
  expect(await admin.get('/transactions', ALWAYS)).toMatchObject({ count: 1, total: '-110.00' });
  expect((await other.admin.get('/transactions/tap')).amount).toBe('7.00');
});

test.each([{ amount: '0.00' }, { amount: '-1.00' }, { amount: '1,50' }, { date: '2026-02-30' }, { description: ' ' }])(
  'an entry with %o is refused',
  async (changes) => {
    const { admin, entry } = await createLedger(server.url);
    const { status, body } = await admin.send('POST', '/transactions', { body: entry(changes) });
    expect([status, body.fields[0].path]).toEqual([400, Object.keys(changes)[0]]);
  },
);

test("a manager neither sees nor touches another company's entries", async () => {
  const [{ admin, a, b, entry }, other] = [await createLedger(server.url), await createLedger(server.url)];
  const hidden = await admin.post('/transactions', entry());
  const manager = await admin.addMember('manager', [b]);
  const own = await manager.post('/transactions', entry({ companyId: b, amount: '5.00' }));
  expect(await manager.get('/transactions', ALWAYS)).toMatchObject({ items: [own], count: 1, total: '-5.00' });
  expect((await manager.get('/pnl', ALWAYS)).result).toBe('-5.00');

  const attempts = await Promise.all([
    manager.send('GET', `/transactions/${hidden.id}`),
    manager.send('PATCH', `/transactions/${hidden.id}`, { body: { companyId: b } }),
    manager.send('DELETE', `/transactions/${hidden.id}`),
    manager.send('POST', '/transactions', { body: entry() }),
    manager.send('POST', '/transactions', { body: entry({ id: hidden.id, companyId: b }) }),
    manager.send('PATCH', `/transactions/${own.id}`, { body: { companyId: a } }),
    manager.send('PATCH', `/transactions/${own.id}`, { body: { accountId: other.account['4401'] } }),
    manager.send('GET', '/transactions', { query: { ...ALWAYS, accountId: other.account['4401'] } }),
  ]);
  expect(attempts.map(({ status }) => status)).toEqual(attempts.map(() => 404));
  expect((await manager.send('GET', '/pnl', { query: { ...ALWAYS, companyIds: a } })).status).toBe(403);
});

test('a company with entries is deactivated, keeps them in the totals and takes no more', async () => {
  const { admin, a, entry } = await createLedger(server.url);
  const { id } = await admin.post('/transactions', entry());
  expect(await admin.delete(`/companies/${a}`, { confirmName: 'Company A' })).toEqual({ deleted: false });
  expect((await admin.send('POST', '/transactions', { body: entry() })).body.code).toBe('company_inactive');
  expect((await admin.get('/pnl', ALWAYS)).result).toBe('-100.00');
  await admin.delete(`/transactions/${id}`);
  expect((await admin.get('/pnl', ALWAYS)).result).toBe('0.00');
});

test('after random additions, edits and deletions, every total equals the entries under it', async () => {
  const { admin, a, b, account, entry } = await createLedger(server.url);
  const date = fc.nat(120).map((days) => addDays('2025-12-15', days));
  const fields = fc.record({
    id: fc.nat(60).map(String),
    companyId: fc.constantFrom(a, b),
    accountId: fc.constantFrom(account['1101'], account['3101'], account['4401']),
    date,
    amount: fc.integer({ min: 1, max: 999_999_999_999 }).map(toMoney),
    direction: fc.constantFrom('credit', 'debit'),
  });
  const model = new Map<string, any>();
  for (const [step, next] of fc.sample(fields, { numRuns: 150, seed: 7 }).entries()) {
    if (!model.has(next.id)) model.set(next.id, await admin.post('/transactions', entry(next)));
    else if (step % 3 > 0) model.set(next.id, await admin.patch(`/transactions/${next.id}`, next));
    else await admin.delete(`/transactions/${next.id}`).then(() => model.delete(next.id));
  }

  const filters = fc.tuple(date, date, fc.constantFrom(a, b, `${a},${b}`), fc.constantFrom('credit', 'debit'));
  for (const [one, another, companyIds, direction] of fc.sample(filters, { numRuns: 12, seed: 7 })) {
    const [from, to] = [one, another].sort();
    const filter = { from, to, companyIds, limit: 4 };
    const within = [...model.values()].filter(
      (e) => e.date >= from && e.date <= to && companyIds.includes(e.companyId),
    );
    const pnl = await admin.get('/pnl', filter);
    expect(pnl.result).toBe(netOf(within));
    for (const { accountId, total } of pnl.groups.flatMap((g) => g.categories).flatMap((c) => c.accounts)) {
      const list = await allPages(admin, { ...filter, accountId });
      expect([list.total, netOf(list.items), list.count]).toEqual([total, total, list.items.length]);
    }
    const oneWay = within.filter((e) => e.direction === direction);
    const list = await allPages(admin, { ...filter, direction });
    expect([list.total, new Set(list.items), list.count]).toEqual([netOf(oneWay), new Set(oneWay), oneWay.length]);
    expect(list.items.map((e) => e.date)).toEqual(
      oneWay
        .map((e) => e.date)
        .sort()
        .reverse(),
    );
  }
  expect(await verifyLedgerTotals(server.services.db)).toEqual([]);
}, 60_000);

const loseTotal = defineWrite('test.loseLedgerTotal', async ({ tx }, { companyId }: { companyId: string }) => {
  await tx.deleteFrom('ledger_sheets').where('company_id', '=', companyId).where('period', '=', '2026-03').execute();
});

test('verifying finds a total that differs from its entries', async () => {
  const { admin, entry } = await createLedger(server.url);
  const { companyId } = await admin.post('/transactions', entry());
  await server.services.run(loseTotal, { companyId });
  expect(await verifyLedgerTotals(server.services.db)).toEqual([expect.stringMatching(`${companyId}.* 2026-03$`)]);
});
