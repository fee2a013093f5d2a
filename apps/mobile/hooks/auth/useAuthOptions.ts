import type { AuthOptions } from '@ffm/models';
import { useServerData } from '@/hooks/core/useServerData';
import { serverAddress } from '@/services/core/serverAddress';
import { signInService } from '@/services/entities/accounts';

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
