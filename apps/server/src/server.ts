import { EventEmitter } from 'node:events';
import type { AddressInfo } from 'node:net';
import { claimDatabase } from './database/claim';
import { acceptSockets, serveLiveSocket } from './alerts/live/socket';
import { migrateDatabase } from './database/migrate';
import { openEngine } from './database/open';
import type { EventBus } from './events';
import { serveRoutes } from './http/api';
import { createApp } from './http/app';
import { serveWebApp } from './http/web-app';
import { jobs } from './jobs';
import { routes } from './routes';
import type { Services } from './services';
import type { Settings } from './settings';
import { createTaskRunner } from './workers/runner';
import { scheduleJobs } from './workers/scheduler';

/** The parts of a built package. Run from source, a server has no threads and no web app. */
export interface Build {
  version: string;
  workerFile?: URL;
  webDir?: string;
}

export interface RunningServer {
  port: number;
  services: Services;
  /** Lets the requests under way finish, then lets go of the database. */
  close(): Promise<void>;
}

export async function startServer(settings: Settings, build: Build = { version: 'source' }): Promise<RunningServer> {
  const releaseDatabase = claimDatabase(settings);
  await migrateDatabase(settings);
  const events: EventBus = new EventEmitter();
  const runner = createTaskRunner(settings, events, build.workerFile);
  const engine = openEngine(settings, { readOnly: true });
  await engine.listen((event) => events.emit('event', event));

  const app = await createApp(settings, build.version);
  const services: Services = { settings, db: engine.db, run: runner.run, events, log: app.log };
  await acceptSockets(app);
  await serveWebApp(app, build.webDir);
  await app.register(
    async (api) => {
      await serveRoutes(api, routes, services, engine);
      serveLiveSocket(api, services);
    },
    { prefix: '/api' },
  );
  await app.listen({ host: settings.host, port: settings.port });
  const stopJobs = scheduleJobs(jobs, services);

  return {
    port: (app.server.address() as AddressInfo).port,
    services,
    async close() {
      await app.close();
      await stopJobs();
      await runner.close();
      await engine.close();
      releaseDatabase();
    },
  };
}
