export function freshPhone() {
  return {
    permission: { granted: true, canAskAgain: true },
    pushToken: null as string | null,
    /** The system's notifications, by identifier. */
    tray: new Map<string, any>(),
    iconCount: 0,
    channels: new Set<string>(),
    /** The tap that starts the app. */
    launchResponse: null as object | null,
    scheduledTasks: new Set<string>(),
  };
}

/** What the phone's system holds for the app. */
export const phone = freshPhone();

const definedTasks = new Map<string, () => Promise<unknown>>();

export const runBackgroundTasks = () => Promise.all([...phone.scheduledTasks].map((name) => definedTasks.get(name)!()));

export const taskManager = { defineTask: (name: string, task: () => Promise<unknown>) => definedTasks.set(name, task) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async (name: string) => phone.scheduledTasks.add(name),
  unregisterTaskAsync: async (name: string) => phone.scheduledTasks.delete(name),
};

export const notifications = {
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id: string) => phone.channels.add(id),
  getPermissionsAsync: async () => phone.permission,
  requestPermissionsAsync: jest.fn(async () => phone.permission),
  getDevicePushTokenAsync: async () =>
    phone.pushToken ? { data: phone.pushToken } : Promise.reject(new Error('No credentials')),
  unregisterForNotificationsAsync: async () => (phone.pushToken = null),
  scheduleNotificationAsync: async (request: any) => phone.tray.set(request.identifier, request),
  setBadgeCountAsync: async (count: number) => (phone.iconCount = count),
  dismissAllNotificationsAsync: async () => phone.tray.clear(),
  getLastNotificationResponse: () => phone.launchResponse,
  clearLastNotificationResponse: () => (phone.launchResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
};
