import { foldText, type ColumnMap } from '@ffm/models';
import { textOf, type Cell, type GridRow } from './grid';

const TOTAL_LABEL = /^\W*(sub\W?|grand |valor )?(tota(l|is|ls)|soma(torio)?|sum)\b/;
/** Stricter, for a row that has a date: there "Total Pass" is a way to pay. */
const DATED_TOTAL_LABEL = /^(sub\W?)?total( (geral|d[aoe] .*|dia|for .*))?:?$/i;
const BALANCE_LABEL = /^(saldo|(opening |closing )?balance)\b/i;

export interface TableBody {
  rows: GridRow[];
  /** The file's own total and subtotal lines. */
  totalLines: GridRow[];
}

type RowRole = 'data' | 'total' | 'note';

export function cellAt({ cells }: GridRow, column: number | undefined): Cell {
  return column === undefined ? '' : (cells[column] ?? '');
}

export function textAt(row: GridRow, column: number | undefined): string {
  return textOf(cellAt(row, column));
}

/**
 * Tells the data below a header from the totals, repeated headers and notes around it.
 * A row that could be data is data, so that it is listed as an error and never dropped unseen.
 */
export function separateBody(header: GridRow, below: GridRow[], columns: ColumnMap): TableBody {
  const amountColumns = [columns.total, columns.amount, columns.debit, columns.credit];
  const labelColumns = [columns.cnpj, columns.payment_method, columns.account, columns.time, columns.sale_id];
  const hasDigit = (row: GridRow, column: number | undefined): boolean => /\d/.test(textAt(row, column));
  const isDated = (row: GridRow): boolean => /^(\p{L}{3,}[.,]? ){0,2}\d/u.test(textAt(row, columns.date));

  function roleOf(row: GridRow, isInFooter: boolean): RowRole {
    if (/^\d/.test(textAt(row, columns.date))) {
      if (labelColumns.some((column) => DATED_TOTAL_LABEL.test(textAt(row, column)))) return 'total';
      const isBalance = textAt(row, columns.account) === '' && BALANCE_LABEL.test(textAt(row, columns.description));
      if (isBalance) return 'note';
      if (row.cells.length > 1) return 'data';
    }
    const filled = row.cells.map(textOf).filter((text) => /[\p{L}\p{N}]/u.test(text));
    const [first = ''] = filled;
    const isNamedBeforeDate = isDated(row) && first !== textAt(row, columns.date);
    if (TOTAL_LABEL.test(foldText(first)) && !isNamedBeforeDate) return 'total';
    if (BALANCE_LABEL.test(first) || repeats(header, row)) return 'note';
    if (/\d{3}/.test(textAt(row, columns.cnpj)) && filled.length > 1) return 'data';
    if (amountColumns.some((column) => hasDigit(row, column) && !/\p{L}{4}/u.test(textAt(row, column)))) {
      if (isInFooter) return 'note';
      const isBareSum = row === below.at(-1) && !isDated(row) && labelColumns.every((at) => textAt(row, at) === '');
      return isBareSum ? 'total' : 'data';
    }
    const looksCutOrMisseparated = /^\d+[-/.]\d|([;|].*){3}|(,\S.*){3}/.test(first);
    return !isInFooter && (filled.length > 3 || looksCutOrMisseparated) ? 'data' : 'note';
  }

  const body: TableBody = { rows: [], totalLines: [] };
  const lastDated = below.findLastIndex(
    (row) => isDated(row) && !TOTAL_LABEL.test(foldText(textAt(row, columns.date))),
  );
  let isInFooter = false;
  below.forEach((row, index) => {
    const role = roleOf(row, isInFooter);
    if (role === 'data') body.rows.push(row);
    else if (lastDated >= 0 && index > lastDated) isInFooter = true;
    if (role === 'total') body.totalLines.push(row);
  });
  return body;
}

function repeats(header: GridRow, row: GridRow): boolean {
  return header.cells.every((cell, column) => foldText(textOf(cell)) === foldText(textAt(row, column)));
}
