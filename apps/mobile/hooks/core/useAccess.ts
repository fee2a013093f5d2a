import { can, type Network, type Permission } from '@ffm/models';
import { activeNetworkOf, useSession } from '@/stores/session';

/** For screens under `app/(network)`, which are only shown with a network chosen. */
export function useNetwork(): Network {
  const network = useSession(activeNetworkOf);
  if (!network) throw new Error('No network is chosen');
  return network;
}

export function useCan(permission: Permission): boolean {
  const network = useSession(activeNetworkOf);
  return network !== undefined && can(network, permission);
}

export function useUtcOffset(): number {
  return useSession((session) => activeNetworkOf(session)?.utcOffsetMinutes) ?? -new Date().getTimezoneOffset();
}
