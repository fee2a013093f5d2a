import { OperatorError } from '../settings';

/** What to check, by the code of an error from the system, OpenSSL, SQLite or PostgreSQL (an SQLSTATE). */
const ADVICE: [code: RegExp, advice: string][] = [
  [/^EADDRINUSE$/, 'Another program has that port. Set PORT to a free one.'],
  [/^ERR_OSSL_/, 'TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key.'],
  [/^SQLITE_(NOTADB|CORRUPT)/, 'The database in DATA_DIR is damaged. Restore a backup into an empty folder.'],
  [
    /^(ECONNREFUSED|(28|3D|42501)\w*)$/,
    'Check DATABASE_URL: the server must be up, and the database must exist and belong to the user.',
  ],
];

/** A message for what the operator can fix. Any other error stays whole, to be printed with its stack. */
export function explainFailure(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  const advice = ADVICE.find(([code]) => 'code' in error && code.test(String(error.code)))?.[1];
  if (advice) return `${error.message}\n${advice}`.trim();
  return error instanceof OperatorError || 'syscall' in error ? error.message : error;
}
