import { expect, test } from 'vitest';
import { ALWAYS } from '../../test/client';
import { createLedger } from '../../test/ledger';
import { useTestServer } from '../../test/server';

const server = useTestServer();
const uniforms = { level1: 'expenses', level2: 'Pessoal', code: 'U-1', name: 'Uniformes', sign: '-' };

test('a new network starts with its own chart for a franchise, in the order of the statement', async () => {
  const [{ admin }, other] = [await createLedger(server.url), await createLedger(server.url)];
  const { items } = await admin.get('/accounts');
  expect([...new Set(items.map((account) => account.level1))]).toEqual(['revenue', 'deductions', 'costs', 'expenses']);
  expect(items.map((account) => account.name)).toEqual(expect.arrayContaining(['Royalties', 'ICMS', 'CBS', 'IBS']));
  expect(items.filter(({ sign, level1 }) => sign === '+' && level1 !== 'revenue')).toMatchObject([{ code: '4601' }]);
  expect((await other.admin.send('PATCH', `/accounts/${items[0].id}`, { body: { name: 'Theirs' } })).status).toBe(404);
  expect((await other.admin.send('DELETE', `/accounts/${items[0].id}`)).status).toBe(404);
});

test('codes are unique whatever their case, and a category keeps one spelling', async () => {
  const { admin } = await createLedger(server.url);
  const created = await admin.post('/accounts', { ...uniforms, level2: 'Manutenção' });
  const again = await admin.send('POST', '/accounts', { body: { ...uniforms, code: 'u-1' } });
  expect([again.status, again.body.code]).toEqual([409, 'account_code_taken']);
  expect((await admin.post('/accounts', { ...uniforms, code: 'U-2', level2: 'MANUTENCAO' })).level2).toBe('Manutenção');
  expect(await admin.patch(`/accounts/${created.id}`, { name: 'Aventais' })).toEqual({ ...created, name: 'Aventais' });
});

test('an account in use is archived: it keeps its history and takes no new entries until it is restored', async () => {
  const { admin, account, entry } = await createLedger(server.url);
  const saved = await admin.post('/transactions', entry());
  expect(await admin.delete(`/accounts/${account['4402']}`)).toEqual({ deleted: true });
  expect(await admin.delete(`/accounts/${account['4401']}`)).toEqual({ deleted: false });

  expect((await admin.send('POST', '/transactions', { body: entry() })).body.code).toBe('account_archived');
  await admin.patch(`/transactions/${saved.id}`, { amount: '90.00' });
  expect((await admin.get('/pnl', ALWAYS)).result).toBe('-90.00');
  await admin.patch(`/accounts/${account['4401']}`, { archived: false });
  await admin.post('/transactions', entry());
  expect((await admin.get('/pnl', ALWAYS)).result).toBe('-190.00');
});

test('moving an account to another group moves its history', async () => {
  const { admin, account, entry } = await createLedger(server.url);
  await admin.post('/transactions', entry());
  await admin.patch(`/accounts/${account['4401']}`, { level1: 'costs' });
  const { groups } = await admin.get('/pnl', ALWAYS);
  expect(groups.map(({ total }) => total)).toEqual(['0.00', '0.00', '-100.00', '0.00']);
});

test('only an admin or a controller of all companies edits the chart', async () => {
  const { admin, a } = await createLedger(server.url);
  const statusFor = async (role: string, companyIds: string[]) =>
    (await (await admin.addMember(role, companyIds)).send('POST', '/accounts', { body: uniforms })).status;
  expect([await statusFor('manager', []), await statusFor('controller', [a])]).toEqual([403, 403]);
  expect(await statusFor('controller', [])).toBeLessThan(300);
});
