import { RESET_MINUTES } from '@ffm/models';
import type { Db } from '../database/schema';
import { ApiError } from '../http/api-error';
import { hashToken, newToken } from '../ids';
import { MINUTE_MS } from '../local-time';
import type { Settings } from '../settings';
import { defineWrite, type Writing } from '../workers/tasks';
import { requireSamePassword } from './credentials';
import { forgetAttemptsOn } from './throttle';
import { findUserByEmail, type UserRow } from './users';

interface NewPassword {
  user: UserRow;
  passwordHash: string;
  keptSessionId?: string;
}

async function storePassword(
  { tx, publish }: Writing,
  { user, passwordHash, keptSessionId = '' }: NewPassword,
): Promise<void> {
  await tx.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', user.id).execute();
  await tx.deleteFrom('sessions').where('user_id', '=', user.id).where('id', '!=', keptSessionId).execute();
  await tx.deleteFrom('password_resets').where('user_id', '=', user.id).execute();
  await forgetAttemptsOn(tx, user.email);
  publish({ type: 'accessChanged', userIds: [user.id] });
}

export const changePassword = defineWrite('auth.changePassword', async (writing, change: NewPassword) => {
  await requireSamePassword(writing.tx, change.user);
  await storePassword(writing, change);
});

/** The token is in the fragment, which browsers send to no server, so it reaches no proxy's log. */
export function resetUrlOf({ publicUrl }: Settings, token: string): string {
  return `${publicUrl}/reset-password#${token}`;
}

/** A new token voids the one before. Answers nothing for an address with no account. */
export const startReset = defineWrite(
  'auth.startReset',
  async (
    { tx, now, insertMany },
    { email }: { email: string },
  ): Promise<{ user: UserRow; token: string } | undefined> => {
    const user = await findUserByEmail(tx, email);
    if (!user) return undefined;
    const token = newToken();
    const reset = { user_id: user.id, hash: hashToken(token), expires_at: now + RESET_MINUTES * MINUTE_MS };
    await insertMany('password_resets', [reset], { key: ['user_id'], replace: ['hash', 'expires_at'] });
    return { user, token };
  },
);

export async function findResettingUser(db: Db, token: string): Promise<UserRow> {
  const user = await db
    .selectFrom('password_resets')
    .innerJoin('users', 'users.id', 'password_resets.user_id')
    .selectAll('users')
    .where('hash', '=', hashToken(token))
    .where('expires_at', '>', Date.now())
    .executeTakeFirst();
  if (!user) throw new ApiError('reset_invalid');
  return user;
}

export const finishReset = defineWrite(
  'auth.finishReset',
  async (writing, { token, passwordHash }: { token: string; passwordHash: string }) =>
    storePassword(writing, { user: await findResettingUser(writing.tx, token), passwordHash }),
);
