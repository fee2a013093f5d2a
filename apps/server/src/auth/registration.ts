import type { Registration } from '@ffm/models';
import type { Db } from '../database/schema';
import { ApiError } from '../http/api-error';
import { newId } from '../ids';
import { findInvite } from '../members/invites';
import type { Settings } from '../settings';
import { defineWrite } from '../workers/tasks';
import { openSession, type NewSession } from './sessions';
import { findUserByEmail, type UserRow } from './users';

export async function requireMayRegister(db: Db, settings: Settings, registration: Registration): Promise<void> {
  if (settings.allowRegistration) return;
  if (!registration.inviteToken) throw new ApiError('registration_closed');
  const invite = await findInvite(db, registration.inviteToken);
  if (invite.email !== registration.email) throw new ApiError('invite_for_another');
}

type NewUser = Pick<UserRow, 'email' | 'display_name' | 'password_hash' | 'locale'>;

export const registerUser = defineWrite(
  'auth.registerUser',
  async (writing, fields: NewUser): Promise<{ user: UserRow; tokens: NewSession }> => {
    if (await findUserByEmail(writing.tx, fields.email)) throw new ApiError('email_taken');
    const user: UserRow = { ...fields, id: newId(), biometric_enabled: 0, created_at: writing.now };
    await writing.tx.insertInto('users').values(user).execute();
    return { user, tokens: await openSession(writing, user.id) };
  },
);
