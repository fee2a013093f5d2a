import { expect, test } from 'vitest';
import { PASSWORD, registerUser, TestClient } from '../../test/client';
import { skipTime } from '../../test/clock';
import { useTestServer } from '../../test/server';
import { DAY_MS, MINUTE_MS } from '../local-time';
import { dropExpiredSecrets } from './sessions';

const server = useTestServer();
const visitor = () => new TestClient(server.url);
const refresh = ({ refreshToken }) => visitor().post('/auth/refresh', { refreshToken });
const refreshStatus = async ({ refreshToken }) =>
  (await visitor().send('POST', '/auth/refresh', { body: { refreshToken } })).status;
const meStatus = async (token) => (await new TestClient(server.url, token).send('GET', '/me')).status;

test('an access token lasts 30 minutes, and neither kind of token stands in for the other', async () => {
  const user = await registerUser(server.url);
  expect(await meStatus(user.refreshToken)).toBe(401);
  expect(await refreshStatus({ refreshToken: user.token })).toBe(401);
  skipTime(29 * MINUTE_MS);
  expect(await meStatus(user.token)).toBe(200);
  skipTime(MINUTE_MS);
  expect(await meStatus(user.token)).toBe(401);
  expect(await meStatus((await refresh(user)).accessToken)).toBe(200);
});

test('a refresh whose reply was lost can be repeated, even days later', async () => {
  const user = await registerUser(server.url);
  await refresh(user);
  skipTime(3 * DAY_MS);
  const next = await refresh(await refresh(user));
  expect(await meStatus(next.accessToken)).toBe(200);
});

test.each([0, 1])('two tabs refresh at once, and the cookie of tab %i carries on', async (kept) => {
  const user = await registerUser(server.url);
  const tabs = await Promise.all([refresh(user), refresh(user)]);
  for (const tab of tabs) expect(await meStatus(tab.accessToken)).toBe(200);
  skipTime(30 * MINUTE_MS);
  expect(await refreshStatus(tabs[kept])).toBe(200);
});

test('a slow request with the token before last does not end the session', async () => {
  const user = await registerUser(server.url);
  await refresh(await refresh(user));
  const late = await refresh(user);
  skipTime(30 * MINUTE_MS);
  expect(await refreshStatus(late)).toBe(200);
});

test('a token that comes back after its successor was used ends that session, and no other', async () => {
  const user = await registerUser(server.url);
  const elsewhere = await visitor().post('/auth/login', { email: user.email, password: PASSWORD });
  const latest = await refresh(await refresh(user));
  const heard = [];
  server.services.events.on('event', (event) => heard.push(event));
  skipTime(2 * MINUTE_MS);

  expect(await refreshStatus(user)).toBe(401);
  expect([await meStatus(latest.accessToken), await refreshStatus(latest)]).toEqual([401, 401]);
  expect(await refreshStatus(elsewhere)).toBe(200);
  await expect.poll(() => heard).toContainEqual({ type: 'accessChanged', userIds: [user.userId] });
});

test('two holders of one token cannot both carry on', async () => {
  const user = await registerUser(server.url);
  const [copy, own] = [await refresh(user), await refresh(user)];
  const copyNext = await refresh(copy);
  skipTime(30 * MINUTE_MS);
  expect([await refreshStatus(own), await refreshStatus(copyNext)]).toEqual([401, 401]);
});

test('a session ends after 30 idle days, and after 180 days in any case', async () => {
  const idle = await registerUser(server.url);
  let busy = await registerUser(server.url);
  for (let step = 0; step < 6; step++) {
    skipTime(29 * DAY_MS);
    busy = await refresh(busy);
    if (step === 1) expect(await refreshStatus(idle)).toBe(401);
  }
  skipTime(7 * DAY_MS);
  expect(await refreshStatus(busy)).toBe(401);
});

