import { authEndpoints, meEndpoints } from '@ffm/models';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import { AppState } from 'react-native';
import { tokenVault } from '@/services/core/tokenVault';
import { useSession } from '@/stores/session';
import { fill, press } from './actions';
import { launchApp, openApp, passTime, signIn } from './app';
import { backend } from './backend';
import { revokeSession } from './fakes/session';
import { PASSWORD, world } from './fakes/world';

const sensor = jest.mocked(LocalAuthentication);
const recognises = () => sensor.authenticateAsync.mockResolvedValue({ success: true });
const fails = (error) => sensor.authenticateAsync.mockResolvedValue({ success: false, error });
const isOpen = () => screen.queryByText('Test Network') !== null;
const asksForPassword = () => screen.queryByLabelText('Password') !== null;

async function launchLocked() {
  await signIn();
  useSession.setState({ biometricLock: true });
  await launchApp();
}

async function signInByPassword() {
  await fill({ Email: world.user.email, Password: PASSWORD });
  await press('Sign in');
}

beforeEach(() => {
  sensor.hasHardwareAsync.mockResolvedValue(true);
  sensor.isEnrolledAsync.mockResolvedValue(true);
  sensor.authenticateAsync.mockReset();
  backend.on(meEndpoints.update, ({ body }) => Object.assign(world.user, body));
});

test('acceptance check 9: three failed biometric checks show the password form', async () => {
  fails('authentication_failed');
  await launchLocked();
  expect(screen.getByText('Not recognised. 2 tries left.')).toBeOnTheScreen();
  await press('Unlock with biometrics');
  expect([asksForPassword(), isOpen()]).toEqual([false, false]);

  await press('Unlock with biometrics');
  expect([asksForPassword(), isOpen()]).toEqual([true, false]);
  expect(sensor.authenticateAsync).toHaveBeenCalledTimes(3);
  expect(backend.requests(authEndpoints.refresh)).toEqual([]);
});

test('after the third failure a relaunch gives no more tries, until the password restores them', async () => {
  fails('lockout');
  await launchLocked();
  const lockedToken = await tokenVault.read();
  recognises();
  await launchApp();
  expect([asksForPassword(), isOpen()]).toEqual([true, false]);

  backend.on(authEndpoints.logout, () => {});
  await signInByPassword();
  expect(isOpen()).toBe(true);
  expect(backend.requests(authEndpoints.logout)).toMatchObject([{ body: { refreshToken: lockedToken } }]);
  await launchApp();
  expect([isOpen(), sensor.authenticateAsync.mock.calls.length]).toEqual([true, 2]);
});

test('dismissing the prompt is no failure, and the password is one tap away', async () => {
  fails('user_cancel');
  await launchLocked();
  for (let times = 0; times < 3; times++) await press('Unlock with biometrics');
  expect(asksForPassword()).toBe(false);
  await press('Use my password');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(world.user.email);
});

test('a link cannot open a screen behind the lock', async () => {
  fails('user_cancel');
  await launchLocked();
  const app = await launchApp('/settings');
  expect(app.getPathname()).toBe('/sign-in');
});

test('unlocking works offline', async () => {
  recognises();
  await launchLocked();
  backend.offline = true;
  await launchApp();
  expect(isOpen()).toBe(true);
});

test('a revoked session clears the stored credential', async () => {
  fails('user_cancel');
  await launchLocked();
  revokeSession();
  recognises();
  await press('Unlock with biometrics');
  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  expect([await tokenVault.read(), useSession.getState().biometricLock]).toEqual([undefined, false]);
});

test('it is offered after the first sign-in, and then locks the next launch', async () => {
  recognises();
  await launchApp();
  await signInByPassword();
  await press('Turn on');
  expect(world.user.biometricEnabled).toBe(true);
  fails('user_cancel');
  await launchApp();
  expect([screen.queryByText('Hello, Owner') !== null, isOpen()]).toEqual([true, false]);
});

test('a declined offer is not repeated, and Settings turns it on only after a passed check', async () => {
  await openApp();
  await press('Not now');
  await launchApp('/settings');
  expect(screen.queryByText('Sign in with biometrics?')).toBeNull();

  for (const passes of [false, true]) {
    sensor.authenticateAsync.mockResolvedValue(passes ? { success: true } : { success: false, error: 'user_cancel' });
    fireEvent(screen.getByLabelText('Biometric sign-in'), 'valueChange', true);
    await passTime();
    expect(useSession.getState().biometricLock).toBe(passes);
  }
});

test.each(['hasHardwareAsync', 'isEnrolledAsync'] as const)(
  'with %s false there is no offer and no toggle',
  async (lacks) => {
    sensor[lacks].mockResolvedValue(false);
    await openApp('/settings');
    expect(screen.getByText('Language')).toBeOnTheScreen();
    expect(screen.queryByText(/biometric/i)).toBeNull();
  },
);

test('five minutes in the background lock the app, and a short absence does not', async () => {
  const listeners = new Set<(state: any) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  async function leaveFor(minutes: number) {
    await act(async () => listeners.forEach((hear) => hear('background')));
    jest.setSystemTime(Date.now() + minutes * 60_000);
    await act(async () => listeners.forEach((hear) => hear('active')));
    await passTime();
  }
  recognises();
  await launchLocked();
  fails('user_cancel');
  await leaveFor(4);
  expect(isOpen()).toBe(true);
  await leaveFor(5);
  expect([screen.queryByText('Hello, Owner') !== null, isOpen()]).toEqual([true, false]);
});
