import { normalizeIP } from '@fastify/rate-limit';
import type { Db, Tables } from '../database/schema';
import { ApiError } from '../http/api-error';
import { hashToken, newId } from '../ids';
import { MINUTE_MS } from '../local-time';
import { defineWrite } from '../workers/tasks';

const WINDOW_MS = 15 * MINUTE_MS;

// The tight limit is on an email and an address together, so that a stranger cannot lock the owner out.
const LIMITS = {
  password: { both: 5, email: 50, address: 100 },
  reset: { both: 3, email: 5, address: 20 },
  invite: { both: 3, email: 5, address: 100 },
};

export type Attempt = Pick<Tables['auth_attempts'], 'kind' | 'email_hash' | 'address_hash'>;

export function attemptOf(kind: Attempt['kind'], email: string, ip: string): Attempt {
  return { kind, email_hash: hashToken(email), address_hash: hashToken(normalizeIP(ip)) };
}

/** Counts an attempt before it is judged, so that parallel guesses get no further than serial ones. */
export const countAttempt = defineWrite('auth.countAttempt', async ({ tx, now }, attempt: Attempt): Promise<void> => {
  const recent = await tx
    .selectFrom('auth_attempts')
    .select(['email_hash', 'address_hash'])
    .where('kind', '=', attempt.kind)
    .where('expires_at', '>', now)
    .where((eb) => eb('email_hash', '=', attempt.email_hash).or('address_hash', '=', attempt.address_hash))
    .execute();
  const onEmail = recent.filter((row) => row.email_hash === attempt.email_hash);
  const isFromAddress = (row: (typeof recent)[number]): boolean => row.address_hash === attempt.address_hash;
  const limits = LIMITS[attempt.kind];
  if (
    onEmail.filter(isFromAddress).length >= limits.both ||
    onEmail.length >= limits.email ||
    recent.filter(isFromAddress).length >= limits.address
  ) {
    throw new ApiError('too_many_attempts');
  }
  await tx
    .insertInto('auth_attempts')
    .values({ ...attempt, id: newId(), expires_at: now + WINDOW_MS })
    .execute();
});

/** A right password wipes the failures of its own address only. */
export const forgiveAttempts = defineWrite('auth.forgiveAttempts', async ({ tx }, attempt: Attempt): Promise<void> => {
  await tx
    .deleteFrom('auth_attempts')
    .where((eb) => eb.and(attempt))
    .execute();
});

export async function forgetAttemptsOn(tx: Db, email: string): Promise<void> {
  await tx.deleteFrom('auth_attempts').where('email_hash', '=', hashToken(email)).execute();
}
