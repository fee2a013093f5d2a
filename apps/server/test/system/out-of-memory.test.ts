import { expect, test } from 'vitest';
import { createNetwork } from '../client';
import { install, salesOn, totalOf } from './installation';

test('an upload that exhausts a thread’s heap is refused by name, and the next one is imported', async () => {
  const installation = await install('sqlite');
  const server = await installation.serve({ NODE_OPTIONS: '--max-old-space-size=80' });
  const { admin } = await createNetwork(server.url);

  const tenDays = Array.from({ length: 10 }, (_, day) => salesOn(`2026-12-1${day}`, 20_000));
  expect(await admin.upload('sales', tenDays)).toMatchObject({ status: 503, body: { code: 'out_of_memory' } });
  await admin.importFiles('sales', salesOn('2026-12-01', 3));
  expect(await totalOf(admin)).toBe('3.00');
});
