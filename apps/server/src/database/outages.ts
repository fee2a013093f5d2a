import type { ErrorCode } from '@ffm/models';

const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_SHMSIZE|ENOSPC|53100)$/;
const UNREACHABLE = /^(SQLITE_BUSY|SQLITE_IOERR|ECONNREFUSED|EPIPE|ETIMEDOUT|57P0\d$|53300$|08...$)/;
// pg gives these no code.
const CONNECTION_LOST =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|(read|write|connect) ECONNRESET/;

/** Names a failure of the database itself, as opposed to a fault in our code. */
export function outageCodeOf(error: unknown): ErrorCode | undefined {
  if (!(error instanceof Error)) return undefined;
  const code = 'code' in error ? String(error.code) : '';
  if (DISK_FULL.test(code)) return 'disk_full';
  return UNREACHABLE.test(code) || CONNECTION_LOST.test(error.message) ? 'database_unavailable' : undefined;
}
