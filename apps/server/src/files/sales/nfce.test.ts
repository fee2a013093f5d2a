import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { READER_CNPJS, readSales } from '../../../test/files';
import { eventXml, inventedKey, invoiceXml } from '../../demo/invoice-xml';

const receipt = (fields?): any => ({
  model: '65',
  number: 41,
  series: 2,
  issuer: { cnpj: READER_CNPJS.a },
  issuedAt: '2026-12-01T23:50:00-04:00',
  items: [{ code: 'B1', description: 'Burger', quantity: '2', unitPrice: '25.00', discount: '3.00' }],
  ...fields,
});
const xmlFiles = (...contents) => contents.map((bytes, index) => ({ name: `${index}.xml`, bytes }));

test('an NFC-e is a sale with its items, its payments net of change, and its series as the terminal', async () => {
  const payments = [
    { method: '01', value: '50.00' },
    { method: '17', value: '20.00' },
  ];
  const { files } = await readSales(xmlFiles(invoiceXml(receipt({ payments, change: '23.00' }))));
  expect(files).toMatchObject([{ source: 'nfce' }]);
  expect(files[0].sales).toMatchObject([
    {
      companyId: 'a',
      terminal: '2',
      externalId: '41',
      date: '2026-12-02',
      secondOfDay: 3000,
      parts: [
        { paymentMethod: 'cash', amount: 2700 },
        { paymentMethod: 'pix', amount: 2000 },
      ],
      items: [{ sku: 'B1', name: 'Burger', quantity: 20_000, revenue: 4700 }],
    },
  ]);
});

test('what the payments leave uncovered counts as "other"', async () => {
  const { sales, total } = await readSales(
    xmlFiles(invoiceXml(receipt({ payments: [{ method: '03', value: '40.00' }] }))),
  );
  expect([total, sales[0].parts.at(-1)]).toMatchObject(['47.00', { paymentMethod: 'other', amount: 700 }]);
});

test('a cancellation in the same upload takes the sale out, on the day of the sale', async () => {
  const cancellation = eventXml({ accessKey: inventedKey(receipt()), occurredAt: '2026-12-03T09:00:00-03:00' });
  const { sales, rowsIgnored } = await readSales(xmlFiles(cancellation, invoiceXml(receipt())));
  expect([sales, rowsIgnored]).toMatchObject([[{ cancelled: true, date: '2026-12-02' }], 2]);
});

test('a ZIP gives its sales, ignores test and denied documents, and lists what is not a sale', async () => {
  const entries = {
    'dez/good.xml': invoiceXml(receipt()),
    'dez/test.xml': invoiceXml(receipt({ number: 1, isTest: true })),
    'dez/denied.xml': invoiceXml(receipt({ number: 2, protocolCode: '302' })),
    'dez/unsent.xml': invoiceXml(receipt({ number: 3, protocolCode: null })),
    'dez/supplier.xml': invoiceXml(receipt({ number: 4, model: '55' })),
    'dez/foreign.xml': invoiceXml(receipt({ issuer: { cnpj: '00000000E08G12' } })),
    'dez/cut.xml': invoiceXml(receipt()).slice(0, 900),
    'dez/summary.csv': 'date,total',
  };
  const bytes = zipSync(Object.fromEntries(Object.entries(entries).map(([path, text]) => [path, Buffer.from(text)])));
  const { total, rowsIgnored, errors, warned } = await readSales([{ name: 'month.zip', bytes }]);
  expect([total, rowsIgnored, warned]).toEqual(['47.00', 2, ['nfce_test']]);
  expect(Object.fromEntries(errors.map(({ file, code }) => [file, code]))).toEqual({
    'month.zip/dez/unsent.xml': 'nfce_unconfirmed',
    'month.zip/dez/supplier.xml': 'nfce_expected',
    'month.zip/dez/foreign.xml': 'row_company_unknown',
    'month.zip/dez/cut.xml': 'nfe_cut_off',
  });
});
