import { alertTypeSchema, groupBy } from '@ffm/models';
import type { Db } from '../database/schema';
import type { Services } from '../services';
import { defineWrite } from '../workers/tasks';
import type { AlertFacts } from './facts';
import { MAX_PUSHES_PER_REQUEST, postToRelay, type Push } from './gorush';
import { countUnread, visibleNotifications } from './inbox-queries';
import { wordPush } from './wording';

// The writes here share one lock, so each row of the outbox goes to one sender, or to its device's catch-up.

const DEVICES_PER_REQUEST = Math.floor(MAX_PUSHES_PER_REQUEST / alertTypeSchema.options.length);
const FIRST_RETRY_MS = 5000;
const MAX_ATTEMPTS = 9;

/** A burst of one type makes one push for each device. */
async function pushesFor(db: Db, outboxIds: string[]): Promise<Push[]> {
  const rows = await visibleNotifications(db)
    .innerJoin('relay_outbox', 'relay_outbox.alert_id', 'notifications.alert_id')
    .innerJoin('devices', (join) =>
      join.onRef('devices.id', '=', 'relay_outbox.device_id').onRef('devices.user_id', '=', 'notifications.user_id'),
    )
    .innerJoin('users', 'users.id', 'notifications.user_id')
    .innerJoin('alerts as cause', 'cause.id', 'notifications.alert_id')
    .select(['cause.id as alertId', 'cause.facts', 'users.id as userId', 'locale', 'token', 'platform'])
    .where('relay_outbox.id', 'in', outboxIds)
    .where('read_at', 'is', null)
    .orderBy('position', 'desc')
    .execute();
  const pushes: Push[] = [];
  for (const ofDevice of groupBy(rows, (row) => row.token).values()) {
    const [{ userId, locale, token, platform }] = ofDevice;
    const unread = await countUnread(db, userId);
    for (const [type, burst] of groupBy(ofDevice, (row) => (JSON.parse(row.facts) as AlertFacts).type)) {
      pushes.push({
        alertId: burst[0].alertId,
        type,
        token,
        platform,
        unread,
        ...wordPush(locale, type, burst.length),
      });
    }
  }
  return pushes;
}

/** Rows are marked as sent before they are, so a crash can cost a push but never repeat one. */
const takeDue = defineWrite('relay.takeDue', async ({ tx, now }, _: object) => {
  const devices = tx
    .selectFrom('relay_outbox')
    .select('device_id')
    .distinct()
    .where('due_at', '<=', now)
    .limit(DEVICES_PER_REQUEST);
  const taken = await tx
    .updateTable('relay_outbox')
    .set((eb) => ({ due_at: null, attempts: eb('attempts', '+', 1) }))
    .where('due_at', '<=', now)
    .where('device_id', 'in', devices)
    .returning('id')
    .execute();
  const ids = taken.map(({ id }) => id);
  return { ids, pushes: await pushesFor(tx, ids) };
});

/** A row that is not tried again is deleted, which leaves its alert to the device's catch-up. */
const recordFailure = defineWrite(
  'relay.recordFailure',
  async ({ tx, now }, { ids, retry }: { ids: string[]; retry: boolean }) => {
    await tx
      .deleteFrom('relay_outbox')
      .where('id', 'in', ids)
      .where('attempts', '>=', retry ? MAX_ATTEMPTS : 0)
      .execute();
    const left = await tx.selectFrom('relay_outbox').select(['id', 'attempts']).where('id', 'in', ids).execute();
    for (const [attempts, rows] of groupBy(left, (row) => row.attempts)) {
      await tx
        .updateTable('relay_outbox')
        .set({ due_at: now + FIRST_RETRY_MS * 2 ** (attempts - 1) })
        .where(
          'id',
          'in',
          rows.map(({ id }) => id),
        )
        .execute();
    }
  },
);

/** The device has fetched these alerts itself, so those still waiting are not pushed. */
export const withdrawFromRelay = defineWrite(
  'relay.withdraw',
  async ({ tx }, { deviceId, userId, upTo }: { deviceId: string; userId: string; upTo: number }) => {
    const fetched = tx
      .selectFrom('notifications')
      .select('alert_id')
      .where('user_id', '=', userId)
      .where('position', '<=', upTo);
    await tx
      .deleteFrom('relay_outbox')
      .where('device_id', '=', deviceId)
      .where('due_at', 'is not', null)
      .where('alert_id', 'in', fetched)
      .execute();
  },
);

export async function drainRelayOutbox({ settings: { pushRelay }, db, run, log }: Services): Promise<void> {
  const anyDue = (): Promise<unknown> =>
    db.selectFrom('relay_outbox').select('id').where('due_at', '<=', Date.now()).limit(1).executeTakeFirst();
  while (pushRelay && (await anyDue())) {
    const { ids, pushes } = await run(takeDue, {});
    const outcome = pushes.length > 0 ? await postToRelay(pushRelay, pushes) : 'accepted';
    if (outcome === 'accepted') continue;
    log.warn({ outcome, pushes: pushes.length }, 'the push relay failed');
    return run(recordFailure, { ids, retry: outcome === 'refused' });
  }
}
