import type { Tokens } from '@ffm/models';
import type { Expression, ExpressionBuilder } from 'kysely';
import type { Tables } from '../database/schema';
import { hashToken, newId, newToken } from '../ids';
import { DAY_MS, MINUTE_MS, type Timestamp } from '../local-time';
import { defineWrite, type Writing } from '../workers/tasks';
import { requireSamePassword } from './credentials';
import type { UserRow } from './users';

const ACCESS_MS = 30 * MINUTE_MS;
export const IDLE_MS = 30 * DAY_MS;
const LONGEST_SESSION_MS = 180 * DAY_MS;
/** Two tabs can send the same token at once, and the slower request may arrive after the other has moved on. */
const OVERLAP_MS = MINUTE_MS;

export type IssuedTokens = Required<Tokens>;

export interface NewSession extends IssuedTokens {
  /** A device that signs out offline keeps only this, to end the session later. */
  signOutToken: string;
}

interface RefreshToken {
  hash: string;
  sessionId: string;
  userId: string;
  startedAt: Timestamp;
  retiredAt: Timestamp | null;
}

async function issueTokens(
  { tx, now }: Writing,
  { sessionId, startedAt, hash }: Pick<RefreshToken, 'sessionId' | 'startedAt'> & { hash?: string },
): Promise<IssuedTokens> {
  const tokens = { accessToken: newToken(), refreshToken: newToken() };
  await tx
    .insertInto('session_tokens')
    .values([
      { hash: hashToken(tokens.accessToken), session_id: sessionId, kind: 'access', expires_at: now + ACCESS_MS },
      {
        hash: hashToken(tokens.refreshToken),
        session_id: sessionId,
        kind: 'refresh',
        expires_at: Math.min(now + IDLE_MS, startedAt + LONGEST_SESSION_MS),
        parent_hash: hash,
      },
    ])
    .execute();
  return tokens;
}

export async function openSession(writing: Writing, userId: string): Promise<NewSession> {
  const session = { id: newId(), user_id: userId, created_at: writing.now };
  await writing.tx.insertInto('sessions').values(session).execute();
  const signOutToken = newToken();
  await writing.tx
    .insertInto('session_tokens')
    .values({
      hash: hashToken(signOutToken),
      session_id: session.id,
      kind: 'signOut',
      expires_at: writing.now + LONGEST_SESSION_MS + ACCESS_MS,
    })
    .execute();
  return { ...(await issueTokens(writing, { sessionId: session.id, startedAt: session.created_at })), signOutToken };
}

function findToken(
  { tx, now }: Writing,
  token: string,
  kinds: ('refresh' | 'signOut')[],
): Promise<RefreshToken | undefined> {
  return tx
    .selectFrom('session_tokens')
    .innerJoin('sessions', 'sessions.id', 'session_tokens.session_id')
    .select(['hash', 'session_id as sessionId', 'user_id as userId', 'created_at as startedAt'])
    .select('retired_at as retiredAt')
    .where('hash', '=', hashToken(token))
    .where('kind', 'in', kinds)
    .where('expires_at', '>', now)
    .executeTakeFirst();
}

async function endSession({ tx, publish }: Writing, { sessionId, userId }: RefreshToken): Promise<void> {
  await tx.deleteFrom('sessions').where('id', '=', sessionId).execute();
  publish({ type: 'accessChanged', userIds: [userId] });
}

export const signIn = defineWrite('auth.signIn', async (writing, user: UserRow): Promise<NewSession> => {
  await requireSamePassword(writing.tx, user);
  return openSession(writing, user.id);
});

export const signOut = defineWrite('auth.signOut', async (writing, { token }: { token: string }): Promise<void> => {
  const found = await findToken(writing, token, ['refresh', 'signOut']);
  if (found) await endSession(writing, found);
});

/**
 * A token is retired when a later one is used, not when it is used itself: until then the reply may have been lost.
 * A retired token that comes back means that two parties hold the session, so it ends for both.
 * Answers nothing for a refusal, since throwing would roll that ending back.
 */
export const rotateTokens = defineWrite(
  'auth.rotateTokens',
  async (writing, { token }: { token: string }): Promise<IssuedTokens | undefined> => {
    const { tx, now } = writing;
    const found = await findToken(writing, token, ['refresh']);
    if (!found) return undefined;
    if (found.retiredAt === null) {
      await tx
        .updateTable('session_tokens')
        .set({ retired_at: now })
        .where('session_id', '=', found.sessionId)
        .where('kind', '=', 'refresh')
        .where('retired_at', 'is', null)
        .where('hash', '!=', found.hash)
        .where('parent_hash', 'is distinct from', found.hash)
        .execute();
    } else if (now - found.retiredAt > OVERLAP_MS) {
      await endSession(writing, found);
      return undefined;
    }
    return issueTokens(writing, found);
  },
);

export const dropExpiredSecrets = defineWrite('auth.dropExpiredSecrets', async ({ tx, now }): Promise<void> => {
  for (const table of ['session_tokens', 'password_resets', 'auth_attempts'] as const) {
    await tx.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  const tokensOfSession = (eb: ExpressionBuilder<Tables, 'sessions'>): Expression<unknown> =>
    eb
      .selectFrom('session_tokens')
      .select('hash')
      .whereRef('session_id', '=', 'sessions.id')
      .where('kind', 'in', ['access', 'refresh']);
  await tx
    .deleteFrom('sessions')
    .where((eb) => eb.not(eb.exists(tokensOfSession(eb))))
    .execute();
  await tx
    .updateTable('memberships')
    .set({ invite_hash: null })
    .where('invite_expires_at', '<=', now)
    .where('invite_hash', 'is not', null)
    .execute();
});
