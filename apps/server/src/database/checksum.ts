import { createHash } from 'node:crypto';
import { appendFileSync, createReadStream, statSync, truncateSync } from 'node:fs';
import { text } from 'node:stream/consumers';

// SQLite does not notice a changed value, and ignores what follows its last page, so a checksum is kept there.

const trailerOf = (digest: string): string => `\nffm-sha256:${digest}\n`;
const TRAILER_BYTES = trailerOf('0'.repeat(64)).length;

async function trailerFor(file: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file, { highWaterMark: 1 << 20 })) hash.update(chunk as Buffer);
  return trailerOf(hash.digest('hex'));
}

export async function appendChecksum(file: string): Promise<void> {
  appendFileSync(file, await trailerFor(file));
}

const SQLITE_PAGE_BYTES = 4096;

/** A database with no checksum is a whole number of pages. One with a checksum never is. */
export function isBareDatabase(file: string): boolean {
  return statSync(file).size % SQLITE_PAGE_BYTES === 0;
}

/** Takes the checksum off a file, and throws unless the rest matches it. */
export async function consumeChecksum(file: string): Promise<void> {
  const start = Math.max(0, statSync(file).size - TRAILER_BYTES);
  const trailer = await text(createReadStream(file, { start }));
  truncateSync(file, start);
  if (trailer !== (await trailerFor(file))) {
    throw new Error('its checksum does not match, so it is cut off, changed, or not a database');
  }
}
