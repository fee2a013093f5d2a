import { toScaled, type Centavos, type NumberFormat } from '@ffm/models';
import { Fault } from '../problems';
import { SheetNumber, textOf, type Cell } from '../tables/grid';

const SHAPES: Record<NumberFormat, RegExp> = {
  decimal_comma: /^-?(?=,?\d)([1-9]\d{0,2}(\.\d{3})+|\d*)(,\d+)?$/,
  decimal_point: /^-?(?=\.?\d)([1-9]\d{0,2}(,\d{3})+|\d*)(\.\d+)?$/,
};
/** Bookkeepers write a credit as "10,00 C" and a debit as "10,00 D". */
export const SIDE_MARK = /(?<=\d) ?([CD])$/i;
const WHOLE_NUMBER = /^-?\d+$/;
/** How a spreadsheet saves a number that it shows rounded, such as "1,23E+04". */
const EXPONENT = /^-?\d+([.,]\d+)?E[-+]?\d+$/i;
/** As in `amountSchema`. */
const MAX_INTEGER_DIGITS = 10;

/** Leaves digits, separators and a leading minus: "(R$ 1 234,50)" becomes "-1234,50". */
function undress(text: string): string {
  if (/^-?[\d.,]+$/.test(text)) return text;
  return text
    .replace(/R?\$|BRL/i, '')
    .replace(/[−–—]/g, '-')
    .replace(/(?<=\d)[ '’](?=\d{3}(?!\d))/g, '')
    .replace(/(?<!\d) | (?!\d)/g, '')
    .replace(/^\+/, '')
    .replace(/^\((.*)\)$|^(.+)-$/, '-$1$2');
}

/** Empty, or the dash that accounting formats show for nothing. */
export function isBlankNumber(cell: Cell): boolean {
  return cell === '' || (typeof cell === 'string' && /^(R\$ ?)?[-–—]$/.test(cell));
}

interface FormatChoices {
  chosen?: NumberFormat;
  remembered?: NumberFormat;
}

/** Reads the numbers of one table, all in one format. */
export class NumberReader {
  /** Null where no value has a separator, or the values do not tell which is the decimal one. */
  readonly format: NumberFormat | null;
  private readonly isChosen: boolean;

  constructor(cells: Iterable<Cell>, { chosen, remembered }: FormatChoices) {
    let [commaLead, hasSeparators] = [0, false];
    for (const cell of cells) {
      if (typeof cell !== 'string' || !/[.,]/.test(cell)) continue;
      const number = undress(cell.replace(SIDE_MARK, ''));
      hasSeparators = true;
      commaLead += Number(SHAPES.decimal_comma.test(number)) - Number(SHAPES.decimal_point.test(number));
    }
    const evident = commaLead === 0 ? undefined : commaLead > 0 ? 'decimal_comma' : 'decimal_point';
    this.format = hasSeparators ? (chosen ?? evident ?? remembered ?? null) : null;
    this.isChosen = this.format === (chosen ?? remembered);
  }

  amount(cell: Cell): Centavos | Fault {
    if (isBlankNumber(cell)) return new Fault('row_amount_missing');
    // Even beside "12.50", an amount of "1.234" is likelier a thousand than a fraction of a centavo.
    const isDoubtful = !this.isChosen && typeof cell === 'string' && hasThreeDecimals(cell, this.format);
    if (isDoubtful) return Fault.quoting('row_number_ambiguous', cell);
    return this.scaled(cell, 2) ?? Fault.quoting('row_amount_invalid', textOf(cell));
  }

  /** In units of 10^-scale; null where the cell holds no number of this table's format. */
  scaled(cell: Cell, scale: number): number | Fault | null {
    const decimal = cell instanceof SheetNumber ? withoutExponent(cell.text) : this.plainDecimal(cell);
    if (typeof decimal !== 'string') return decimal;
    const point = decimal.indexOf('.');
    const integerDigits = decimal.slice(0, point < 0 ? undefined : point).replace(/^-?0*/, '').length;
    return integerDigits > MAX_INTEGER_DIGITS ? null : toScaled(decimal, scale);
  }

  private plainDecimal(text: string): string | Fault | null {
    const number = undress(text);
    if (WHOLE_NUMBER.test(number)) return number;
    if (EXPONENT.test(number)) return Fault.quoting('row_number_exponent', text);
    if (this.format === null) {
      const isNumber = Object.values(SHAPES).some((shape) => shape.test(number));
      return isNumber ? Fault.quoting('row_number_ambiguous', text) : null;
    }
    if (!SHAPES[this.format].test(number)) return null;
    return this.format === 'decimal_comma' ? number.replaceAll('.', '').replace(',', '.') : number.replaceAll(',', '');
  }
}

function hasThreeDecimals(text: string, format: NumberFormat | null): boolean {
  return (format === 'decimal_comma' ? /^\D*[1-9]\d{0,2},\d{3}\D*$/ : /^\D*[1-9]\d{0,2}\.\d{3}\D*$/).test(text);
}

/** A workbook stores a binary fraction, and may write 0.07 as "7.0000000000000007E-2". It shows 15 digits of it. */
function withoutExponent(text: string): string | null {
  const number = Number(text);
  return Math.abs(number) < 10 ** MAX_INTEGER_DIGITS ? Number(number.toPrecision(15)).toFixed(5) : null;
}
