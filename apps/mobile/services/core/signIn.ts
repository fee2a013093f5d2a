import { authEndpoints, authOptionsSchema, type Credentials, type Registration, type SignedIn } from '@ffm/models';
import { currentLocale } from '@/locales';
import { useSession } from '@/stores/session';
import { ApiFailure } from '@/utils/errors';
import { call } from './client';
import { serverAddress, setServerAddress } from './serverAddress';
import { beginSession, signOut } from './session';
import { tokenVault } from './tokenVault';
import { transport } from './transport';

const { useCookie } = tokenVault;

/** A locked session that a password replaces is ended on the server too. */
async function replaceSession(signedIn: SignedIn): Promise<void> {
  const refreshToken = await tokenVault.read();
  await beginSession(signedIn);
  useSession.setState({ biometricFailures: 0 });
  if (refreshToken) call(authEndpoints.logout, { body: { refreshToken } }).catch(() => undefined);
}

export async function signInWithPassword(credentials: Credentials): Promise<void> {
  await replaceSession(await call(authEndpoints.login, { body: { ...credentials, useCookie } }));
}

export async function createAccount(registration: Registration): Promise<void> {
  const body = { ...registration, locale: currentLocale(), useCookie };
  await replaceSession(await call(authEndpoints.register, { body }));
}

/** Keeps the address only if it answers. A stored session ends first, so that its token never goes to another server. */
export async function connectToServer(address: string): Promise<void> {
  const answer = await transport.get(authEndpoints.options.path, { baseURL: `${address}/api` }).catch(() => undefined);
  if (!authOptionsSchema.safeParse(answer?.data).success) {
    throw new ApiFailure(400, { code: 'not_our_server', message: 'Not a server of this app' });
  }
  if (address !== serverAddress() && useSession.getState().me) await signOut();
  setServerAddress(address);
}
