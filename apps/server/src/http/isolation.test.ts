import { expect, test } from 'vitest';
import { takesCompany } from '../../test/access';
import { cancelOrders } from '../../test/alerts';
import { ALWAYS, CNPJS, type TestClient } from '../../test/client';
import { eventFile, invoiceFile, listInvoices } from '../../test/invoices';
import { createLedger } from '../../test/ledger';
import { row, salesFile } from '../../test/sales';
import { useTestServer } from '../../test/server';
import { routes } from '../routes';

// A secret can be searched for in an answer, but a total that includes it cannot. So whole answers are compared.

const server = useTestServer();

const DATES = ['2024-12-31', '2025-01-01', '2025-03-10', '2026-02-28'];
const RANGES = [ALWAYS, { from: '2024-12-15', to: '2026-03-15' }, { from: '2025-03-10', to: '2025-03-10' }];
const ISSUERS = [
  { cnpj: '11222333000181', name: 'Atacado Norte' },
  { cnpj: '11444777000161', name: 'Padaria Sul' },
];
const SEARCHES = ['Atacado', 'Padaria', 'a', ISSUERS[0].cnpj, '101'];

const reports = routes
  .map(({ endpoint }) => endpoint)
  .filter(({ method, path, query }) => method === 'GET' && !path.includes(':') && takesCompany(query));

async function viewOf(member: TestClient, accountId: string) {
  const view: Record<string, unknown> = {};
  const read = async (path: string, query = {}) => (view[path + JSON.stringify(query)] = await member.get(path, query));
  for (const range of RANGES) {
    for (const { path } of reports) await read(path, { ...range, fromB: '2024-01-01', toB: '2024-12-31' });
    for (const search of SEARCHES) await read('/invoices', { ...range, search });
    await read('/transactions', { ...range, accountId });
  }
  for (const path of ['/companies', '/imports', '/notifications', '/targets']) await read(path);
  return view;
}

test('no answer to a member changes with what another company holds', async () => {
  const { admin, a, b, account, entry } = await createLedger(server.url);
  const member = await admin.addMember('controller', [a]);

  async function fill(companyId: string, cnpj: string, firstNumber: number, issuers: typeof ISSUERS) {
    const sales = DATES.map((date) =>
      row({ date, cnpj, sku: 'S1', product: 'Bread', quantity: 1, unit_price: '10.00' }),
    );
    await admin.importFiles('sales', salesFile(...sales));
    for (const date of DATES) await admin.post('/transactions', entry({ companyId, date }));
    const invoices = issuers.map((issuer, index) =>
      invoiceFile(firstNumber + index, { issuer, recipient: { cnpj }, issuedAt: '2025-03-10T10:00:00-03:00' }),
    );
    await admin.importFiles('invoice', [...invoices, invoiceFile(firstNumber + 50, { recipient: { cnpj } })]);
    await admin.importFiles('invoice', eventFile(firstNumber + 50));
    await cancelOrders(await admin.addTill(companyId), 1);
  }

  await fill(a, CNPJS.a, 1, [ISSUERS[0], ISSUERS[1], ISSUERS[1], ISSUERS[1]]);
  expect((await listInvoices(member, { search: 'Padaria' })).summary.count).toBe(3);
  const before = await viewOf(member, account['4401']);
  // This also turns which search is summed from the stored totals.
  await fill(b, CNPJS.b, 101, Array(10).fill(ISSUERS[0]));
  expect(await viewOf(member, account['4401'])).toEqual(before);
});
