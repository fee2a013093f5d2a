import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { migrateDatabase } from '../../src/database/migrate';
import { schemaChanges } from '../../src/database/migrations';
import { readSettings } from '../../src/settings';
import { cancelOrders } from '../alerts';
import { createNetwork, TestClient } from '../client';
import { freePort } from '../ports';
import { startPostgres } from '../postgres';
import { install, salesOn, totalOf } from './installation';

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 100 });

/** Two processes that start, and so migrate, at the same moment. The admin calls the first, `elsewhere` the second. */
async function twoServers(postgresUrl?: string, env = {}) {
  const installation = await install('postgres', postgresUrl);
  const [first, second] = await Promise.all([installation.serve(env), installation.serve(env)]);
  const network = await createNetwork(first.url);
  const elsewhere = (user) => new TestClient(second.url, user.token);
  return { ...network, installation, first, second, elsewhere };
}

async function listen(user: TestClient) {
  const socket = new WebSocket(`${user.url.replace('http', 'ws')}/api/live`);
  onTestFinished(() => socket.terminate());
  const heard = [];
  socket.on('message', (text) => heard.push(JSON.parse(String(text))));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', accessToken: user.token }));
  await eventually(() => expect(heard).toContainEqual(expect.objectContaining({ type: 'ready' })));
  return { socket, heard, alerts: () => heard.flatMap((message) => message.notification?.type ?? []) };
}

test('an import on one process alerts a socket on the other, and a revocation closes it', async () => {
  const { admin, a, elsewhere } = await twoServers();
  const manager = await admin.addMember('manager', [a]);
  const { socket, alerts } = await listen(elsewhere(manager));
  await admin.importFiles('sales', salesOn('2026-12-01', 5));
  await eventually(() => expect(alerts()).toEqual(['import_finished']));

  const closed = once(socket, 'close');
  await admin.delete(`/members/${manager.memberId}`);
  expect((await closed)[0]).toBe(4401);
});

test('one file committed on both processes at once counts once', async () => {
  const { admin, elsewhere, installation } = await twoServers();
  const users = [admin, elsewhere(admin), admin, elsewhere(admin)];
  const previews = await Promise.all(users.map((user) => user.preview('sales', salesOn('2026-12-01', 3000))));
  const answers = await Promise.all(
    users.map((user, index) => user.send('POST', `/imports/${previews[index].id}/commit`)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  expect(await totalOf(admin)).toBe('3000.00');
  expect(await installation.ffm('verify')).toMatchObject({ code: 0 });
});

test('failed sign-ins on one process throttle the other', async () => {
  const { admin, first, second } = await twoServers();
  const guess = async ({ url }) =>
    (
      await new TestClient(url).send('POST', '/auth/login', {
        body: { email: admin.email, password: 'not-the-password' },
      })
    ).status;
  for (let attempt = 0; (await guess(first)) === 401; attempt++) expect(attempt).toBeLessThan(20);
  expect(await guess(second)).toBe(429);
});

test('both processes recover after the database crashes and restarts', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const { admin, elsewhere } = await twoServers(postgres.url);
  await admin.importFiles('sales', salesOn('2026-12-01', 5));
  const before = await listen(elsewhere(admin));

  postgres.crash();
  const during = await admin.send('GET', '/companies').finally(postgres.start);
  expect(during).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });

  for (const user of [admin, elsewhere(admin)]) await eventually(async () => expect(await totalOf(user)).toBe('5.00'));
  // A socket is told to read everything again, or to reconnect if its process needed the database meanwhile.
  const isKept = () => before.socket.readyState === WebSocket.OPEN;
  const isRefreshed = () => before.heard.some(({ type, companyIds }) => type === 'changed' && companyIds.length === 0);
  await eventually(() => expect(isRefreshed() || !isKept()).toBe(true));
  const { alerts } = isKept() ? before : await listen(elsewhere(admin));
  await admin.importFiles('sales', salesOn('2026-12-02', 7));
  expect(await totalOf(elsewhere(admin))).toBe('12.00');
  await eventually(() => expect(alerts()).toEqual(['import_finished']));
});

test('two processes drain one relay outbox, and each push goes once', async () => {
  const pushes = [];
  const relay = createServer(async (request, response) => {
    const { notifications } = (await json(request)) as any;
    pushes.push(...notifications.map(({ notif_id, tokens }) => `${notif_id} ${tokens}`));
    response.writeHead(200, { connection: 'close' }).end();
  });
  const port = await freePort();
  await once(relay.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  const { admin, a, first, second, elsewhere } = await twoServers(undefined, {
    PUSH_RELAY_URL: `http://127.0.0.1:${port}/api/push`,
  });
  // More phones than one request to the relay takes.
  const phones = 25;
  for (let phone = 0; phone < phones; phone++) {
    await (await admin.addMember('manager', [a])).put('/devices', { token: `token-${phone}`, platform: 'android' });
  }
  const till = await admin.addTill(a);
  for (const round of [1, 2, 3, 4]) {
    await cancelOrders(round % 2 ? till : elsewhere(till), round);
    await eventually(() => expect(new Set(pushes).size).toBe(round * phones));
  }
  await Promise.all([first.stop('SIGTERM'), second.stop('SIGTERM')]);
  expect(pushes).toHaveLength(4 * phones);
});

test('processes that upgrade at once make one backup, and all start', async () => {
  const installation = await install('postgres');
  await migrateDatabase(readSettings(installation.env), Object.fromEntries(Object.entries(schemaChanges).slice(0, 3)));
  const servers = await Promise.all([installation.serve(), installation.serve(), installation.serve()]);
  for (const { url } of servers) await createNetwork(url);
  expect(readdirSync(join(installation.env.DATA_DIR, 'backups'))).toEqual([expect.stringMatching(/^before-0004/)]);
});
