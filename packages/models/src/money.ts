import { z } from 'zod';

/** An amount as a whole number of centavos. All arithmetic happens on these. */
export type Centavos = number;

/** An amount on the wire: a decimal string with two decimals, such as "-12.00". */
export type Money = string;

/** A reported amount, which may be the sum of many records. */
export const moneySchema = z.string().meta({ example: '1234.50' });

/** One record's amount. Ten integer digits keep any realistic sum within a safe integer. */
export const amountSchema = z
  .string()
  .regex(/^-?\d{1,10}(\.\d{1,2})?$/, 'invalid_amount')
  .meta({ example: '1234.50' });

/** Reads a plain decimal as a whole number of 10^-scale units, rounding half away from zero. */
export function toScaled(decimal: string, scale: number): number {
  const match = /^([-+]?)(?=\.?\d)(\d*)(?:\.(\d*))?$/.exec(decimal);
  if (!match) throw new RangeError('Not a decimal number');
  const [, sign, whole, fraction = ''] = match;
  const roundsUp = (fraction[scale] ?? '0') >= '5';
  const units = Number(whole + fraction.slice(0, scale).padEnd(scale, '0')) + (roundsUp ? 1 : 0);
  if (!Number.isSafeInteger(units)) throw new RangeError('The number is too large');
  return sign === '-' && units !== 0 ? -units : units;
}

/** Writes a whole number of 10^-scale units as a plain decimal with `scale` decimals. */
export function fromScaled(units: number, scale: number): string {
  if (!Number.isSafeInteger(units)) throw new RangeError('Not a safe whole number');
  const digits = String(Math.abs(units)).padStart(scale + 1, '0');
  return `${units < 0 ? '-' : ''}${digits.slice(0, -scale)}.${digits.slice(-scale)}`;
}

export function toCentavos(money: Money): Centavos {
  return toScaled(money, 2);
}

/** ".00" to ".99". A report writes thousands of amounts, and looking these up halves the time that takes. */
const DECIMALS = Array.from({ length: 100 }, (_, centavos) => fromScaled(centavos, 2).slice(1));

export function toMoney(centavos: Centavos): Money {
  if (centavos < 0 || !Number.isSafeInteger(centavos)) return fromScaled(centavos, 2);
  const whole = Math.floor(centavos / 100);
  return `${whole}${DECIMALS[centavos - whole * 100]}`;
}

/** Whole-number division that rounds half away from zero. Takes a bigint where a product could overflow. */
export function divideRounded(dividend: number | bigint, divisor: number): number {
  const [top, bottom] = [BigInt(dividend), BigInt(divisor)];
  const half = top < 0n !== bottom < 0n ? -bottom : bottom;
  return Number((2n * top + half) / (2n * bottom));
}

/** A share, margin or change as a fraction to six decimals; null when there is nothing to compare with. */
export function fractionOf(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.round((part / whole) * 1e6) / 1e6 + 0;
}
