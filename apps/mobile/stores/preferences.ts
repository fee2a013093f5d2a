import type { Locale } from '@ffm/models';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './saved';

interface Preferences {
  /** Null follows the device. */
  language: Locale | null;
  /** Typed on the sign-in screen. Null leaves the build's own. */
  serverAddress: string | null;
}

/** What belongs to this device, whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, serverAddress: null }), savedAs('preferences')),
);
