import { workerData } from 'piscina';
import { openEngine } from '../database/open';
// Loading the routes and the jobs declares every task that they run.
import '../jobs';
import '../routes';
import { releaseLeftovers } from './heap';
import type { LaneSetup } from './runner';
import { performTask, type TaskReply, type TaskRequest } from './tasks';

const setup = workerData as LaneSetup;
const engine = openEngine(setup, setup);

export default function work(request: TaskRequest): Promise<TaskReply> {
  return performTask(engine, request).finally(() => setImmediate(releaseLeftovers));
}
