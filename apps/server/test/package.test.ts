import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ALWAYS, CNPJS, createNetwork, csvFile } from './client';
import { runFfm, serveBuilt } from './process';

test('installed from its tarball outside the checkout, ffm serves the app and the core job', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'ffm-package-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  execFileSync('npm', ['pack', '--pack-destination', folder], { stdio: 'pipe' });
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  execFileSync('npm', ['install', `./${tarball}`], {
    cwd: folder,
    env: { ...process.env, JOBS: 'max' },
    stdio: 'pipe',
  });

  const command = [join(folder, 'node_modules/.bin/ffm')];
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  expect((await runFfm(['--version'], {}, command)).output.trim()).toBe(version);
  const { output: help } = await runFfm(['--help'], {}, command);
  for (const name of ['serve', 'demo', 'backup', 'restore', 'verify', 'reset-password', 'move-to-postgres']) {
    expect(help).toContain(`  ${name} `);
  }

  const server = await serveBuilt({ DATA_DIR: join(folder, 'data'), DATABASE_URL: '' }, { command });
  onTestFinished(async () => void (await server.stop()));
  const [, script] = /src="([^"]+\.js)"/.exec(await (await fetch(server.url)).text());
  expect((await fetch(server.url + script)).headers.get('content-type')).toContain('javascript');
  expect((await fetch(`${server.url}/api/docs`)).status).toBe(200);

  const { admin } = await createNetwork(server.url);
  await admin.importFiles('sales', csvFile('Data;CNPJ;Total;Pagamento', `01/12/2026;${CNPJS.a};1.234,56;Pix`));
  expect(await admin.get('/dashboard', ALWAYS)).toMatchObject({ total: '1234.56', tickets: 1 });
});
