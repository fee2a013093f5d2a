import { ApiError } from './api-error';

export interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

/** Takes up to `limit + 1` rows: the extra one only shows that there is a next page. */
export function pageOf<Row>(rows: Row[], limit: number, sortKeyOf: (row: Row) => (string | number)[]): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { rows: rows.slice(0, limit), nextCursor: last ? sortKeyOf(last).join(':') : null };
}

/** The sort key that `pageOf` wrote, checked against the type of each of its parts. */
export function readCursor<const Types extends readonly ('text' | 'integer')[]>(
  cursor: string,
  types: Types,
): { -readonly [Index in keyof Types]: Types[Index] extends 'integer' ? number : string } {
  const parts = cursor.split(':').map((part, index) => (types[index] === 'integer' ? Number(part) : part));
  const isSound = parts.every((part) => typeof part === 'string' || Number.isSafeInteger(part));
  if (parts.length !== types.length || !isSound)
    throw new ApiError('bad_request', { message: 'The cursor is not valid' });
  return parts as never;
}
