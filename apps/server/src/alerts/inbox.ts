import { notificationEndpoints, type InboxAlert } from '@ffm/models';
import type { Db } from '../database/schema';
import { orNotFound } from '../http/api-error';
import { pageOf } from '../http/paging';
import { route, type Route } from '../http/route';
import { DAY_MS } from '../local-time';
import { defineWrite } from '../workers/tasks';
import { listAlerts } from './describe';
import { countUnread, visibleNotifications } from './inbox-queries';

const KEPT_MS = 90 * DAY_MS;
const NEWEST = Number.MAX_SAFE_INTEGER;

async function findAlert(db: Db, userId: string, id: string): Promise<InboxAlert> {
  const rows = await db
    .selectFrom('notifications')
    .selectAll()
    .where('alert_id', '=', id)
    .where('user_id', '=', userId)
    .execute();
  return orNotFound((await listAlerts(db, rows))[0]);
}

const markRead = defineWrite(
  'alerts.markRead',
  async ({ tx, now, publish }, { userId, from, to }: { userId: string; from: number; to: number }) => {
    const { numUpdatedRows } = await tx
      .updateTable('notifications')
      .set({ read_at: now })
      .where('user_id', '=', userId)
      .where((eb) => eb.between('position', from, to))
      .where('read_at', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0n) publish({ type: 'notified', userIds: [userId] });
    return { unread: await countUnread(tx, userId) };
  },
);

export const dropOldAlerts = defineWrite('alerts.dropOld', async ({ tx, now }, _: object) => {
  await tx
    .deleteFrom('alerts')
    .where('created_at', '<', now - KEPT_MS)
    .execute();
});

export const inboxRoutes: Route[] = [
  route(notificationEndpoints.list, async ({ db, session: { userId }, query: { cursor, limit } }) => {
    const found = await visibleNotifications(db)
      .selectAll()
      .where('user_id', '=', userId)
      .where('position', '<', Number(cursor ?? NEWEST))
      .orderBy('position', 'desc')
      .limit(limit + 1)
      .execute();
    const { rows, nextCursor } = pageOf(found, limit, (row) => [row.position]);
    return { items: await listAlerts(db, rows), nextCursor, unread: await countUnread(db, userId) };
  }),
  route(notificationEndpoints.get, ({ db, session, params }) => findAlert(db, session.userId, params.id)),
  route(notificationEndpoints.markRead, async ({ db, run, session: { userId }, params }) => {
    const position = Number((await findAlert(db, userId, params.id)).cursor);
    return run(markRead, { userId, from: position, to: position });
  }),
  route(notificationEndpoints.markAllRead, ({ run, session: { userId }, body }) =>
    run(markRead, { userId, from: 0, to: Number(body?.upTo ?? NEWEST) }),
  ),
];
