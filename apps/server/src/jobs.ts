import { dropStalePreviews } from './imports/previews';
import type { Job } from './workers/scheduler';

const MINUTE_MS = 60_000;

// prettier-ignore
export const jobs: Job[] = [
  { name: 'stale previews', everyMs: 10 * MINUTE_MS, perform: ({ run }) => run(dropStalePreviews, {}) },
];
