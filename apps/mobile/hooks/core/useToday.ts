import type { LocalDate } from '@ffm/models';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDateAt } from '@/utils/format';
import { useUtcOffsets } from './useAccess';

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 15_000);
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** The date in the network's zone. It turns at midnight. */
export function useToday(): LocalDate {
  const offsets = useUtcOffsets();
  return useSyncExternalStore(watchClock, () => localDateAt(Date.now(), offsets));
}
