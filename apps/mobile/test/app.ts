import type { Network } from '@ffm/models';
import { act, cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { beginSession } from '@/services/core/session';
import { issueTokens } from './fakes/session';
import { world } from './fakes/world';
import { forgetMemory } from './memory';

/** Lets timers and answers run. The router's test renderer makes the timers fake. */
export async function passTime(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Starts the whole app at a path, from what the device has stored. */
export async function launchApp(path = '/') {
  await cleanupAsync();
  await forgetMemory();
  const now = Date.now();
  const app = renderRouter('./app', { initialUrl: path });
  // Rendering resets the fake clock, which a test may have moved.
  jest.setSystemTime(now);
  await passTime();
  await passTime();
  return app;
}

export async function signIn(grant: Partial<Network> = {}) {
  for (const network of world.networks) Object.assign(network, grant);
  await beginSession({ ...issueTokens(), user: world.user });
}

/** Starts the app signed in: as the administrator, or with a grant such as `{ role: 'manager' }`. */
export async function openApp(path = '/', grant: Partial<Network> = {}) {
  await signIn(grant);
  return launchApp(path);
}
