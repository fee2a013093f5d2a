import AsyncStorage from '@react-native-async-storage/async-storage';
import { closeOfflineCache } from '@/services/core/offlineCache';
import { queryClient } from '@/services/core/queryClient';
import { storeTokens } from '@/services/core/tokens';
import { tokenVault } from '@/services/core/tokenVault';
import { endBursts } from '@/services/push/showAlerts';
import { useAlerts } from '@/stores/alerts';
import { useConnection } from '@/stores/connection';
import { useFilters } from '@/stores/filter';
import { useOverlays } from '@/stores/overlays';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

/** Loses what closing the app loses, and keeps what the device has stored. */
export async function forgetMemory() {
  closeOfflineCache();
  endBursts();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of [useAlerts, useConnection, useFilters, useOverlays, usePreferences, useSession] as any[]) {
    store.setState(store.getInitialState(), true);
  }
  queryClient.clear();
  queryClient.getMutationCache().clear();
  await storeTokens({ refreshToken: await tokenVault.read() });
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(stored as [string, string][]);
}
