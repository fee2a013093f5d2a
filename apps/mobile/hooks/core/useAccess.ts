import { can, type Network, type Permission, type UtcOffsets } from '@ffm/models';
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

const DEVICE_OFFSETS: UtcOffsets = [{ from: 0, minutes: -new Date().getTimezoneOffset() }];

export function useUtcOffsets(): UtcOffsets {
  return useSession((session) => activeNetworkOf(session)?.utcOffsets) ?? DEVICE_OFFSETS;
}
