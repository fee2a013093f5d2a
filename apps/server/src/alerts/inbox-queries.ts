import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../database/schema';

/** The notifications that their users may see now, by the rule that `describeAlerts` applies to loaded rows. */
export function visibleNotifications(db: Db): SelectQueryBuilder<Tables, 'notifications', object> {
  return db.selectFrom('notifications').where(({ exists, selectFrom }) =>
    exists(
      selectFrom('alerts')
        .innerJoin('memberships', 'memberships.network_id', 'alerts.network_id')
        .leftJoin('alert_companies', 'alert_companies.alert_id', 'alerts.id')
        .leftJoin('membership_companies', (join) =>
          join
            .onRef('membership_companies.membership_id', '=', 'memberships.id')
            .onRef('membership_companies.company_id', '=', 'alert_companies.company_id'),
        )
        .select('alerts.id')
        .whereRef('alerts.id', '=', 'notifications.alert_id')
        .whereRef('memberships.user_id', '=', 'notifications.user_id')
        .where('memberships.status', '=', 'active')
        .where((eb) =>
          eb.or([
            eb('about_companies', '=', 0),
            eb('membership_companies.company_id', 'is not', null),
            eb('alert_companies.company_id', 'is not', null).and(eb('role', '=', 'admin').or('all_companies', '=', 1)),
          ]),
        ),
    ),
  );
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const { unread } = await visibleNotifications(db)
    .select((eb) => eb.fn.countAll<number>().as('unread'))
    .where('user_id', '=', userId)
    .where('read_at', 'is', null)
    .executeTakeFirstOrThrow();
  return unread;
}

/** The position of each user's newest alert. Every alert up to it is committed. */
export async function newestPositions(db: Db, userIds: string[]): Promise<(userId: string) => number> {
  const inboxes = await db.selectFrom('inboxes').selectAll().where('user_id', 'in', userIds).execute();
  const positions = new Map(inboxes.map((inbox) => [inbox.user_id, inbox.last_position]));
  return (userId) => positions.get(userId) ?? 0;
}

export async function newestPosition(db: Db, userId: string): Promise<number> {
  return (await newestPositions(db, [userId]))(userId);
}
