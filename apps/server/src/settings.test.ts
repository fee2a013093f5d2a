import { expect, test } from 'vitest';
import { readSettings } from './settings';

const PUBLIC_URL = 'https://finance.example.com/';

test('with no settings the server is private to this machine', () => {
  expect(readSettings({ DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://127.0.0.1:8080',
    databaseUrl: undefined,
    pushRelay: undefined,
  });
});

test.each([
  [{ HOST: '0.0.0.0' }, 'TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY'],
  [{ HOST: '::', PUBLIC_URL }, 'TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY'],
  [{ HOST: '127.example.com', PUBLIC_URL }, 'reachable from other machines'],
  [{ TLS_PROXY: '127.0.0.1' }, 'PUBLIC_URL'],
  [{ TLS_PROXY: 'true', PUBLIC_URL }, 'expected IP addresses'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'together'],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, 'MAIL_FROM'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://127.0.0.1/ffm' }, 'DATABASE_URL'],
])('%j is refused', (environment, cause) => {
  expect(() => readSettings(environment)).toThrow(cause);
});

test('a certificate or a declared proxy lets it listen elsewhere', () => {
  const open = { HOST: '0.0.0.0', PUBLIC_URL };
  expect(readSettings({ ...open, TLS_CERT_FILE: 'c', TLS_KEY_FILE: 'k' }).publicUrl).toBe(
    'https://finance.example.com',
  );
  expect(readSettings({ ...open, TLS_PROXY: '127.0.0.0/8, ::1' }).tlsProxy).toEqual(['127.0.0.0/8', '::1']);
});
