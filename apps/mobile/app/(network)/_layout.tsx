import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useFilterPruning } from '@/hooks/core/useFilter';
import { activeNetworkOf, useSession } from '@/stores/session';

export const unstable_settings = { anchor: '(tabs)' };

export default function NetworkLayout(): ReactElement | null {
  const owner = useSession((session) => activeNetworkOf(session) && `${session.me?.user.id}:${session.networkId}`);
  // The key starts every screen afresh, so that nothing of one network shows under another.
  return owner ? <NetworkScreens key={owner} /> : null;
}

function NetworkScreens(): ReactElement {
  useFilterPruning();
  return <Stack screenOptions={{ headerShown: false }} />;
}
