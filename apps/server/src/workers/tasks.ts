import type { ErrorCode } from '@ffm/models';
import type { Engine, WriteTransaction } from '../database/engine';
import { outageCodeOf } from '../database/outages';
import type { Db } from '../database/schema';
import type { ServerEvent } from '../events';
import { ApiError } from '../http/api-error';
import type { Timestamp } from '../local-time';

export interface Writing extends WriteTransaction {
  now: Timestamp;
}

/** Work that runs off the thread that answers requests. Its input and result are plain data. */
export interface Task<Input, Result> {
  name: string;
  thread: 'writing' | 'reading';
  perform(engine: Engine, input: Input): Promise<{ result: Result; undelivered: ServerEvent[] }>;
}

interface RunOptions {
  /** Bytes of the input that move to the task's thread instead of being copied, with all that shares their buffer. */
  handOver?: Uint8Array[];
}

export type RunTask = <Input, Result>(task: Task<Input, Result>, input: Input, options?: RunOptions) => Promise<Result>;

export interface TaskRequest {
  name: string;
  input: unknown;
}

/** An error loses its class and fields between threads, so a refusal travels as data. */
export type TaskReply =
  { result: unknown; undelivered: ServerEvent[] } | { refusal: ErrorCode; details: ApiError['details'] };

const tasks = new Map<string, Task<never, unknown>>();

function register<Input, Result>(task: Task<Input, Result>): Task<Input, Result> {
  if (tasks.has(task.name)) throw new Error(`Two tasks are named ${task.name}`);
  tasks.set(task.name, task);
  return task;
}

/**
 * Declares one transaction. An input with a `scope` locks that network; all other writes share one lock.
 * After a deadlock `write` runs again, so it changes nothing outside the transaction.
 */
export function defineWrite<Input extends object, Result>(
  name: string,
  write: (writing: Writing, input: Input) => Promise<Result>,
): Task<Input, Result> {
  return register({
    name,
    thread: 'writing',
    perform(engine, input: Input & { scope?: { networkId: string } }) {
      const lockKey = input.scope?.networkId ?? 'accounts';
      return engine.write(lockKey, (transaction) => write({ ...transaction, now: Date.now() }, input));
    },
  });
}

/** Declares reading that takes long enough to stall other requests, such as parsing a file. */
export function defineRead<Input, Result>(
  name: string,
  read: (db: Db, input: Input) => Promise<Result>,
): Task<Input, Result> {
  return register({
    name,
    thread: 'reading',
    perform: async (engine, input: Input) => ({ result: await read(engine.db, input), undelivered: [] }),
  });
}

export async function performTask(engine: Engine, { name, input }: TaskRequest): Promise<TaskReply> {
  const task = tasks.get(name);
  if (!task) throw new Error(`No task is named ${name}`);
  try {
    return await task.perform(engine, input as never);
  } catch (error) {
    if (error instanceof ApiError) return { refusal: error.code, details: error.details };
    const outage = outageCodeOf(error);
    if (outage) return { refusal: outage, details: {} };
    // Rebuilt, because a driver's error does not survive the trip and may quote the rows.
    const { message, stack } = error as Error;
    throw Object.assign(new Error(message), { stack });
  }
}
