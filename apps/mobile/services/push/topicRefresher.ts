import type { Topic } from '@ffm/models';
import { refreshTopics } from '@/services/core/queryClient';

/** With the server's own 200 ms, a sale under a stream of them still shows within a second. */
const REST_MS = 400;
/** One slow answer does not hold up the other screens for longer than this. */
const LONGEST_WAIT_MS = 5000;

/**
 * Refetches at once, and gathers what is reported meanwhile into one more round. A round ends before the next
 * starts, since a new one would cancel its requests and a stream of sales would then show nothing.
 */
export class TopicRefresher {
  private readonly stale = new Set<Topic>();
  private timer?: ReturnType<typeof setTimeout>;
  private isBusy = false;
  private round = 0;

  add(topics: readonly Topic[]): void {
    topics.forEach((topic) => this.stale.add(topic));
    if (!this.isBusy) this.refresh();
  }

  stop(): void {
    this.round++;
    clearTimeout(this.timer);
  }

  private refresh(): void {
    const round = ++this.round;
    const topics = [...this.stale];
    this.stale.clear();
    this.isBusy = topics.length > 0;
    if (!this.isBusy) return;
    this.refreshIn(LONGEST_WAIT_MS);
    void refreshTopics(topics).finally(() => round === this.round && this.refreshIn(REST_MS));
  }

  private refreshIn(ms: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.refresh(), ms);
  }
}
