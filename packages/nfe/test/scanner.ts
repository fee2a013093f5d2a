import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left alone, the library would download its decoder.
const decoder = createRequire(resolve('package.json')).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(decoder) } });

/** The text of each Code 128 barcode in a picture: a PNG's bytes, or raw pixels. */
export async function scanBarcodes(picture): Promise<string[]> {
  return (await readBarcodes(picture, { formats: ['Code128'] })).map((barcode) => barcode.text);
}
