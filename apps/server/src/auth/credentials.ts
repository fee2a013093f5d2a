import type { Credentials } from '@ffm/models';
import type { Db } from '../database/schema';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { isPasswordOf } from './passwords';
import { attemptOf, countAttempt, forgiveAttempts } from './throttle';
import { findUserByEmail, readUser, type UserRow } from './users';

type Checking = Pick<Services, 'db' | 'run'> & { request: { ip: string } };

/** Every check of a password comes through here, and so is throttled. */
export async function checkCredentials(
  { db, run, request }: Checking,
  { email, password }: Credentials,
): Promise<UserRow | undefined> {
  const attempt = attemptOf('password', email, request.ip);
  await run(countAttempt, attempt);
  const user = await findUserByEmail(db, email);
  if (!(await isPasswordOf(user?.password_hash, password))) return undefined;
  await run(forgiveAttempts, attempt);
  return user;
}

/** Asks a signed-in user for their password again. The refusal is a 403, because their session is still good. */
export async function confirmPassword(checking: Checking, userId: string, password: string): Promise<UserRow> {
  const { email } = await readUser(checking.db, userId);
  const user = await checkCredentials(checking, { email, password });
  if (!user) throw new ApiError('wrong_password');
  return user;
}

/** A password is checked outside the transaction that acts on it, and may have changed in between. */
export async function requireSamePassword(tx: Db, checked: UserRow): Promise<void> {
  const current = await findUserByEmail(tx, checked.email);
  if (current?.password_hash !== checked.password_hash) throw new ApiError('invalid_credentials');
}
