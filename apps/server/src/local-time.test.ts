import { expect, test } from 'vitest';
import { localTimeOf, timestampOf, utcOffsetMinutes } from './local-time';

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
