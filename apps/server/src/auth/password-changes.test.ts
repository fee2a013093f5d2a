import { expect, test, vi } from 'vitest';
import { PASSWORD, registerUser, TestClient } from '../../test/client';
import { skipTime } from '../../test/clock';
import { useTestServer } from '../../test/server';
import { printResetLink } from '../cli/reset-password';
import { MINUTE_MS } from '../local-time';

const NEW_PASSWORD = 'cupuacu-ladder-19-tide';
const server = useTestServer({ PUBLIC_URL: 'http://ffm.example.com' });
const post = (path, body) => new TestClient(server.url).send('POST', path, { body });
const login = ({ email }, password) => post('/auth/login', { email, password });
const reset = (token, newPassword = NEW_PASSWORD) => post('/auth/reset-password', { token, newPassword });

async function printedToken({ email }) {
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  try {
    await printResetLink(server.services.settings, email.toUpperCase());
    return /^http:\/\/ffm\.example\.com\/reset-password#(.+)$/.exec(print.mock.lastCall[0])[1];
  } finally {
    print.mockRestore();
  }
}

test('changing the password keeps this session, and ends the others, their devices and any reset link', async () => {
  const user = await registerUser(server.url);
  const other = new TestClient(server.url, (await login(user, PASSWORD)).body.accessToken);
  await other.put('/devices', { token: 'other-phone', platform: 'android' });
  const token = await printedToken(user);

  await user.post('/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
  expect([(await user.send('GET', '/me')).status, (await other.send('GET', '/me')).status]).toEqual([200, 401]);
  expect(await server.services.db.selectFrom('devices').selectAll().execute()).toEqual([]);
  expect((await reset(token)).body.code).toBe('reset_invalid');
  expect([(await login(user, PASSWORD)).status, (await login(user, NEW_PASSWORD)).status]).toEqual([401, 200]);
});

test('a change needs the current password, whose guesses are throttled like a sign-in', async () => {
  const user = await registerUser(server.url);
  const change = async (currentPassword, newPassword = NEW_PASSWORD) =>
    (await user.send('POST', '/me/password', { body: { currentPassword, newPassword } })).body.code;
  expect(await change(PASSWORD, 'password1')).toBe('password_too_common');
  for (let guess = 0; guess < 5; guess++) expect(await change('guess')).toBe('wrong_password');
  expect(await change(PASSWORD)).toBe('too_many_attempts');
});

test("the operator's link works once, ends every session and lifts a lockout", async () => {
  const user = await registerUser(server.url);
  for (let guess = 0; guess < 5; guess++) await login(user, 'forgotten');
  const token = await printedToken(user);
  expect((await reset(token, 'password1')).body.code).toBe('password_too_common');

  const answers = await Promise.all([reset(token), reset(token)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 400]);
  expect((await user.send('GET', '/me')).status).toBe(401);
  expect((await login(user, NEW_PASSWORD)).status).toBe(200);
});

test('a link is voided by a newer one, and by an hour', async () => {
  const user = await registerUser(server.url);
  const [older, newer] = [await printedToken(user), await printedToken(user)];
  expect((await reset(older)).body.code).toBe('reset_invalid');
  skipTime(60 * MINUTE_MS);
  expect((await reset(newer)).body.code).toBe('reset_invalid');
});

test('the command names an address that has no account', async () => {
  await expect(printedToken({ email: 'nobody@example.com' })).rejects.toThrow('No account has the address');
});

test('a server with no SMTP says that it sends no mail', async () => {
  expect(await new TestClient(server.url).get('/auth/options')).toEqual({ registrationOpen: true, mailEnabled: false });
  expect((await post('/auth/forgot-password', { email: 'owner@example.com' })).body.code).toBe('mail_disabled');
});
