import type { InboxAlert } from '@ffm/models';
import { gatewayOf, type PushGateway } from './gateway';

export interface Script {
  steps: number;
  everyMs: number;
  /** Writes a step's alerts to the inbox, and answers them. */
  write: (step: number) => Promise<InboxAlert[]>;
}

/** Plays a script on a timer, for tests and the demo. */
export function createScriptedGateway({ steps, everyMs, write }: Script): PushGateway {
  let played = 0;
  return gatewayOf((_device, handler) => {
    async function playStep(): Promise<void> {
      if (played === steps) return clearInterval(timer);
      for (const notification of await write(played++).catch(() => [])) {
        handler({ type: 'notification', cursor: notification.cursor, notification });
      }
    }
    const timer = setInterval(() => void playStep(), everyMs);
    return () => clearInterval(timer);
  });
}
