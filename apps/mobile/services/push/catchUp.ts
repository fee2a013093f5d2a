import * as BackgroundTask from 'expo-background-task';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { alertService } from '@/services/entities/alerts';
import { usePreferences } from '@/stores/preferences';
import { showAlerts } from './showAlerts';
import { readRecord } from './shownRecord';
import { setIconCount } from './systemAlerts';

const TASK = 'ffm.catchUp';
const TOKEN_KEY = 'ffm.inboxToken';
const SHORTEST_INTERVAL_MINUTES = 15;
// Readable while the phone is locked, which is when the task mostly runs.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Shows what this device has not shown, and the relay has not sent it. It needs no session, only the inbox token. */
export async function catchUp(): Promise<void> {
  const [record, token] = await Promise.all([readRecord(), SecureStore.getItemAsync(TOKEN_KEY, keychain)]);
  if (!record || !token) return;
  const { items, cursor, unread } = await alertService.catchUp({ body: { after: String(record.upTo) } }, { token });
  await showAlerts(record.userId, items, Number(cursor));
  await setIconCount(unread);
}

export async function enableCatchUp(inboxToken: string): Promise<void> {
  await SecureStore.setItemAsync(TOKEN_KEY, inboxToken, keychain);
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES });
}

export async function disableCatchUp(): Promise<void> {
  await SecureStore.deleteItemAsync(TOKEN_KEY, keychain);
  await BackgroundTask.unregisterTaskAsync(TASK);
}

TaskManager.defineTask(TASK, async () => {
  try {
    await usePreferences.persist.rehydrate();
    await catchUp();
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});
