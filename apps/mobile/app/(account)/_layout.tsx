import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function AccountLayout(): ReactElement {
  // The first screen is where the root layout's guard lands.
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="networks/index" />
    </Stack>
  );
}
