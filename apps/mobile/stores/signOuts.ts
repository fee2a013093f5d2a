import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './saved';

/** A token that can end one session and do nothing else, with the server that issued it. */
export interface SignOutTicket {
  server: string;
  signOutToken: string;
}

interface SignOuts {
  current: SignOutTicket | null;
  /** Sessions that this device has left, and that their server may still hold open. */
  owed: SignOutTicket[];
}

export const useSignOuts = create<SignOuts>()(
  persist((): SignOuts => ({ current: null, owed: [] }), savedAs<SignOuts, SignOuts>('signOuts')),
);
