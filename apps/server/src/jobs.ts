import { dropOldAlerts } from './alerts/inbox';
import { drainRelayOutbox } from './alerts/relay';
import { dropStalePreviews } from './imports/previews';
import type { Job } from './workers/scheduler';

const MINUTE_MS = 60_000;

// prettier-ignore
export const jobs: Job[] = [
  { name: 'old alerts', everyMs: 60 * MINUTE_MS, perform: ({ run }) => run(dropOldAlerts, {}) },
  { name: 'relay outbox', everyMs: 500, perform: drainRelayOutbox },
  { name: 'stale previews', everyMs: 10 * MINUTE_MS, perform: ({ run }) => run(dropStalePreviews, {}) },
];
