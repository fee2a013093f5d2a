import { authEndpoints } from '@ffm/models';
import { AppState } from 'react-native';
import { useSignOuts, type SignOutTicket } from '@/stores/signOuts';
import { serverAddress } from './serverAddress';
import { transport } from './transport';

export const RETRY_EVERY_MS = 15_000;

async function settle(ticket: SignOutTicket): Promise<void> {
  const { server, signOutToken } = ticket;
  const { data } = await transport.post<unknown>(
    authEndpoints.logout.path,
    { signOutToken },
    { baseURL: `${server}/api` },
  );
  // A Wi-Fi sign-in page answers anything with a page. Our server answers with nothing.
  if (data) return;
  useSignOuts.setState(({ owed }) => ({ owed: owed.filter((other) => other.signOutToken !== signOutToken) }));
}

function settleAll(): void {
  for (const ticket of useSignOuts.getState().owed) settle(ticket).catch(() => undefined);
}

/** Leaves the device's session, which its server is told as soon as it answers. Takes the next session's token. */
export function leaveSession(signOutToken?: string): void {
  const server = serverAddress();
  useSignOuts.setState(({ current, owed }) => ({
    current: server && signOutToken ? { server, signOutToken } : null,
    owed: current ? [...owed, current] : owed,
  }));
  settleAll();
}

/** Keeps trying, whoever is signed in. Returns the function that stops it. */
export function watchOwedSignOuts(): () => void {
  settleAll();
  const timer = setInterval(settleAll, RETRY_EVERY_MS);
  const appState = AppState.addEventListener('change', (state) => state === 'active' && settleAll());
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}
