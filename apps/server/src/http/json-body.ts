import type { FastifyInstance } from 'fastify';
import { ApiError } from './api-error';

const MAX_DEPTH = 16;
const MAX_LIST_ENTRIES = 100_000;

const [QUOTE, COMMA, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('",\\[]{}');

/** A few megabytes of empty objects would cost gigabytes to validate, so the shape is measured before parsing. */
function isTooIntricate(json: Buffer): boolean {
  const open: number[] = [];
  let entries = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at] ?? 0;
    if (byte === QUOTE) {
      while (++at < json.length && json[at] !== QUOTE) if (json[at] === BACKSLASH) at++;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      open.pop();
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT || byte === COMMA) {
      if (byte !== COMMA && open.push(byte) > MAX_DEPTH) return true;
      if (open.at(-1) === OPEN_LIST && ++entries > MAX_LIST_ENTRIES) return true;
    }
  }
  return false;
}

/** Plain text is not taken: another site's page may send it without asking. */
export function acceptJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, json, done) => {
    if (!isTooIntricate(json)) return void parse(request, String(json), done);
    done(new ApiError('too_large', { message: 'A JSON body takes up to 16 levels and 100,000 list entries' }));
  });
}
