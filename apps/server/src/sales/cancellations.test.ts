import { afterAll, describe, expect, test } from 'vitest';
import { ALWAYS, CNPJS } from '../../test/client';
import { DAY, row, salesNetwork, sold } from '../../test/sales';
import { useTestServer } from '../../test/server';
import { eventXml, inventedKey, invoiceXml } from '../demo/invoice-xml';
import { findRollupMismatches } from './verify';

const server = useTestServer();
afterAll(async () => expect(await findRollupMismatches(server.services.db)).toEqual([]));

const setUp = () => salesNetwork(server.url);

describe('refunds and cancellations', () => {
  test("a refund under its sale's id lowers its own day and is not a ticket", async () => {
    const { admin, load } = await setUp();
    await load(row({ sale_id: 1 }));
    await load(row({ sale_id: 1, total: '-4.00' }), row({ sale_id: 1, total: '-1.00', date: '2025-03-11' }));
    expect(await sold(admin, { from: DAY, to: DAY })).toEqual(['6.00', 1]);
    expect(await admin.get('/bi/period', ALWAYS)).toMatchObject({ total: '5.00', tickets: 1, refunds: '-5.00' });
  });

  test('a cancelled row takes out the stored sale until its batch is undone', async () => {
    const { admin, load, preview, undo } = await setUp();
    await load(row({ sale_id: 1 }), row({ sale_id: 2, total: '3.00' }));
    const cancelling = await load(row({ sale_id: 1, status: 'cancelled' }));
    expect(cancelling).toMatchObject({ rowsOk: 0, rowsIgnored: 1, cancels: { sales: 1, total: '10.00' } });
    expect(await preview(row({ sale_id: 1 }))).toMatchObject({ rowsOk: 0, rowsDuplicate: 1 });
    expect(await sold(admin)).toEqual(['3.00', 1]);
    expect(await admin.get(`/imports/${cancelling.id}/undo`)).toEqual({
      removed: 0,
      kept: 0,
      restored: { sales: 1, total: '10.00' },
    });
    await undo(cancelling);
    expect(await sold(admin)).toEqual(['13.00', 2]);
  });

  test('an older file does not bring back a sale that a newer one cancelled', async () => {
    const { admin, load, undo } = await setUp();
    const newer = await load(row({ sale_id: 1, status: 'cancelled' }), row({ sale_id: 3, total: '1.00' }));
    expect(await load(row({ sale_id: 1 }), row({ sale_id: 2, total: '2.00' }))).toMatchObject({
      rowsOk: 1,
      rowsIgnored: 1,
    });
    expect(await sold(admin)).toEqual(['3.00', 2]);
    await undo(newer);
    expect(await sold(admin)).toEqual(['12.00', 2]);
  });

  test('a cancelled row with no id cancels nothing', async () => {
    const { load, preview, commit } = await setUp();
    await load(row());
    expect((await commit(await preview(row({ status: 'cancelled' })))).body.code).toBe('nothing_to_import');
  });

  test('a sale listed as approved and later as cancelled is out, and a payment made again is in', async () => {
    const { admin, load, undo } = await setUp();
    await load(row({ sale_id: 1 }));
    const statement = await load(
      row({ sale_id: 1 }),
      row({ sale_id: 1, time: '12:20', status: 'Cancelada' }),
      row({ sale_id: 2, total: '20.00', time: '13:20', status: 'Estornada' }),
      row({ sale_id: 2, total: '20.00', time: '13:00' }),
      row({ sale_id: 3, total: '7.00', time: '14:00', status: 'Cancelada' }),
      row({ sale_id: 3, total: '7.00', time: '14:01' }),
    );
    expect(statement).toMatchObject({ rowsOk: 1, rowsIgnored: 5, cancels: { sales: 1, total: '10.00' } });
    expect(await sold(admin)).toEqual(['7.00', 1]);
    await undo(statement);
    expect(await sold(admin)).toEqual(['10.00', 1]);
  });

  test('a sale marked as reversed beside its own refund is taken out once', async () => {
    const reversal = [
      row({ sale_id: 1, status: 'Estornada' }),
      row({ sale_id: 1, total: '-10.00', status: 'Estorno' }),
    ];
    for (const earlier of [[], [row({ sale_id: 1 })], [row({ sale_id: 1 }), row({ sale_id: 1, total: '-10.00' })]]) {
      const { admin, load } = await setUp();
      await load(...earlier, row({ sale_id: 2, total: '3.00' }));
      await load(...reversal, row({ sale_id: 3, total: '4.00' }));
      expect(await sold(admin)).toEqual(['7.00', 2]);
    }
  });

  test('a cancelled row alone can be imported before its sale, once', async () => {
    const { admin, load, preview, commit } = await setUp();
    const cancelled = row({ sale_id: 1, status: 'cancelled' });
    expect((await load(cancelled)).cancels).toEqual({ sales: 0, total: '0.00', early: 1 });
    expect((await commit(await preview(cancelled))).body.code).toBe('nothing_to_import');
    await load(row({ sale_id: 1 }), row({ sale_id: 2, total: '3.00' }));
    expect(await sold(admin)).toEqual(['3.00', 1]);
  });
});

