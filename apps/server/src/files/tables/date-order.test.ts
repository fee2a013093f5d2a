import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { readSales } from '../../../test/files';

beforeAll(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date('2026-12-07T12:00:00-03:00') }));
afterAll(() => void vi.useRealTimers());

/** A file for each list of dates. */
function read(files: string[][], options?) {
  const textOf = (dates) => ['date,total,payment_method', ...dates.map((date) => `${date},10.50,pix`)].join('\n');
  const named = files.map((dates, index) => ({ name: `${index}.csv`, bytes: textOf(dates) }));
  return readSales(named, { company: 'a', ...options });
}

test.each([
  ['a date in the future', [['11/12/2026']]],
  ['a date that would be yesterday', [['12/06/2026']]],
  ['AM or PM', [['03/02/2026 1:30 PM']]],
  ['no leading zeros beside decimal points', [['3/2/2026']]],
  ['days in a row', [['03/01/2026', '03/02/2026']]],
  ['days in a row, a file for each', [['03/01/2026'], ['03/02/2026']]],
  ['a file with the same header that is month first', [['03/12/2025'], ['03/13/2025']]],
])('with %s, the day stays first but the preview asks', async (_, files) => {
  const { table, warned } = await read(files);
  expect(table).toMatchObject({ dateOrder: 'day_first', questions: ['dateOrder'] });
  expect(warned).toContain('dates_may_be_month_first');
  const answered = await read(files, { chosen: { signature: table.signature, dateOrder: 'month_first' } });
  expect([answered.table.questions, answered.warned]).toEqual([[], []]);
});

test.each([[['06/12/2026']], [['03/02/2026', '04/02/2026']], [['03/03/2026 1:30 PM']], [['3/2/2026', '13/2/2026']]])(
  '%j is read day first with no question',
  async (dates) => {
    const { table, warned } = await read([dates]);
    expect([table.dateOrder, table.questions, warned]).toEqual(['day_first', [], []]);
  },
);

test('a remembered order is asked about again only where it puts dates in the future', async () => {
  const remembered = { signature: (await read([['2026-01-01']])).table.signature, dateOrder: 'month_first' };
  expect((await read([['03/02/2026 1:30 PM']], { remembered })).warned).toEqual([]);
  expect((await read([['12/09/2026']], { remembered })).warned).toContain('dates_may_be_day_first');
});
