import { getRandomValues } from 'expo-crypto';

/** Browsers keep `randomUUID` for secure pages, and the demo on a local network is not one. */
export function randomId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
