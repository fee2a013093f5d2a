import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { createNetwork, TestClient } from '../client';
import { startPostgres } from '../postgres';
import { install, salesOn, totalOf } from './installation';

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 100 });

/** Two processes that start, and so migrate, at the same moment. The admin calls the first, `elsewhere` the second. */
async function twoServers(postgresUrl?: string) {
  const installation = await install('postgres', postgresUrl);
  const [first, second] = await Promise.all([installation.serve(), installation.serve()]);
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
  return { socket, alerts: () => heard.flatMap((message) => message.notification?.type ?? []) };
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
  const { alerts } = await listen(elsewhere(admin));

  postgres.crash();
  const during = await admin.send('GET', '/companies').finally(postgres.start);
  expect(during).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });

  await eventually(async () => expect(await totalOf(elsewhere(admin))).toBe('5.00'));
  await admin.importFiles('sales', salesOn('2026-12-02', 7));
  expect(await totalOf(elsewhere(admin))).toBe('12.00');
  await eventually(() => expect(alerts()).toEqual(['import_finished']));
});
