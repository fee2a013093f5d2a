const SEPARATOR_BEFORE: Record<number, string> = { 2: '.', 5: '.', 8: '/', 12: '-' };

/** Masks a CNPJ as far as it is typed. A separator comes with the character after it, so that backspace passes it. */
export function maskTypedCnpj(text: string): string {
  const characters = text.toUpperCase().match(/[0-9A-Z]/g) ?? [];
  return characters.map((character, index) => (SEPARATOR_BEFORE[index] ?? '') + character).join('');
}

/** A CNPJ may hold letters, so the keypad has them. */
export const cnpjInput = {
  mask: maskTypedCnpj,
  placeholder: '00.000.000/0000-00',
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;
