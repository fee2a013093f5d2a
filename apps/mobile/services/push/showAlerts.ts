import { groupBy, type AlertType, type InboxAlert } from '@ffm/models';
import { AppState } from 'react-native';
import { addToBanner } from '@/stores/alerts';
import { useSession } from '@/stores/session';
import { burstTitle } from '@/utils/burstTitle';
import { claimAlerts } from './shownRecord';
import { postSystemAlert } from './systemAlerts';

/** An alert this soon after another of its type updates that notification instead of adding one. */
const BURST_MS = 60_000;

const bursts = new Map<AlertType, { identifier: string; count: number; lastAt: number }>();

export function endBursts(): void {
  bursts.clear();
}

export function isInFront(): boolean {
  return AppState.currentState === 'active' && useSession.getState().status === 'signedIn';
}

// No timer gathers a burst here, since Android stops an app's timers while it is in the background.
async function postBurst(alerts: [InboxAlert, ...InboxAlert[]]): Promise<void> {
  const newest = alerts.at(-1) ?? alerts[0];
  const last = bursts.get(newest.type);
  const ongoing = last && Date.now() - last.lastAt < BURST_MS ? last : undefined;
  const burst = { identifier: ongoing?.identifier ?? newest.id, count: (ongoing?.count ?? 0) + alerts.length };
  bursts.set(newest.type, { ...burst, lastAt: Date.now() });
  await postSystemAlert({
    identifier: burst.identifier,
    type: newest.type,
    title: burstTitle(newest, burst.count),
    body: newest.body,
    alertId: burst.count === 1 ? newest.id : undefined,
    isUpdate: ongoing !== undefined,
  });
}

/** Every way that an alert can arrive ends here: in the banner when the app is in front, or else with the system. */
export async function showAlerts(userId: string, alerts: InboxAlert[], upTo: number): Promise<void> {
  const fresh = (await claimAlerts(userId, alerts, upTo)).filter(({ undone }) => !undone);
  if (fresh.length === 0) return;
  if (isInFront()) return addToBanner(fresh);
  await Promise.allSettled([...groupBy(fresh, ({ type }) => type).values()].map(postBurst));
}
