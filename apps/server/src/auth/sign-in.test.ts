import { describe, expect, test } from 'vitest';
import { PASSWORD, TestClient } from '../../test/client';
import { skipTime } from '../../test/clock';
import { useTestServer } from '../../test/server';
import { MINUTE_MS } from '../local-time';

// Behind a declared proxy, each test can come from addresses of its own.
const server = useTestServer({ TLS_PROXY: '127.0.0.1', PUBLIC_URL: 'https://ffm.example.com' });

let accounts = 0;
const post = (path, body, from = '192.0.2.1') =>
  new TestClient(server.url).send('POST', path, {
    body,
    headers: { 'x-forwarded-proto': 'https', 'x-forwarded-for': from },
  });
const register = (fields = {}) =>
  post('/auth/register', {
    email: `user${++accounts}@example.com`,
    password: PASSWORD,
    displayName: 'Owner',
    ...fields,
  });
const newEmail = async () => (await register()).body.user.email;
const login = (email, password, from?) => post('/auth/login', { email, password }, from);

describe('registering', () => {
  test('an address is one account, however it is typed', async () => {
    const answers = await Promise.all([
      register({ email: ' Twice@Example.com ' }),
      register({ email: 'twice@example.com' }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await login('TWICE@example.com', PASSWORD)).body.user.email).toBe('twice@example.com');
  });

  test.each(['password1', 'Senha@2027', '12345678', 'xyxyxyxyxy', 'guessable@example.com', 'Guessable'])(
    'refuses the password %s',
    async (password) => {
      expect((await register({ email: 'guessable@example.com', password })).body.code).toBe('password_too_common');
    },
  );

  test('a password has 8 to 128 characters of any kind, and is checked exactly as typed', async () => {
    expect((await register({ password: 'k2!x9Qz' })).body.fields[0].code).toBe('password_too_short');
    expect((await register({ password: 'long words '.repeat(12) })).body.fields[0].code).toBe('too_long');
    const password = ' Pão de queijo 🧀 '.repeat(6) + 'fim ';
    const { email } = (await register({ password })).body.user;
    for (const near of [password.trim(), password.toLowerCase(), password.slice(0, 72)]) {
      expect((await login(email, near)).status).toBe(401);
    }
    expect((await login(email, password)).status).toBe(200);
  });

  test('stores the password with Argon2id, and no token as it was issued', async () => {
    const { user, accessToken, refreshToken } = (await register()).body;
    const { db } = server.services;
    const stored = await db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirstOrThrow();
    expect(stored.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    const tokens = JSON.stringify(await db.selectFrom('session_tokens').selectAll().execute());
    for (const token of [accessToken, refreshToken]) expect(tokens).not.toContain(token);
  });

  test('over HTTPS the refresh cookie is Secure, and named so that only HTTPS can set it', async () => {
    const cookie = (await register({ useCookie: true })).headers.get('set-cookie');
    expect(cookie).toMatch(/^__Secure-ffm_refresh=.*; Secure/);
  });
});

describe('failed sign-ins', () => {
  test('a wrong password and an unknown address get the same answer', async () => {
    const wrong = await login(await newEmail(), 'not the password');
    expect([wrong.status, wrong.body]).toEqual([401, (await login('nobody@example.com', PASSWORD)).body]);
  });

  test('five lock that address out of that account for 15 minutes, even when sent at once', async () => {
    const email = await newEmail();
    const guesses = await Promise.all(Array.from({ length: 12 }, (_, n) => login(email, `guess ${n}`, '192.0.2.2')));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(5);
    expect((await login(email, PASSWORD, '192.0.2.2')).body.code).toBe('too_many_attempts');
    expect((await login(email, PASSWORD, '192.0.2.3')).status).toBe(200);
    expect((await login(email, PASSWORD, '192.0.2.2')).status).toBe(429);

    skipTime(15 * MINUTE_MS);
    expect((await login(email, PASSWORD, '192.0.2.2')).status).toBe(200);
  });

  test('the right password wipes earlier slips', async () => {
    const email = await newEmail();
    for (let round = 0; round < 2; round++) {
      for (let slip = 0; slip < 4; slip++) await login(email, 'slip');
      expect((await login(email, PASSWORD)).status).toBe(200);
    }
  });

  test('an IPv6 network counts as one address', async () => {
    const email = await newEmail();
    for (let host = 1; host <= 5; host++) await login(email, 'guess', `2001:db8::${host}`);
    expect((await login(email, PASSWORD, '2001:db8::6')).status).toBe(429);
  });

  test('an account takes 50 from all addresses, and an address 100 on all accounts', { timeout: 60_000 }, async () => {
    const email = await newEmail();
    await Promise.all(Array.from({ length: 50 }, (_, n) => login(email, 'guess', `198.51.100.${n}`)));
    expect((await login(email, PASSWORD, '198.51.100.200')).status).toBe(429);

    await Promise.all(Array.from({ length: 100 }, (_, n) => login(`other${n}@example.com`, 'guess', '203.0.113.9')));
    expect((await login(await newEmail(), PASSWORD, '203.0.113.9')).status).toBe(429);
  });

  test('the count is in the database, so a server that starts afresh knows it', async () => {
    const email = await newEmail();
    for (let guess = 0; guess < 5; guess++) await login(email, 'guess', '192.0.2.4');
    await server.stop();
    await server.start();
    expect((await login(email, PASSWORD, '192.0.2.4')).status).toBe(429);
  });
});
