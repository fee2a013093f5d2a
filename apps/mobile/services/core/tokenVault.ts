import * as SecureStore from 'expo-secure-store';

const KEY = 'ffm.refreshToken';
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface TokenVault {
  /** Sent with sign-in, refresh and sign-out. */
  useCookie: boolean;
  read: () => Promise<string | undefined>;
  /** Without a token, it forgets the stored one. */
  write: (refreshToken: string | undefined) => Promise<void>;
}

/** Keeps the refresh token. The short-lived access token stays in memory. */
export const tokenVault: TokenVault = {
  useCookie: false,
  read: async () => (await SecureStore.getItemAsync(KEY, options)) ?? undefined,
  write: (token) => (token ? SecureStore.setItemAsync(KEY, token, options) : SecureStore.deleteItemAsync(KEY, options)),
};
