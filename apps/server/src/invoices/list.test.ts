import { completeCnpj, toMoney } from '@ffm/models';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { CNPJS, createNetwork } from '../../test/client';
import { eventFile, invoiceFile, listInvoices, openInvoice } from '../../test/invoices';
import { useTestServer } from '../../test/server';
import { inventedKey } from '../demo/invoice-xml';

const server = useTestServer();

const on = (date) => ({ issuedAt: `${date}T23:30:00-05:00` });
const toB = { recipient: { cnpj: CNPJS.b } };
const dairy = { issuer: { cnpj: '00000000E08G12', name: 'Laticínios São João' } };
const numbersIn = ({ items }) => items.map(({ number }) => Number(number));

describe('the list', () => {
  let network;
  beforeAll(async () => {
    network = await createNetwork(server.url);
    await network.admin.importFiles('invoice', [
      invoiceFile(1, on('2026-11-30')),
      invoiceFile(2, { ...on('2026-12-01'), ...toB, hasReformTaxes: true }),
      invoiceFile(3, { ...on('2026-12-31'), ...dairy }),
      invoiceFile(4, { isReturn: true }),
      invoiceFile(5, { isEntryNote: true }),
      invoiceFile(6, { isTest: true }),
      invoiceFile(7, { protocolCode: '302' }),
      invoiceFile(8, { protocolCode: null }),
      invoiceFile(9),
      invoiceFile(10),
      eventFile(10),
    ]);
  });

  test('only authorized production invoices count, with returns and entry notes apart', async () => {
    expect((await listInvoices(network.admin, { limit: 1 })).summary).toMatchObject({
      count: 10,
      uncounted: 4,
      purchases: { count: 4, value: '400.00', taxTotal: '73.00', taxes: { icms: '72.00', ibs: '0.10', cbs: '0.90' } },
      returns: { count: 1, value: '100.00' },
      entryNotes: { count: 1, value: '100.00' },
    });
  });

  test.each([
    [{ from: '2026-12-01', to: '2026-12-31' }, [3, 2]],
    [{ from: '2026-11-30', to: '2026-12-30' }, [2, 1]],
    [{ from: '2026-12-02', to: '2027-01-04' }, [3]],
    [{ status: 'cancelled' }, [10]],
    [{ status: 'authorized', to: '2026-12-01' }, [2, 1]],
    [{ search: 'JOAO laticinios' }, [3]],
    [{ search: 'grão & cia', status: 'denied' }, [7]],
    [{ search: '00.000.000/e08g-12' }, [3]],
    [{ search: '000.000.009' }, [9]],
    [{ search: '1' }, [1]],
    [{ search: inventedKey({ number: 8 }).replace(/.{4}/g, '$& ') }, [8]],
    [{ search: inventedKey({ number: 8 }).slice(-16) }, [8]],
    [{ search: inventedKey({ number: 3, ...on('2026-12-31'), ...dairy }).slice(10, 26) }, [3]],
    [{ search: '%' }, []],
    [{ search: "_'\u0000" }, []],
  ])('%j lists and sums %j', async (query, numbers) => {
    const page = await listInvoices(network.admin, query);
    expect([numbersIn(page), page.summary.count]).toEqual([numbers, numbers.length]);
  });

  test('pages follow each other, newest first, with the summary on the first', async () => {
    const pages = [await listInvoices(network.admin, { limit: 4 })];
    while (pages.at(-1).nextCursor) {
      pages.push(await listInvoices(network.admin, { limit: 4, cursor: pages.at(-1).nextCursor }));
    }
    expect(pages.flatMap(numbersIn)).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
    expect(pages.map(({ summary }) => summary?.count)).toEqual([10, undefined, undefined]);
  });

  test('a manager’s list, search and summary hold only their companies', async () => {
    const manager = await network.admin.addMember('manager', [network.b]);
    for (const query of [{}, { search: 'a' }]) {
      const page = await listInvoices(manager, query);
      expect([numbersIn(page), page.summary.count, page.summary.purchases.value]).toEqual([[2], 1, '100.00']);
    }
    await expect(listInvoices(manager, { companyIds: network.a })).rejects.toThrow('403');
  });
});

test('a search pages and sums alike whether it matches few of the invoices or most', async () => {
  const { admin } = await createNetwork(server.url);
  const issuers = [
    { cnpj: '00000000E08G12', name: 'Rare Mill 7' },
    { cnpj: completeCnpj('700000010001'), name: 'Common Mill' },
    { cnpj: completeCnpj('700000020001'), name: 'Common Farm' },
  ];
  const invoices = Array.from({ length: 1100 }, (_, index) => ({
    number: index + 1,
    issuer: issuers[index % 200 === 0 ? 0 : 1 + Number(index % 7 < 3)],
    items: [{ code: '1', description: 'Item', quantity: '1', unitPrice: `${index + 1}.00` }],
  }));
  await admin.importFiles(
    'invoice',
    invoices.map(({ number, ...details }) => invoiceFile(number, details)),
  );

  for (const search of ['rare', 'farm', 'mill', 'common', 'm', '7']) {
    const expected = invoices
      .filter(({ number, issuer }) => issuer.name.toLowerCase().includes(search) || String(number) === search)
      .map(({ number }) => number)
      .reverse();
    const pages = [await listInvoices(admin, { search, limit: 200 })];
    while (pages.at(-1).nextCursor) {
      pages.push(await listInvoices(admin, { search, limit: 200, cursor: pages.at(-1).nextCursor }));
    }
    expect(pages.flatMap(numbersIn)).toEqual(expected);
    expect(pages[0].summary.purchases).toMatchObject({
      count: expected.length,
      value: toMoney(expected.reduce((sum, number) => sum + number * 100, 0)),
    });
  }
});

