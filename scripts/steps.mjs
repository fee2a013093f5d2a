// Runs before anything is installed, so it uses only Node's own modules.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

const notSource = /^(\..*|node_modules|dist|android|ios|test|fixtures|expo-env\.d\.ts)$|\.test\.|\.tsbuildinfo$/;

function filesUnder(path) {
  return readdirSync(join(root, path), { withFileTypes: true })
    .filter(({ name }) => !notSource.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesUnder(join(path, entry.name)) : join(path, entry.name)));
}

/** A digest of the lock file, Node's native ABI, and the source files under `folders`. */
export function fingerprint(folders = []) {
  const hash = createHash('sha1').update(process.versions.modules);
  for (const file of ['package-lock.json', ...folders.flatMap(filesUnder)]) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}

export function writeStamp(stamp, digest) {
  mkdirSync(dirname(join(root, stamp)), { recursive: true });
  writeFileSync(join(root, stamp), digest);
}

/** Does `work` unless the stamp file shows that it was done for these same sources. */
export async function whenStale({ title, stamp, folders }, work) {
  const digest = fingerprint(folders);
  if (existsSync(join(root, stamp)) && readFileSync(join(root, stamp), 'utf8') === digest) return;
  console.log(`▸ ${title}`);
  await work();
  writeStamp(stamp, digest);
}

/** Runs npm, and ends this process if it fails. */
export function npm(args, { cwd = '.', env } = {}) {
  const { status } = spawnSync('npm', args, {
    cwd: join(root, cwd),
    // A global install hands its flags down, and they are not meant for the checkout.
    env: { ...process.env, npm_config_global: 'false', npm_config_install_links: 'false', ...env },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}

export const installStamp = 'node_modules/.install-stamp';

export function install() {
  return whenStale({ title: 'Installing dependencies (a few minutes, once)', stamp: installStamp }, () => {
    npm(['ci', '--include=dev', '--ignore-scripts']);
    npm(['rebuild', 'better-sqlite3'], { env: { JOBS: 'max' } });
  });
}
