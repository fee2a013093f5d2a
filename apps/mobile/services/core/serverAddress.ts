import { Platform } from 'react-native';
import { z } from 'zod';
import { usePreferences } from '@/stores/preferences';

/** A typed address, as an origin with an optional path. Only a development build takes plain HTTP. */
export const serverAddressSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .overwrite((text) => (text.includes('://') ? text : `https://${text}`).replace(/(\/api)?\/*$/, ''))
  .regex(/^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i, 'invalid_server')
  .refine((address) => __DEV__ || /^https:/i.test(address), 'server_not_https');

/** The web build talks to the server that served it. */
export const canChooseServer = Platform.OS !== 'web';

/** Null until the user types one, in a build that names none. */
export function serverAddress(): string | null {
  if (!canChooseServer) return window.location.origin;
  const address = usePreferences.getState().serverAddress ?? process.env.EXPO_PUBLIC_SERVER_URL;
  return serverAddressSchema.safeParse(address).data ?? null;
}

export function setServerAddress(address: string): void {
  usePreferences.setState({ serverAddress: serverAddressSchema.parse(address) });
}
