import { alertTypeSchema, notificationEndpoints, type AlertPreferences } from '@ffm/models';
import type { Db } from '../database/schema';
import { route, type Route } from '../http/route';
import { defineWrite } from '../workers/tasks';

const types = alertTypeSchema.options;

async function preferencesOf(db: Db, userId: string): Promise<AlertPreferences> {
  const muted = await db.selectFrom('muted_alerts').select('type').where('user_id', '=', userId).execute();
  return Object.fromEntries(types.map((type) => [type, !muted.some((row) => row.type === type)])) as AlertPreferences;
}

const savePreferences = defineWrite(
  'alerts.savePreferences',
  async ({ tx, insertMany, publish }, { userId, changes }: { userId: string; changes: Partial<AlertPreferences> }) => {
    const changed = types.filter((type) => changes[type] !== undefined);
    await tx.deleteFrom('muted_alerts').where('user_id', '=', userId).where('type', 'in', changed).execute();
    await insertMany(
      'muted_alerts',
      changed.filter((type) => !changes[type]).map((type) => ({ user_id: userId, type })),
    );
    publish({ type: 'notified', userIds: [userId] });
    return preferencesOf(tx, userId);
  },
);

export const preferenceRoutes: Route[] = [
  route(notificationEndpoints.preferences, ({ db, session }) => preferencesOf(db, session.userId)),
  route(notificationEndpoints.setPreferences, ({ run, session, body }) =>
    run(savePreferences, { userId: session.userId, changes: body }),
  ),
];
