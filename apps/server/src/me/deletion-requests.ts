import type { DeletionRequest } from '@ffm/models';
import type { Db, Tables } from '../database/schema';
import { ApiError } from '../http/api-error';
import { toInstant } from '../local-time';

export function toDeletionRequest(row: Tables['deletion_requests']): DeletionRequest {
  return { status: row.status, requestedAt: toInstant(row.requested_at), dueAt: toInstant(row.due_at) };
}

export async function findOpenDeletion(db: Db, userId: string): Promise<DeletionRequest | null> {
  const row = await db.selectFrom('deletion_requests').selectAll().where('user_id', '=', userId).executeTakeFirst();
  return row ? toDeletionRequest(row) : null;
}

/** A new network or member would otherwise be deleted, or stranded, by a request that never named it. */
export async function requireNoOpenDeletion(db: Db, userId: string): Promise<void> {
  if (await findOpenDeletion(db, userId)) throw new ApiError('deletion_open');
}
