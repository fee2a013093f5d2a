import { readFileSync } from 'node:fs';

export const BASE_KEY = '35270100011122000183550010000000011731000013';
export const OTHER_KEY = '35270100011122000183550010000000071731000076';

export function fixture(name: string): Buffer {
  return readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
}
