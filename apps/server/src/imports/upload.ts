import { MAX_UPLOAD_BYTES, MAX_UPLOAD_FILES, uploadFieldsSchema } from '@ffm/models';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import type { Upload, UploadedFile } from './importer';

const MAX_NAME_LENGTH = 200;
const limits = {
  fileSize: MAX_UPLOAD_BYTES,
  files: MAX_UPLOAD_FILES,
  fields: 10,
  fieldSize: 65_536,
  parts: MAX_UPLOAD_FILES + 10,
};

async function readParts(request: FastifyRequest): Promise<{ fields: Map<string, unknown>; files: UploadedFile[] }> {
  const fields = new Map<string, unknown>();
  const files: UploadedFile[] = [];
  // One block for all the files, so that each byte is held once. The part that is never filled takes no memory.
  const block = Buffer.alloc(Number(request.headers['content-length'] ?? MAX_UPLOAD_BYTES));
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
    }
    if (part.file.truncated || size > MAX_UPLOAD_BYTES) throw new ApiError('upload_too_large');
    const bytes = block.subarray(start, size);
    files.push({ name: (part.filename ?? '').replace(/\p{Cc}/gu, '').slice(-MAX_NAME_LENGTH) || 'file', bytes });
  }
  return { fields, files };
}

export async function receiveUpload(request: FastifyRequest): Promise<Upload> {
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) throw new ApiError('upload_too_large');
  const { fields, files } = await readParts(request).catch((error: FastifyError) => {
    throw error.statusCode === 413
      ? new ApiError('upload_too_large')
      : new ApiError('bad_request', { message: error.message });
  });
  const parsed = uploadFieldsSchema.safeParse(Object.fromEntries(fields));
  if (!parsed.success) throw new ApiError('bad_request', { message: z.prettifyError(parsed.error) });
  return { ...parsed.data, files };
}
