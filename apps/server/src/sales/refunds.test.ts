import { afterAll, describe, expect, test } from 'vitest';
import { csvFile } from '../../test/client';
import { DAY, fedSale, row, salesNetwork, sold } from '../../test/sales';
import { useTestServer } from '../../test/server';
import { findRollupMismatches } from './verify';

const server = useTestServer();
afterAll(async () => expect(await findRollupMismatches(server.services.db)).toEqual([]));

const setUp = () => salesNetwork(server.url);
const sale = (sale_id, day, changes = {}) => row({ sale_id, date: `2025-03-${day}`, ...changes });
const reversed = (id, day, changes = {}) => sale(id, day, { status: 'Estornada', ...changes });
const refund = (id, day, changes = {}) => sale(id, day, { total: '-10.00', ...changes });

/** The total after importing the files in turn. One that brings nothing new is refused. */
async function totalAfter(...files) {
  const { admin, preview, commit } = await setUp();
  for (const rows of files) expect((await commit(await preview(...rows))).status).toBeLessThan(500);
  return (await sold(admin))[0];
}

describe('a refund that is apart from a cancellation counts', () => {
  test('where numbers restart, and it only shares one with a cancelled sale of another day and amount', async () => {
    const earlier = [sale(15, 10, { total: '30.00' }), sale(15, 11, { total: '50.00', status: 'Cancelada' })];
    expect(await totalAfter(earlier, [refund(15, 12)])).toBe('20.00');
    expect(await totalAfter([refund(15, 12)], earlier)).toBe('20.00');
    expect(await totalAfter([...earlier, refund(15, 12)])).toBe('20.00');
  });

  test('where its own sale came in an earlier file, and another of that amount is reversed', async () => {
    expect(await totalAfter([sale(5, 10)], [reversed(77, 11), refund(5, 12)])).toBe('0.00');
  });

  test('where the cancellation bears a later day than its sale, and so takes nothing out', async () => {
    expect(await totalAfter([sale(1, 10)], [sale(1, 12, { status: 'Cancelada' }), refund(1, 12)])).toBe('0.00');
    for (const id of [1, 'R1', ''])
      expect(await totalAfter([sale(1, 10)], [reversed(1, 12), refund(id, 12)])).toBe('0.00');
  });

  test('where it follows the refund that a reversal had in a shorter export', async () => {
    const shorter = [reversed(1, 10), refund('R1', 10), sale(2, 11, { total: '30.00' })];
    const longer = [...shorter, refund('R2', 25)];
    expect(await totalAfter(shorter, longer)).toBe('20.00');
    expect(await totalAfter(longer, shorter)).toBe('20.00');
  });

  test('where it comes over 90 days after the reversal, or before it', async () => {
    expect(await totalAfter([reversed(1, 10), refund('R1', 10, { date: '2025-06-09' })])).toBe('-10.00');
    expect(await totalAfter([reversed(1, 11), refund('R1', 10)])).toBe('-10.00');
  });

  test("where it has a reversal's amount on another day, in a file that pairs no other", async () => {
    const reversals = [reversed(1, 10), reversed(2, 10, { total: '21.00' }), reversed(3, 10, { total: '22.00' })];
    const refunds = [refund(7, 12), refund(8, 12, { total: '-1.00' }), refund(9, 12, { total: '-2.00' })];
    expect(await totalAfter([...reversals, ...refunds])).toBe('-13.00');
  });

  test('where another till gave the number', async () => {
    const cancelled = sale(1, 10, { pos: 1, status: 'Cancelada' });
    expect(await totalAfter([cancelled, sale(1, 10, { pos: 2 })], [refund(1, 11, { pos: 2 })])).toBe('0.00');
  });
});

describe('a reversed sale is taken out once', () => {
  test.each([
    [1, 'R1'],
    [1, ''],
    ['', 'R1'],
    ['', ''],
  ])('with the ids %j and %j, by exports that overlap, in either order', async (saleId, refundId) => {
    const whole = [reversed(saleId, 10), refund(refundId, 12), sale(2, 11, { total: '3.00' })];
    for (const part of [[reversed(saleId, 10)], [sale(saleId, 10)], [refund(refundId, 12)], whole]) {
      expect([await totalAfter(part, whole), await totalAfter(whole, part)]).toEqual(['3.00', '3.00']);
    }
  });

  test('beside an equal refund with no id, which counts, until the import is undone', async () => {
    const { admin, load, undo } = await setUp();
    await load(refund('', 12), refund('', 12));
    const batch = await load(reversed(1, 10), refund('', 12), refund('', 12));
    expect(batch).toMatchObject({ rowsOk: 0, rowsIgnored: 2, rowsDuplicate: 1 });
    expect(batch.warnings).toMatchObject([{ code: 'refund_of_cancelled_sale', line: 3 }]);
    expect(await sold(admin)).toEqual(['-10.00', 0]);
    await undo(batch);
    expect(await sold(admin)).toEqual(['-20.00', 0]);
  });

  test('where its refund takes the next number of a till that restarts them', async () => {
    const dayBefore = [sale(1, 10, { total: '3.00' }), sale(2, 10, { total: '40.00' })];
    expect(await totalAfter([...dayBefore, sale(2, 11, { total: '50.00' }), reversed(1, 12), refund(2, 12)])).toBe(
      '93.00',
    );
  });

  test('in a file whose total line adds up both, which gets no warning', async () => {
    const { admin, a } = await setUp();
    const rows = [`${DAY},1,10.00,pix,Estornada`, `${DAY},R1,-10.00,pix,`, `${DAY},2,3.00,pix,`];
    const file = csvFile('date,sale_id,total,payment_method,status', ...rows, 'Total,,3.00,,');
    const { total, warnings } = await admin.preview('sales', file, { companyId: a });
    expect([total, warnings.map(({ code }) => code)]).toEqual(['3.00', ['refund_of_cancelled_sale']]);
  });
});

describe('a cancellation and its refund, of which the feed gives one or both', () => {
  test.each([
    ['file', 'feed'],
    ['feed', 'file'],
    ['feed', 'feed'],
  ])('are taken out once from the %s and the %s, in either order', async (cancelledBy, refundedBy) => {
    for (const isRefundFirst of [true, false]) {
      const { admin, a, preview, commit } = await setUp();
      const till = await admin.addTill(a);
      async function send(way, total, cancelled) {
        if (way === 'file') {
          const rows = [row({ sale_id: 1, total, status: cancelled ? 'Cancelada' : '' })];
          return commit(await preview(...rows), { keepDuplicates: true });
        }
        const receipt = await till.post('/feed/sales', { sales: [fedSale('1', total, { cancelled })] });
        expect(receipt).toEqual({ accepted: 1, duplicates: 0, conflicts: [] });
      }
      await send('feed', '10.00', false);
      const steps = [() => send(cancelledBy, '10.00', true), () => send(refundedBy, '-10.00', false)];
      for (const step of isRefundFirst ? steps.toReversed() : steps) await step();
      expect(await sold(admin)).toEqual(['0.00', 0]);
    }
  });

  test("both come back when the file's cancellation is undone", async () => {
    const { admin, a, load, undo } = await setUp();
    await load(sale(1, 10));
    const batch = await load(reversed(1, 10));
    const till = await admin.addTill(a);
    await till.post('/feed/sales', { sales: [fedSale('1', '-4.00', { occurredAt: '2025-03-12T10:00:00' })] });
    await undo(batch);
    expect(await sold(admin)).toEqual(['6.00', 1]);
  });
});
