import type { Me, Network } from '@ffm/models';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './saved';

interface SavedSession {
  /** The last answer of `GET /me`, kept so that the app can start offline. */
  me: Me | null;
  networkId: string | null;
  /** A stored session starts locked, until a biometric check passes. */
  biometricLock: boolean;
  /** Saved, so that closing the app gives no fresh tries. */
  biometricFailures: number;
}

export interface Session extends SavedSession {
  status: 'starting' | 'signedOut' | 'locked' | 'signedIn';
  /** The server ended the last session, which the sign-in screen explains. */
  expired: boolean;
}

export const noSession: SavedSession = { me: null, networkId: null, biometricLock: false, biometricFailures: 0 };

export const useSession = create<Session>()(
  persist((): Session => ({ ...noSession, status: 'starting', expired: false }), {
    ...savedAs<Session, SavedSession>('session'),
    partialize: ({ me, networkId, biometricLock, biometricFailures }) => ({
      me,
      networkId,
      biometricLock,
      biometricFailures,
    }),
  }),
);

export function activeNetworkOf({ me, networkId }: Session): Network | undefined {
  return me?.networks.find(({ id }) => id === networkId);
}

export function chooseNetwork(networkId: string): void {
  useSession.setState({ networkId });
}

/** Keeps the chosen network while the user still belongs to it. A sole network needs no choosing. */
export function storeMe(me: Me): void {
  useSession.setState(({ networkId }) => {
    const sole = me.networks.length === 1 ? me.networks[0] : undefined;
    return { me, networkId: (me.networks.find(({ id }) => id === networkId) ?? sole)?.id ?? null };
  });
}
