import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './database/schema';
import type { EventBus } from './events';
import type { Settings } from './settings';
import type { RunTask } from './workers/tasks';

/** What routes and periodic jobs work with. */
export interface Services {
  settings: Settings;
  /** Read-only. Writes go through `run`. */
  db: Db;
  run: RunTask;
  events: EventBus;
  log: FastifyBaseLogger;
}
