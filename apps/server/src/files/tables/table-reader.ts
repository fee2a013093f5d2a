import {
  toMoney,
  type Centavos,
  type ImportProblem,
  type LocalDate,
  type TableField,
  type TableKind,
  type TableReading,
} from '@ffm/models';
import { localTimeOf } from '../../local-time';
import { distinct } from '../../sales/maps';
import type { ReadingContext } from '../context';
import { Fault } from '../problems';
import type { UploadReading } from '../readings';
import type { KnownCompany } from '../values/companies';
import { DateReader, inZone, readClock, splitMoment } from '../values/dates';
import { NumberReader } from '../values/numbers';
import { remembering } from '../values/words';
import { cellAt, textAt } from './body';
import type { Cell, GridRow } from './grid';
import { NET_AMOUNT_NAMES } from './header-names';
import { candidateColumns, isNamedAs } from './headers';
import type { Table } from './table';

export interface RowMoment {
  date: LocalDate;
  secondOfDay: number | null;
}

const NUMBER_FIELDS: TableField[] = ['total', 'quantity', 'unit_price', 'amount', 'debit', 'credit'];
const MERIDIEM = /\d ?[ap]\.? ?m\b/i;
/** Where a wrong guess between two columns would change the figures. */
const DECISIVE_FIELDS: TableField[] = ['date', 'cnpj', 'total', 'amount', 'status'];
/** Each question that a preview may ask, and the row error that raises it. */
const QUESTIONS = [
  ['numberFormat', 'row_number_ambiguous'],
  ['cancellationMode', 'row_cancellation_ambiguous'],
  ['totalsMode', 'row_totals_ambiguous'],
] as const;

/** What sales and ledger tables share: their formats, the columns that both have, and what the preview says of them. */
export class TableReader {
  readonly numbers: NumberReader;
  private readonly dates: DateReader;
  private readonly partsOf = remembering(splitMoment);
  /** An export that writes days as moments puts every one of them at midnight. */
  private readonly hasClockInDates: boolean;
  private readonly errors: ImportProblem[] = [];
  private readonly warnings = new Map<string, ImportProblem>();
  private readonly today: LocalDate;

  constructor(
    private readonly kind: TableKind,
    readonly table: Table,
    private readonly context: ReadingContext,
  ) {
    const { rows, chosen, remembered, layout } = table;
    const numberColumns = NUMBER_FIELDS.flatMap((field) => layout.columns[field] ?? []);
    this.numbers = new NumberReader(
      numberColumns.flatMap((column) => rows.map((row) => cellAt(row, column))),
      { chosen: chosen.numberFormat, remembered: remembered.numberFormat },
    );
    const written = distinct(rows, (row) => this.text(row, 'date')).map(this.partsOf);
    this.dates = new DateReader(
      written.map(([day]) => day),
      { chosen: chosen.dateOrder, remembered: remembered.dateOrder },
    );
    this.hasClockInDates = written.some(([, clock]) => clock !== '' && readClock(clock)?.secondOfDay !== 0);
    this.today = localTimeOf(Date.now(), context.timeZone).date;
    if (this.dates.doubt) this.warn(this.dates.doubt, null);
  }

  cell(row: GridRow, field: TableField): Cell {
    return cellAt(row, this.table.layout.columns[field]);
  }

  /** A lone dash stands for nothing, and reads as empty. */
  text(row: GridRow, field: TableField): string {
    const text = textAt(row, this.table.layout.columns[field]);
    return text === '-' ? '' : text;
  }

  header(field: TableField): string {
    const { headers, columns } = this.table.layout;
    return headers[columns[field] ?? -1] ?? '';
  }

  company(row: GridRow): KnownCompany | Fault {
    return this.context.companies.find(this.text(row, 'cnpj'));
  }

