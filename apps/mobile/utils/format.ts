import {
  addDays,
  divideRounded,
  fromScaled,
  toCentavos,
  type DateRange,
  type Instant,
  type LocalDate,
  type Locale,
  type Money,
  type UtcOffsets,
} from '@ffm/models';
import dayjs, { type Dayjs } from 'dayjs';
import 'dayjs/locale/pt-br';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// Written out because Hermes has only part of Intl.NumberFormat, and because amounts never become floats.
const conventions = {
  'pt-BR': {
    dayjs: 'pt-br',
    group: '.',
    decimal: ',',
    date: 'DD/MM/YYYY',
    day: 'DD/MM',
    magnitudes: ['\u00a0mil', '\u00a0mi', '\u00a0bi'],
  },
  en: { dayjs: 'en', group: ',', decimal: '.', date: 'D MMM YYYY', day: 'D MMM', magnitudes: ['K', 'M', 'B'] },
};

/** Stands where there is no figure, such as the average of no tickets. */
export const NO_FIGURE = '—';

/** Smaller changes are written as 0.0%. */
export const SMALLEST_CHANGE = 0.0005;

export interface Format {
  decimalMark: string;
  /** "1234.5678" as "1.234,5678", keeping every digit. */
  decimal: (text: string) => string;
  /** A count or a quantity, with up to three decimals. */
  number: (value: number) => string;
  money: (amount: Money | null | undefined) => string;
  /** "1,2 mi", for a chart's axis. */
  compact: (amount: Money) => string;
  /** 0.255 as "25,5%". */
  percent: (fraction: number | null | undefined, decimals?: 0 | 1) => string;
  /** A percent with its sign. */
  change: (fraction: number) => string;
  date: (date: LocalDate) => string;
  /** Day and month. */
  day: (date: LocalDate) => string;
  /** A date in a dayjs pattern, such as "MMM" or "dddd". */
  datePattern: (date: LocalDate, pattern: string) => string;
  range: (range: DateRange) => string;
  /** An hour of the day, as "09:00". */
  hour: (hour: number) => string;
  time: (instant: Instant | number) => string;
  dateTime: (instant: Instant | number) => string;
  /** The time, with the date before it unless that is today. */
  moment: (instant: Instant | number) => string;
}

/** What a zone's clocks showed at that instant. */
function wallClock(instant: Instant | number, offsets: UtcOffsets): Dayjs {
  const moment = dayjs.utc(instant);
  const inForce = offsets.filter(({ from }) => from <= moment.valueOf()).pop() ?? offsets[0];
  return moment.add(inForce?.minutes ?? 0, 'minute');
}

export function localDateAt(instant: Instant | number, offsets: UtcOffsets): LocalDate {
  return wallClock(instant, offsets).format('YYYY-MM-DD');
}

export function createFormat(locale: Locale, offsets: UtcOffsets): Format {
  const rules = conventions[locale];
  const today = (): LocalDate => localDateAt(Date.now(), offsets);
  const datePattern: Format['datePattern'] = (date, pattern) => dayjs.utc(date).locale(rules.dayjs).format(pattern);
  const date: Format['date'] = (value) => datePattern(value, rules.date);
  const day: Format['day'] = (value) => datePattern(value, rules.day);
  // The year goes without saying in this one and in the last six months.
  const isRecent = (value: LocalDate): boolean =>
    value.slice(0, 4) === today().slice(0, 4) || (value < today() && value > addDays(today(), -183));
  const time: Format['time'] = (instant) => wallClock(instant, offsets).format('HH:mm');

  const decimal: Format['decimal'] = (text) => {
    const [whole = '', fraction] = text.split('.');
    return whole.replace(/\B(?=(\d{3})+$)/g, rules.group) + (fraction ? rules.decimal + fraction : '');
  };
  const trimmed = (text: string): string => decimal(text.replace(/\.?0+$/, '').replace(/^-0$/, '0'));

  const percent: Format['percent'] = (fraction, decimals = 1) => {
    if (fraction === null || fraction === undefined) return NO_FIGURE;
    const units = Math.sign(fraction) * Math.round(Math.round(Math.abs(fraction) * 1e6) / 10 ** (4 - decimals));
    return `${decimal(decimals === 0 ? String(units) : fromScaled(units, decimals))}%`;
  };

  return {
    decimalMark: rules.decimal,
    decimal,
    percent,
    date,
    day,
    datePattern,
    time,
    hour: (hour) => `${String(hour).padStart(2, '0')}:00`,
    number: (value) => trimmed(value.toFixed(3)),
    money: (amount) => {
      if (amount === null || amount === undefined) return NO_FIGURE;
      const centavos = toCentavos(amount);
      return `${centavos < 0 ? '-' : ''}R$\u00a0${decimal(fromScaled(Math.abs(centavos), 2))}`;
    },
    compact: (amount) => {
      const centavos = toCentavos(amount);
      const tenthsAt = (magnitude: number): number => divideRounded(centavos, 10 * 1000 ** magnitude);
      const magnitude = [0, 1, 2].find((candidate) => Math.abs(tenthsAt(candidate)) < 10_000) ?? 3;
      return trimmed(fromScaled(tenthsAt(magnitude), 1)) + (rules.magnitudes[magnitude - 1] ?? '');
    },
    change: (fraction) => `${fraction >= SMALLEST_CHANGE ? '+' : ''}${percent(fraction)}`,
    range: ({ from, to }) => {
      const write = isRecent(from) && isRecent(to) ? day : date;
      return from === to ? write(from) : `${write(from)} – ${write(to)}`;
    },
    dateTime: (instant) => `${date(localDateAt(instant, offsets))} ${time(instant)}`,
    moment: (instant) => {
      const on = localDateAt(instant, offsets);
      return on === today() ? time(instant) : `${isRecent(on) ? day(on) : date(on)} ${time(instant)}`;
    },
  };
}
