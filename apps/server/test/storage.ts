import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export async function runOnPostgres(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** A new data folder and, given a PostgreSQL server, a new database on it. `env` holds them as settings. */
export async function createStorage(postgresUrl?: string) {
  const env: Record<string, string> = { DATA_DIR: mkdtempSync(join(tmpdir(), 'ffm-test-')), DATABASE_URL: '' };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) {
    await runOnPostgres(postgresUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  }
  async function remove() {
    rmSync(env.DATA_DIR, { recursive: true, force: true });
    if (postgresUrl) await runOnPostgres(postgresUrl, `drop database ${name} with (force)`);
  }
  return { env, remove };
}
