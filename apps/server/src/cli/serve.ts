import { fileURLToPath } from 'node:url';
import { startServer, type Build, type RunningServer } from '../server';
import type { Settings } from '../settings';
import { keepHeapsSmall } from '../workers/heap';

declare const PACKAGE_VERSION: string;

const DRAIN_LIMIT_MS = 30_000;

export const packagedBuild: Build = {
  version: PACKAGE_VERSION,
  workerFile: new URL('worker.mjs', import.meta.url),
  webDir: fileURLToPath(new URL('../web', import.meta.url)),
};

export async function serveUntilStopped(settings: Settings): Promise<RunningServer> {
  keepHeapsSmall();
  const server = await startServer(settings, packagedBuild);
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), DRAIN_LIMIT_MS);
      stopping ??= server.close().then(() => process.exit(0));
    });
  }
  return server;
}

export async function serve(settings: Settings): Promise<void> {
  await serveUntilStopped(settings);
  console.log(`Franchise Financial Management is at ${settings.publicUrl}`);
}
