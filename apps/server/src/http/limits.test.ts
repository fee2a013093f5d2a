import { once } from 'node:events';
import { request } from 'node:http';
import { Socket } from 'node:net';
import { addDays, MAX_PAGE_SIZE, MAX_RANGE_DAYS, MAX_UPLOAD_BYTES } from '@ffm/models';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eventually } from '../../test/alerts';
import { ALWAYS, createNetwork, TestClient } from '../../test/client';
import { invoiceFile } from '../../test/invoices';
import { TestServer, useTestServer } from '../../test/server';
import { routes } from '../routes';

const server = useTestServer();

const pathsTaking = (field: string) =>
  routes.flatMap(({ endpoint: { path, query } }) => (query && field in (query as any).shape ? [path] : []));

async function countUntilRefused(caller: TestClient, path: string) {
  for (let count = 0; count < 100; count++) {
    const { status, body, headers } = await caller.send('GET', path);
    if (status === 200) continue;
    expect([status, body.code, headers.has('retry-after')]).toEqual([429, 'too_many_requests', true]);
    return count;
  }
  return Infinity;
}

test('a caller past the rate is refused, and others are not', async () => {
  const limited = await new TestServer({ REQUESTS_PER_MINUTE: '40' }).start();
  onTestFinished(() => limited.remove());
  const { admin } = await createNetwork(limited.url);
  const member = await admin.addMember('manager');

  // Setting up took four calls of the admin, one of the member and two of the address.
  expect(await countUntilRefused(admin, '/companies')).toBe(36);
  expect(await countUntilRefused(new TestClient(limited.url), '/auth/options')).toBe(6);
  expect(await countUntilRefused(member, '/companies')).toBe(39);
});

test('an address past its rate of refused tokens is told to wait, and its valid callers are not', async () => {
  const limited = await new TestServer({ REQUESTS_PER_MINUTE: '40' }).start();
  onTestFinished(() => limited.remove());
  const { admin } = await createNetwork(limited.url);
  const refusals = [];
  for (let count = 0; count < 9; count++) {
    refusals.push(await new TestClient(limited.url, `guess-${count}`).refusal('GET', '/companies'));
  }
  expect(refusals).toEqual([...Array(8).fill('unauthorized'), 'too_many_requests']);
  expect(await admin.refusal('GET', '/companies')).toBeUndefined();
  expect(await new TestClient(limited.url).refusal('GET', '/auth/options')).toBeUndefined();
});

test('an upload that falls silent is hung up on, which frees its room', async () => {
  const { admin } = await createNetwork(server.url);
  // Sockets keep their own timers, which fake ones do not reach, so the minute is shortened where it is set.
  const { setTimeout } = Socket.prototype;
  const shortened = vi.spyOn(Socket.prototype, 'setTimeout').mockImplementation(function (this: Socket, ms, listener) {
    return setTimeout.call(this, ms === 60_000 ? 50 : ms, listener);
  });
  onTestFinished(() => shortened.mockRestore());
  const silent = request(`${server.url}/api/imports/preview`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      'content-length': MAX_UPLOAD_BYTES,
    },
  });
  silent.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="rows.csv"\r\n\r\ndate');
  expect(await once(silent, 'error')).toMatchObject([{ code: 'ECONNRESET' }]);
  shortened.mockRestore();
  await eventually(async () => expect((await admin.upload('invoice', invoiceFile(1))).status).toBe(200));
});

test('a JSON body over 256 KB is refused', async () => {
  const { admin } = await createNetwork(server.url);
  const padded = (kilobytes: number) => ({ displayName: 'Owner', padding: 'x'.repeat(kilobytes * 1024) });
  expect(await admin.refusal('PATCH', '/me', padded(255))).toBeUndefined();
  expect(await admin.refusal('PATCH', '/me', padded(256))).toBe('too_large');
});

test.each(pathsTaking('from'))('%s refuses a range that is too long or runs backwards', async (path) => {
  const { admin } = await createNetwork(server.url);
  const from = '2015-01-01';
  const ask = (days: number) =>
    admin.send('GET', path, { query: { from, to: addDays(from, days - 1), fromB: from, toB: from } });
  expect((await ask(MAX_RANGE_DAYS)).status).toBe(200);
  for (const days of [MAX_RANGE_DAYS + 1, 0]) {
    expect((await ask(days)).body.fields).toEqual([{ path: 'to', code: 'invalid_range' }]);
  }
});

test.each(pathsTaking('limit'))('%s refuses a page size out of bounds', async (path) => {
  const { admin } = await createNetwork(server.url);
  const ask = (limit: number) => admin.send('GET', path, { query: { ...ALWAYS, limit } });
  expect((await ask(MAX_PAGE_SIZE)).status).toBe(200);
  for (const limit of [MAX_PAGE_SIZE + 1, 0, 1.5]) {
    expect((await ask(limit)).body).toMatchObject({ code: 'bad_request', fields: [{ path: 'limit' }] });
  }
});
