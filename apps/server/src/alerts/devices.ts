import {
  deviceEndpoints,
  INSTALLATION_PREFIX,
  MAX_PAGE_SIZE,
  notificationEndpoints,
  type DevicePlatform,
} from '@ffm/models';
import type { Db } from '../database/schema';
import { ApiError } from '../http/api-error';
import type { Session } from '../http/callers';
import { route, type Route } from '../http/route';
import { hashToken, newToken } from '../ids';
import { DAY_MS } from '../local-time';
import { defineWrite } from '../workers/tasks';
import { listAlerts } from './describe';
import { countUnread, newestPosition, visibleNotifications } from './inbox-queries';
import { withdrawFromRelay } from './relay';

// The app registers again whenever it starts, which renews the token.
const INBOX_TOKEN_MS = 30 * DAY_MS;

interface Registration {
  session: Session;
  token: string;
  platform: DevicePlatform;
  relayed: boolean;
  inboxTokenHash: string;
}

async function forgetDevice(tx: Db, sessionId: string): Promise<void> {
  await tx.deleteFrom('devices').where('id', '=', sessionId).execute();
  await tx.deleteFrom('session_tokens').where('session_id', '=', sessionId).where('kind', '=', 'inbox').execute();
}

const registerDevice = defineWrite(
  'devices.register',
  async ({ tx, now, insertMany }, { session, token, platform, relayed, inboxTokenHash }: Registration) => {
    const isSignedIn = await tx.selectFrom('sessions').select('id').where('id', '=', session.id).executeTakeFirst();
    if (!isSignedIn) throw new ApiError('unauthorized');
    await forgetDevice(tx, session.id);
    // A phone belongs to whoever signed in on it last, even if the sign-out before never reached the server.
    await tx.deleteFrom('devices').where('token', '=', token).execute();
    await insertMany('devices', [
      { id: session.id, user_id: session.userId, token, platform, relayed: relayed ? 1 : 0, updated_at: now },
    ]);
    await insertMany('session_tokens', [
      { hash: inboxTokenHash, session_id: session.id, kind: 'inbox', expires_at: now + INBOX_TOKEN_MS },
    ]);
    return newestPosition(tx, session.userId);
  },
);

const unregisterDevice = defineWrite('devices.unregister', ({ tx }, { sessionId }: { sessionId: string }) =>
  forgetDevice(tx, sessionId),
);

export const deviceRoutes: Route[] = [
  route(deviceEndpoints.register, async ({ run, settings, session, body }) => {
    const canBePushed = body.platform !== 'web' && !body.token.startsWith(INSTALLATION_PREFIX);
    const relayed = canBePushed && settings.pushRelay !== undefined;
    const inboxToken = newToken();
    const position = await run(registerDevice, { session, ...body, relayed, inboxTokenHash: hashToken(inboxToken) });
    return { inboxToken, cursor: String(position), relayed };
  }),
  route(deviceEndpoints.unregister, ({ run, session }) => run(unregisterDevice, { sessionId: session.id })),
  route(notificationEndpoints.catchUp, async ({ db, run, settings, session: { id: deviceId, userId }, body }) => {
    const newest = await newestPosition(db, userId);
    if (settings.pushRelay) await run(withdrawFromRelay, { deviceId, userId, upTo: newest });
    const pushed = db
      .selectFrom('relay_outbox')
      .select('alert_id')
      .where('device_id', '=', deviceId)
      .where('due_at', 'is', null);
    const rows = await visibleNotifications(db)
      .selectAll()
      .where('user_id', '=', userId)
      .where((eb) => eb.between('position', Number(body.after) + 1, newest))
      .where('read_at', 'is', null)
      .where('alert_id', 'not in', pushed)
      .orderBy('position', 'desc')
      .limit(MAX_PAGE_SIZE)
      .execute();
    return {
      items: await listAlerts(db, rows.reverse()),
      cursor: String(newest),
      unread: await countUnread(db, userId),
    };
  }),
];
