import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ALWAYS, createNetwork, csvFile, PASSWORD, TestClient } from '../client';
import { install } from './installation';

test('with a certificate the server speaks only TLS, from 1.2 up', async () => {
  const installation = await install('sqlite');
  const [cert, key] = ['cert.pem', 'key.pem'].map((name) => join(installation.env.DATA_DIR, name));
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...selfSigned.split(' '), '-out', cert, '-keyout', key], { stdio: 'pipe' });
  const server = await installation.serve({ TLS_CERT_FILE: cert, TLS_KEY_FILE: key });
  const call = (options = {}) =>
    once(
      get(`https://127.0.0.1:${server.port}/api/health`, { ca: readFileSync(cert), agent: false, ...options }),
      'response',
    );

  const [answer] = await call();
  expect(answer.socket.getProtocol()).toBe('TLSv1.3');
  expect([answer.resume().statusCode, answer.headers['strict-transport-security']]).toEqual([
    200,
    expect.stringContaining('max-age'),
  ]);
  await expect(call({ minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'DEFAULT@SECLEVEL=0' })).rejects.toThrow(
    /protocol version/,
  );
  const withCipher = (ciphers: string) => call({ maxVersion: 'TLSv1.2', ciphers });
  expect((await withCipher('ECDHE-RSA-AES128-GCM-SHA256'))[0].resume().statusCode).toBe(200);
  for (const weak of ['ECDHE-RSA-AES128-SHA256', 'AES128-GCM-SHA256'])
    await expect(withCipher(weak)).rejects.toThrow(/handshake failure/);
  await expect(fetch(`${server.url}/api/health`)).rejects.toThrow();
});

test('behind a proxy, only what the declared proxy received over HTTPS gets in', async () => {
  const statusVia = async (TLS_PROXY, headers) => {
    const server = await (await install('sqlite')).serve({ TLS_PROXY, PUBLIC_URL: 'https://finance.example.com' });
    return (await new TestClient(server.url).send('GET', '/companies', { headers })).body.code;
  };
  expect(await statusVia('127.0.0.1', { 'x-forwarded-proto': 'https' })).toBe('unauthorized');
  expect(await statusVia('127.0.0.1', {})).toBe('https_required');
  expect(await statusVia('127.0.0.2', { 'x-forwarded-proto': 'https' })).toBe('https_required');
});

test('the web app comes with a content policy, and the API is never cached', async () => {
  const server = await (await install('sqlite')).serve();
  const { headers, status } = await fetch(`${server.url}/invoices/anything`);
  expect([status, headers.get('content-type'), headers.get('x-content-type-options')]).toEqual([
    200,
    'text/html; charset=utf-8',
    'nosniff',
  ]);
  expect(headers.get('content-security-policy')).toMatch(/default-src 'self'.*frame-ancestors 'none'/);
  expect(headers.get('content-security-policy')).not.toMatch(/script-src|unsafe-eval/);
  expect((await fetch(`${server.url}/api/health`)).headers.get('cache-control')).toBe('no-store');
  expect((await fetch(`${server.url}/api/nothing`)).status).toBe(404);
});

test('the fullest log holds no token, password, address or file content', async () => {
  const server = await (await install('sqlite')).serve({ LOG_LEVEL: 'debug' });
  const { admin, a } = await createNetwork(server.url);
  const till = await admin.addTill(a);
  await till.send('POST', '/feed/sales', { body: { sales: 'private-body' } });
  await admin.send('POST', '/auth/login', { body: { email: admin.email, password: `wrong-${PASSWORD}` } });
  await admin.upload('invoice', csvFile('<nfeProc>private-invoice'));
  await admin.get('/invoices', { ...ALWAYS, search: 'private-search' });
  await admin.send('GET', '/private-path');
  await server.stop('SIGTERM');

  expect(server.output).toContain('/api/imports/preview');
  for (const secret of [admin.token, admin.refreshToken, till.token, admin.email, PASSWORD, 'private-']) {
    expect(server.output).not.toContain(secret);
  }
});
