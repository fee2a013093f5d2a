import { addDays, dateSchema, foldText, type DateOrder, type LocalDate } from '@ffm/models';
import { localTimeOf, type LocalTime } from '../../local-time';
import { Fault } from '../problems';

const MONTHS = 'jan fev|feb mar abr|apr mai|may jun jul ago|aug set|sep out|oct nov dez|dec'
  .split(' ')
  .map((names) => new RegExp(`^(${names})`));
const WEEKDAY =
  /^(dom|seg|ter|qua|qui|sex|sab|sun|mon|tue|wed|thu|fri|sat)[a-z-]*[.,]* | \(?(dom|seg|ter|qua|qui|sex|sab)[a-z.-]*\)?$/;
const CLOCK =
  /^(\d{1,2})(?:[:h.](\d{2})(?:(?:[:.]|m|min)(?:(\d{2})(?:[.,]\d+)?s?)?)?|h)? ?h?s? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt|brt)? ?(?:([+-]\d{2}):?(\d{2})?)?$/i;
/** What nearly every till writes, and far quicker to read than `CLOCK`. */
const PLAIN_CLOCK = /^(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d)?$/;
const DATE_THEN_CLOCK = /^(.{6,}?)(?:T|,? (?:(?:-|[aà]s|at) )?)(\d{1,2}[:h].*)$/i;

const SECONDS_IN_DAY = 86_400;
/** Spreadsheets count days from here. A date shows as such a count when its cell loses its format. */
const SERIAL_EPOCH: LocalDate = '1899-12-30';

export interface Clock {
  secondOfDay: number;
  /** Minutes east of UTC, where the text gives a zone. */
  offsetMinutes: number | null;
}

