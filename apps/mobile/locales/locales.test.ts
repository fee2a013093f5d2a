import { errorCatalog } from '@ffm/models';
import { usePreferences } from '@/stores/preferences';
import { ApiFailure, describeCode, describeError } from '@/utils/errors';
import { i18n } from '.';
import * as en from './en';
import * as ptBR from './pt-BR';

function blanksByKey(texts: object, path = ''): [string, string[]][] {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [[path + key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]]
      : blanksByKey(text, `${path}${key}.`),
  ) as [string, string[]][];
}

test('both languages have the same keys, with the same blanks', () => {
  expect(Object.fromEntries(blanksByKey(ptBR))).toEqual(Object.fromEntries(blanksByKey(en)));
});

test('every refusal of the API is worded, and no code is worded twice', () => {
  const worded = Object.values(en).flatMap((texts: any) => Object.keys(texts.errors ?? {}));
  expect(Object.keys(errorCatalog).filter((code) => !i18n.exists(`codes.${code}`))).toEqual([]);
  expect(worded.filter((code, index) => worded.indexOf(code) !== index)).toEqual([]);
});

test("a newer server's code falls back to its message, and zod's own message to ours", () => {
  expect(describeError(new ApiFailure(409, { code: 'brand_new', message: 'A new rule' }))).toBe('A new rule');
  expect(describeCode('Invalid input: expected string, received undefined')).toBe('Check this value');
});

test('Portuguese counts zero and a million in the plural', () => {
  usePreferences.setState({ language: 'pt-BR' });
  expect([0, 1, 1_000_000].map((count) => i18n.t('filter.companyCount', { count }))).toEqual([
    '0 empresas',
    '1 empresa',
    '1000000 empresas',
  ]);
});
