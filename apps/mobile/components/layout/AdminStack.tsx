import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Allowed } from './Allowed';

/** The layout of a folder whose screens are all for administrators. */
export function AdminStack(): ReactElement {
  return (
    <Allowed to="administer">
      <Stack screenOptions={{ headerShown: false }} />
    </Allowed>
  );
}
