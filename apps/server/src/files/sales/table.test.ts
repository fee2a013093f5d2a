import { readFileSync } from 'node:fs';
import { toMoney } from '@ffm/models';
import { describe, expect, test } from 'vitest';
import { READER_CNPJS, readSales, totalOf } from '../../../test/files';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

test.each(Object.entries<any>(JSON.parse(String(fixture('expected.json')))))('%s', async (name, expected) => {
  const { sales, total, totals, errors } = await readSales(fixture(name), { company: expected.company && 'a' });
  const parts = sales
    .filter((sale) => !sale.cancelled)
    .flatMap((sale) => sale.parts.map((part) => ({ ...sale, ...part })));
  const sumsBy = (field) => {
    const sums = {};
    for (const part of parts) sums[part[field]] = (sums[part[field]] ?? 0) + part.amount;
    return Object.fromEntries(Object.entries<number>(sums).map(([key, sum]) => [key, toMoney(sum)]));
  };
  expect({
    company: expected.company,
    total,
    tickets: totals.filter((each) => each >= 0).length,
    errorLines: errors.map(({ line }) => line),
    paymentMethods: sumsBy('paymentMethod'),
    segments: sumsBy('segment'),
    days: sumsBy('date'),
  }).toMatchObject(expected);
});

/** Rows of "sale_id,pos,total,payment_method,status", on one day of one company. */
const readTickets = (rows, options?) =>
  readSales(['date,sale_id,pos,total,payment_method,status', ...rows.map((row) => `2026-12-01,${row}`)], {
    company: 'a',
    ...options,
  });

describe('rows and sales', () => {
  test('one identity is one ticket, whatever its case and leading zeros', async () => {
    const { sales } = await readTickets(['007a,01,10,pix,', '8,1,1,pix,', '7A,1,5,cash,', '7A,2,3,cash,']);
    expect(sales.map((sale) => [sale.lines, totalOf(sale)])).toEqual([
      [[2, 4], 1500],
      [[3], 100],
      [[5], 300],
    ]);
  });

  test('an id of zeros or a dash joins nothing', async () => {
    expect((await readTickets(['000,1,1,cash,', '000,1,2,cash,', '-,1,3,cash,', '-,1,4,cash,'])).sales).toHaveLength(4);
  });

  test('an id that a spreadsheet rounded is refused, since it would join different sales', async () => {
    expect((await readTickets(['1.23457E+15,1,10,pix,'])).faults).toEqual([[2, 'row_id_ruined']]);
  });

  test("a refund under the sale's id is a record of its own", async () => {
    expect((await readTickets(['7,1,10,pix,', '7,1,-4,pix,Estornada'])).totals).toEqual([1000, -400]);
  });

  test('a cancelled sale is passed on as such, and declined or pending rows are only counted', async () => {
    const { sales, rowsIgnored } = await readTickets(['1,1,,,Cancelada', '2,1,5,pix,Negada', '3,1,5,pix,pending']);
    expect([sales, rowsIgnored]).toMatchObject([[{ externalId: '1', cancelled: true }], 3]);
  });

  test('a cancelled row beside live ones drops only itself', async () => {
    const { sales, totals, rowsIgnored } = await readTickets(['1,1,10,pix,cancelled', '1,1,5,pix,ok']);
    expect([sales.length, totals, rowsIgnored]).toEqual([1, [500], 1]);
  });

  test('a column headed "Cancelado" answers yes or no', async () => {
    const rows = ['Data;Total;Pagamento;Cancelado', '01/12/2026;10;Pix;Sim', '01/12/2026;5;Pix;Não'];
    expect((await readSales(rows, { company: 'a' })).totals).toEqual([500]);
  });

  test('a deactivated company takes cancellations only', async () => {
    const { sales, faults } = await readTickets(['1,1,10,pix,cancelled', '2,1,5,pix,'], { company: 'c' });
    expect([sales, faults]).toMatchObject([[{ cancelled: true }], [[3, 'row_company_inactive']]]);
  });

  test.each([
    ['2026-12-01,A,7,x,pix,', 'row_amount_invalid'],
    ['2026-12-01,A,7,5,pix,maybe', 'row_status_unknown'],
    ['2026-12-32,A,7,5,pix,', 'row_date_invalid'],
    ['2026-12-01,123,7,5,pix,', 'row_cnpj_invalid'],
  ])('the bad row %s fails its whole sale', async (bad, code) => {
    const rows = ['2026-12-01,A,7,10,pix,', '2026-12-01,A,8,1,pix,', bad].map((row) =>
      row.replace('A', READER_CNPJS.a),
    );
    const { totals, faults, rowsFailed } = await readSales(['date,cnpj,sale_id,total,payment_method,status', ...rows]);
    expect([totals, rowsFailed]).toEqual([[100], 2]);
    expect(faults).toEqual([
      [2, 'row_sale_failed'],
      [4, code],
    ]);
  });

  test("a row of a company outside the scope does not fail another company's sale of that number", async () => {
    const rows = [READER_CNPJS.a, '00000000E08G12'].map((cnpj) => `2026-12-01,${cnpj},7,10,pix`);
    expect((await readSales(['date,cnpj,sale_id,total,payment_method', ...rows])).totals).toEqual([1000]);
  });
});

