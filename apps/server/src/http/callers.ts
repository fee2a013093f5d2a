import { can, type Access, type Permission } from '@ffm/models';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../database/schema';
import { hashToken } from '../ids';
import type { Timestamp } from '../local-time';
import { ApiError } from './api-error';
import { resolveScope, type FeedScope, type Scope } from './scope';

export interface Session {
  id: string;
  userId: string;
  /** When the token that was shown stops working. */
  tokenExpiresAt: Timestamp;
}

/** What a handler learns about its caller, by the access that its endpoint declares. */
export type CallerWith<A extends Access> = A extends Permission
  ? { session: Session; scope: Scope }
  : A extends 'feedKey'
    ? { scope: FeedScope }
    : A extends 'user' | 'inboxToken'
      ? { session: Session }
      : unknown;

export interface Caller {
  session?: Session;
  scope?: Scope | FeedScope;
}

export async function findSession(db: Db, token: string, kind: 'access' | 'inbox'): Promise<Session> {
  const session = await db
    .selectFrom('session_tokens')
    .innerJoin('sessions', 'sessions.id', 'session_tokens.session_id')
    .select(['sessions.id', 'sessions.user_id as userId', 'session_tokens.expires_at as tokenExpiresAt'])
    .where('session_tokens.hash', '=', hashToken(token))
    .where('session_tokens.kind', '=', kind)
    .where('session_tokens.expires_at', '>', Date.now())
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthorized');
  return session;
}

async function findFeedScope(db: Db, key: string): Promise<FeedScope> {
  const found = await db
    .selectFrom('feed_keys')
    .innerJoin('networks', 'networks.id', 'feed_keys.network_id')
    .select(['feed_keys.id as keyId', 'network_id as networkId', 'company_id as companyId', 'time_zone as timeZone'])
    .where('hash', '=', hashToken(key))
    .executeTakeFirst();
  if (!found) throw new ApiError('unauthorized');
  return { ...found, companyIds: [found.companyId] };
}

export async function identifyCaller(db: Db, access: Access, { headers }: FastifyRequest): Promise<Caller> {
  if (access === 'public') return {};
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized');
  if (access === 'feedKey') return { scope: await findFeedScope(db, token) };

  const session = await findSession(db, token, access === 'inboxToken' ? 'inbox' : 'access');
  if (access === 'user' || access === 'inboxToken') return { session };
  const scope = await resolveScope(db, session.userId, headers['x-network-id']?.toString() || undefined);
  if (!can(scope, access)) throw new ApiError('forbidden');
  return { session, scope };
}
