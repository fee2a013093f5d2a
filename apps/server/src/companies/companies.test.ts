import { describe, expect, test } from 'vitest';
import { ALWAYS, CNPJS, createNetwork, csvFile } from '../../test/client';
import { invoiceFile } from '../../test/invoices';
import { ledgerFile } from '../../test/ledger';
import { useTestServer } from '../../test/server';

const server = useTestServer();
const saleAt = (pos, cnpj = CNPJS.a) =>
  csvFile('date,cnpj,total,payment_method,pos', `2026-03-10,${cnpj},10.00,pix,${pos}`);
const order = {
  platform: 'App',
  externalId: '1',
  placedAt: '2026-03-10T15:00:00Z',
  value: '9.00',
  status: 'cancelled',
};

describe('companies', () => {
  test('are listed by the name that people call them', async () => {
    const { admin, a, b } = await createNetwork(server.url);
    await admin.patch(`/companies/${a}`, { tradeName: 'Loja 10' });
    await admin.patch(`/companies/${b}`, { tradeName: ' loja 2 ' });
    await admin.post('/companies', {
      legalName: 'Água Ltda',
      tradeName: '',
      cnpj: CNPJS.c,
      segment: 'Food',
      establishmentType: 'kiosk',
    });
    expect((await admin.get('/companies')).items.map(({ tradeName }) => tradeName)).toEqual([
      null,
      'loja 2',
      'Loja 10',
    ]);
  });

  test('an edit changes only what it names', async () => {
    const { admin, a } = await createNetwork(server.url);
    const before = await admin.patch(`/companies/${a}`, { tradeName: 'Centro' });
    await admin.patch(`/companies/${a}`, { segment: 'Coffee' });
    expect(await admin.get(`/companies/${a}`)).toEqual({ ...before, segment: 'Coffee', hasData: false });
    expect((await admin.patch(`/companies/${a}`, { tradeName: '' })).tradeName).toBeNull();
  });

  test('a CNPJ is unique in its network, and fixed once the company has data', async () => {
    const { admin, a, b } = await createNetwork(server.url);
    await admin.importFiles('sales', saleAt('1'));
    expect(await admin.refusal('PATCH', `/companies/${b}`, { cnpj: '11.222.333/0001-81' })).toBe('cnpj_taken');
    expect(await admin.refusal('PATCH', `/companies/${a}`, { cnpj: CNPJS.c })).toBe('cnpj_fixed');
    expect((await admin.patch(`/companies/${b}`, { cnpj: CNPJS.c })).cnpj).toBe(CNPJS.c);
  });

  test.each([
    ['a sale', (admin) => admin.importFiles('sales', saleAt('1'))],
    ['an invoice', (admin) => admin.importFiles('invoice', invoiceFile(1))],
    ['an entry', (admin) => admin.importFiles('ledger', ledgerFile('2026-03-10,4401,Rent,5.00,debit'))],
    ['an order', async (admin, a) => (await admin.addTill(a)).post('/feed/delivery-orders', { orders: [order] })],
  ])('one with %s is deactivated by name instead of deleted', async (_, addData) => {
    const { admin, a, b } = await createNetwork(server.url);
    await addData(admin, a);
    for (const query of ['', '?confirmName=Company%20B']) {
      expect(await admin.refusal('DELETE', `/companies/${a}${query}`)).toBe('confirm_name_required');
    }
    expect(await admin.delete(`/companies/${a}`, { confirmName: ' company a' })).toEqual({ deleted: false });
    expect(await admin.delete(`/companies/${b}`)).toEqual({ deleted: true });
    expect((await admin.get('/companies')).items).toMatchObject([{ id: a, active: false }]);
  });

  test('a deactivated one keeps its totals, and takes new data once reactivated', async () => {
    const { admin, a } = await createNetwork(server.url);
    await admin.importFiles('sales', saleAt('1'));
    await admin.delete(`/companies/${a}`, { confirmName: 'Company A' });
    expect((await admin.get('/dashboard', ALWAYS)).total).toBe('10.00');
    expect((await admin.preview('sales', saleAt('2'))).rowsOk).toBe(0);
    await admin.patch(`/companies/${a}`, { active: true });
    expect((await admin.preview('sales', saleAt('2'))).rowsOk).toBe(1);
  });

  test('one whose only import was undone is deleted outright', async () => {
    const { admin, a } = await createNetwork(server.url);
    await admin.post(`/imports/${(await admin.importFiles('sales', saleAt('1'))).id}/undo`);
    expect(await admin.delete(`/companies/${a}`)).toEqual({ deleted: true });
  });
});

describe('terminals', () => {
  test('a code is unique in its company, blind to case and leading zeros', async () => {
    const { admin, a, b } = await createNetwork(server.url);
    await admin.post(`/companies/${a}/terminals`, { code: '01a', label: 'Counter' });
    expect(await admin.refusal('POST', `/companies/${a}/terminals`, { code: '1A', label: 'Again' })).toBe(
      'terminal_code_taken',
    );
    expect(await admin.refusal('POST', `/companies/${b}/terminals`, { code: '1A', label: 'Window' })).toBeUndefined();
  });

  test('one with sales keeps its code, and is archived instead of deleted', async () => {
    const { admin, a } = await createNetwork(server.url);
    const used = await admin.post(`/companies/${a}/terminals`, { code: '01', label: 'Counter' });
    const unused = await admin.post(`/companies/${a}/terminals`, { code: '02', label: 'Spare' });
    await admin.importFiles('sales', saleAt('1'));

    expect(await admin.refusal('PATCH', `/terminals/${used.id}`, { code: '7' })).toBe('terminal_code_fixed');
    await admin.patch(`/terminals/${used.id}`, { label: 'Front counter' });
    expect(await admin.delete(`/terminals/${used.id}`)).toEqual({ deleted: false });
    expect(await admin.delete(`/terminals/${unused.id}`)).toEqual({ deleted: true });
    expect((await admin.get(`/companies/${a}/terminals`)).items).toEqual([
      { ...used, label: 'Front counter', archived: true },
    ]);
    expect((await admin.patch(`/terminals/${used.id}`, { archived: false })).archived).toBe(false);
  });

  test("another network's are not found, and a manager cannot list those of another company", async () => {
    const [ours, theirs] = [await createNetwork(server.url), await createNetwork(server.url)];
    const fields = { code: '1', label: 'Counter' };
    const { id } = await theirs.admin.post(`/companies/${theirs.a}/terminals`, fields);
    expect(await ours.admin.refusal('POST', `/companies/${theirs.a}/terminals`, fields)).toBe('not_found');
    expect(await ours.admin.refusal('PATCH', `/terminals/${id}`, fields)).toBe('not_found');
    expect(await ours.admin.refusal('DELETE', `/terminals/${id}`)).toBe('not_found');
    const manager = await theirs.admin.addMember('manager', [theirs.b]);
    expect(await manager.refusal('GET', `/companies/${theirs.a}/terminals`)).toBe('not_found');
  });
});
