import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './ports';

// Debian keeps the server's programs off PATH.
const DEBIAN_HOME = '/usr/lib/postgresql';
const debianBins = existsSync(DEBIAN_HOME)
  ? readdirSync(DEBIAN_HOME).map((version) => join(DEBIAN_HOME, version, 'bin'))
  : [];
const env = { ...process.env, PATH: [process.env.PATH, ...debianBins].join(':') };

/** A PostgreSQL server of the caller's own, on loopback. */
export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'ffm-postgres-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program, ...args) => execFileSync(program, ['-D', 'data', ...args], { cwd: folder, env, ...owner });

  run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C', '--no-sync');
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=300`;
  const start = () => void run('pg_ctl', 'start', '--log=log', '--timeout=240', `--options=${options}`);
  const crash = () => void run('pg_ctl', 'stop', '--mode=immediate');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove() {
      crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Vitest's global setup: one server for the run, unless TEST_DATABASE_URL names one. */
export async function setup() {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.remove;
}
