import { Piscina } from 'piscina';
import { openEngine, type DatabaseLocation } from '../database/open';
import type { EventBus } from '../events';
import { ApiError } from '../http/api-error';
import { performTask, type RunTask, type TaskReply, type TaskRequest } from './tasks';

interface Lane {
  send(request: TaskRequest): Promise<TaskReply>;
  close(): Promise<void>;
}

export interface LaneSetup extends DatabaseLocation {
  readOnly: boolean;
}

export interface TaskRunner {
  run: RunTask;
  close(): Promise<void>;
}

function threadLane(workerFile: URL, setup: LaneSetup): Lane {
  const pool = new Piscina({
    filename: workerFile.href,
    workerData: setup,
    atomics: 'disabled',
    // The writer interleaves transactions on PostgreSQL. Readers are let go when idle, with the memory of their files.
    ...(setup.readOnly
      ? { minThreads: 0, maxThreads: 2, idleTimeout: 60_000 }
      : { minThreads: 1, maxThreads: 1, concurrentTasksPerWorker: 64 }),
  });
  return { send: (request) => pool.run(request), close: () => pool.close() };
}

function inlineLane(setup: LaneSetup): Lane {
  const engine = openEngine(setup, setup);
  return { send: (request) => performTask(engine, structuredClone(request)), close: () => engine.close() };
}

/** Runs tasks in threads of `workerFile`; without one, in this thread, as commands and tests do. */
export function createTaskRunner(location: DatabaseLocation, events: EventBus, workerFile?: URL): TaskRunner {
  const laneFor = (readOnly: boolean): Lane => {
    const setup = { dataDir: location.dataDir, databaseUrl: location.databaseUrl, readOnly };
    return workerFile ? threadLane(workerFile, setup) : inlineLane(setup);
  };
  const lanes = { writing: laneFor(false), reading: laneFor(true) };

  return {
    async run(task, input) {
      const reply = await lanes[task.thread].send({ name: task.name, input });
      if ('refusal' in reply) throw new ApiError(reply.refusal, reply.details);
      for (const event of reply.undelivered) events.emit('event', event);
      return reply.result as never;
    },
    async close() {
      await lanes.reading.close();
      await lanes.writing.close();
    },
  };
}