  /** In the network's zone. */
  moment(row: GridRow): RowMoment | Fault {
    const [day, clockInDate] = this.partsOf(this.text(row, 'date'));
    const date = this.dates.date(day);
    if (date instanceof Fault) return date;
    const clockText = this.text(row, 'time') || (this.hasClockInDates ? clockInDate : '');
    if (clockText === '') return { date, secondOfDay: null };
    const clock = readClock(clockText);
    if (!clock) return Fault.quoting('row_time_invalid', clockText);
    return inZone(date, clock, this.context.timeZone);
  }

  fail(fault: Fault, line: number): void {
    this.errors.push(fault.at(this.table.layout.file, line));
  }

  /** Says each thing once, at the first line that it applies to. */
  warn(fault: Fault, line: number | null): void {
    const key = `${fault.code} ${fault.values?.value}`;
    if (!this.warnings.has(key)) this.warnings.set(key, fault.at(this.table.layout.file, line));
  }

  warnIfFuture(date: LocalDate, line: number): void {
    if (date > this.today) this.warn(new Fault('dates_in_future'), line);
  }

  /** Adds this table's errors, warnings and description to the upload's. `statedTotal` comes from `checkTotal`. */
  report(
    reading: UploadReading<unknown>,
    found: Pick<TableReading, 'statedTotal' | 'totalsMode' | 'cancellationMode'>,
  ): void {
    const { layout, chosen, remembered } = this.table;
    if (!chosen.columns && !remembered.columns) this.warnOfGuessedColumns();
    for (const error of this.errors.sort((a, b) => (a.line ?? 0) - (b.line ?? 0))) reading.errors.push(error);
    for (const warning of this.warnings.values()) reading.warnings.push(warning);
    reading.rowsFailed += this.errors.length;
    const described: TableReading = {
      ...layout,
      ...found,
      numberFormat: this.numbers.format,
      dateOrder: this.dates.order,
      questions: QUESTIONS.filter(([, cause]) => this.errors.some(({ code }) => code === cause)).map(([name]) => name),
      remembered: this.context.remembered.has(layout.signature),
    };
    reading.tables.push(described);
    if (this.dates.open) {
      const hasMeridiem = this.table.rows.some((row) =>
        MERIDIEM.test(this.text(row, 'time') || this.text(row, 'date')),
      );
      reading.openDates.push({ ...this.dates.open, table: described, hasMeridiem, today: this.today });
    }
  }

  /** Holds the file's own total line against our sum, or against any of the sums that it could mean. */
  checkTotal(field: TableField, sum: Centavos, ...otherSums: Centavos[]): TableReading['statedTotal'] {
    const stated = this.table.totalLines.flatMap((row) => {
      const amount = this.numbers.scaled(this.cell(row, field), 2);
      return typeof amount === 'number' ? [{ amount, line: row.line }] : [];
    });
    const last = stated.at(-1);
    if (!last) return null;
    // Without a grand total, the lines are subtotals, and add up to it.
    const readings = [...stated.map(({ amount }) => amount), stated.reduce((all, { amount }) => all + amount, 0)];
    const agreeing = [sum, ...otherSums].find((ours) => readings.includes(ours));
    if (agreeing !== undefined) return toMoney(agreeing);
    this.warn(new Fault('stated_total_differs', { stated: toMoney(last.amount), sum: toMoney(sum) }), last.line);
    return toMoney(last.amount);
  }

  private warnOfGuessedColumns(): void {
    const { headers, headerLine } = this.table.layout;
    const isNet = (header: string): boolean => isNamedAs(header, NET_AMOUNT_NAMES);
    if (isNet(this.header('total'))) this.warn(Fault.quoting('net_amount_used', this.header('total')), headerLine);
    const candidates = candidateColumns(this.kind, headers);
    for (const field of DECISIVE_FIELDS) {
      const [value, other] = (candidates.get(field) ?? []).map((column) => headers[column] ?? '');
      if (value && other && !isNet(other)) this.warn(new Fault('column_rivalled', { value, other }), headerLine);
    }
  }
}
