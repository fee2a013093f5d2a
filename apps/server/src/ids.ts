import { hash, randomBytes } from 'node:crypto';
import { customAlphabet } from 'nanoid';

/** Random, so that an id tells nothing about other networks, and short, because every sale holds several. */
export const newId: () => string = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz', 12);

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Only this is stored. A token is random, so a quick hash is enough. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
