import { authEndpoints, type Tokens } from '@ffm/models';
import { noSession, useSession } from '@/stores/session';
import { ApiFailure } from '@/utils/errors';
import { tokenVault } from './tokenVault';
import { send } from './transport';

interface Holder {
  accessToken?: string;
  renewal?: Promise<string>;
}

// Replaced at each sign-in and sign-out, so that a late answer cannot revive an ended session.
let holder: Holder = {};

const sessionEnded = (): ApiFailure => new ApiFailure(401, { code: 'unauthorized', message: 'The session has ended' });

export async function storeTokens({ accessToken, refreshToken }: Partial<Tokens>): Promise<void> {
  holder = { accessToken };
  await tokenVault.write(refreshToken);
}

/** Forgets the session on this device. The filters stay. */
export async function forgetSession({ expired }: { expired: boolean }): Promise<void> {
  useSession.setState({ ...noSession, status: 'signedOut', expired });
  await storeTokens({});
}

async function renew(own: Holder): Promise<string> {
  const { useCookie } = tokenVault;
  try {
    const refreshToken = await tokenVault.read();
    if (!refreshToken && !useCookie) throw sessionEnded();
    const { method, path } = authEndpoints.refresh;
    const tokens = await send<Tokens>({ method, url: path, data: { refreshToken, useCookie } });
    if (own !== holder) throw sessionEnded();
    await tokenVault.write(tokens.refreshToken);
    return (own.accessToken = tokens.accessToken);
  } catch (error) {
    const refused = error instanceof ApiFailure && error.status === 401;
    if (refused && own === holder && useSession.getState().me) await forgetSession({ expired: true });
    throw error;
  } finally {
    own.renewal = undefined;
  }
}

/**
 * The current access token. Pass the one that the server has just refused to get a new one. Callers
 * share one refresh; a refused refresh ends the session, and a failed one does not.
 */
export async function accessToken(refused?: string): Promise<string> {
  if (holder.renewal) return holder.renewal;
  if (holder.accessToken && holder.accessToken !== refused) return holder.accessToken;
  return (holder.renewal = renew(holder));
}
