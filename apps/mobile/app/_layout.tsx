import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { AlertHost } from '@/components/alerts/AlertHost';
import { ConfirmHost } from '@/components/dialogs/ConfirmHost';
import { ToastHost } from '@/components/dialogs/ToastHost';
import { AppProviders } from '@/context/AppProviders';
import { useBiometricGuard } from '@/hooks/auth/useBiometrics';
import { useStartup } from '@/hooks/core/useStartup';
import { activeNetworkOf, useSession } from '@/stores/session';

export default function AppRoot(): ReactElement | null {
  const ready = useStartup();
  const signedIn = useSession(({ status }) => status === 'signedIn');
  const hasNetwork = useSession((session) => activeNetworkOf(session) !== undefined);
  useBiometricGuard();
  if (!ready) return null;

  // A route that its guard closes gives way to the first open group. Routes outside the groups are always open.
  return (
    <AppProviders>
      <StatusBar />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn && hasNetwork}>
          <Stack.Screen name="(network)" />
        </Stack.Protected>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <AlertHost />
      <ConfirmHost />
      <ToastHost />
    </AppProviders>
  );
}
