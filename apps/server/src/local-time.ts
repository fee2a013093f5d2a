import type { Instant, LocalDate, UtcOffsets } from '@ffm/models';
import { LRUCache } from 'lru-cache';

/** Milliseconds since 1970, in UTC: how every moment is stored. */
export type Timestamp = number;

export interface LocalTime {
  date: LocalDate;
  secondOfDay: number;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
// Offsets change only on the quarter hour, and asking Intl for one is slow.
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/** Over five days, which no offset has lasted less than. It halves down to one step. */
const SHORTEST_SEASON_MS = 512 * OFFSET_STEP_MS;
const FIRST_TIMESTAMP = Date.UTC(2000, 0);

const formats = new LRUCache<string, Intl.DateTimeFormat>({
  max: 100,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' }),
});
const offsets = new LRUCache<string, number>({ max: 20_000 });

export function utcOffsetMinutes(timeZone: string, at: Timestamp): number {
  const key = `${timeZone} ${Math.floor(at / OFFSET_STEP_MS)}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    const [, sign, hours = 0, minutes = 0] = /GMT([-+])(\d\d):(\d\d)/.exec(formats.memo(timeZone).format(at)) ?? [];
    offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    offsets.set(key, offset);
  }
  return offset;
}

const histories = new LRUCache<string, UtcOffsets>({ max: 100, ttl: DAY_MS });

export function utcOffsetsOf(timeZone: string): UtcOffsets {
  const known = histories.get(timeZone);
  if (known) return known;
  const end = Date.UTC(new Date().getUTCFullYear() + 2, 0, 2);
  let current = { from: FIRST_TIMESTAMP, minutes: utcOffsetMinutes(timeZone, FIRST_TIMESTAMP) };
  const history = [current];
  for (let at = current.from, step = SHORTEST_SEASON_MS; at < end;) {
    const minutes = utcOffsetMinutes(timeZone, at + step);
    if (minutes === current.minutes) at += step;
    else if (step > OFFSET_STEP_MS) step /= 2;
    else {
      history.push((current = { from: at + step, minutes }));
      [at, step] = [current.from, SHORTEST_SEASON_MS];
    }
  }
  histories.set(timeZone, history);
  return history;
}

export function localTimeOf(at: Timestamp, timeZone: string): LocalTime {
  const shifted = at + utcOffsetMinutes(timeZone, at) * MINUTE_MS;
  return { date: new Date(shifted).toISOString().slice(0, 10), secondOfDay: Math.floor((shifted % DAY_MS) / 1000) };
}

export function timestampOf({ date, secondOfDay }: LocalTime, timeZone: string): Timestamp {
  const wallClock = Date.parse(date) + secondOfDay * 1000;
  const guess = wallClock - utcOffsetMinutes(timeZone, wallClock) * MINUTE_MS;
  return wallClock - utcOffsetMinutes(timeZone, guess) * MINUTE_MS;
}

export function toInstant(at: Timestamp): Instant {
  return new Date(at).toISOString();
}

/** Reads a valid ISO 8601 date and time. One with no offset is in the zone. */
export function timestampOfText(text: string, timeZone: string): Timestamp {
  if (/(Z|[-+]\d\d:\d\d)$/.test(text)) return Date.parse(text);
  const secondOfDay = Math.floor((Date.parse(`${text}Z`) % DAY_MS) / 1000);
  return timestampOf({ date: text.slice(0, 10), secondOfDay }, timeZone);
}
