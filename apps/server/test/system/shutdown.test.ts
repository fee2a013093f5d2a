import { once } from 'node:events';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { createNetwork } from '../client';
import { builtCommand, runFfm } from '../process';
import { engines, install, salesOn, totalOf } from './installation';

test.each(engines)('SIGTERM lets a commit under way finish on %s', async (engine) => {
  const installation = await install(engine);
  const server = await installation.serve();
  const { admin } = await createNetwork(server.url);
  const { id } = await admin.preview('sales', salesOn('2026-12-01', 20_000));

  // "Continue" shows that the server has the request, whose body then waits for the signal.
  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const commit = request(`${server.url}/api/imports/${id}/commit`, { method: 'POST', headers });
  await once(commit, 'continue');
  const exit = server.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${server.url}/api/health`)).rejects.toThrow(), 30_000);
  const [answer] = await once(commit.end('{}'), 'response');
  expect([answer.resume().statusCode, await exit]).toEqual([200, 0]);

  await installation.serve({ PORT: server.port });
  expect(await totalOf(admin)).toBe('20000.00');
});

test('a second server on one SQLite folder is refused, and the first carries on', async () => {
  const installation = await install('sqlite');
  const { admin } = await createNetwork((await installation.serve()).url);
  await expect(installation.serve()).rejects.toThrow('A server is running on');
  await admin.importFiles('sales', salesOn('2026-12-01', 3));
  expect(await totalOf(admin)).toBe('3.00');
});

test('a full disk refuses a write by name, keeps answering, and leaves a sound database', async () => {
  const installation = await install('sqlite');
  const onSmallDisk = [
    'unshare',
    '--map-root-user',
    '--mount',
    'sh',
    '-c',
    'mount -t tmpfs -o size=48m tmpfs "$DATA_DIR" && exec "$@"',
    'sh',
  ];
  const server = await installation.serve({}, { command: [...onSmallDisk, ...builtCommand] });
  const { admin } = await createNetwork(server.url);
  await admin.importFiles('sales', salesOn('2026-12-01', 10));
  const { id } = await admin.preview('sales', salesOn('2026-12-02', 500));

  const disk = join('/proc', String(server.child.pid), 'root', installation.env.DATA_DIR);
  const { bavail, bsize } = statfsSync(disk);
  writeFileSync(join(disk, 'ballast'), Buffer.alloc(bavail * bsize));
  const refusal = await admin.send('POST', `/imports/${id}/commit`);
  expect(refusal).toMatchObject({ status: 507, body: { code: 'disk_full' } });
  expect(await totalOf(admin)).toBe('10.00');

  rmSync(join(disk, 'ballast'));
  await admin.post(`/imports/${id}/commit`);
  expect(await totalOf(admin)).toBe('510.00');
  const besideServer = ['nsenter', '--target', String(server.child.pid), '--user', '--mount', '--preserve-credentials'];
  expect(await runFfm(['verify'], installation.env, [...besideServer, ...builtCommand])).toMatchObject({ code: 0 });
});
