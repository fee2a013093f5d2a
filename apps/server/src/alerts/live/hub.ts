import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { groupBy, liveCloseCodes, topicSchema } from '@ffm/models';
import type { ServerEvent } from '../../events';
import type { Services } from '../../services';
import { viewersOf, type Viewer } from '../audience';
import { sendBacklog } from './backlog';
import { Changes } from './changes';
import type { Connection } from './connection';

const MAX_SOCKETS_PER_USER = 20;
const SOCKETS_PER_ROUND = 250;
/** A network's first change goes out at once, and those that follow it this often. */
const CHANGE_INTERVAL_MS = 200;

class ConnectionIndex extends Map<string, Set<Connection>> {
  add(key: string, connection: Connection): void {
    this.set(key, (this.get(key) ?? new Set()).add(connection));
  }

  remove(key: string, connection: Connection): void {
    if (this.get(key)?.delete(connection) && this.get(key)?.size === 0) this.delete(key);
  }

  of(keys: Iterable<string>): Connection[] {
    return [...keys].flatMap((key) => [...(this.get(key) ?? [])]);
  }
}

/** This process's sockets. An event only says where to look: what is sent, and who may see it, is read afresh. */
export class LiveHub {
  private readonly byUser = new ConnectionIndex();
  private readonly byNetwork = new ConnectionIndex();
  private readonly changes = new Map<string, Changes>();
  /** The sockets whose inbox is to be read, and whether it is known to have changed. */
  private readonly waiting = new Map<Connection, boolean>();
  private isDelivering = false;

  constructor(private readonly services: Services) {}

  /** Answers false when its user has too many sockets. */
  add(connection: Connection): boolean {
    const { session, networkId } = connection;
    if (this.byUser.of([session.userId]).length >= MAX_SOCKETS_PER_USER) return false;
    this.byUser.add(session.userId, connection);
    if (networkId) this.byNetwork.add(networkId, connection);
    this.deliver([connection], false);
    return true;
  }

  remove(connection: Connection): void {
    this.byUser.remove(connection.session.userId, connection);
    if (connection.networkId) this.byNetwork.remove(connection.networkId, connection);
    this.waiting.delete(connection);
  }

  hear(event: ServerEvent): void {
    switch (event.type) {
      case 'notified':
        return this.deliver(this.byUser.of(event.userIds), true);
      case 'changed':
        return this.announce(event);
      case 'accessChanged':
        return this.refresh(this.byUser.of(event.userIds));
      case 'resync':
        return this.refresh(this.everyone());
    }
  }

  beat(): void {
    const everyone = this.everyone();
    everyone.forEach((connection) => connection.beat());
    // Also ends expired tokens, and covers a write by a process whose events this one cannot hear.
    this.deliver(everyone, false);
  }

  private everyone(): Connection[] {
    return this.byUser.of(this.byUser.keys());
  }

  /** Closes the sockets whose access has ended, and runs `work` on the rest. After a failure, clients resume. */
  private async withAccess(
    connections: Connection[],
    work: (admitted: Map<Connection, Viewer | undefined>) => Promise<void> | void,
  ): Promise<void> {
    if (connections.length === 0) return;
    const { db, log } = this.services;
    try {
      const ids = connections.map(({ session }) => session.id);
      const sessions = await db.selectFrom('sessions').select('id').where('id', 'in', ids).execute();
      const signedIn = new Set(sessions.map(({ id }) => id));
      const admitted = new Map<Connection, Viewer | undefined>();
      for (const [networkId, group] of groupBy(connections, (connection) => connection.networkId)) {
        const userIds = group.map(({ session }) => session.userId);
        const viewers = networkId ? await viewersOf(db, networkId, userIds) : undefined;
        for (const connection of group) {
          const { id, userId, tokenExpiresAt } = connection.session;
          const hasAccess = signedIn.has(id) && tokenExpiresAt > Date.now() && (!viewers || viewers.has(userId));
          if (hasAccess) admitted.set(connection, viewers?.get(userId));
          else this.dismiss(connection, liveCloseCodes.accessEnded);
        }
      }
      await work(admitted);
    } catch (err) {
      log.warn({ err }, 'live delivery failed');
      connections.forEach((connection) => this.dismiss(connection, liveCloseCodes.restarting));
    }
  }

  private dismiss(connection: Connection, code: number): void {
    this.remove(connection);
    connection.close(code);
  }

  private refresh(connections: Connection[]): void {
    void this.withAccess(connections, (admitted) => {
      for (const connection of admitted.keys()) {
        connection.send({ type: 'changed', topics: topicSchema.options, companyIds: [] });
      }
      this.deliver([...admitted.keys()], false);
    });
  }

  private deliver(connections: Connection[], inboxChanged: boolean): void {
    for (const connection of connections) {
      if (!connection.isDraining) this.waiting.set(connection, inboxChanged || this.waiting.get(connection) === true);
    }
    if (!this.isDelivering) void this.serveWaiting();
  }

  /** One round at a time, so that no socket is sent an alert by two of them. */
  private async serveWaiting(): Promise<void> {
    this.isDelivering = true;
    while (this.waiting.size > 0) {
      await nextTurn();
      const round = new Map([...this.waiting].slice(0, SOCKETS_PER_ROUND));
      for (const connection of round.keys()) this.waiting.delete(connection);
      await this.withAccess([...round.keys()], async (admitted) => {
        const { told, behind } = await sendBacklog(this.services.db, [...admitted.keys()]);
        for (const connection of admitted.keys()) {
          const wasReadElsewhere = round.get(connection) && !told.has(connection);
          if (wasReadElsewhere) connection.send({ type: 'changed', topics: ['notifications'], companyIds: [] });
        }
        for (const connection of behind) {
          this.waiting.delete(connection);
          void connection.drain().then(() => connection.isOpen && this.deliver([connection], false));
        }
      });
    }
    this.isDelivering = false;
  }

  private announce({ networkId, topics, companyIds }: ServerEvent & { type: 'changed' }): void {
    if (!this.byNetwork.has(networkId)) return;
    const gathering = this.changes.get(networkId);
    const changes = gathering ?? new Changes();
    changes.add(topics, companyIds);
    if (!gathering) void this.sendChanges(networkId, changes);
  }

  private async sendChanges(networkId: string, first: Changes): Promise<void> {
    for (let changes = first; !changes.isEmpty;) {
      const next = new Changes();
      this.changes.set(networkId, next);
      await this.withAccess(this.byNetwork.of([networkId]), (admitted) => {
        for (const [connection, viewer] of admitted) {
          const message = viewer && changes.messageFor(viewer);
          if (message) connection.send(message);
        }
      });
      await sleep(CHANGE_INTERVAL_MS, undefined, { ref: false });
      changes = next;
    }
    this.changes.delete(networkId);
  }
}