describe('a reversed sale and its refund', () => {
  const reversed = row({ sale_id: 1, status: 'Estornada' });
  const refund = (changes = {}) =>
    row({ sale_id: 1, total: '-10.00', status: 'Estorno', date: '2025-04-02', ...changes });
  const other = (id) => row({ sale_id: id, total: '1.00' });

  test.each([
    ['on another day', [refund()], []],
    ['in two parts', [refund({ total: '-4.00', date: DAY }), refund({ total: '-6.00' })], []],
    ['for less', [refund({ total: '-9.70' })], ['refund_of_cancelled_sale']],
  ])('are taken out once with the refund %s, in one file or two, in either order', async (_, refunds, warned) => {
    for (const files of [[[reversed, ...refunds]], [[reversed], refunds], [refunds, [reversed]]]) {
      const { admin, load } = await setUp();
      await load(row({ sale_id: 1 }));
      let last;
      for (const [index, rows] of files.entries()) last = await load(...rows, other(10 + index));
      expect(await sold(admin)).toEqual([`${files.length}.00`, files.length]);
      expect(last.warnings.map(({ code }) => code)).toEqual(warned);
    }
  });

  test('both come back when the reversal is undone, though the refund came after it', async () => {
    const { admin, load, undo } = await setUp();
    await load(row({ sale_id: 1 }));
    const reversal = await load(reversed);
    await load(refund({ total: '-4.00' }), other(2));
    await undo(reversal);
    expect(await sold(admin)).toEqual(['7.00', 2]);
  });

  test('a refund counts if it is for more, or if a later sale took the number', async () => {
    const { admin, load } = await setUp();
    await load(reversed, refund({ total: '-25.00', date: DAY }));
    await load(row({ sale_id: 1, total: '40.00', date: '2025-04-01' }), refund());
    expect(await sold(admin)).toEqual(['5.00', 1]);
  });

  test.each([
    [1, 'R7'],
    [1, ''],
    ['', ''],
  ])('are paired by their amount in one file, with the ids %j and %j', async (saleId, refundId) => {
    for (const earlier of [[], [row({ sale_id: saleId })]]) {
      const { admin, load } = await setUp();
      await load(...earlier, other(2));
      await load({ ...reversed, sale_id: saleId }, refund({ sale_id: refundId }), other(3));
      expect((await sold(admin))[0]).toBe('2.00');
    }
  });
});

describe("an NFC-e's cancellation", () => {
  const items = [{ code: 'B1', description: 'Burger', quantity: '1', unitPrice: '25.00' }];
  const receipt = (number): any => ({
    model: '65',
    number,
    issuer: { cnpj: CNPJS.a },
    issuedAt: `${DAY}T23:50:00-03:00`,
    items,
  });
  const saleFile = (number) => ({ name: `${number}.xml`, bytes: invoiceXml(receipt(number)) });
  const eventFile = (date) => ({
    name: 'cancellation.xml',
    bytes: eventXml({ accessKey: inventedKey(receipt(41)), occurredAt: `${date}T23:55:00-03:00` }),
  });
  const dates = [DAY, '2025-03-11', '2025-06-05'];

  test.each(dates)('of %s takes the sale out of its own day', async (date) => {
    const { admin } = await setUp();
    await admin.importFiles('sales', saleFile(41));
    expect((await admin.importFiles('sales', eventFile(date))).cancels).toEqual({ sales: 1, total: '25.00', early: 0 });
    expect(await sold(admin)).toEqual(['0.00', 0]);
  });

  test.each(dates)('of %s waits for its sale, until it is undone', async (date) => {
    const { admin, undo } = await setUp();
    const early = await admin.importFiles('sales', eventFile(date));
    expect(early).toMatchObject({ cancels: { sales: 0, early: 1 }, period: { from: date, to: date } });
    expect(await admin.importFiles('sales', [saleFile(41), saleFile(42)])).toMatchObject({ rowsOk: 1, rowsIgnored: 1 });
    expect(await sold(admin)).toEqual(['25.00', 1]);
    await undo(early);
    expect(await sold(admin)).toEqual(['50.00', 2]);
  });

  test('finds a sale that was imported after its preview', async () => {
    const { admin, commit } = await setUp();
    const pending = await admin.preview('sales', eventFile('2025-03-12'));
    await admin.importFiles('sales', saleFile(41));
    await commit(pending);
    expect(await sold(admin)).toEqual(['0.00', 0]);
  });
});
