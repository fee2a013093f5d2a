import { expect, test } from 'vitest';
import { localTimeOf, timestampOf, utcOffsetMinutes, utcOffsetsOf } from './local-time';

test.each([
  ['2026-12-02T02:30:00Z', 'America/Sao_Paulo', '2026-12-01', 23.5],
  ['2027-01-01T04:30:00Z', 'America/Rio_Branco', '2026-12-31', 23.5],
  // Brazil kept summer time until 2019.
  ['2018-12-02T02:30:00Z', 'America/Sao_Paulo', '2018-12-02', 0.5],
  ['2026-12-02T02:30:00Z', 'UTC', '2026-12-02', 2.5],
])('%s in %s is on %s', (instant, zone, date, hours) => {
  const local = { date, secondOfDay: hours * 3600 };
  expect(localTimeOf(Date.parse(instant), zone)).toEqual(local);
  expect(timestampOf(local, zone)).toBe(Date.parse(instant));
});

test('an offset keeps its sign and minutes', () => {
  expect(['America/Noronha', 'Asia/Kathmandu'].map((zone) => utcOffsetMinutes(zone, Date.UTC(2027, 0)))).toEqual([
    -120, 345,
  ]);
});

test("a zone's offsets change at the very moment, in the past and in the year ahead", () => {
  expect(utcOffsetsOf('America/Sao_Paulo').slice(-2)).toEqual([
    { from: Date.parse('2018-11-04T03:00:00Z'), minutes: -120 },
    { from: Date.parse('2019-02-17T02:00:00Z'), minutes: -180 },
  ]);
  expect(utcOffsetsOf('Europe/Lisbon').at(-1)?.from).toBeGreaterThan(Date.now());
});
