import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createNetwork, PASSWORD } from '../../test/client';
import { useTestServer } from '../../test/server';

const server = useTestServer();

test('a long answer is compressed for a client that takes gzip, and reads the same', async () => {
  const { admin } = await createNetwork(server.url);
  const ask = (encoding) =>
    fetch(`${server.url}/api/accounts`, {
      headers: { authorization: `Bearer ${admin.token}`, 'accept-encoding': encoding },
    });
  const [packed, plain] = [await ask('gzip, br'), await ask('identity')];
  expect([packed, plain].map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', null]);
  expect(await packed.json()).toEqual(await plain.json());
});

test('a compressed request is not unpacked', async () => {
  const { admin } = await createNetwork(server.url);
  const { status } = await fetch(`${server.url}/api/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
    body: gzipSync(JSON.stringify({ email: admin.email, password: PASSWORD })),
  });
  expect(status).toBe(400);
});
