import { once } from 'node:events';
import websocket from '@fastify/websocket';
import { HEARTBEAT_MS, LIVE_PATH, liveAuthSchema, liveCloseCodes, type LiveAuth } from '@ffm/models';
import type { FastifyInstance } from 'fastify';
import type { RawData, WebSocket } from 'ws';
import type { Db } from '../../database/schema';
import { ApiError } from '../../http/api-error';
import { findSession } from '../../http/callers';
import { resolveScope } from '../../http/scope';
import type { Services } from '../../services';
import { newestPosition } from '../inbox-queries';
import { Connection } from './connection';
import { LiveHub } from './hub';
import { SocketPlaces } from './places';

const MAX_MESSAGE_BYTES = 2048;
const AUTH_TIMEOUT_MS = 5000;
/** How long a client gets to answer a close. */
const CLOSE_TIMEOUT_MS = 1000;

/** Registered on the whole app, so that an upgrade asked of any other address is ended too. */
export async function acceptSockets(app: FastifyInstance): Promise<void> {
  // The types of ws lack closeTimeout.
  const options = { maxPayload: MAX_MESSAGE_BYTES, autoPong: false, closeTimeout: CLOSE_TIMEOUT_MS };
  await app.register(websocket, {
    options,
    // A client broke the protocol or a limit, and ws is already closing its socket with the reason.
    errorHandler: (err, _socket, request) => request.log.debug({ err }, 'socket failed'),
    async preClose() {
      const sockets = [...app.websocketServer.clients];
      sockets.forEach((socket) => socket.close(liveCloseCodes.restarting));
      await Promise.allSettled(sockets.map((socket) => once(socket, 'close')));
    },
  });
}

function readAuth(data: RawData): LiveAuth | undefined {
  try {
    return liveAuthSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** A user who names no network, and has not exactly one, gets alerts only. */
async function networkToWatch(db: Db, userId: string, asked: string | undefined): Promise<string | undefined> {
  try {
    return (await resolveScope(db, userId, asked)).networkId;
  } catch (error) {
    if (asked || !(error instanceof ApiError)) throw error;
    return undefined;
  }
}

async function signIn(socket: WebSocket, auth: LiveAuth, hub: LiveHub, db: Db): Promise<void> {
  const session = await findSession(db, auth.accessToken, 'access');
  const networkId = await networkToWatch(db, session.userId, auth.networkId ?? undefined);
  const newest = await newestPosition(db, session.userId);

  const connection = new Connection(socket, session, networkId);
  // A cursor from before a restore of the database may lie ahead of it.
  connection.position = Math.min(Number(auth.after ?? newest), newest);
  if (!connection.isOpen) return;
  if (!hub.add(connection)) return connection.close(liveCloseCodes.tooManySockets);
  socket.once('close', () => hub.remove(connection));
  connection.send({ type: 'ready', cursor: String(newest) });
}

export function serveLiveSocket(api: FastifyInstance, services: Services): void {
  const hub = new LiveHub(services);
  const places = new SocketPlaces(services.settings.maxSockets);
  services.events.on('event', (event) => hub.hear(event));
  const heartbeat = setInterval(() => hub.beat(), HEARTBEAT_MS).unref();
  api.addHook('onClose', async () => clearInterval(heartbeat));

  api.get(LIVE_PATH, { websocket: true, config: { access: 'public' } }, (socket) => {
    if (!places.admit(socket)) return socket.close(liveCloseCodes.tooManySockets);
    const timeout = setTimeout(() => socket.close(liveCloseCodes.authTimeout), AUTH_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timeout));
    // Pongs do not pile up for a client that sends pings and reads nothing.
    socket.on('ping', (data) => socket.bufferedAmount === 0 && socket.pong(data));
    socket.once('message', (data) => {
      clearTimeout(timeout);
      socket.once('message', () => socket.close(liveCloseCodes.badMessage));
      const auth = readAuth(data);
      if (!auth) return socket.close(liveCloseCodes.badMessage);
      signIn(socket, auth, hub, services.db).catch((err: unknown) => {
        if (err instanceof ApiError) return socket.close(liveCloseCodes.accessEnded);
        services.log.warn({ err }, 'live sign-in failed');
        socket.close(liveCloseCodes.restarting);
      });
    });
  });
}
