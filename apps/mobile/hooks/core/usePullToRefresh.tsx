import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/styles/theme';

/** The control spins for a pull only, not for the refresh that runs every 30 s. */
export function usePullToRefresh(refresh: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const { primary } = usePalette();
  const [pulled, setPulled] = useState(false);
  const onRefresh = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return <RefreshControl refreshing={pulled} onRefresh={onRefresh} tintColor={primary} colors={[primary]} />;
}