/** Rows of "sale_id,sku,quantity,unit_price,total,segment,status". */
const readItems = (rows, options?) =>
  readSales(
    [
      'date,payment_method,sale_id,sku,quantity,unit_price,total,segment,status',
      ...rows.map((row) => `2026-12-01,pix,${row}`),
    ],
    { company: 'a', ...options },
  );

describe('totals on item rows', () => {
  test("two items of one price are lines, not a sale's total repeated", async () => {
    const { totals, table } = await readItems(['1,A,1,6.00,6.00', '1,B,1,6.00,6.00']);
    expect([totals, table.totalsMode]).toEqual([[1200], 'per_line']);
  });

  test('one item twice, under a repeated total, counts once', async () => {
    expect((await readItems(['1,A,1,6.00,12.00', '1,A,1,6.00,12.00'])).totals).toEqual([1200]);
  });

  test('a repeated total is shared among segments and items without losing a centavo', async () => {
    const { sales } = await readItems(['1,A,1,5,10.00,X', '1,B,1,5,10.00,Y', '1,C,1,5,10.00,Z']);
    expect(sales[0].parts.map(({ amount }) => amount)).toEqual([333, 334, 333]);
    expect(sales[0].items.map(({ revenue }) => revenue)).toEqual([333, 334, 333]);
  });

  test('a cancelled item leaves a repeated total that included it', async () => {
    expect((await readItems(['1,A,1,25,37,,ok', '1,B,2,6,37,,cancelled'])).totals).toEqual([2500]);
  });

  test('a whole quantity may have a point among decimal commas', async () => {
    const rows = ['Data;SKU;Qtd;Total;Pagamento', '25/12/2026;A;2.0;10,50;Pix', '25/12/2026;B;1;1,50;Pix'];
    expect((await readSales(rows, { company: 'a' })).sales[0].items).toMatchObject([{ quantity: 20_000 }]);
  });

  test('a refund has negative quantities, however they were written', async () => {
    const { sales } = await readItems(['1,A,2,5,-10', '2,A,-2,5,-10']);
    expect(sales.flatMap(({ items }) => items)).toMatchObject(Array(2).fill({ quantity: -20_000, revenue: -1000 }));
  });

  test('a file that shows both ways is asked about', async () => {
    const rows = ['1,A,1,25,37', '1,B,2,6,37', '2,A,1,25,25', '2,B,1,6,6', '3,A,1,25,25'];
    const asked = await readItems(rows);
    expect([asked.totals, asked.rowsFailed, asked.table.questions]).toEqual([[2500], 4, ['totalsMode']]);
    const choice = (totalsMode) => ({ chosen: { signature: asked.table.signature, totalsMode } });
    expect((await readItems(rows, choice('per_line'))).totals).toEqual([7400, 3100, 2500]);
    expect(await readItems(rows, choice('per_sale'))).toMatchObject({ totals: [3700, 2500], rowsFailed: 2 });
  });

  test('a repeated total with no sale id is refused, not counted twice', async () => {
    const { totals, errors } = await readItems([',A,1,25,37', ',B,2,6,37', ',A,1,25,25']);
    expect([totals, errors.map(({ code }) => code)]).toEqual([[2500], Array(2).fill('row_sale_id_needed')]);
  });
});
