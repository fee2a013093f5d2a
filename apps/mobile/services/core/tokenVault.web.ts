import type { TokenVault } from './tokenVault';

/** In a browser the refresh token is an HttpOnly cookie, which no script can read or write. */
export const tokenVault: TokenVault = {
  useCookie: true,
  read: async () => undefined,
  write: async () => undefined,
};
