import { errorCatalog, type ErrorCode } from '@ffm/models';

export type RefusalCode = Extract<ErrorCode, `nfe_${string}` | `invoice_${string}`>;

/** Why a file, or one invoice or event in it, cannot be used. The app words it from `code` and `values`. */
export interface NfeRefusal {
  code: RefusalCode;
  message: string;
  values: Record<string, string>;
  /** From 1; null when the cause is the whole file's. */
  line: number | null;
}

const MAX_QUOTED_LENGTH = 120;

export function refusalOf(
  code: RefusalCode,
  quoted: Record<string, string> = {},
  line: number | null = null,
): NfeRefusal {
  const values = Object.fromEntries(
    Object.entries(quoted).map(([name, value]) => [name, value.slice(0, MAX_QUOTED_LENGTH)]),
  );
  const message = errorCatalog[code][1].replace(/\{\{(\w+)\}\}/g, (_, name: string) => values[name] ?? '');
  return { code, message, values, line };
}

/** Carries a refusal from deep in a document up to `readNfeFile`, which returns it. */
export class Refused extends Error {
  readonly refusal: NfeRefusal;

  constructor(...cause: Parameters<typeof refusalOf>) {
    super(cause[0]);
    this.refusal = refusalOf(...cause);
  }
}
