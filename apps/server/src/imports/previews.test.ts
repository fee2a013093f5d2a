import { expect, test } from 'vitest';
import { signInAgain } from '../../test/alerts';
import { skipTime } from '../../test/clock';
import { row, salesNetwork, sold } from '../../test/sales';
import { useTestServer } from '../../test/server';
import { jobs } from '../jobs';
import { MINUTE_MS } from '../local-time';

const server = useTestServer();

const waiting = async ({ networkId }) => {
  const rows = await server.services.db
    .selectFrom('import_payloads')
    .select('batch_id')
    .where('network_id', '=', networkId)
    .execute();
  return rows.map((row) => row.batch_id).sort();
};

test('a user keeps their 20 newest previews', async () => {
  const { admin, preview, commit } = await salesNetwork(server.url);
  const previews = [];
  for (let count = 0; count < 21; count++) previews.push(await preview(row()));
  expect(await waiting(admin)).toEqual(
    previews
      .slice(1)
      .map(({ id }) => id)
      .sort(),
  );
  expect((await commit(previews[0])).status).toBe(404);
});

test('the periodic jobs clean away a preview after two hours, and nothing else', async () => {
  const { admin, preview, load } = await salesNetwork(server.url);
  await load(row({ sale_id: 1 }));
  await preview(row({ sale_id: 2 }));
  skipTime(10 * MINUTE_MS);
  const younger = await preview(row({ sale_id: 3 }));
  skipTime(115 * MINUTE_MS);
  for (const job of jobs) await job.perform(server.services);
  expect(await waiting(admin)).toEqual([younger.id]);
  expect(await sold(await signInAgain(admin))).toEqual(['10.00', 1]);
});
