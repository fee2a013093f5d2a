import type { InboxAlert } from '@ffm/models';
import { create } from 'zustand';

/** What a tap asks for: one alert, with the copy at hand if there is one, or the inbox for a group. */
export type AlertTap = { alertId: string; known?: InboxAlert } | { alertId?: undefined };

interface Alerts {
  /** The burst on show, oldest first. */
  banner: InboxAlert[];
  /** Waits here until the user is signed in and the screens are up. */
  tap: AlertTap | null;
  /** The system's question was put since the app started. */
  askedPermission: boolean;
}

export const useAlerts = create<Alerts>(() => ({ banner: [], tap: null, askedPermission: false }));

export function addToBanner(alerts: InboxAlert[]): void {
  useAlerts.setState(({ banner }) => ({ banner: [...banner, ...alerts] }));
}

export function hideBanner(): void {
  useAlerts.setState({ banner: [] });
}

export function tapAlert(tap: AlertTap): void {
  useAlerts.setState({ tap, banner: [] });
}
