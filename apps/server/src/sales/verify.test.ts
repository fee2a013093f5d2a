import { expect, test } from 'vitest';
import { createNetwork } from '../../test/client';
import { row, salesFile } from '../../test/sales';
import { useTestServer } from '../../test/server';
import { openEngine, withEngine } from '../database/open';
import { findRollupMismatches } from './verify';

const server = useTestServer();

test.each([
  ['a changed sale', (tx) => tx.updateTable('sales').set({ items: '[]' }), /products rollup of 20250300/],
  ['a lost sale', (tx) => tx.deleteFrom('sales').where('second', '=', 43_200), /summary of 2025-03-10/],
  ['a lost day', (tx) => tx.deleteFrom('sales_days'), /belong to no day/],
  ['a lost month', (tx) => tx.deleteFrom('sales_rollups').where('period', '=', 20250300), /days rollup of 20250300/],
  ['a lost year', (tx) => tx.deleteFrom('sales_rollups').where('period', '=', 20250000), /days rollup of 20250000/],
  ['a lost running total', (tx) => tx.deleteFrom('sales_rollups').where('period', '=', 20250311), /rollup of 20250311/],
])('finds %s', async (_, damage, finding) => {
  const { admin } = await createNetwork(server.url);
  await admin.importFiles('sales', salesFile(row({ sku: 'B1' }), row({ date: '2025-03-20', time: '13:00' })));
  expect(await findRollupMismatches(server.services.db)).toEqual([]);

  // The findings are thrown, which rolls the damage back.
  const damaged = withEngine(openEngine(server.services.settings, { readOnly: false }), (engine) =>
    engine.write('test', async ({ tx }) => {
      await damage(tx).execute();
      throw new Error((await findRollupMismatches(tx)).join('\n'));
    }),
  );
  await expect(damaged).rejects.toThrow(finding);
});
