import { afterAll, describe, expect, test } from 'vitest';
import { ALWAYS, CNPJS } from '../../test/client';
import { DAY, fedSale, otherSourceFile, row, salesFile, salesNetwork, sold } from '../../test/sales';
import { useTestServer } from '../../test/server';
import { findRollupMismatches } from './verify';

const server = useTestServer();
afterAll(async () => expect(await findRollupMismatches(server.services.db)).toEqual([]));

const setUp = () => salesNetwork(server.url);

describe('identity', () => {
  test('is the company, terminal, date and id, blind to case and leading zeros', async () => {
    const { load } = await setUp();
    await load(row({ sale_id: '00a7', pos: '01' }));
    const again = await load(
      row({ sale_id: 'A7', pos: '1', time: '12:01' }),
      row({ sale_id: 'A7', pos: '2' }),
      row({ sale_id: '7', pos: '1A' }),
      row({ sale_id: 'A7', pos: '1', date: '2025-03-11' }),
      row({ sale_id: 'A7', pos: '1', cnpj: CNPJS.b }),
    );
    expect(again).toMatchObject({ rowsOk: 4, rowsDuplicate: 1, total: '40.00', keepable: { rows: 0 } });
  });

  test('rows with no id still match once a spreadsheet has dropped their seconds, in either order', async () => {
    const exported = ['12:00:10', '12:00:40', '12:01:00'].map((time) => row({ time }));
    const resaved = ['12:00', '12:00', '12:01'].map((time) => row({ time }));
    for (const [first, second] of [
      [exported, resaved],
      [resaved, exported],
    ]) {
      const { admin, load, undo } = await setUp();
      const batch = await load(...first);
      expect(await load(...second, row({ time: '12:02' }))).toMatchObject({ rowsOk: 1, rowsDuplicate: 3 });
      await undo(batch);
      expect(await sold(admin)).toEqual(['40.00', 4]);
    }
  });

  test('rows with no id at different seconds of a minute are different sales', async () => {
    const { load } = await setUp();
    await load(row({ time: '12:00:10' }));
    expect(await load(row({ time: '12:00:40' }))).toMatchObject({ rowsOk: 1, rowsDuplicate: 0 });
  });

  test('a word that stands for no number joins no rows', async () => {
    const { admin, load } = await setUp();
    await load(...['S/N', 's/n', 'N/A', 'N/A', 'NULL', 'null'].map((id) => row({ sale_id: id })));
    expect(await sold(admin)).toEqual(['60.00', 6]);
  });

  test('a stored sale with another total fails on each of its rows, in line order with the other errors', async () => {
    const { admin, load } = await setUp();
    await load(row({ sale_id: 1 }));
    const split = [row({ sale_id: 1, total: '4.00' }), row({ sale_id: 1, total: '7.00', payment_method: 'cash' })];
    const again = await load(...split, row({ total: 'much' }), row({ sale_id: 2 }));
    expect(again).toMatchObject({ rowsOk: 1, rowsFailed: 3 });
    expect(again.errors).toMatchObject([
      { line: 2, code: 'row_sale_conflict', values: { value: '1', stored: '10.00' } },
      { line: 3, code: 'row_sale_conflict' },
      { line: 4, code: 'row_amount_invalid' },
    ]);
    expect(await sold(admin)).toEqual(['20.00', 2]);
  });

  test('with no id, the nth identical row matches the nth stored sale, unless the user keeps them', async () => {
    const { admin, load, preview, commit, undo } = await setUp();
    const first = await load(row(), row());
    const second = await preview(row(), row(), row(), row({ payment_method: 'cash' }));
    expect(second).toMatchObject({ rowsOk: 2, rowsDuplicate: 2, keepable: { rows: 2, heldBack: 0, total: '20.00' } });
    expect((await commit(second, { keepDuplicates: true })).body).toMatchObject({ rowsOk: 4, rowsDuplicate: 0 });
    expect(await sold(admin)).toEqual(['60.00', 6]);

    await undo(first);
    expect(await preview(row(), row(), row(), row())).toMatchObject({ rowsOk: 1, rowsDuplicate: 3 });
  });

  test('overlapping files in one upload count each sale once', async () => {
    const { admin } = await setUp();
    const files = [salesFile(row(), row({ sale_id: 1 })), salesFile(row(), row(), row({ sale_id: 1 }))];
    expect(await admin.importFiles('sales', files)).toMatchObject({ rowsOk: 3, rowsDuplicate: 2, total: '30.00' });
  });

  test('a commit looks for duplicates again, and refuses when nothing is left', async () => {
    const { admin, load, preview, commit } = await setUp();
    const [partly, wholly] = [
      await preview(row({ sale_id: 1 }), row({ sale_id: 2 })),
      await preview(row({ sale_id: 1 })),
    ];
    await load(row({ sale_id: 1 }));
    expect((await commit(partly)).body).toMatchObject({ rowsOk: 1, rowsDuplicate: 1, total: '10.00' });
    expect((await commit(wholly)).body.code).toBe('nothing_to_import');
    expect(await sold(admin)).toEqual(['20.00', 2]);
  });
});

