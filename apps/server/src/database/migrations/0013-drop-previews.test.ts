import { serialize } from 'node:v8';
import { expect, test } from 'vitest';
import { row, salesNetwork, sold } from '../../../test/sales';
import { useTestServer } from '../../../test/server';
import { schemaKit } from '../columns';
import { openEngine, withEngine } from '../open';
import { dropOpenPreviews } from './0013-drop-previews';

const server = useTestServer();

test('a preview that was packed the earlier way has expired, and confirmed imports stay', async () => {
  const { admin, load, preview, commit } = await salesNetwork(server.url);
  const confirmed = await load(row({ sale_id: 1 }));
  const open = await preview(row({ sale_id: 2 }));

  await withEngine(openEngine(server.services.settings, { readOnly: false }), async ({ db, name }) => {
    await db
      .updateTable('import_payloads')
      .set({ payload: serialize({}) })
      .execute();
    await dropOpenPreviews(schemaKit(db, name));
    expect(await db.selectFrom('import_payloads').select('batch_id').execute()).toEqual([]);
  });

  expect((await commit(open)).body.code).toBe('not_found');
  expect((await admin.get('/imports')).items).toMatchObject([{ id: confirmed.id }]);
  expect(await sold(admin)).toEqual(['10.00', 1]);
});
