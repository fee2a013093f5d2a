import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnection } from '@/stores/connection';
import { useFilters } from '@/stores/filter';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { useSignOuts } from '@/stores/signOuts';
import { openOfflineCache } from './offlineCache';
import { queryClient } from './queryClient';
import { reloadMe } from './session';
import { send } from './transport';

const PROBE_EVERY_MS = 3000;

/** Loads what the device has saved. It needs no server, so the app also starts offline. */
export async function startApp(): Promise<void> {
  await Promise.all([usePreferences, useFilters, useSession, useSignOuts].map((store) => store.persist.rehydrate()));
  await openOfflineCache();
  const { me, biometricLock } = useSession.getState();
  const resumed = biometricLock ? 'locked' : 'signedIn';
  useSession.setState({ status: me ? resumed : 'signedOut' });
}

/** Keeps a signed-in app in step with the server. Returns the function that stops it. */
export function watchServer(): () => void {
  const checkAccess = (): void => void reloadMe().catch(() => undefined);
  checkAccess();

  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') checkAccess();
  });
  const probe = setInterval(() => {
    if (useConnection.getState().online || !focusManager.isFocused()) return;
    send({ url: '/health', timeout: PROBE_EVERY_MS * 3 }).catch(() => undefined);
  }, PROBE_EVERY_MS);
  const stopRecovering = useConnection.subscribe(({ online }) => {
    if (!online) return;
    checkAccess();
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  });

  return () => {
    appState.remove();
    clearInterval(probe);
    stopRecovering();
  };
}
