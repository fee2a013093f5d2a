import { checkDigitOf } from '@ffm/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BASE_KEY } from '../../test/fixtures';
import { scanBarcodes } from '../../test/scanner';
import { encodeAccessKey } from './index';

function pictureOf({ modules, path }) {
  const [width, height] = [modules * 2, 20];
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (const [, left, bar] of path.matchAll(/M(\d+) 0h(\d+)/g)) {
    for (let row = 0; row < height; row++) {
      for (let x = left * 2; x < left * 2 + bar * 2; x++) data.set([0, 0, 0], (row * width + x) * 4);
    }
  }
  return { data, width, height };
}

test('a numeric key takes the 277 modules of set C, with a quiet zone on each side', () => {
  expect(encodeAccessKey(BASE_KEY).modules).toBe(10 + 277 + 10);
});

test('a scanner reads the key back wherever its letters fall', async () => {
  await fc.assert(
    fc.asyncProperty(fc.stringMatching(/^\d{6}(\d|\d|[A-Z]){12}\d{25}$/), async (body) => {
      const key = body + checkDigitOf(body);
      expect(await scanBarcodes(pictureOf(encodeAccessKey(key)))).toEqual([key]);
    }),
    { seed: 55, numRuns: 300 },
  );
});