test('signing out ends every token of the session, and can be repeated', async () => {
  const user = await registerUser(server.url);
  const next = await refresh(user);
  for (let times = 0; times < 2; times++) await visitor().post('/auth/logout', { refreshToken: next.refreshToken });
  expect([await meStatus(user.token), await meStatus(next.accessToken), await refreshStatus(user)]).toEqual([
    401, 401, 401,
  ]);
});

test("a browser's refresh token travels only in an HttpOnly cookie", async () => {
  const { email } = await registerUser(server.url);
  const send = (path, body, from?) =>
    visitor().send('POST', path, { body, headers: from && { cookie: from.headers.get('set-cookie').split(';')[0] } });
  const credentials = { email, password: PASSWORD, useCookie: true };

  const signedIn = await send('/auth/login', credentials);
  expect(signedIn.headers.get('set-cookie')).toMatch(/Path=\/api\/auth; HttpOnly; SameSite=Strict/);
  const refreshed = await send('/auth/refresh', { useCookie: true }, signedIn);
  expect([signedIn.body.refreshToken, Object.keys(refreshed.body)]).toEqual([undefined, ['accessToken']]);
  expect((await send('/auth/refresh', {}, refreshed)).status).toBe(401);

  const again = await send('/auth/login', credentials, refreshed);
  expect(await meStatus(refreshed.body.accessToken)).toBe(401);
  const signedOut = await send('/auth/logout', { useCookie: true }, again);
  expect(signedOut.headers.get('set-cookie')).toMatch(/^ffm_refresh=;/);
  expect(await meStatus(again.body.accessToken)).toBe(401);
});

test('a sign-out token opens nothing, and ends its own session however often that was refreshed', async () => {
  const other = await registerUser(server.url);
  const { signOutToken, ...first } = await visitor().post('/auth/login', { email: other.email, password: PASSWORD });
  expect([await meStatus(signOutToken), await refreshStatus({ refreshToken: signOutToken })]).toEqual([401, 401]);
  const latest = await refresh(await refresh(first));
  for (let count = 0; count < 2; count++) await visitor().post('/auth/logout', { signOutToken });
  expect([await meStatus(latest.accessToken), await refreshStatus(latest)]).toEqual([401, 401]);
  expect(await meStatus(other.token)).toBe(200);
});

test.each(['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data; boundary=x'])(
  "a body of %s, which another site's page could send, is refused",
  async (type) => {
    const { token, refreshToken } = await registerUser(server.url);
    const request = { method: 'POST', headers: { 'content-type': type }, body: JSON.stringify({ refreshToken }) };
    const { status, headers } = await fetch(`${server.url}/api/auth/logout`, request);
    expect([status, headers.has('access-control-allow-origin'), await meStatus(token)]).toEqual([400, false, 200]);
  },
);

test("a password's length is counted in characters", async () => {
  const fields = { email: 'emoji@example.com', displayName: 'Owner', password: '🍔🌭🍟🥤' };
  const { body } = await visitor().send('POST', '/auth/register', { body: fields });
  expect(body.fields).toEqual([{ path: 'password', code: 'password_too_short' }]);
});

test('expired tokens, dead sessions and old attempts are cleaned away, and live sessions stay', async () => {
  const { db, run } = server.services;
  await visitor().send('POST', '/auth/login', { body: { email: 'nobody@example.com', password: 'guess' } });
  skipTime(400 * DAY_MS);
  const live = await registerUser(server.url);
  skipTime(DAY_MS);
  await run(dropExpiredSecrets, {});
  expect(await db.selectFrom('sessions').select('user_id').execute()).toEqual([{ user_id: live.userId }]);
  expect(await db.selectFrom('session_tokens').select('kind').orderBy('kind').execute()).toEqual([
    { kind: 'refresh' },
    { kind: 'signOut' },
  ]);
  expect(await db.selectFrom('auth_attempts').selectAll().execute()).toEqual([]);
  expect(await refreshStatus(live)).toBe(200);
});
