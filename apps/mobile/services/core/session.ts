import { authEndpoints, meEndpoints, type SignedIn } from '@ffm/models';
import { noSession, storeMe, useSession } from '@/stores/session';
import { call } from './client';
import { forgetSession, storeTokens } from './tokens';
import { tokenVault } from './tokenVault';

/** Takes the answer of a sign-in or a registration. The root layout then leaves the sign-in screens. */
export async function beginSession({ user, ...tokens }: SignedIn): Promise<void> {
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

/** Signs out here at once, and on the server if it can be reached. */
export async function signOut(): Promise<void> {
  const body = { refreshToken: await tokenVault.read(), useCookie: tokenVault.useCookie };
  await Promise.all([call(authEndpoints.logout, { body }).catch(() => undefined), forgetSession({ expired: false })]);
}
