import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import fc from 'fast-check';

import { MINUTE_MS } from './time';
import { toInstant, toLocalDateTime } from './timeZone';

dayjs.extend(utc);
dayjs.extend(timezone);

const timeZone = fc.constantFrom(
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Etc/GMT+1',
);
const instant = fc
  .integer({ min: 0, max: 3 * 365 * 24 * 4 })
  .map((index) => Date.UTC(2026, 0, 1) + index * 15 * MINUTE_MS);

test("toLocalDateTime agrees with dayjs's timezone plugin", () => {
  fc.assert(
    fc.property(instant, timeZone, (now, zone) => {
      const expected = dayjs.utc(now).add(dayjs(now).tz(zone).utcOffset(), 'minute');
      expect(toLocalDateTime(now, zone)).toEqual({
        date: expected.format('YYYY-MM-DD'),
        time: expected.format('HH:mm'),
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('toInstant inverts toLocalDateTime', () => {
  fc.assert(
    fc.property(instant, timeZone, (now, zone) => {
      const local = toLocalDateTime(now, zone);
      expect(toLocalDateTime(toInstant(local, zone), zone)).toEqual(local);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a time in a half-hour gap moves forward by half an hour', () => {
  const zone = 'Australia/Lord_Howe';
  expect(toLocalDateTime(toInstant({ date: '2027-10-03', time: '02:10' }, zone), zone).time).toBe(
    '02:40',
  );
});

test.each([
  ['GMT+05:30', '17:30'],
  ['GMT-03:30', '08:30'],
])('noon UTC in the fixed zone %s is %s', (zone, time) => {
  expect(toLocalDateTime(Date.UTC(2027, 0, 14, 12), zone).time).toBe(time);
});

test('an engine that prints a 12-hour time gives the same local time', () => {
  const { DateTimeFormat } = Intl;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hour12: true }),
    );
  const local = toLocalDateTime(Date.UTC(2027, 0, 14, 12), 'America/Chicago');
  spy.mockRestore();
  expect(local).toEqual({ date: '2027-01-14', time: '06:00' });
});
