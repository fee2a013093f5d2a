import { expect, test } from 'vitest';
import { readSales } from '../../../test/files';

/** Rows of "status,total,time,payment_method,sku,day,sale_id", which default to sale 1 of one day, paid by pix. */
function read(rows: string[], options?) {
  const lines = rows.map((row) => {
    const [status, total, time = '', method, sku = '', day, id = '1'] = row.split(',');
    return [status, total, time, method || 'pix', sku, `2026-12-${day || '01'}`, id].join();
  });
  return readSales(['status,total,time,payment_method,sku,date,sale_id', ...lines], { company: 'a', ...options });
}

test.each([
  ['with no time', ['ok,10', 'cancelled,10']],
  ['at the same time', ['ok,10,12:00', 'cancelled,10,12:00']],
  ['later, in a file that runs backwards', ['cancelled,10,12:20', 'ok,10,12:00']],
  ['for a split payment', ['ok,4,,pix', 'ok,6,,cash', 'cancelled,10']],
  ['item by item', ['ok,4,,,A', 'ok,6,,,B', 'cancelled,4,,,A', 'cancelled,6,,,B']],
  ['in one row below its items', ['ok,4,,,A', 'ok,6,,,B', 'cancelled,10']],
])('a sale that is listed again as cancelled %s is out', async (_, rows) => {
  const { sales, total, rowsIgnored, faults } = await read(rows);
  expect([sales, total, rowsIgnored, faults]).toMatchObject([[{ cancelled: true }], '0.00', rows.length, []]);
});

test.each([
  ['a payment made again', ['cancelled,10,12:00', 'ok,10,12:01'], '10.00'],
  ['a payment made another way', ['ok,10,,cash', 'cancelled,10,,credit'], '10.00'],
  ['a payment approved, cancelled and approved', ['ok,10,12:00', 'cancelled,10,12:01', 'ok,10,12:02'], '10.00'],
  ['one payment of two, cancelled later', ['ok,4,12:00,pix', 'ok,6,12:00,cash', 'cancelled,4,12:09,pix'], '6.00'],
  ['one item of two, rung twice', ['ok,4,,,A', 'ok,6,,,B', 'cancelled,6,,,B'], '10.00'],
  ['an item rung again', ['cancelled,10,,,A', 'ok,10,,,A'], '10.00'],
  ['a number that restarts', ['ok,10', 'cancelled,10,,,,02', 'ok,1,,,,01,2', 'ok,1,,,,02,2'], '12.00'],
])('%s leaves the rest of the sale', async (_, rows, expected) => {
  const { total, faults } = await read(rows);
  expect([total, faults]).toEqual([expected, []]);
});

test.each([
  ['before it, with no time', ['cancelled,10', 'ok,10']],
  ['as its only item', ['ok,10,12:00,,A', 'cancelled,10,12:20,,A']],
  ['with no amount', ['ok,10', 'cancelled,']],
  ['with a minus', ['ok,10,12:00', 'cancelled,-10,12:20']],
  ['on a later day', ['ok,10', 'cancelled,10,,,,03']],
])('a cancelled row that repeats a sale %s is asked about', async (_, rows) => {
  const { table, faults, sales } = await read(rows);
  expect([table.questions, faults.map(([, code]) => code), sales]).toEqual([
    ['cancellationMode'],
    Array(2).fill('row_cancellation_ambiguous'),
    [],
  ]);
  const answering = (cancellationMode) => read(rows, { chosen: { signature: table.signature, cancellationMode } });
  expect(await answering('cancels_twin')).toMatchObject({
    sales: [{ date: '2026-12-01', cancelled: true }],
    faults: [],
  });
  expect(await answering('stands_alone')).toMatchObject({ total: '10.00', faults: [] });
});
