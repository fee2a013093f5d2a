import { toCentavos, toMoney, type Money } from '@ffm/models';

/**
 * Reads an amount as people type it: "1.234,5", "1234.50", "R$ 12". A keypad may offer either mark,
 * so one followed by up to two digits is the decimal mark in any language.
 */
export function readTypedMoney(text: string, decimalMark: string): Money | null {
  const match = /^(-?)(\d{0,10}|[1-9]\d{0,2}(?:([.,])\d{3})(?:\3\d{3}){0,2})(?:([.,])(\d{0,2}))?$/.exec(
    text.replace(/R\$|\s/g, ''),
  );
  if (!match || !/\d/.test(text)) return null;
  const [, sign, whole = '', groupMark, mark, cents = ''] = match;
  // In Portuguese "1,234" is a third decimal, not a thousand.
  if (groupMark && groupMark === (mark ?? decimalMark)) return null;
  return toMoney(toCentavos(`${sign}${whole.replace(/\D/g, '') || 0}.${cents}`));
}
