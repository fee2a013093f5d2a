import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { freePort } from '../ports';
import { runFfm } from '../process';
import { install } from './installation';

async function expectRefusal(args: string[], env: Record<string, string>, advice: string) {
  const { code, output } = await runFfm(args, env);
  expect({ code, output }).toEqual({ code: 1, output: expect.stringContaining(advice) });
  expect(output).not.toMatch(/^\s+at /m);
}

test('a wrong option is answered with the settings to use instead', async () => {
  await expectRefusal(['serve', '--port', '9000'], {}, 'HOST, PORT');
});

test('a command run on the wrong folder says so, and makes no database there', async () => {
  const { env } = await install('sqlite');
  const absent = join(env.DATA_DIR, 'absent');
  for (const args of [['verify'], ['backup', absent], ['reset-password', 'owner@example.com']]) {
    await expectRefusal(args, env, 'There is no database');
  }
  await expectRefusal(['restore', absent], env, 'is not a file');
  expect(existsSync(join(env.DATA_DIR, 'ffm.sqlite'))).toBe(false);
});

test('a taken port, a wrong certificate and a damaged database each name what to change', async () => {
  const { port } = await (await install('sqlite')).serve();
  const { env } = await install('sqlite');
  await expectRefusal(['serve'], { ...env, PORT: port }, 'Set PORT');

  const text = join(env.DATA_DIR, 'text');
  writeFileSync(text, 'some text');
  await expectRefusal(['serve'], { ...env, TLS_CERT_FILE: text, TLS_KEY_FILE: text }, 'a PEM certificate');

  writeFileSync(join(env.DATA_DIR, 'ffm.sqlite'), 'some text'.repeat(100));
  await expectRefusal(['verify'], env, 'Restore a backup');
});

test('a PostgreSQL database that is absent, or whose server is down, names DATABASE_URL', async () => {
  const { env } = await install('postgres');
  for (const DATABASE_URL of [`${env.DATABASE_URL}_absent`, `postgres://ffm@127.0.0.1:${await freePort()}/ffm`]) {
    await expectRefusal(['serve'], { ...env, DATABASE_URL }, 'Check DATABASE_URL');
  }
});
