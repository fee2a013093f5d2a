import { fileProblems, type FileProblemCode, type ImportProblem } from '@ffm/models';

const MAX_QUOTED_LENGTH = 60;

/** What is wrong, before it is known where. */
export class Fault {
  constructor(
    readonly code: FileProblemCode,
    readonly values?: Record<string, string>,
  ) {}

  /** A fault that quotes the value it is about. */
  static quoting(code: FileProblemCode, value: string): Fault {
    return new Fault(code, { value: shorten(value) });
  }

  at(file: string, line: number | null): ImportProblem {
    const { code, values } = this;
    const message = fileProblems[code].replace(/\{\{(\w+)\}\}/g, (_, name: string) => values?.[name] ?? '');
    return { file, line, code, message, ...(values && { values }) };
  }
}

export function shorten(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}
