import { z } from 'zod';

/** The modulo-11 check digit shared by CNPJs and NF-e access keys. A character is worth its ASCII code less 48. */
export function checkDigitOf(characters: string): number {
  let sum = 0;
  for (let fromRight = 0; fromRight < characters.length; fromRight++) {
    sum += (characters.charCodeAt(characters.length - 1 - fromRight) - 48) * (2 + (fromRight % 8));
  }
  const remainder = sum % 11;
  return remainder < 2 ? 0 : 11 - remainder;
}

/** Appends both check digits to the first twelve characters of a CNPJ. */
export function completeCnpj(base: string): string {
  const withFirstDigit = base + checkDigitOf(base);
  return withFirstDigit + checkDigitOf(withFirstDigit);
}

export function unmaskCnpj(text: string): string {
  return text.replace(/[\s./-]/g, '').toUpperCase();
}

export function maskCnpj(cnpj: string): string {
  return cnpj.replace(/^(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})$/, '$1.$2.$3/$4-$5');
}

/** Takes an unmasked CNPJ: twelve digits or capitals, then two check digits. */
export function isValidCnpj(cnpj: string): boolean {
  return /^[0-9A-Z]{12}\d{2}$/.test(cnpj) && !/^(.)\1+$/.test(cnpj) && completeCnpj(cnpj.slice(0, 12)) === cnpj;
}

/** Accepts a CNPJ with or without its mask, and yields it unmasked. */
export const cnpjSchema = z.string().max(32, 'invalid_cnpj').overwrite(unmaskCnpj).refine(isValidCnpj, 'invalid_cnpj');
