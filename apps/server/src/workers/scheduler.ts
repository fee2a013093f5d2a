import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';

/** Runs at start and then at intervals, in every server process, so it must be safe to run twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  perform(services: Services): Promise<unknown>;
}

/** Answers a function that stops the jobs, after the ones under way have ended. */
export function scheduleJobs(jobs: Job[], services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = jobs.map(async ({ name, everyMs, perform }) => {
    while (!signal.aborted) {
      await perform(services).catch((err: unknown) => services.log.error({ err, job: name }, 'job failed'));
      await sleep(everyMs, undefined, { signal }).catch(() => {});
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
