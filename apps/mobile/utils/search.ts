import { foldText } from '@ffm/models';

export const LONGEST_UNSEARCHED_LIST = 6;

// Punctuation is dropped so that a CNPJ is found with or without its mask.
const searchable = (text: string): string => foldText(text).replace(/[./-]/g, '');

/** Whether the texts hold every word of the search, whatever the case or accents. */
export function matchesSearch(search: string, ...texts: (string | null | undefined)[]): boolean {
  const text = searchable(texts.join(' '));
  return searchable(search)
    .split(' ')
    .every((word) => text.includes(word));
}
