// The entry of the package's scripts: installs and builds what is missing or stale, then does the job.
import { existsSync } from 'node:fs';
import { buildStale } from './build.mjs';
import { fingerprint, install, installStamp, npm, writeStamp } from './steps.mjs';

const [job, ...args] = process.argv.slice(2);

if (job === 'prepare' && ['install', 'ci'].includes(process.env.npm_command)) {
  // Without the flag, npm links the command to a temporary clone, which it then deletes.
  if (process.env.npm_config_global && !process.env.npm_config_install_links) {
    console.error('To install globally from a git URL or a folder, add --install-links.');
    process.exit(1);
  }
  // npm has just installed the build's tools, unless it was told --global or --omit=dev.
  if (existsSync('node_modules/esbuild')) writeStamp(installStamp, fingerprint());
}
await install();

if (job === 'script') npm(['run', ...args]);
else await buildStale(job === 'build' && args.length > 0 ? args : undefined);

if (job === 'ffm') {
  process.argv.splice(2, 1);
  await import('../dist/server/cli.mjs');
}
