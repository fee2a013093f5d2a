import { deviceService } from '@/services/entities/alerts';
import { useSession } from '@/stores/session';
import { disableCatchUp, enableCatchUp } from './catchUp';
import { gatewayOf, type Device, type PushGateway } from './gateway';
import { LiveSocket } from './liveSocket';
import { closeRecord, openRecord } from './shownRecord';
import { releasePushToken, setIconCount } from './systemAlerts';

const signedInUser = (): string | undefined => useSession.getState().me?.user.id;

async function registerDevice(device: Device): Promise<string> {
  const userId = signedInUser();
  const { inboxToken, cursor, relayed } = await deviceService.register({ body: device });
  if (!userId || userId !== signedInUser()) throw new Error('The session has ended');
  const shownUpTo = await openRecord(userId, Number(cursor), relayed);
  // The socket works without it.
  await enableCatchUp(inboxToken).catch(() => undefined);
  return String(shownUpTo);
}

async function forgetDevice(): Promise<void> {
  const record = await closeRecord();
  if (!record) return;
  await Promise.allSettled([
    // The end of a session takes its device off the server by itself.
    signedInUser() && deviceService.unregister(),
    // So that the pushes also stop when the sign-out could not reach the server.
    record.relayed && releasePushToken(),
    disableCatchUp(),
    setIconCount(0),
  ]);
}

/** The real gateway: a WebSocket to our own server. */
export function createSocketGateway(): PushGateway {
  return gatewayOf((device, handler) => {
    const socket = new LiveSocket(() => registerDevice(device), handler);
    return () => socket.stop();
  }, forgetDevice);
}
