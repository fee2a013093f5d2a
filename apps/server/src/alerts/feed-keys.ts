import { feedKeyEndpoints, type NewFeedKey } from '@ffm/models';
import { ApiError, orNotFound } from '../http/api-error';
import { route, type Route } from '../http/route';
import type { FeedScope, Scope } from '../http/scope';
import { hashToken, newId, newToken } from '../ids';
import { toInstant } from '../local-time';
import { defineWrite, type Writing } from '../workers/tasks';
import { requireActiveCompany } from '../companies/active-company';

/** Called in a feed request's transaction. It also refuses a key that was revoked while the request waited. */
export async function recordFeedKeyUse({ tx, now }: Writing, { keyId }: FeedScope): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('feed_keys')
    .set({ last_used_at: now })
    .where('id', '=', keyId)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new ApiError('unauthorized');
}

const createFeedKey = defineWrite(
  'feedKeys.create',
  async ({ tx, now }, { scope, companyId, label, hash }: NewFeedKey & { scope: Scope; hash: string }) => {
    await requireActiveCompany(tx, scope, companyId);
    const id = newId();
    await tx
      .insertInto('feed_keys')
      .values({ id, network_id: scope.networkId, company_id: companyId, hash, label, created_at: now })
      .execute();
    return { id, companyId, label, createdAt: toInstant(now), lastUsedAt: null };
  },
);

const revokeFeedKey = defineWrite('feedKeys.revoke', async ({ tx }, { scope, id }: { scope: Scope; id: string }) => {
  orNotFound(
    await tx
      .deleteFrom('feed_keys')
      .where('id', '=', id)
      .where('network_id', '=', scope.networkId)
      .returning('id')
      .executeTakeFirst(),
  );
});

export const feedKeyRoutes: Route[] = [
  route(feedKeyEndpoints.list, async ({ db, scope }) => {
    const keys = await db
      .selectFrom('feed_keys')
      .select(['id', 'company_id as companyId', 'label', 'created_at', 'last_used_at'])
      .where('network_id', '=', scope.networkId)
      .orderBy('created_at', 'desc')
      .execute();
    return {
      items: keys.map(({ created_at, last_used_at, ...key }) => ({
        ...key,
        createdAt: toInstant(created_at),
        lastUsedAt: last_used_at === null ? null : toInstant(last_used_at),
      })),
    };
  }),
  route(feedKeyEndpoints.create, async ({ run, scope, body }) => {
    const key = `ffm_${newToken()}`;
    return { ...(await run(createFeedKey, { scope, ...body, hash: hashToken(key) })), key };
  }),
  route(feedKeyEndpoints.revoke, ({ run, scope, params }) => run(revokeFeedKey, { scope, id: params.id })),
];
