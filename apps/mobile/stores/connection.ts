import { create } from 'zustand';

interface Connection {
  /** Our own server answered the last request. */
  online: boolean;
  /** While offline, when it last did. */
  lastAnswerAt?: number;
}

export const useConnection = create<Connection>(() => ({ online: true }));

export function useOnline(): boolean {
  return useConnection((state) => state.online);
}

// Outside the store, so that an ordinary answer renders nothing.
let answeredAt: number | undefined;

export function noteAnswerAt(time: number | undefined): void {
  answeredAt = time;
}

export function setOnline(online: boolean): void {
  if (online) noteAnswerAt(Date.now());
  if (online === useConnection.getState().online) return;
  useConnection.setState({ online, lastAnswerAt: online ? undefined : answeredAt });
}
