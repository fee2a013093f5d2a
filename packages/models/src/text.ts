/** Text as it is compared and searched: lower case, without accents, with single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** A terminal's code or a sale's number as it is compared: blind to case and leading zeros. */
export function codeKeyOf(code: string): string {
  return code
    .trim()
    .toLowerCase()
    .replace(/^0+(?=.)/, '');
}
