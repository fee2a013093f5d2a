import type { Locale } from '@ffm/models';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from './saved';

interface Preferences {
  /** Null follows the device. */
  language: Locale | null;
  /** Typed on the sign-in screen. Null leaves the build's own. */
  serverAddress: string | null;
  /** The user who said no to biometric sign-in, and is not asked again. */
  biometricsDeclinedBy: string | null;
}

/** What belongs to this device, whoever is signed in. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ language: null, serverAddress: null, biometricsDeclinedBy: null }),
    savedAs('preferences'),
  ),
);
