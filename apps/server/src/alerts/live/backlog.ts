import { sql } from 'kysely';
import type { Db } from '../../database/schema';
import { describeAlerts, type NotificationRow } from '../describe';
import { newestPositions } from '../inbox-queries';
import type { Connection } from './connection';

const ALERTS_PER_ROUND = 200;

interface Stretch {
  connection: Connection;
  upTo: number;
  isLast: boolean;
}

/** One query for many sockets, each at its own position. `stretch` is the index of the one that a row is for. */
async function readStretches(db: Db, stretches: Stretch[]): Promise<(NotificationRow & { stretch: number })[]> {
  if (stretches.length === 0) return [];
  const values = stretches.map(
    ({ connection: { session, position }, upTo }, index) =>
      sql`(${sql.lit(index)}, ${session.userId}, cast(${position} as bigint), cast(${upTo} as bigint))`,
  );
  const { rows } = await sql<NotificationRow & { stretch: number }>`
    with wanted (stretch, reader, sent, up_to) as (values ${sql.join(values)})
    select stretch, notifications.* from wanted cross join notifications
    where user_id = reader and position > sent and position <= up_to
    order by position`.execute(db);
  return rows;
}

export interface Round {
  /** Those that were sent at least one alert. */
  told: Set<Connection>;
  /** Those with more to come. */
  behind: Connection[];
}

/** Sends each socket the next alerts after its position, in order, and moves it on. */
export async function sendBacklog(db: Db, connections: Connection[]): Promise<Round> {
  const newestOf = await newestPositions(
    db,
    connections.map(({ session }) => session.userId),
  );
  const stretches = connections.flatMap((connection): Stretch | [] => {
    const newest = newestOf(connection.session.userId);
    const upTo = Math.min(newest, connection.position + ALERTS_PER_ROUND);
    return upTo > connection.position ? { connection, upTo, isLast: upTo === newest } : [];
  });
  const rows = await readStretches(db, stretches);
  const described = await describeAlerts(db, rows);

  const told = new Set<Connection>();
  for (const row of rows) {
    const [notification, connection] = [described.get(row), stretches[row.stretch]?.connection];
    if (!notification || !connection) continue;
    connection.send({ type: 'notification', cursor: notification.cursor, notification });
    told.add(connection);
  }
  for (const { connection, upTo } of stretches) connection.position = upTo;
  return { told, behind: stretches.flatMap(({ connection, isLast }) => (isLast ? [] : connection)) };
}
