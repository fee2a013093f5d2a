import { afterAll, beforeAll } from 'vitest';
import { startServer, type RunningServer } from '../src/server';
import { readSettings } from '../src/settings';
import { createStorage } from './storage';

/** A real server in this process, on loopback: on SQLite, or on PostgreSQL when TEST_DATABASE_URL is set. */
export class TestServer {
  private storage: Awaited<ReturnType<typeof createStorage>>;
  private running: RunningServer;

  constructor(private readonly env: Record<string, string> = {}) {}

  get url() {
    return `http://127.0.0.1:${this.running.port}`;
  }

  get services() {
    return this.running.services;
  }

  /** After `stop`, starts again on the same port and data. */
  async start() {
    this.storage ??= await createStorage(process.env.TEST_DATABASE_URL);
    const defaults = { PORT: String(this.running?.port ?? 0), LOG_LEVEL: 'error', REQUESTS_PER_MINUTE: '1000000' };
    this.running = await startServer(readSettings({ ...defaults, ...this.storage.env, ...this.env }));
    return this;
  }

  stop() {
    return this.running.close();
  }

  async remove() {
    await this.stop();
    await this.storage.remove();
  }
}

/** One server for the calling test file. Each test makes its own network on it. */
export function useTestServer(env?: Record<string, string>) {
  const server = new TestServer(env);
  beforeAll(async () => void (await server.start()));
  afterAll(() => server.remove());
  return server;
}