/** Null where the text is no time of day. Takes the time out of a full date and time. */
export function readClock(text: string): Clock | null {
  if (PLAIN_CLOCK.test(text)) {
    const secondOfDay = Number(text.slice(0, 2)) * 3600 + Number(text.slice(3, 5)) * 60 + Number(text.slice(6));
    return { secondOfDay, offsetMinutes: null };
  }
  // "0.30" is a time typed with a point, and any other fraction is a spreadsheet's part of a day.
  if (/^0(,\d+|\.(\d|\d{3,}))$/.test(text)) return clockOfDayFraction(text.slice(2));
  const spaced = /^\d{3,6}$/.test(text) ? text.replace(/^(\d{1,2})(\d{2})(\d{2})?$/, '$1:$2:$3') : text;
  const match = CLOCK.exec(spaced) ?? CLOCK.exec(splitMoment(text)[1]);
  if (!match) return null;
  const [, hours, minutes = 0, seconds = 0, meridiem, zone, zoneHours, zoneMinutes = 0] = match;
  if (Number(hours) > (meridiem ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) return null;
  const hour = meridiem ? (Number(hours) % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hours);
  let offsetMinutes = zone ? (/brt/i.test(zone) ? -180 : 0) : null;
  if (zoneHours) offsetMinutes = Number(zoneHours) * 60 + Number(zoneMinutes) * (zoneHours.startsWith('-') ? -1 : 1);
  return { secondOfDay: hour * 3600 + Number(minutes) * 60 + Number(seconds), offsetMinutes };
}

/** A time with no offset is already in the zone. */
export function inZone(date: LocalDate, { secondOfDay, offsetMinutes }: Clock, timeZone: string): LocalTime {
  if (offsetMinutes === null) return { date, secondOfDay };
  return localTimeOf(Date.parse(date) + (secondOfDay - offsetMinutes * 60) * 1000, timeZone);
}

function clockOfDayFraction(digits: string): Clock {
  const secondOfDay = Math.min(Math.round(Number(`0.${digits}`) * SECONDS_IN_DAY), SECONDS_IN_DAY - 1);
  return { secondOfDay, offsetMinutes: null };
}

/** A cell's day and its time, which is empty where it has none. */
export function splitMoment(text: string): [day: string, clock: string] {
  const serial = /^(\d{5})[.,](\d+)$/.exec(text);
  if (serial) return [serial[1] ?? '', `0.${serial[2]}00`];
  const match = text.length > 10 ? DATE_THEN_CLOCK.exec(text) : null;
  return match ? [match[1] ?? '', match[2] ?? ''] : [text, ''];
}

/** A day as written. With `open` set, the first two numbers are the day and the month in either order. */
interface WrittenDay {
  numbers: [day: number, month: number, year: number];
  order: DateOrder | 'open' | null;
}

function parseDay(written: string): WrittenDay | null {
  const text = foldText(written).replace(WEEKDAY, '');
  const of = (order: WrittenDay['order'], day?: string, month?: string | number, year = ''): WrittenDay => ({
    order,
    numbers: [Number(day), Number(month), Number(year) + (year.length === 2 ? 2000 : 0)],
  });
  const monthNamed = (name = ''): number => MONTHS.findIndex((month) => month.test(name)) + 1;

  let match = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/.exec(text) ?? /^(20\d\d)(0\d|1[0-2])(\d\d)$/.exec(text);
  if (match) return of('year_first', match[3], match[2], match[1]);
  match = /^(\d{1,2}) ?[-/. ] ?(\d{1,2}) ?[-/. ] ?(\d{4}|\d{2})$/.exec(text) ?? /^(\d\d?)(\d\d)(20\d\d)$/.exec(text);
  if (match) return of('open', match[1], match[2], match[3]);
  match = /^(\d{1,2})(?:o|st|nd|rd|th)?(?: de |[-/. ]*)([a-z]{3,9})\.?(?: de |[-/., ]*)(\d{4}|\d{2})$/.exec(text);
  if (match) return of(null, match[1], monthNamed(match[2]), match[3]);
  match = /^([a-z]{3,9})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/.exec(text);
  if (match) return of(null, match[2], monthNamed(match[1]), match[3]);
  if (!/^\d{5}$/.test(text)) return null;
  const [year, month, day] = addDays(SERIAL_EPOCH, Number(text)).split('-');
  return of(null, day, month, year);
}

function toDate({ numbers, order }: WrittenDay, tableOrder: DateOrder): LocalDate | null {
  let [day, month, year] = numbers;
  if (order === 'open' && tableOrder === 'month_first') [day, month] = [month, day];
  if (order === 'open' && tableOrder === 'year_first') [day, year] = [year - 2000, day + 2000];
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return dateSchema.safeParse(date).success ? date : null;
}

interface OrderChoices {
  chosen?: DateOrder;
  remembered?: DateOrder;
}

export interface OpenDates {
  example: string;
  /** As they were read, and with day and month swapped. */
  dates: LocalDate[];
  otherwise: LocalDate[];
  isRemembered: boolean;
}

/** Reads the days of one table, all in one order. */
export class DateReader {
  /** Null where months are named, or no date could be read. */
  readonly order: DateOrder | null;
  /** Set where the order was worked out on thin evidence, and the user should look at it. */
  readonly doubt: Fault | null = null;
  /** Set where every date could be read the other way too. */
  readonly open: OpenDates | null = null;
  private readonly dates = new Map<string, LocalDate | null>();

  constructor(texts: Iterable<string>, { chosen, remembered }: OrderChoices) {
    const days = new Map([...new Set(texts)].map((text) => [text, parseDay(text)]));
    const open = [...days].flatMap(([text, day]) => (day?.order === 'open' ? [{ text, day }] : []));
    const datesIn = (order: DateOrder): LocalDate[] => open.flatMap(({ day }) => toDate(day, order) ?? []).sort();

    const usual = remembered ?? 'day_first';
    const rival = usual === 'day_first' ? 'month_first' : 'day_first';
    const order = chosen ?? (datesIn(rival).length > datesIn(usual).length ? rival : usual);
    for (const [text, day] of days) this.dates.set(text, day && toDate(day, order));

    const [example] = open;
    if (!example) {
      this.order = [...days.values()].some((day) => day?.order === 'year_first') ? 'year_first' : null;
      return;
    }
    this.order = order;
    if (chosen) return;
    const otherwise = datesIn(order === usual ? rival : usual);
    const dates = datesIn(order);
    if (otherwise.length === dates.length) {
      const telling = open.find(({ day }) => toDate(day, usual) !== toDate(day, rival));
      if (telling) this.open = { example: telling.text, dates, otherwise, isRemembered: order === remembered };
    } else if (order === 'month_first' && order !== remembered) {
      const telling = open.find(({ day }) => !toDate(day, 'day_first')) ?? example;
      this.doubt = Fault.quoting('dates_read_month_first', telling.text);
    }
  }

  /** Takes one of the texts that the reader was built with. */
  date(text: string): LocalDate | Fault {
    if (text === '') return new Fault('row_date_missing');
    return this.dates.get(text) ?? Fault.quoting('row_date_invalid', text);
  }
}
