import { topicSchema, type InboxAlert, type LiveMessage } from '@ffm/models';
import { Platform } from 'react-native';
import { refreshTopics } from '@/services/core/queryClient';
import { catchUp } from './catchUp';
import { isInFront, showAlerts } from './showAlerts';
import { readRecord, rewindRecord } from './shownRecord';
import { TopicRefresher } from './topicRefresher';

/** A hidden tab waits this long, so that a visible one shows the alert instead. */
const HIDDEN_TAB_DELAY_MS = 500;

/** Acts on a gateway's messages for one signed-in user. */
export class Arrivals {
  private readonly refresher = new TopicRefresher();
  /** By id. They gather here while the ones before them are being shown. */
  private readonly waiting = new Map<string, InboxAlert>();
  private isShowing = false;
  /** The alerts up to here were raised while the socket was away. */
  private missedUpTo = 0;

  constructor(private readonly userId: string) {}

  hear(message: LiveMessage): void {
    switch (message.type) {
      case 'ready':
        this.missedUpTo = Number(message.cursor);
        rewindRecord(this.missedUpTo).catch(() => undefined);
        return this.refresher.add(topicSchema.options);
      case 'changed':
        // Screens refetch by themselves when the app returns to the front. Until then only the icon's count matters.
        if (isInFront()) this.refresher.add(message.topics);
        else if (message.topics.includes('notifications')) void refreshTopics(['notifications']);
        return;
      case 'notification':
        this.waiting.set(message.notification.id, message.notification);
        if (!this.isShowing) void this.showWaiting();
    }
  }

  stop(): void {
    this.refresher.stop();
  }

  private async showWaiting(): Promise<void> {
    this.isShowing = true;
    if (Platform.OS === 'web' && !isInFront()) await new Promise((resolve) => setTimeout(resolve, HIDDEN_TAB_DELAY_MS));
    while (this.waiting.size > 0) {
      const alerts = [...this.waiting.values()];
      this.waiting.clear();
      // What fails to show is still in the inbox.
      await this.show(alerts).catch(() => undefined);
      this.hear({ type: 'changed', topics: ['notifications'], companyIds: [] });
    }
    this.isShowing = false;
  }

  private async show(alerts: InboxAlert[]): Promise<void> {
    const cursors = alerts.map(({ cursor }) => Number(cursor));
    const relayed = (await readRecord())?.relayed;
    // A relay's push is hidden only while the app is in front. For any other time, the server knows what it sent.
    const mayHaveBeenPushed = relayed && (!isInFront() || Math.min(...cursors) <= this.missedUpTo);
    if (!mayHaveBeenPushed) await showAlerts(this.userId, alerts, Math.max(...cursors));
    // This also calls off the pushes that are still waiting.
    if (relayed) await catchUp();
  }
}
