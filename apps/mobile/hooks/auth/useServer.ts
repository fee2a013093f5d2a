import type { AuthOptions } from '@ffm/models';
import { useServerData } from '@/hooks/core/useServerData';
import { canChooseServer, serverAddress } from '@/services/core/serverAddress';
import { signInService } from '@/services/entities/accounts';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

/** Until the server answers, everything is offered: it refuses, with a reason, what it does not do. */
export function useAuthOptions(): AuthOptions {
  const { data } = useServerData({
    name: 'authOptions',
    topics: [],
    params: serverAddress(),
    offline: false,
    load: () => signInService.options(),
  });
  return data ?? { registrationOpen: true, mailEnabled: true };
}

/** `address` is null on a phone that knows no server yet. */
export function useServerChoice(): { address: string | null; canChange: boolean } {
  const signedIn = useSession(({ status }) => status === 'signedIn');
  return { address: usePreferences(serverAddress), canChange: canChooseServer && !signedIn };
}
