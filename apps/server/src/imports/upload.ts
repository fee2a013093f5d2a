import { finished } from 'node:stream/promises';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_FILES, uploadFieldsSchema } from '@ffm/models';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import type { Upload, UploadedFile } from './importer';
import { reserveRoom } from './upload-room';

const MAX_NAME_LENGTH = 200;
const MAX_SILENCE_MS = 60_000;
const limits = {
  // The parser would drop the excess in silence, so it lets through the byte that is one too many.
  fileSize: MAX_UPLOAD_BYTES + 1,
  files: MAX_UPLOAD_FILES,
  fields: 10,
  fieldSize: 65_536,
  parts: MAX_UPLOAD_FILES + 10,
};

async function readParts(
  request: FastifyRequest,
  declared: number,
): Promise<{ fields: Map<string, unknown>; files: UploadedFile[] }> {
  const fields = new Map<string, unknown>();
  const files: UploadedFile[] = [];
  // One block for all the files, so that each byte is held once. The part that is never filled takes no memory.
  const block = Buffer.alloc(declared);
  let size = 0;
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') {
      if (part.value !== '') fields.set(part.fieldname, part.value);
      continue;
    }
    const start = size;
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      chunk.copy(block, size);
      size += chunk.length;
      if (size > declared) throw new ApiError('upload_too_large');
    }
    const bytes = block.subarray(start, size);
    files.push({ name: (part.filename ?? '').replace(/\p{Cc}/gu, '').slice(-MAX_NAME_LENGTH) || 'file', bytes });
  }
  return { fields, files };
}

async function receiveUpload(request: FastifyRequest, declared: number): Promise<Upload> {
  request.socket.setTimeout(MAX_SILENCE_MS);
  const reading = readParts(request, declared);
  // The parser would wait forever for a client that left before it began.
  const { fields, files } = await Promise.race([reading, finished(request.raw).then(() => reading)])
    .finally(() => request.socket.setTimeout(0))
    .catch((error: FastifyError) => {
      // A browser reads the refusal only after it has sent everything.
      request.raw.unpipe().resume();
      if (error instanceof ApiError) throw error;
      throw error.statusCode === 413
        ? new ApiError('upload_too_large')
        : new ApiError('bad_request', { message: error.message });
    });
  const parsed = uploadFieldsSchema.safeParse(Object.fromEntries(fields));
  if (!parsed.success) throw new ApiError('bad_request', { message: z.prettifyError(parsed.error) });
  return { ...parsed.data, files };
}

/** Receives a user's upload, and counts its memory against the limits until `use` is done with it. */
export async function withUpload<Result>(
  request: FastifyRequest,
  userId: string,
  use: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const declared = Number(request.headers['content-length'] ?? MAX_UPLOAD_BYTES);
  const freeRoom = reserveRoom(userId, declared);
  try {
    return await use(await receiveUpload(request, declared));
  } finally {
    freeRoom();
  }
}
