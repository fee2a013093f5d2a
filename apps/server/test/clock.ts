import { onTestFinished, vi } from 'vitest';

/** Moves the clock of the test's server on, until the test ends. */
export function skipTime(ms: number) {
  const now = Date.now() + ms;
  vi.useFakeTimers({ toFake: ['Date'] });
  vi.setSystemTime(now);
  onTestFinished(() => void vi.useRealTimers());
}
