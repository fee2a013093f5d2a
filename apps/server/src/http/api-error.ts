import { errorCatalog, type ErrorBody, type ErrorCode } from '@ffm/models';

/** A refusal with a code from the catalog. `details` joins the answer's body, and may word the message better. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Record<string, unknown> & { message?: string } = {},
  ) {
    super(details.message ?? errorCatalog[code][1]);
  }

  get statusCode(): number {
    return errorCatalog[this.code][0];
  }

  get body(): ErrorBody {
    return { ...this.details, code: this.code, message: this.message };
  }
}

export function orNotFound<Found>(found: Found | null | undefined): Found {
  if (found === null || found === undefined) throw new ApiError('not_found');
  return found;
}
