import { addDays, dayCount, groupBy, type DateRange, type LocalDate, type TableReading } from '@ffm/models';
import { Fault } from '../problems';
import type { UploadReading } from '../readings';
import type { OpenDates } from '../values/dates';

export interface TableWithOpenDates extends OpenDates {
  table: TableReading;
  /** Whether its times say AM or PM. */
  hasMeridiem: boolean;
  today: LocalDate;
}

/** As a spreadsheet in American English saves a date. */
const UNPADDED = /^\d\/|\/\d\//;
/** Long enough for last month's close. */
const RECENT_DAYS = 45;

/**
 * Dates that can be read both ways keep their order, but the preview asks where something speaks for the other one.
 * The files of one header are weighed together, since each may hold a single day.
 */
export function askOfDateOrders({ openDates, tables, warnings }: UploadReading<unknown>): void {
  for (const [signature, alike] of groupBy(openDates, ({ table }) => table.signature)) {
    const [{ table, example }] = alike;
    const isContradicted = tables.some(
      (other) => other.signature === signature && ![null, 'year_first', table.dateOrder].includes(other.dateOrder),
    );
    if (!isContradicted && !suggestsOtherOrder(alike)) continue;
    table.questions.push('dateOrder');
    const code = table.dateOrder === 'month_first' ? 'dates_may_be_day_first' : 'dates_may_be_month_first';
    warnings.push(Fault.quoting(code, example).at(table.file, null));
  }
}

function suggestsOtherOrder(alike: [TableWithOpenDates, ...TableWithOpenDates[]]): boolean {
  const [{ table, example, today, isRemembered }] = alike;
  const read = rangeOf(alike.flatMap(({ dates }) => dates));
  const otherwise = rangeOf(alike.flatMap(({ otherwise }) => otherwise));
  if (read.to > today && otherwise.to <= today) return true;
  if (isRemembered) return false;

  const isRecent = ({ from, to }: DateRange): boolean => to <= today && from >= addDays(today, -RECENT_DAYS);
  // Days of one month, written month first, read as one day in each of several months.
  const isScattered = dayCount(read) > 10 * dayCount(otherwise);
  const looksAmerican =
    alike.some(({ hasMeridiem }) => hasMeridiem) || (table.numberFormat === 'decimal_point' && UNPADDED.test(example));
  return isScattered || looksAmerican || (isRecent(otherwise) && !isRecent(read));
}

function rangeOf(dates: LocalDate[]): DateRange {
  const sorted = dates.toSorted();
  return { from: sorted[0] ?? '', to: sorted.at(-1) ?? '' };
}
