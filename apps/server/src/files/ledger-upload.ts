import { MAX_DESCRIPTION_LENGTH, type Centavos, type Direction } from '@ffm/models';
import type { Db } from '../database/schema';
import type { CompanyScope } from '../http/scope';
import type { Upload, UploadedFile } from '../imports/importer';
import { loadContext, type ReadingContext } from './context';
import { Fault } from './problems';
import { emptyReading, type EntryInFile, type LedgerFile, type LedgerReading } from './readings';
import { textAt } from './tables/body';
import type { Cell, GridRow } from './tables/grid';
import { overflows, type Table } from './tables/table';
import { TableReader } from './tables/table-reader';
import { visitTables } from './tables/uploaded-tables';
import { inactiveFault } from './values/companies';
import { isBlankNumber, SIDE_MARK } from './values/numbers';
import { directionOf, remembering } from './values/words';

const MAX_ACCOUNT_LENGTH = 200;

/** Reads CSV and .xlsx. Throws a 422 for a file that lacks columns, and a 413 past a limit. */
export async function readLedgerUpload(db: Db, scope: CompanyScope, upload: Upload): Promise<LedgerReading> {
  return readLedgerFiles(upload.files, await loadContext(db, scope, 'ledger', upload));
}

export async function readLedgerFiles(files: UploadedFile[], context: ReadingContext): Promise<LedgerReading> {
  const reading = emptyReading<LedgerFile>();
  await visitTables('ledger', files, context, reading, { table: (table) => readLedgerTable(table, context, reading) });
  return reading;
}

function readLedgerTable(table: Table, context: ReadingContext, reading: LedgerReading): void {
  const reader = new TableReader('ledger', table, context);
  const readAmount = table.layout.columns.amount === undefined ? twoColumnReader(reader) : oneColumnReader(reader);
  const entries: EntryInFile[] = [];
  const sums: Record<Direction, Centavos> = { credit: 0, debit: 0 };
  for (const row of table.rows) {
    const entry = readEntry(reader, row, readAmount(row));
    if (entry instanceof Fault) reader.fail(entry, row.line);
    else if (entry.amount === 0) reading.rowsIgnored++;
    else {
      entries.push(entry);
      sums[entry.direction] += entry.amount;
      reader.warnIfFuture(entry.date, row.line);
    }
  }
  reading.files.push({ name: table.layout.file, source: table.layout.signature, entries });

  const { credit, debit } = sums;
  const stated = [
    reader.checkTotal('amount', credit - debit, debit - credit, credit + debit),
    reader.checkTotal('credit', credit),
    reader.checkTotal('debit', debit, -debit),
  ];
  reader.report(reading, { statedTotal: stated[0] ?? null, totalsMode: null, cancellationMode: null });
}

function readEntry(reader: TableReader, row: GridRow, signedAmount: Centavos | Fault): EntryInFile | Fault {
  const [moment, company, account] = [reader.moment(row), reader.company(row), reader.text(row, 'account')];
  if (overflows(reader.table, row)) return new Fault('row_extra_cells');
  if (moment instanceof Fault) return moment;
  if (company instanceof Fault) return company;
  if (!company.active) return inactiveFault(company);
  if (account === '') return new Fault('row_account_missing');
  if (account.length > MAX_ACCOUNT_LENGTH) return Fault.quoting('row_text_too_long', account);
  if (signedAmount instanceof Fault) return signedAmount;
  return {
    line: row.line,
    companyId: company.id,
    date: moment.date,
    account,
    description: reader.text(row, 'description').slice(0, MAX_DESCRIPTION_LENGTH),
    amount: Math.abs(signedAmount),
    direction: signedAmount < 0 ? 'debit' : 'credit',
  };
}

type AmountReader = (row: GridRow) => Centavos | Fault;

function isNegative(amount: Centavos | Fault): boolean {
  return typeof amount === 'number' && amount < 0;
}

/** Whether these debits carry a minus as a rule, as on a bank statement. Among plain debits, a minus is a reversal. */
function areSigned(debits: (Centavos | Fault)[]): boolean {
  return debits.filter(isNegative).length > debits.length / 2;
}

/** For debit and credit columns. A credit reads as above zero, and a debit as below. */
function twoColumnReader(reader: TableReader): AmountReader {
  const orZero = (cell: Cell): Centavos | Fault => (isBlankNumber(cell) ? 0 : reader.numbers.amount(cell));
  const debits = reader.table.rows.map((row) => orZero(reader.cell(row, 'debit')));
  const debitSign = areSigned(debits.filter((debit) => debit !== 0)) ? 1 : -1;
  return (row) => {
    const cells = [reader.cell(row, 'credit'), reader.cell(row, 'debit')] as const;
    if (cells.every(isBlankNumber)) return new Fault('row_amount_missing');
    const [credit, debit] = [orZero(cells[0]), orZero(cells[1])];
    if (credit instanceof Fault) return credit;
    if (debit instanceof Fault) return debit;
    return credit !== 0 && debit !== 0 ? new Fault('row_direction_conflict') : credit + debitSign * debit;
  };
}

/** For one amount column, whose direction is in another column, in a final C or D, or in its sign. */
function oneColumnReader(reader: TableReader): AmountReader {
  const { rows, layout } = reader.table;
  const amountOf: AmountReader = (row) => {
    const cell = reader.cell(row, 'amount');
    return reader.numbers.amount(typeof cell === 'string' ? cell.replace(SIDE_MARK, '') : cell);
  };
  const directionTextOf = (row: GridRow): string =>
    textAt(row, layout.columns.direction) || (SIDE_MARK.exec(reader.text(row, 'amount'))?.[1] ?? '');
  const readDirection = remembering(directionOf);
  const debits = rows.filter((row) => readDirection(directionTextOf(row)) === 'debit').map(amountOf);
  // With no minus anywhere the sign says nothing: a list of expenses would read as income.
  const isSigned = debits.length > 0 ? areSigned(debits) : rows.map(amountOf).some(isNegative);

  return (row) => {
    const [amount, directionText] = [amountOf(row), directionTextOf(row)];
    if (amount instanceof Fault) return amount;
    if (directionText === '') return isSigned || amount === 0 ? amount : new Fault('row_direction_missing');
    const direction = readDirection(directionText);
    if (!direction) return Fault.quoting('row_direction_unknown', directionText);
    const isAgainstTheRule = direction === 'debit' && isSigned ? amount > 0 : amount < 0;
    if (isAgainstTheRule) return new Fault('row_direction_conflict');
    return direction === 'credit' ? amount : -Math.abs(amount);
  };
}
