import { authEndpoints, companyEndpoints, meEndpoints } from '@ffm/models';
import { useConnection } from '@/stores/connection';
import { changeFilter, useFilters } from '@/stores/filter';
import { useSession } from '@/stores/session';
import { signIn } from '@/test/app';
import { backend, refuse } from '@/test/backend';
import { issueTokens, revokeSession } from '@/test/fakes/session';
import { call } from './client';
import { serverAddressSchema } from './serverAddress';
import { signOut } from './session';
import { tokenVault } from './tokenVault';

beforeEach(() => signIn());

test('a call carries the token and the network', async () => {
  await call(companyEndpoints.list);
  expect(backend.requests(companyEndpoints.list)[0].headers).toMatchObject({
    Authorization: `Bearer ${backend.accessToken}`,
    'X-Network-Id': 'network',
  });
});

test('parallel 401s share one refresh, whose token is stored', async () => {
  const before = await tokenVault.read();
  backend.accessToken = 'rotated';
  await Promise.all([call(companyEndpoints.list), call(meEndpoints.get), call(companyEndpoints.list)]);
  expect(backend.requests(authEndpoints.refresh).map(({ body }) => body.refreshToken)).toEqual([before]);
  expect(await tokenVault.read()).toBe(backend.accessToken.replace('access', 'refresh'));
});

test('an expired session signs out, clears the stored token and keeps the filters', async () => {
  changeFilter('owner:network', { companyIds: ['a'] });
  revokeSession();
  await expect(call(companyEndpoints.list)).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toMatchObject({ status: 'signedOut', expired: true, me: null });
  expect(await tokenVault.read()).toBeUndefined();
  expect(useFilters.getState().byOwner['owner:network'].companyIds).toEqual(['a']);
});

test('neither a network failure nor a failing refresh signs out', async () => {
  backend.offline = true;
  await expect(call(companyEndpoints.list)).rejects.toMatchObject({ code: 'unreachable' });
  expect(useConnection.getState().online).toBe(false);

  backend.offline = false;
  backend.accessToken = 'rotated';
  backend.on(authEndpoints.refresh, () => refuse('database_unavailable'));
  await expect(call(companyEndpoints.list)).rejects.toMatchObject({ status: 503 });
  expect(useConnection.getState().online).toBe(true);
  expect(useSession.getState().status).toBe('signedIn');
});

test('a refresh that answers after signing out does not bring the session back', async () => {
  backend.accessToken = 'rotated';
  backend.on(authEndpoints.refresh, async () => {
    await signOut();
    return issueTokens();
  });
  await expect(call(companyEndpoints.list)).rejects.toMatchObject({ status: 401 });
  expect(await tokenVault.read()).toBeUndefined();
});

test.each([
  [' sales.example.com ', 'https://sales.example.com'],
  ['https://sales.example.com:8443/api/', 'https://sales.example.com:8443'],
  ['http://192.0.2.1:3000', 'http://192.0.2.1:3000'],
  ['ftp://sales.example.com', undefined],
  ['https://user@sales.example.com', undefined],
])('the server address %j is read as %j', (typed, address) => {
  expect(serverAddressSchema.safeParse(typed).data).toBe(address);
});

test('a release build takes only HTTPS', () => {
  const development = jest.replaceProperty(globalThis as any, '__DEV__', false);
  expect(serverAddressSchema.safeParse('http://sales.example.com').error?.issues[0].message).toBe('server_not_https');
  expect(serverAddressSchema.safeParse('sales.example.com').success).toBe(true);
  development.restore();
});
