import { build } from 'esbuild';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

test('the DANFE brings none of the XML reader into the app', async () => {
  const entry = fileURLToPath(new URL('index.ts', import.meta.url));
  const { metafile } = await build({ entryPoints: [entry], bundle: true, write: false, metafile: true });
  const inputs = Object.keys(metafile.inputs);
  const libraries = new Set(inputs.flatMap((path) => /node_modules\/([^/]+)/.exec(path)?.[1] ?? []));
  expect([...libraries].sort()).toEqual(['jsbarcode', 'zod']);
});
