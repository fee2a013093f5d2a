import type { InvitePreview } from '@ffm/models';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWrite, type Write } from '@/hooks/core/useWrite';
import { reloadMe } from '@/services/core/session';
import { inviteService } from '@/services/entities/accounts';
import { useHeldInvite } from '@/stores/invite';
import { chooseNetwork } from '@/stores/session';
import { goHome } from '@/utils/navigation';

export type Invitation = InvitePreview & { token: string };

interface InvitationLookup {
  invitation: Invitation | undefined;
  error: unknown;
  busy: boolean;
  lookUp: (token: string) => void;
}

/** Not a query: the invite must outlast its holder signing in or out, which empties the cache. */
export function useInvitation(linkToken: string | undefined): InvitationLookup {
  const { data, error, isPending, mutate } = useMutation({
    mutationFn: async (token: string) => ({ ...(await inviteService.preview({ body: { token } })), token }),
    onSuccess: ({ token, email }) => useHeldInvite.setState({ token, email }),
  });
  useEffect(() => {
    if (linkToken) mutate(linkToken);
  }, [linkToken, mutate]);
  useEffect(() => () => useHeldInvite.setState({}, true), []);
  return { invitation: data, error, busy: isPending, lookUp: mutate };
}

export function useAcceptance(token: string): Write<void, void> {
  return useWrite([], async () => {
    const { networkId } = await inviteService.accept({ body: { token } });
    await reloadMe();
    chooseNetwork(networkId);
    goHome();
  });
}
