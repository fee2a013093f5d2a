import { authEndpoints } from '@ffm/models';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSignOuts } from '@/stores/signOuts';
import { backend, refuse } from '@/test/backend';
import { issueTokens } from '@/test/fakes/session';
import { world } from '@/test/fakes/world';
import { RETRY_EVERY_MS, watchOwedSignOuts } from './owedSignOuts';
import { setServerAddress } from './serverAddress';
import { beginSession, signOut } from './session';
import { tokenVault } from './tokenVault';
import { transport } from './transport';

const begin = (signOutToken: string) => beginSession({ ...issueTokens(), user: world.user, signOutToken });
const told = () => backend.requests(authEndpoints.logout).flatMap(({ body }) => body.signOutToken ?? []);
const wait = () => jest.advanceTimersByTimeAsync(RETRY_EVERY_MS);
let stop: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  useSignOuts.setState({ current: null, owed: [] });
  setServerAddress('https://first.example.com');
  backend.on(authEndpoints.logout, () => undefined);
  stop = watchOwedSignOuts();
  await begin('first');
  backend.offline = true;
  await signOut();
  await wait();
  backend.offline = false;
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('signing out offline keeps no credential, and ends the session once, also after a relaunch', async () => {
  expect(await tokenVault.read()).toBeUndefined();
  const saved = await AsyncStorage.getItem('ffm.signOuts');
  useSignOuts.setState({ owed: [] });
  await AsyncStorage.setItem('ffm.signOuts', saved!);
  await useSignOuts.persist.rehydrate();
  await wait();
  await wait();
  expect(told()).toEqual(['first']);
});

test.each([
  ['a failing server', () => refuse('database_unavailable')],
  ["a Wi-Fi's own page", () => '<html>' as never],
])('after %s it is tried again', async (_, answer) => {
  backend.on(authEndpoints.logout, answer);
  await wait();
  backend.on(authEndpoints.logout, () => undefined);
  await wait();
  await wait();
  expect(told()).toEqual(['first', 'first']);
});

test('the token goes only to the server that issued it, and the next session stays', async () => {
  const post = jest.spyOn(transport, 'post');
  setServerAddress('https://second.example.com');
  await begin('second');
  await wait();
  expect(post.mock.calls).toEqual([
    ['/auth/logout', { signOutToken: 'first' }, { baseURL: 'https://first.example.com/api' }],
  ]);
  post.mockRestore();
});
