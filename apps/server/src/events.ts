import type { EventEmitter } from 'node:events';
import type { Topic } from '@ffm/models';

/** What every server process hears once a write is committed. Events hold ids only. */
export type ServerEvent =
  /** With no `companyIds`, the change concerns the whole network. */
  | { type: 'changed'; networkId: string; topics: Topic[]; companyIds: string[] }
  /** The sessions, memberships or scopes of these users may have ended or changed. */
  | { type: 'accessChanged'; userIds: string[] }
  /** These users' inboxes changed. */
  | { type: 'notified'; userIds: string[] }
  /** Events may have been missed while the database was out of reach. */
  | { type: 'resync' };

export type EventBus = EventEmitter<{ event: [ServerEvent] }>;