test('the price check shows the last price paid to that supplier, for that code and unit, within the scope', async () => {
  const { admin, a } = await createNetwork(server.url);
  const flour = (unitPrice, unit = 'KG') => ({ code: 'F1', description: 'Flour', quantity: '1', unitPrice, unit });
  const bought = (number, date, item, more = {}) => invoiceFile(number, { ...on(date), items: [item], ...more });
  await admin.importFiles('invoice', [
    bought(1, '2026-12-01', flour('3.00')),
    bought(2, '2026-12-02', flour('4.00', 'kg')),
    bought(3, '2026-12-03', flour('8.00'), toB),
    bought(4, '2026-12-04', flour('9.00'), { protocolCode: '101' }),
    bought(5, '2026-12-05', flour('9.00'), { isReturn: true }),
    bought(6, '2026-12-06', flour('9.00'), dairy),
    bought(7, '2026-12-07', flour('9.00', 'SC')),
    invoiceFile(8, { ...on('2026-12-08'), items: [flour('5.00'), flour('1.00', 'G')] }),
    bought(9, '2026-12-09', flour('9.00')),
  ]);

  const pricesFor = async (user) => (await openInvoice(user, 8)).items.map(({ lastPrice }) => lastPrice);
  expect(await pricesFor(admin)).toMatchObject([{ number: '3', unitValue: '8.00', change: -0.375 }, null]);
  expect(await pricesFor(await admin.addMember('manager', [a]))).toMatchObject([
    { companyId: a, number: '2', issueDate: '2026-12-02', unitValue: '4.00', change: 0.25 },
    null,
  ]);
});

test('after any imports and undos, the list and its totals follow from the batches that remain', async () => {
  const details = (number) => ({
    ...on(['2026-11-30', '2026-12-15', '2027-01-01'][number % 3]),
    ...(number % 2 ? toB : {}),
    items: [{ code: '1', description: 'Item', quantity: '1', unitPrice: `${number}.00` }],
  });
  const fileOf = ({ number, form }) =>
    form === 'event'
      ? eventFile(number, { accessKey: inventedKey({ number, ...details(number) }) })
      : invoiceFile(number, { ...details(number), protocolCode: form === 'draft' ? null : form });
  const document = fc.record({
    number: fc.integer({ min: 1, max: 4 }),
    form: fc.constantFrom('draft', '100', '101', 'event'),
  });
  const step = fc.oneof(fc.array(document, { minLength: 1, maxLength: 4 }), fc.nat());

  function expectedFrom(documents) {
    return [1, 2, 3, 4].flatMap((number) => {
      const has = (...forms) => documents.some((one) => one.number === number && forms.includes(one.form));
      if (!has('draft', '100', '101')) return [];
      return { number, status: has('101', 'event') ? 'cancelled' : has('100') ? 'authorized' : 'unconfirmed' };
    });
  }

  for (const steps of fc.sample(fc.array(step, { minLength: 25, maxLength: 25 }), { seed: 55, numRuns: 6 })) {
    const { admin } = await createNetwork(server.url);
    const batches = [];
    for (const next of steps) {
      if (Array.isArray(next)) {
        const { status, body } = await admin.upload('invoice', next.map(fileOf));
        if (status === 409) {
          const held = batches.flatMap(({ documents }) => documents);
          expect(expectedFrom([...held, ...next])).toEqual(expectedFrom(held));
          continue;
        }
        await admin.post(`/imports/${body.id}/commit`);
        batches.push({ id: body.id, documents: next });
      } else if (batches.length > 0) {
        await admin.post(`/imports/${batches.splice(next % batches.length, 1)[0].id}/undo`);
      }

      const expected = expectedFrom(batches.flatMap(({ documents }) => documents));
      const value = expected.reduce((sum, { number, status }) => sum + (status === 'authorized' ? number * 100 : 0), 0);
      for (const query of [{ from: '2026-11-30', to: '2027-01-01' }, { search: 'fornecedor' }]) {
        const { items, summary } = await listInvoices(admin, query);
        const listed = items.map(({ number, status }) => ({ number: Number(number), status }));
        expect(listed.sort((one, other) => one.number - other.number)).toEqual(expected);
        expect([summary.count, summary.purchases.value]).toEqual([expected.length, toMoney(value)]);
      }
    }
  }
});
