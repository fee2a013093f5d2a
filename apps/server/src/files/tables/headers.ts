import { foldText, type ColumnMap, type TableField, type TableKind } from '@ffm/models';
import { createHash } from 'node:crypto';
import { textOf, type Cell } from './grid';
import { ABBREVIATIONS, FILLER_WORDS, HEADER_NAMES, type FieldNames } from './header-names';

const MAX_HEADER_LENGTH = 80;

/** "Vlr. da Venda (R$)" and "valorVenda" both become "valor venda". */
function headerWords(header: string): string {
  return foldText(header.replace(/(\p{Ll})(\p{Lu}\p{Ll})/gu, '$1 $2'))
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '' && !FILLER_WORDS.has(word))
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}

function keyOf(words: string): string {
  return words.replace(/\s/g, '');
}

function keysOf(names: string): string[] {
  return names.split(',').map(keyOf);
}

export function isNamedAs(header: string, names: string): boolean {
  return keysOf(names).includes(keyOf(headerWords(header)));
}

interface Match {
  field: TableField;
  rank: number;
}

function matcherOf(kind: TableKind): (header: string) => Match | undefined {
  const fields = Object.entries(HEADER_NAMES[kind]) as [TableField, FieldNames][];
  const byKey = new Map(
    fields.flatMap(([field, { names }]) => keysOf(names).map((key, rank) => [key, { field, rank }] as const)),
  );
  return (header) => {
    if (header.length > MAX_HEADER_LENGTH || !/[a-z]/i.test(header)) return undefined;
    const words = headerWords(header);
    const named = byKey.get(keyOf(words));
    if (named) return named;
    const [field] = fields.find(([, { pattern }]) => pattern?.test(words)) ?? [];
    return field && { field, rank: Infinity };
  };
}

const matchers = { sales: matcherOf('sales'), ledger: matcherOf('ledger') };

/** Every column that could hold each field, the likeliest first. */
export function candidateColumns(kind: TableKind, cells: Cell[]): Map<TableField, number[]> {
  const matches = cells.flatMap((cell, column) => {
    const match = matchers[kind](textOf(cell));
    return match ? [{ ...match, column }] : [];
  });
  const candidates = new Map<TableField, number[]>();
  for (const { field, column } of matches.sort((a, b) => a.rank - b.rank)) {
    candidates.set(field, [...(candidates.get(field) ?? []), column]);
  }
  return candidates;
}

export function matchColumns(kind: TableKind, cells: Cell[]): ColumnMap {
  return Object.fromEntries([...candidateColumns(kind, cells)].map(([field, [column]]) => [field, column]));
}

export function headerScore(kind: TableKind, cells: Cell[]): number {
  return candidateColumns(kind, cells).size;
}

/** The same for one header in any separator, encoding, case or accent, and in a workbook. */
export function signatureOf(cells: Cell[]): string {
  const names = cells.map((cell) => foldText(textOf(cell))).join('\n');
  return createHash('sha256').update(names.trimEnd()).digest('base64url').slice(0, 22);
}
