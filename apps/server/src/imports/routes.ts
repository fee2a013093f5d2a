import { importEndpoints } from '@ffm/models';
import { route, type Route } from '../http/route';
import { findBatch, listBatches } from './batches';
import { commitBatch, undoBatch } from './commits';
import { importerFor } from './importers';
import { previewUpload } from './previews';
import { withUpload } from './upload';

export const importRoutes: Route[] = [
  route(importEndpoints.preview, ({ run, scope, request }) =>
    withUpload(request, scope.userId, (upload) => previewUpload(run, scope, upload)),
  ),
  route(importEndpoints.commit, ({ run, scope, params, body }) =>
    run(commitBatch, { scope, batchId: params.id, keepDuplicates: body?.keepDuplicates ?? false }),
  ),
  route(importEndpoints.undoEffect, async ({ db, scope, params }) => {
    const { kind, id } = await findBatch(db, scope, params.id);
    return importerFor(kind).undoEffect(db, scope, id);
  }),
  route(importEndpoints.undo, ({ run, scope, params }) => run(undoBatch, { scope, batchId: params.id })),
  route(importEndpoints.get, ({ db, scope, params }) => findBatch(db, scope, params.id)),
  route(importEndpoints.list, ({ db, scope, query }) => listBatches(db, scope, query)),
];
