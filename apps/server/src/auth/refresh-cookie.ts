import type { Tokens } from '@ffm/models';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { IDLE_MS, type IssuedTokens } from './sessions';

interface Exchange {
  settings: Settings;
  request: FastifyRequest;
  reply: FastifyReply;
  body: { useCookie?: boolean; refreshToken?: string };
}

const RULES = { httpOnly: true, sameSite: 'strict', path: '/api/auth' } as const;

function cookieOf({ publicUrl }: Settings): { name: string; secure: boolean } {
  const secure = publicUrl.startsWith('https:');
  return { name: secure ? '__Secure-ffm_refresh' : 'ffm_refresh', secure };
}

export function presentedToken({ settings, request, body }: Exchange): string | undefined {
  return body.useCookie ? request.cookies[cookieOf(settings).name] : body.refreshToken;
}

/** A browser's refresh token goes where no script of the page can read it. */
export function handOver({ settings, reply, body }: Exchange, tokens: IssuedTokens): Tokens {
  if (!body.useCookie) return tokens;
  const { name, secure } = cookieOf(settings);
  void reply.setCookie(name, tokens.refreshToken, { ...RULES, secure, maxAge: IDLE_MS / 1000 });
  return { accessToken: tokens.accessToken };
}

export function dropCookie({ settings, reply, body }: Exchange): void {
  const { name, secure } = cookieOf(settings);
  if (body.useCookie) void reply.clearCookie(name, { ...RULES, secure });
}
