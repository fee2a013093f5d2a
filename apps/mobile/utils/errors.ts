import type { ErrorBody } from '@ffm/models';
import { i18n } from '@/locales';

/** A failed call. `status` is 0 when the server could not be reached. */
export class ApiFailure extends Error {
  readonly status: number;
  readonly code: string;
  /** The whole answer, since some codes add fields. */
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.body = body;
  }
}

export function codeOf(error: unknown): string | undefined {
  return error instanceof ApiFailure ? error.code : undefined;
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiFailure && error.status === 0;
}

/** The server understood and said no, so asking again will not help. */
export function isRefusal(error: unknown): error is ApiFailure {
  return error instanceof ApiFailure && error.status >= 400 && error.status < 500;
}

/** What was asked for is gone, or no longer the user's to see. */
export function isDenial(error: unknown): boolean {
  return isRefusal(error) && (error.status === 403 || error.status === 404);
}

/** Words a code of the API, of a zod rule or of an import problem, from any subject's `errors`. */
export function describeCode(code: string, values: object = {}, fallback?: string): string {
  const key = `codes.${code}` as 'codes.invalid_value';
  return i18n.exists(key) ? String(i18n.t(key, { replace: values })) : (fallback ?? i18n.t('codes.invalid_value'));
}

/** Words anything that was thrown. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiFailure)) return i18n.t('codes.unexpected');
  const { values } = error.body;
  return describeCode(error.code, { ...error.body, ...(typeof values === 'object' ? values : {}) }, error.message);
}
