import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { CACHE_KEY, MAX_ANSWERS, MAX_CHARACTERS } from '@/services/core/offlineCache';
import { queryClient, refreshTopics } from '@/services/core/queryClient';
import { signOut } from '@/services/core/session';
import { launchApp, openApp, passTime } from './app';
import { backend } from './backend';
import { revokeSession } from './fakes/session';
import { world } from './fakes/world';

const total = () => screen.getByTestId('dashboard-total');

async function savedCache() {
  await passTime(2500);
  return (await AsyncStorage.getItem(CACHE_KEY)) ?? '';
}

async function choosePeriod(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await passTime();
}

beforeEach(async () => {
  await openApp();
  await choosePeriod('Yesterday');
  await choosePeriod('Today');
  expect(await savedCache()).toContain('Company A');
});

test('acceptance check 11: a cold start offline shows the saved figures under the banner, with Imports disabled', async () => {
  backend.offline = true;
  await launchApp();
  expect(total()).toHaveTextContent('R$ 200.00');
  expect(screen.getByText(/^Offline — data as of \d\d:\d\d$/)).toBeOnTheScreen();

  await choosePeriod('Yesterday');
  expect(total()).toHaveTextContent('R$ 30.00');
  await choosePeriod('7 days');
  expect(screen.queryByTestId('dashboard-total', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText(/was not saved on this device/)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('More'));
  expect(await screen.findByRole('button', { name: /Imports/ })).toBeDisabled();
});

test('the figures outlast failed refreshes and further offline starts, and the app recovers by itself', async () => {
  backend.offline = true;
  await passTime(60_000);
  await launchApp();
  await savedCache();
  await launchApp();
  expect(total()).toHaveTextContent('R$ 200.00');

  world.sales[0].total = '101.00';
  backend.offline = false;
  await passTime(4000);
  expect(screen.queryByText(/^Offline/)).toBeNull();
  expect(total()).toHaveTextContent('R$ 201.00');
});

test('on a later day the banner gives the date of the figures', async () => {
  backend.offline = true;
  jest.setSystemTime(Date.now() + 86_400_000);
  await launchApp();
  expect(screen.getByText(/^Offline — data as of \d+ \w{3} \d\d:\d\d$/)).toBeOnTheScreen();
  expect(total()).toHaveTextContent('R$ 200.00');
});

test.each([
  ['signing out', signOut],
  ['a revoked session', revokeSession],
  ['leaving the network', () => void (world.networks = [])],
  ['a narrower scope', () => void (world.companies = world.companies.filter(({ id }) => id === 'b'))],
])('%s wipes what can no longer be seen', async (_, loseAccess) => {
  await act(async () => {
    await loseAccess();
    await refreshTopics(['members']);
  });
  expect(await savedCache()).not.toMatch(/Company [AC]/);
});

test('the cache keeps the newest answers that fit', async () => {
  for (let index = 0; index < 2 * MAX_ANSWERS; index++) {
    jest.advanceTimersByTime(1);
    queryClient.setQueryData([world.user.id, 'network', [], 'filler', index], `answer-${index}-`.padEnd(20_000));
  }
  const saved = await savedCache();
  expect(saved.length).toBeLessThan(MAX_CHARACTERS + 1000);
  expect(saved).toContain(`answer-${2 * MAX_ANSWERS - 1}-`);
  expect(saved).not.toContain('answer-0-');
  expect(saved).toContain('Company C Ltda');
  expect(queryClient.getQueryCache().getAll().length).toBeLessThan(MAX_ANSWERS + 10);
});

test('a damaged cache is discarded', async () => {
  await AsyncStorage.setItem(CACHE_KEY, '{"clientState":');
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')].map((spy) => spy.mockImplementation());
  await launchApp();
  for (const spy of complaints) spy.mockRestore();
  expect(total()).toHaveTextContent('R$ 200.00');
});
