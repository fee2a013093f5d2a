import { MAX_UPLOAD_BYTES } from '@ffm/models';
import { ApiError } from '../http/api-error';

const MAX_UPLOADS_PER_USER = 10;
/** More than two users may hold. */
const MAX_HELD_BYTES = 2.5 * MAX_UPLOAD_BYTES;

/** The uploads that this process holds in memory, from their first byte until their preview is saved. */
const underWay = new Set<{ userId: string; bytes: number }>();

const heldBy = (uploads: { bytes: number }[]): number => uploads.reduce((sum, { bytes }) => sum + bytes, 0);

/** Reserves memory for one upload, or refuses it. Answers the function that frees it. */
export function reserveRoom(userId: string, bytes: number): () => void {
  if (bytes > MAX_UPLOAD_BYTES) throw new ApiError('upload_too_large');
  const upload = { userId, bytes };
  const all = [...underWay, upload];
  const own = all.filter((other) => other.userId === userId);
  if (own.length > MAX_UPLOADS_PER_USER || heldBy(own) > MAX_UPLOAD_BYTES || heldBy(all) > MAX_HELD_BYTES) {
    throw new ApiError('uploads_busy');
  }
  underWay.add(upload);
  return () => void underWay.delete(upload);
}
