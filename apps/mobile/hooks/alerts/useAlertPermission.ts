import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  openSystemSettings,
  readPermission,
  requestPermission,
  type AlertPermission,
} from '@/services/push/systemAlerts';
import { useAlerts } from '@/stores/alerts';

/** Puts the system's question, unless it has been answered. Call it when the user has just asked for an alert. */
export async function askForAlerts(): Promise<void> {
  if (useAlerts.getState().askedPermission || (await readPermission()) !== 'askable') return;
  await requestPermission();
  useAlerts.setState({ askedPermission: true });
}

export function useAlertPermission(): { permission?: AlertPermission; openSettings: (() => Promise<void>) | null } {
  const [permission, setPermission] = useState<AlertPermission>();
  const asked = useAlerts((state) => state.askedPermission);

  useEffect(() => {
    // Android may go on offering a question that it no longer shows, so one refusal leads to the settings.
    const read = (): void =>
      void readPermission().then((found) => setPermission(asked && found === 'askable' ? 'denied' : found));
    read();
    const appState = AppState.addEventListener('change', read);
    return () => appState.remove();
  }, [asked]);

  return { permission, openSettings: openSystemSettings };
}
