import { create } from 'zustand';

/** Online means that our own server answered the last request. */
export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

export function useOnline(): boolean {
  return useConnection((state) => state.online);
}

export function setOnline(online: boolean): void {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}
