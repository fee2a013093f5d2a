import { dropOldAlerts } from './alerts/inbox';
import { drainRelayOutbox } from './alerts/relay';
import { dropExpiredSecrets } from './auth/sessions';
import { dropStalePreviews } from './imports/previews';
import { MINUTE_MS } from './local-time';
import { carryOutDueDeletions } from './me/deletion';
import type { Job } from './workers/scheduler';

// prettier-ignore
export const jobs: Job[] = [
  { name: 'due deletions', everyMs: 60 * MINUTE_MS, perform: carryOutDueDeletions },
  { name: 'expired secrets', everyMs: 10 * MINUTE_MS, perform: ({ run }) => run(dropExpiredSecrets, {}) },
  { name: 'old alerts', everyMs: 60 * MINUTE_MS, perform: ({ run }) => run(dropOldAlerts, {}) },
  { name: 'relay outbox', everyMs: 500, perform: drainRelayOutbox },
  { name: 'stale previews', everyMs: 10 * MINUTE_MS, perform: ({ run }) => run(dropStalePreviews, {}) },
];
