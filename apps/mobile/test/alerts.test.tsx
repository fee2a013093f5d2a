import { dashboardEndpoints, deviceEndpoints, notificationEndpoints } from '@ffm/models';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { signOut } from '@/services/core/session';
import { createScriptedGateway } from '@/services/push/scriptedGateway';
import { useFilters } from '@/stores/filter';
import { useSession } from '@/stores/session';
import { launchApp, openApp, passTime } from './app';
import { backend } from './backend';
import { FakeSocket, inbox, raiseAlert } from './fakes/alerts';
import { notifications, phone, runBackgroundTasks } from './fakes/phone';
import { world } from './fakes/world';
import { forgetMemory } from './memory';

const socket = () => FakeSocket.all.at(-1)!;
const trayTitles = () => [...phone.tray.values()].map(({ content }) => content.title);
const tapOf = (alertId: string) => ({ notification: { request: { content: { data: { alertId } } } } });

async function happen(event: () => unknown, ms?: number) {
  await act(async () => void event());
  await passTime(ms);
}

async function openLive(path = '/more') {
  await openApp(path);
  await happen(() => socket().accept(), 1000);
}

async function closeApp() {
  await cleanupAsync();
  await forgetMemory();
  AppState.currentState = 'background';
}

beforeEach(() => void (AppState.currentState = 'active'));

test('in front, a burst shares one banner and is counted on the tab and the icon', async () => {
  await openLive();
  await happen(() => socket().deliver(raiseAlert()));
  expect(screen.getByText('Delivery order cancelled')).toBeOnTheScreen();
  await happen(() => [raiseAlert(), raiseAlert()].forEach((alert) => socket().deliver(alert)), 1000);
  expect(screen.getByText('3 delivery orders cancelled')).toBeOnTheScreen();
  expect(screen.getByLabelText('Alerts, 3 unread')).toBeOnTheScreen();
  expect([phone.iconCount, trayTitles()]).toEqual([3, []]);
});

test('a stream of changes causes a few refetches, the last of them after the stream', async () => {
  await openLive('/');
  const fetches = () => backend.requests(dashboardEndpoints.get).length;
  const change = () => socket().emit({ type: 'changed', topics: ['sales'], companyIds: ['a'] });
  const before = fetches();
  for (let event = 0; event < 100; event++) await happen(change, 10);
  const during = fetches();
  expect(during - before).toBeLessThanOrEqual(4);
  await passTime(5000);
  expect(fetches()).toBe(during + 1);
});

test("in the background, a burst updates one system notification on its type's channel", async () => {
  await openLive();
  AppState.currentState = 'background';
  for (let order = 0; order < 3; order++) await happen(() => socket().deliver(raiseAlert()));
  expect(trayTitles()).toEqual(['3 delivery orders cancelled']);
  const isAndroid = Platform.OS === 'android';
  expect(phone.tray.get('alert-1').trigger).toEqual(isAndroid ? { channelId: 'delivery_cancelled' } : null);
  expect(phone.channels.size).toBe(isAndroid ? 5 : 0);
});

test('the background task catches up with the inbox token alone, and nothing shows twice', async () => {
  await openLive();
  await happen(() => socket().deliver(raiseAlert()));
  await closeApp();
  const missed = raiseAlert({ type: 'invoice_received', title: 'New invoice received' });

  expect(await runBackgroundTasks()).toEqual(['success']);
  expect([trayTitles(), phone.iconCount]).toEqual([['New invoice received'], 2]);
  expect(backend.requests(notificationEndpoints.catchUp)[0]?.headers.Authorization).toBe('Bearer inbox-token');
  phone.tray.clear();
  await runBackgroundTasks();

  AppState.currentState = 'active';
  await launchApp('/more');
  await happen(() => [socket().accept(), socket().deliver(missed)]);
  expect([socket().auth.after, trayTitles()]).toEqual(['2', []]);
  expect(screen.queryByTestId('alert-banner')).toBeNull();
});

test('an alert that the relay pushed is not posted again', async () => {
  phone.pushToken = 'push-token';
  backend.on(notificationEndpoints.catchUp, () => ({ items: [], cursor: '1', unread: 1 }));
  await openLive();
  expect(backend.requests(deviceEndpoints.register)[0]?.body).toEqual({ token: 'push-token', platform: Platform.OS });
  AppState.currentState = 'background';
  await happen(() => socket().deliver(raiseAlert()));
  expect([trayTitles(), phone.iconCount]).toEqual([[], 1]);
});

test('with permission denied the inbox still fills, and a hint opens the settings', async () => {
  phone.permission = { granted: false, canAskAgain: true };
  await openLive('/alerts');
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await happen(() => fireEvent.press(screen.getByLabelText('Turn on notifications')));
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  AppState.currentState = 'background';
  await happen(() => socket().deliver(raiseAlert()), 1000);
  expect(screen.getByText('Company A · iFood, order 1')).toBeOnTheScreen();
  expect(trayTitles()).toEqual([]);
  await happen(() => fireEvent.press(screen.getByLabelText('Open settings')));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a tap that starts the app opens the alert's subject in its own network", async () => {
  world.networks.push({ ...world.networks[0]!, id: 'other', name: 'Other Network' });
  await openApp('/');
  await closeApp();
  phone.launchResponse = tapOf(raiseAlert({ networkId: 'other' }).id);
  const app = await launchApp();
  await passTime(500);

  expect([app.getPathname(), useSession.getState().networkId]).toEqual(['/delivery', 'other']);
  expect(useFilters.getState().byOwner['owner:other']).toEqual({
    companyIds: ['a'],
    period: { preset: 'custom', from: '2026-12-05', to: '2026-12-05' },
  });
  expect(inbox[0]?.readAt).not.toBeNull();
});

test('a tap on an alert whose import was undone says so', async () => {
  phone.launchResponse = tapOf(raiseAlert({ undone: true }).id);
  const app = await openApp('/');
  expect(await screen.findByText('The import behind this alert was undone')).toBeOnTheScreen();
  await passTime(500);
  expect(app.getPathname()).toBe('/alerts');
});

test('the socket resumes from its cursor, with a fresh token after a refusal, and after silence', async () => {
  await openLive();
  const first = socket();
  await happen(() => first.deliver(raiseAlert()));
  await happen(() => first.onclose?.({ code: 4401 }), 1000);
  await happen(() => socket().accept());
  expect(socket().auth).toEqual({ type: 'auth', accessToken: backend.accessToken, networkId: 'network', after: '1' });
  expect(socket().auth.accessToken).not.toBe(first.auth.accessToken);

  await passTime(40_000);
  expect(FakeSocket.all).toHaveLength(3);
});

test('signing out stops the background task and clears the icon', async () => {
  await openLive();
  await happen(() => socket().deliver(raiseAlert()), 1000);
  expect([phone.scheduledTasks.size, phone.iconCount]).toEqual([1, 1]);
  await happen(signOut);
  expect([phone.scheduledTasks.size, phone.iconCount, socket().onmessage]).toEqual([0, 0, null]);
});

test('the scripted gateway writes to the inbox on a timer, until it is unregistered', async () => {
  jest.useFakeTimers();
  const gateway = createScriptedGateway({ steps: 5, everyMs: 1000, write: async () => [raiseAlert()] });
  const handler = jest.fn();
  gateway.onMessage(handler);
  gateway.register('token', 'ios');
  await jest.advanceTimersByTimeAsync(2000);
  await gateway.unregister();
  await jest.advanceTimersByTimeAsync(5000);
  expect(inbox).toHaveLength(2);
  expect(handler.mock.calls.map(([message]) => message.notification)).toEqual(inbox);
});
