import { expect, onTestFinished, test } from 'vitest';
import { createStorage } from '../../../test/storage';
import { readDeliveryReport } from '../../delivery/report';
import { totalsOf } from '../../delivery/totals';
import { readAccountTotals, verifyLedgerTotals } from '../../ledger/totals';
import { PeriodTotals } from '../../period-totals';
import { DailySales } from '../../sales/rollups/daily-sales';
import { Sheet } from '../../sales/rollups/sheet';
import { readSettings } from '../../settings';
import { openEngine } from '../open';
import { applyChanges } from '../versions';
import { schemaChanges } from '.';

const filter = { networkId: 'n', timeZone: 'UTC', companyIds: ['a', 'b'], from: '2024-01-01', to: '2025-12-31' };

/** Stores the rows in a database of the release before the year and ledger sheets, and then upgrades it. */
async function upgraded(tables: Record<string, object[]>) {
  const storage = await createStorage(process.env.TEST_DATABASE_URL);
  const engine = openEngine(readSettings(storage.env), { readOnly: false });
  onTestFinished(() => engine.close().then(storage.remove));
  await applyChanges(engine, schemaChanges, '0008-file-layouts');
  const networks = [{ id: 'n', name: 'Network', time_zone: 'UTC', created_at: 1 }];
  const company = { network_id: 'n', legal_name: 'Unit', segment: 'Food', establishment_type: 'store', active: 1 };
  const companies = filter.companyIds.map((id) => ({ ...company, id, cnpj: id }));
  await engine.write('test', async ({ insertMany }) => {
    for (const [table, rows] of Object.entries({ networks, companies, ...tables })) await insertMany(table, rows);
  });
  await applyChanges(engine, schemaChanges);
  return engine.db;
}

test('stored days of sales get the sheets of their years', async () => {
  const month = (company_id, period, ...totals) => {
    const days = new Sheet(6).addRows(totals.map((total, index) => [index + 1, [total, 2, 2, 0, 0, 7]]));
    return { company_id, period, kind: 'days', network_id: 'n', copied_days: 0, cells: days.pack() };
  };
  const db = await upgraded({
    sales_rollups: [
      month('a', 20241200, 100, 200),
      month('a', 20240200, -30),
      month('a', 20250100, 4000),
      month('b', 20250100),
      month('b', 20250300, 50_000),
    ],
  });
  const december = { from: '2024-12-01', to: '2024-12-31' };
  const sales = await DailySales.load(db, filter.companyIds, [filter, december]);
  expect(Object.fromEntries(sales.byCompany(filter))).toEqual({
    a: { total: 4270, tickets: 8 },
    b: { total: 50_000, tickets: 2 },
  });
  expect([sales.sum(december).total, sales.sumOf('delivery', filter)]).toEqual([300, 35]);
});

test('stored ledger totals become sheets that equal the entries', async () => {
  const entries = [
    ['a', 'rent', '2024-03-10', 'debit', 100],
    ['a', 'rent', '2024-03-10', 'credit', 20],
    ['a', 'takings', '2024-03-11', 'credit', 3000],
    ['b', 'rent', '2025-01-31', 'debit', 40_000],
  ].map(([company_id, account_id, date, direction, amount], id) => {
    const entry = { network_id: 'n', id: String(id), created_at: 1, description: '' };
    return { ...entry, company_id, account_id, date, direction, amount };
  });
  const totals = new PeriodTotals(['account_id', 'direction', 'company_id'], ['amount', 'entries']);
  for (const { network_id, account_id, direction, company_id, date, amount } of entries) {
    totals.add({ network_id, account_id, direction, company_id }, date, { amount, entries: 1 }, 1);
  }
  const account = { network_id: 'n', level1: 'expenses', level2: 'Any', name: 'Any', sign: '-', archived: 0 };
  const db = await upgraded({
    ledger_accounts: ['rent', 'takings', 'unused'].map((id) => ({ ...account, id, code: id })),
    ledger_entries: entries,
    ledger_totals: totals.rows(),
  });
  expect(await verifyLedgerTotals(db)).toEqual([]);
  expect(await readAccountTotals(db, filter)).toEqual([
    { accountId: 'rent', credit: { amount: 20, entries: 1 }, debit: { amount: 40_100, entries: 2 } },
    { accountId: 'takings', credit: { amount: 3000, entries: 1 }, debit: { amount: 0, entries: 0 } },
  ]);
});

test('stored delivery totals keep every figure in their new order', async () => {
  const order = { network_id: 'n', platform: 'iFood', date: '2024-03-10', value: 1000, prep_minutes: 12 };
  const orders = [
    { ...order, company_id: 'a', status: 'delivered' },
    { ...order, company_id: 'b', status: 'cancelled', prep_minutes: null },
  ];
  const db = await upgraded({ delivery_totals: totalsOf(orders).rows() });
  expect(await readDeliveryReport(db, filter)).toMatchObject({
    orders: 2,
    value: '10.00',
    statuses: { received: 0, preparing: 0, dispatched: 0, delivered: 1, cancelled: 1 },
    averagePrepMinutes: 12,
  });
});
