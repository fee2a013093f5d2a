import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ALWAYS, CNPJS, createNetwork, csvFile, PASSWORD, registerUser, TestClient } from '../../test/client';
import { skipTime } from '../../test/clock';
import { eventFile, invoiceFile } from '../../test/invoices';
import { ledgerFile } from '../../test/ledger';
import { TestServer } from '../../test/server';
import { DAY_MS } from '../local-time';
import { carryOutDueDeletions } from './deletion';

let server: TestServer;
beforeEach(async () => void (server = await new TestServer().start()));
afterEach(() => server.remove());

const ask = (user) => user.post('/me/deletion-request', { password: PASSWORD });
const login = ({ email }) =>
  new TestClient(server.url).send('POST', '/auth/login', { body: { email, password: PASSWORD } });

/** Every row of every table that holds any, by table. */
async function everything() {
  const { db } = server.services;
  const tables: Record<string, unknown[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    if (rows.length > 0) tables[name] = rows;
  }
  return tables;
}

async function leaveTraces(user, companyId) {
  await user.put('/devices', { token: `phone-${user.userId}`, platform: 'android' });
  await user.put('/notifications/preferences', { delivery_cancelled: false });
  await user.put('/targets', { companyId, span: 'day', amount: '1.00' });
  const sale = (id) =>
    csvFile(
      'date,cnpj,total,payment_method,sale_id,pos,sku,product,quantity,unit_price',
      `2026-03-10,${CNPJS.a},10.00,pix,${id},1,X1,Tea,1,10.00`,
    );
  await user.importFiles('sales', sale(1));
  await user.preview('sales', sale(2));
  await user.importFiles('invoice', [invoiceFile(1), invoiceFile(2), eventFile(2)]);
  await user.importFiles('ledger', ledgerFile('2026-03-10,4401,Rent,5.00,debit'));
}

test('a member is erased at once, their authorship turns anonymous, and the books stay', async () => {
  const { admin, a } = await createNetwork(server.url);
  const controller = await admin.addMember('controller', [a]);
  await leaveTraces(controller, a);
  const elsewhere = await createNetwork(server.url);
  await elsewhere.admin.post('/members', { email: controller.email, role: 'manager', companyIds: [] });

  expect(await controller.refusal('POST', '/me/deletion-request', { password: 'guess' })).toBe('wrong_password');
  expect((await ask(controller)).status).toBe('done');

  const left = await everything();
  for (const trace of [controller.userId, controller.email]) expect(JSON.stringify(left)).not.toContain(trace);
  expect(left.deletion_requests).toMatchObject([{ status: 'done', user_id: null }]);
  expect([(await controller.send('GET', '/me')).status, (await login(controller)).status]).toEqual([401, 401]);
  expect((await admin.get('/dashboard', ALWAYS)).total).toBe('10.00');
  expect((await admin.get('/imports')).items.map(({ createdBy }) => createdBy)).toEqual([null, null, null]);
});

test("a sole member's request waits 30 days, then no row of the user or the network is left", async () => {
  const empty = await everything();
  const { admin, a } = await createNetwork(server.url);
  await leaveTraces(admin, a);
  const order = {
    platform: 'App',
    externalId: '1',
    placedAt: '2026-03-10T15:00:00Z',
    value: '9.00',
    status: 'delivered',
  };
  await (await admin.addTill(a)).post('/feed/delivery-orders', { orders: [order] });
  await admin.post('/members', { email: 'invited@example.com', role: 'manager', companyIds: [a] });

  expect(await admin.get('/me/deletion-request/effect')).toEqual({
    deletedWithUser: ['Test network'],
    needAnotherAdmin: [],
  });
  const request = await ask(admin);
  expect(request.status).toBe('open');
  expect([await ask(admin), (await admin.get('/me')).deletionRequest]).toEqual([request, request]);

  skipTime(29 * DAY_MS);
  await carryOutDueDeletions(server.services);
  expect((await login(admin)).status).toBe(200);
  skipTime(DAY_MS);
  await Promise.all([carryOutDueDeletions(server.services), carryOutDueDeletions(server.services)]);
  expect(await everything()).toEqual({
    ...empty,
    deletion_requests: [expect.objectContaining({ status: 'done', user_id: null })],
  });
});

test("a network's deletion leaves every row of another", async () => {
  const staying = await createNetwork(server.url);
  await leaveTraces(staying.admin, staying.a);
  const before = await everything();
  const going = await createNetwork(server.url);
  await leaveTraces(going.admin, going.a);
  await ask(going.admin);
  skipTime(30 * DAY_MS);
  await carryOutDueDeletions(server.services);
  const after = await everything();
  for (const [table, rows] of Object.entries(before)) expect(after[table], table).toHaveLength(rows.length);
});

test('an open request holds back new networks and invites, until it is cancelled', async () => {
  const { admin } = await createNetwork(server.url);
  const invite = { email: 'invited@example.com', role: 'manager', companyIds: [] };
  await ask(admin);
  expect(await admin.refusal('POST', '/networks', { name: 'Second' })).toBe('deletion_open');
  expect(await admin.refusal('POST', '/members', invite)).toBe('deletion_open');

  await admin.delete('/me/deletion-request');
  expect(await admin.refusal('POST', '/members', invite)).toBeUndefined();
  skipTime(31 * DAY_MS);
  await carryOutDueDeletions(server.services);
  expect((await login(admin)).status).toBe(200);
});

test('the last admin of a network with other members is refused', async () => {
  const { admin } = await createNetwork(server.url);
  await admin.addMember('manager');
  expect((await admin.get('/me/deletion-request/effect')).needAnotherAdmin).toEqual(['Test network']);
  expect(await admin.refusal('POST', '/me/deletion-request', { password: PASSWORD })).toBe('last_admin');
});

test('an admin who is waiting to be deleted is no successor', async () => {
  const { admin } = await createNetwork(server.url);
  const leaving = await admin.addMember('admin');
  await leaving.post('/networks', { name: 'Their own' });
  await ask(leaving);
  expect(await admin.refusal('POST', '/networks/leave')).toBe('last_admin');
});

test('the address of a deleted account can register afresh, with nothing of the old one', async () => {
  const user = await registerUser(server.url);
  await ask(user);
  const body = { email: user.email, password: PASSWORD, displayName: 'Again' };
  expect((await new TestClient(server.url).post('/auth/register', body)).user.id).not.toBe(user.userId);
});
