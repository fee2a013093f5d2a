import type { User } from '@ffm/models';
import type { Selectable } from 'kysely';
import type { Db, Tables } from '../database/schema';
import { ApiError } from '../http/api-error';
import { toInstant } from '../local-time';

export type UserRow = Selectable<Tables['users']>;

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.display_name,
    biometricEnabled: row.biometric_enabled === 1,
    locale: row.locale,
    createdAt: toInstant(row.created_at),
  };
}

export function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** The caller's own row, which is missing only if the account was deleted a moment ago. */
export async function readUser(db: Db, userId: string): Promise<UserRow> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user) throw new ApiError('unauthorized');
  return user;
}
