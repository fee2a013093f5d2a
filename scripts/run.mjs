// The entry of the package's scripts: installs and builds what is missing or stale, then does the job.
import { buildStale } from './build.mjs';
import { fingerprint, install, installStamp, npm, writeStamp } from './steps.mjs';

const [job, ...args] = process.argv.slice(2);

// npm runs "prepare" right after its own install.
if (job === 'prepare') writeStamp(installStamp, fingerprint());
await install();

if (job === 'script') npm(['run', ...args]);
else await buildStale(job === 'build' && args.length > 0 ? args : undefined);

if (job === 'ffm') {
  process.argv.splice(2, 1);
  await import('../dist/server/cli.mjs');
}
