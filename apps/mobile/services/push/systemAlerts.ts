import { alertTypeSchema, type AlertType } from '@ffm/models';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales';
import type { AlertTap } from '@/stores/alerts';
import { useSession } from '@/stores/session';

const PUSH_TOKEN_TIMEOUT_MS = 3000;

export type AlertPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface SystemAlert {
  /** Posting under the same identifier replaces the notification. */
  identifier: string;
  type: AlertType;
  title: string;
  body: string;
  /** Left out for a group, which opens the inbox. */
  alertId?: string;
  isUpdate: boolean;
}

// Asked only while the app is in front, where the banner stands in for a relay's push.
Notifications.setNotificationHandler({
  async handleNotification({ request: { trigger } }) {
    const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push';
    const show = !isPush || useSession.getState().status !== 'signedIn';
    return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false };
  },
});

/** One for each type, so that Android's settings can silence each. */
export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const type of alertTypeSchema.options) {
    await Notifications.setNotificationChannelAsync(type, {
      name: i18n.t(`alerts.types.${type}.label`),
      importance: Notifications.AndroidImportance[type === 'import_finished' ? 'DEFAULT' : 'HIGH'],
    });
  }
}

export async function readPermission(): Promise<AlertPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export async function requestPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

/** Null where the app cannot open them. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();

/** Only a build that holds its operator's push credentials has one. */
export function readPushToken(): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), PUSH_TOKEN_TIMEOUT_MS);
    Notifications.getDevicePushTokenAsync()
      .then(
        ({ data }) => resolve(data as string),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer));
  });
}

export function releasePushToken(): Promise<void> {
  return Notifications.unregisterForNotificationsAsync();
}

export async function postSystemAlert({
  identifier,
  type,
  title,
  body,
  alertId,
  isUpdate,
}: SystemAlert): Promise<void> {
  if ((await readPermission()) !== 'granted') return;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: !isUpdate, data: alertId ? { alertId } : {} },
    trigger: Platform.OS === 'android' ? { channelId: type } : null,
  });
}

/** Nothing unread also empties the tray, so that reading on one device clears the others. */
export async function setIconCount(unread: number): Promise<void> {
  await Notifications.setBadgeCountAsync(unread);
  if (unread === 0) await Notifications.dismissAllNotificationsAsync();
}

/** Also reports the tap that started the app. Returns the function that stops listening. */
export function onSystemAlertTap(handle: (tap: AlertTap) => void): () => void {
  const report = ({ notification }: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    const alertId = notification.request.content.data?.alertId;
    handle(typeof alertId === 'string' ? { alertId } : {});
  };
  const launch = Notifications.getLastNotificationResponse();
  if (launch) report(launch);
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