describe('two sources', () => {
  test('unmatched rows of a covered day are held back until chosen, and the day is then flagged', async () => {
    const { admin, a, b, load, commit, undo } = await setUp();
    await load(row({ sale_id: 1 }));
    const rows = [row({ sale_id: 1 }), row({ sale_id: 'X', total: '7.00' }), row({ cnpj: CNPJS.b })];
    const second = await admin.preview('sales', otherSourceFile(...rows));
    expect(second).toMatchObject({ rowsOk: 1, rowsDuplicate: 2, keepable: { rows: 1, heldBack: 1, total: '7.00' } });

    await commit(second, { keepDuplicates: true });
    expect(await sold(admin)).toEqual(['27.00', 3]);
    const flagged = await admin.get('/sales/mixed-source-days');
    expect(flagged).toMatchObject({ count: 1, items: [{ companyId: a, companyName: 'Company A', date: DAY }] });
    expect(flagged.items[0].sources.map(({ total }) => total).sort()).toEqual(['10.00', '7.00']);
    expect((await (await admin.addMember('controller', [b])).get('/sales/mixed-source-days')).count).toBe(0);

    await undo(second);
    expect(await admin.get('/sales/mixed-source-days')).toEqual({ count: 0, items: [] });
  });

  test("the feed's sales are stored on a file's day, and hold back a file on their own", async () => {
    const { admin, a, load, preview } = await setUp();
    await load(row({ sale_id: 1 }));
    await (await admin.addTill(a)).post('/feed/sales', { sales: [fedSale('F1')] });
    const { items } = await admin.get('/sales/mixed-source-days');
    expect(items[0].sources.map(({ kind }) => kind).sort()).toEqual(['feed', 'file']);
    expect(await preview(row({ sale_id: 2 }))).toMatchObject({ rowsOk: 0, keepable: { heldBack: 1 } });
  });
});

describe('undo', () => {
  test('hands a sale to the other batch that supplied it, as that batch gave it', async () => {
    const { admin, load, undo } = await setUp();
    const first = await load(row({ sale_id: 1 }), row({ sale_id: 2, time: '22:00' }));
    const second = await load(row({ sale_id: 1, payment_method: 'cash' }), row({ sale_id: 3, payment_method: 'cash' }));
    expect(await admin.get(`/imports/${first.id}/undo`)).toMatchObject({ removed: 1, kept: 1 });
    await undo(first);
    expect((await admin.get('/companies/breakdown', ALWAYS)).paymentMethods).toEqual([
      { paymentMethod: 'cash', total: '20.00', share: 1 },
    ]);
    expect(await admin.get(`/imports/${second.id}/undo`)).toMatchObject({ removed: 2, kept: 0 });
    await undo(second);
    expect(await admin.get('/dashboard', ALWAYS)).toMatchObject({ total: '0.00', hasSales: false });
  });
});

describe('what an import touches', () => {
  test("creates unknown terminals and SKUs once, and uses an admin's terminal", async () => {
    const { admin, a, load } = await setUp();
    const drive = await admin.post(`/companies/${a}/terminals`, { code: '01', label: 'Drive' });
    await load(
      row({ pos: '1', sku: 'b1', product: 'Burger' }),
      row({ pos: 'T2', sku: 'B1', product: 'Burger XL' }),
      row({ pos: 't2' }),
    );
    expect((await admin.get('/hourly', ALWAYS)).terminals).toMatchObject([
      { terminalId: drive.id, label: 'Drive', total: '10.00' },
      { code: 'T2', total: '20.00' },
    ]);
    expect((await admin.get('/products', ALWAYS)).items).toMatchObject([{ sku: 'b1', name: 'Burger', quantity: '2' }]);
    expect(await admin.delete(`/terminals/${drive.id}`)).toEqual({ deleted: false });
  });

  test("a terminal whose sales were undone can be deleted, whatever another company's terminals sold", async () => {
    const { admin, a, load, undo } = await setUp();
    await load(row({ pos: '1', cnpj: CNPJS.b }));
    await undo(await load(row({ pos: '1' })));
    const [terminal] = (await admin.get(`/companies/${a}/terminals`)).items;
    expect(await admin.delete(`/terminals/${terminal.id}`)).toEqual({ deleted: true });
  });

  test('a deactivated company takes cancellations and undo, but no sale previewed earlier', async () => {
    const { admin, a, load, preview, commit, undo } = await setUp();
    const first = await load(row({ sale_id: 1 }), row({ sale_id: 2 }));
    const pending = await preview(row({ sale_id: 3 }), row({ cnpj: CNPJS.b }));
    await admin.delete(`/companies/${a}`, { confirmName: 'Company A' });
    expect((await commit(pending)).body.code).toBe('company_inactive');
    await load(row({ sale_id: 1, status: 'cancelled' }));
    expect(await sold(admin)).toEqual(['10.00', 1]);
    await undo(first);
    expect(await sold(admin)).toEqual(['0.00', 0]);
  });

  test('tells the uploader how many files there were', async () => {
    const { admin } = await setUp();
    await admin.importFiles(
      'sales',
      [1, 2, 3].map((id) => ({ ...salesFile(row({ sale_id: id })), name: `till-${id}.csv` })),
    );
    expect((await admin.get('/notifications')).items[0].body).toMatch(/till-1\.csv (and 2 more|e mais 2)/);
  });

  test('tells each member of their own companies only', async () => {
    const { admin, b, load } = await setUp();
    const manager = await admin.addMember('manager', [b]);
    await load(row({ total: '111.00' }), row({ cnpj: CNPJS.b, total: '22.00' }));
    const [alert] = (await manager.get('/notifications')).items;
    expect(alert).toMatchObject({ type: 'import_finished', body: expect.stringMatching(/22[.,]00/) });
  });
});
