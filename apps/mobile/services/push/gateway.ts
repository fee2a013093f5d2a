import type { DevicePlatform, LiveMessage } from '@ffm/models';

export type PushHandler = (message: LiveMessage) => void;

/** A source of alerts. It delivers while it is registered and has a handler. */
export interface PushGateway {
  register: (token: string, platform: DevicePlatform) => void;
  unregister: () => Promise<void>;
  /** Replaces the handler, and returns the function that removes it. */
  onMessage: (handler: PushHandler) => () => void;
}

export interface Device {
  token: string;
  platform: DevicePlatform;
}

/** Builds a gateway from what it does while it delivers. `start` returns the function that stops it. */
export function gatewayOf(
  start: (device: Device, handler: PushHandler) => () => void,
  forget?: () => Promise<void>,
): PushGateway {
  let device: Device | undefined;
  let handler: PushHandler | undefined;
  let stop: (() => void) | undefined;
  const restart = (): void => {
    stop?.();
    stop = device && handler && start(device, handler);
  };
  return {
    register(token, platform) {
      device = { token, platform };
      restart();
    },
    async unregister() {
      device = undefined;
      restart();
      await forget?.();
    },
    onMessage(next) {
      handler = next;
      restart();
      return () => {
        if (handler !== next) return;
        handler = undefined;
        restart();
      };
    },
  };
}
