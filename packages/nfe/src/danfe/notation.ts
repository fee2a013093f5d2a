import { maskCnpj } from '@ffm/models';

// Brazilian notation, done on the text itself: no amount passes through a float and no time through a zone.
// What is not in the expected form is shown as it was written.

/** "12.5000" is "12.50". Zeros past `leastDecimals` are dropped, and no other digit ever is. */
export function trimDecimal(decimal: string, leastDecimals = 2): string {
  const [whole = '', fraction = ''] = decimal.split('.');
  const decimals = (/^\d*[1-9]/.exec(fraction)?.[0] ?? '').padEnd(leastDecimals, '0');
  return joinPresent([whole, decimals], '.');
}

/** "1234.5000" is "1.234,50". */
export function writeDecimal(decimal: string | null | undefined, leastDecimals = 2): string {
  if (!decimal || !/^-?\d+(\.\d*)?$/.test(decimal)) return decimal ?? '';
  return trimDecimal(decimal, leastDecimals).replace('.', ',').replace(/\d+/, groupThousands);
}

function groupThousands(digits: string): string {
  const lead = digits.length % 3 || 3;
  return digits.slice(0, lead) + digits.slice(lead).replace(/.{3}/g, '.$&');
}

export function isNonZero(decimal: string | null | undefined): boolean {
  return /[1-9]/.test(decimal ?? '');
}

export function writeDate(time: string | null): string {
  return (time ?? '').replace(/^(\d{4})-(\d\d)-(\d\d).*/, '$3/$2/$1');
}

export function writeClock(time: string | null): string {
  return /T(\d\d:\d\d(:\d\d)?)/.exec(time ?? '')?.[1] ?? '';
}

export function writeDateAndClock(time: string | null): string {
  return joinPresent([writeDate(time), writeClock(time)], ' ');
}

/** A CNPJ or a CPF, with its mask. */
export function writeTaxId(taxId: string | null | undefined): string {
  return maskCnpj(taxId ?? '').replace(/^(\d{3})(\d{3})(\d{3})(\d\d)$/, '$1.$2.$3-$4');
}

export function writePostalCode(code: string | null): string {
  return (code ?? '').replace(/^(\d{5})(\d{3})$/, '$1-$2');
}

export function writePhone(phone: string | null): string {
  return (phone ?? '').replace(/^([1-9]\d)(\d{4,5})(\d{4})$/, '($1) $2-$3');
}

/** "1234" is "000.001.234". */
export function writeInvoiceNumber(number: string): string {
  return /^\d+$/.test(number) ? groupThousands(number.padStart(9, '0')) : number;
}

export function groupAccessKey(accessKey: string): string[] {
  return accessKey.match(/.{1,4}/g) ?? [];
}

/** "0 - Remetente". New codes keep appearing, so an unknown one is shown as itself. */
export function writeCode(code: string | null, names: ReadonlyMap<string, string>): string {
  return joinPresent([code, names.get(code ?? '')], ' - ');
}

export function joinPresent(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
