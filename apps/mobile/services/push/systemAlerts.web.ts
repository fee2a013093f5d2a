import type { AlertTap } from '@/stores/alerts';
import type { AlertPermission, SystemAlert } from './systemAlerts';

const permissions = { granted: 'granted', default: 'askable', denied: 'denied' } as const;
const posted = new Map<string, Notification>();
let handleTap: ((tap: AlertTap) => void) | undefined;

const nothing = async (): Promise<void> => undefined;

export { nothing as createChannels, nothing as releasePushToken };

export const openSystemSettings = null;

export async function readPushToken(): Promise<null> {
  return null;
}

export async function readPermission(): Promise<AlertPermission> {
  return 'Notification' in window ? permissions[Notification.permission] : 'unsupported';
}

export async function requestPermission(): Promise<void> {
  await Notification.requestPermission();
}

export async function postSystemAlert({ identifier, title, body, alertId, isUpdate }: SystemAlert): Promise<void> {
  if ((await readPermission()) !== 'granted') return;
  const notification = new Notification(title, { body, tag: identifier, silent: isUpdate });
  posted.set(identifier, notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    handleTap?.(alertId ? { alertId } : {});
  };
}

export async function setIconCount(unread: number): Promise<void> {
  if (unread === 0) {
    posted.forEach((notification) => notification.close());
    posted.clear();
  }
  if ('setAppBadge' in navigator) await navigator.setAppBadge(unread);
}

export function onSystemAlertTap(handle: (tap: AlertTap) => void): () => void {
  handleTap = handle;
  return () => (handleTap = undefined);
}
