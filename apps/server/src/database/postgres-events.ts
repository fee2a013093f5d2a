import { sql } from 'kysely';
import pg from 'pg';
import type { ServerEvent } from '../events';
import type { Db } from './schema';

const CHANNEL = 'ffm_events';
const RECONNECT_MS = 500;

/**
 * NOTIFY takes under 8,000 bytes, so the events go in pieces, each led by the count still to come.
 * The pieces of one transaction arrive together and in order.
 */
export async function notifyEvents(tx: Db, events: ServerEvent[]): Promise<void> {
  if (events.length === 0) return;
  const pieces = JSON.stringify(events).match(/.{1,7000}/g) ?? [];
  for (const [index, piece] of pieces.entries()) {
    await sql`select pg_notify(${CHANNEL}, ${`${pieces.length - index - 1} ${piece}`})`.execute(tx);
  }
}

/** Hears the events of every process on a connection of its own, which it reopens when it is lost. */
export class EventListener {
  private client?: pg.Client;
  private retry?: NodeJS.Timeout;
  private stopped = false;

  constructor(private readonly connection: pg.ClientConfig) {}

  async start(hear: (event: ServerEvent) => void): Promise<void> {
    const client = (this.client = new pg.Client(this.connection));
    let received = '';
    client.on('notification', ({ payload = '' }) => {
      received += payload.slice(payload.indexOf(' ') + 1);
      if (!payload.startsWith('0 ')) return;
      const events = JSON.parse(received) as ServerEvent[];
      received = '';
      events.forEach((event) => hear(event));
    });
    // Every failure also ends the connection, which is what starts the next attempt.
    const end = (): void => void client.end();
    client.on('error', end);
    client.once('end', () => {
      if (this.stopped) return;
      const restart = (): void =>
        void this.start(hear).then(
          () => hear({ type: 'resync' }),
          () => this.client?.end(),
        );
      this.retry = setTimeout(restart, RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }
}
