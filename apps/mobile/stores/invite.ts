import { create } from 'zustand';

/** The invite on hand while its holder signs in or registers. It is never saved to the device. */
export const useHeldInvite = create<{ token?: string; email?: string }>(() => ({}));
