import { authEndpoints, meEndpoints, type SignedIn } from '@ffm/models';
import { noSession, storeMe, useSession } from '@/stores/session';
import { call } from './client';
import { leaveSession } from './owedSignOuts';
import { forgetSession, storeTokens } from './tokens';
import { tokenVault } from './tokenVault';

/** Takes the answer of a sign-in or a registration. The root layout then leaves the sign-in screens. */
export async function beginSession({ user, signOutToken, ...tokens }: SignedIn): Promise<void> {
  leaveSession(signOutToken);
  await storeTokens(tokens);
  if (useSession.getState().me?.user.id !== user.id) useSession.setState(noSession);
  storeMe(await call(meEndpoints.get));
  useSession.setState({ status: 'signedIn', expired: false });
}

/** Reads the user's profile, networks and roles again. */
export async function reloadMe(): Promise<void> {
  const me = await call(meEndpoints.get);
  if (useSession.getState().status === 'signedIn') storeMe(me);
}

/** Signs out here at once, and on the server as soon as it can be reached. */
export async function signOut(): Promise<void> {
  const body = { refreshToken: await tokenVault.read(), useCookie: tokenVault.useCookie };
  leaveSession();
  await Promise.all([call(authEndpoints.logout, { body }).catch(() => undefined), forgetSession({ expired: false })]);
}
