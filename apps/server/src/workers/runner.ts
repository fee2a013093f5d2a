import type { ResourceLimits } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { openEngine, type DatabaseLocation } from '../database/open';
import type { EventBus } from '../events';
import { ApiError } from '../http/api-error';
import { performTask, type RunTask, type TaskReply, type TaskRequest } from './tasks';

interface Lane {
  send(request: TaskRequest, transferList: ArrayBuffer[]): Promise<TaskReply>;
  close(): Promise<void>;
}

export interface LaneSetup extends DatabaseLocation {
  readOnly: boolean;
}

export interface TaskRunner {
  run: RunTask;
  close(): Promise<void>;
}

/** The largest uploads that the limits allow fit well within this. */
const HEAP_LIMITS: ResourceLimits = { maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 24 };

/** The thread has ended, which rolls back its transactions, and the pool starts another. */
function refuseIfOutOfMemory(error: NodeJS.ErrnoException): TaskReply {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  return { refusal: 'out_of_memory', details: {} };
}

function threadLane(workerFile: URL, setup: LaneSetup): Lane {
  const pool = new Piscina({
    filename: workerFile.href,
    workerData: setup,
    atomics: 'disabled',
    resourceLimits: HEAP_LIMITS,
    // The writer interleaves transactions on PostgreSQL. Uploads take turns in one reader, so that their memory never
    // adds up, and the reader is let go when idle.
    ...(setup.readOnly
      ? { minThreads: 0, maxThreads: 1, idleTimeout: 60_000 }
      : { minThreads: 1, maxThreads: 1, concurrentTasksPerWorker: 64 }),
  });
  return {
    send: (request, transferList) => pool.run(request, { transferList }).catch(refuseIfOutOfMemory),
    close: () => pool.close(),
  };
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
    async run(task, input, { handOver = [] } = {}) {
      // Small buffers share Node's pool, which must stay.
      const large = handOver.filter(({ buffer }) => buffer.byteLength > Buffer.poolSize);
      const buffers = new Set(large.map(({ buffer }) => buffer as ArrayBuffer));
      const reply = await lanes[task.thread].send({ name: task.name, input }, [...buffers]);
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
