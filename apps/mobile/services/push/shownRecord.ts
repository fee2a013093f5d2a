import type { InboxAlert } from '@ffm/models';
import AsyncStorage from '@react-native-async-storage/async-storage';

// How far this device has shown its user's alerts. It is read from storage every time, because the socket, the
// background task and a browser's other tabs all share it.

const KEY = 'ffm.shownAlerts';

export interface ShownRecord {
  userId: string;
  upTo: number;
  /** The operator's relay also pushes to this device. */
  relayed: boolean;
}

let lastChange: Promise<unknown> = Promise.resolve();

export async function readRecord(): Promise<ShownRecord | null> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as ShownRecord | null;
}

/** Applies one change at a time, and answers the record as it was before. */
function change(next: (record: ShownRecord | null) => ShownRecord | null): Promise<ShownRecord | null> {
  const changed = lastChange.then(async () => {
    const before = await readRecord();
    const after = next(before);
    await (after ? AsyncStorage.setItem(KEY, JSON.stringify(after)) : AsyncStorage.removeItem(KEY));
    return before;
  });
  lastChange = changed.catch(() => undefined);
  return changed;
}

/** A new user starts from their newest alert. Answers where this one stands. */
export async function openRecord(userId: string, newest: number, relayed: boolean): Promise<number> {
  const upToFrom = (record: ShownRecord | null): number =>
    record?.userId === userId ? Math.min(record.upTo, newest) : newest;
  return upToFrom(await change((record) => ({ userId, relayed, upTo: upToFrom(record) })));
}

export function closeRecord(): Promise<ShownRecord | null> {
  return change(() => null);
}

/** Steps back after the server was restored from a backup, whose inbox is shorter. */
export async function rewindRecord(newest: number): Promise<void> {
  await change((record) => record && { ...record, upTo: Math.min(record.upTo, newest) });
}

/** Records everything up to a cursor as shown, and answers those of `alerts` that nobody had claimed or read. */
export async function claimAlerts(userId: string, alerts: InboxAlert[], upTo: number): Promise<InboxAlert[]> {
  const before = await change((record) =>
    record?.userId === userId ? { ...record, upTo: Math.max(record.upTo, upTo) } : record,
  );
  if (before?.userId !== userId) return [];
  return alerts.filter(({ cursor, readAt }) => Number(cursor) > before.upTo && readAt === null);
}
