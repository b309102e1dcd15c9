import { getCalendars } from 'expo-localization';

import { clock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setTimeZone(timeZone: string): void {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone, calendar: null, uses24hourClock: true, firstWeekday: 2 }]);
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-14T07:59:45Z') }));

it('reads the current zone on every call', () => {
  setTimeZone('Europe/London');
  clock.read();
  setTimeZone('America/New_York');
  expect(clock.read()).toEqual({ now: Date.now(), timeZone: 'America/New_York' });
});

it('ticks at the start of each minute', () => {
  const tickTimes: string[] = [];
  clock.onTick(() => tickTimes.push(new Date().toISOString()));
  jest.advanceTimersByTime(90_000);
  expect(tickTimes).toEqual(['2027-01-14T08:00:00.000Z', '2027-01-14T08:01:00.000Z']);
});

it('stops ticking after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = clock.onTick(listener);
  jest.advanceTimersByTime(15_000);
  unsubscribe();
  jest.advanceTimersByTime(120_000);
  expect(listener).toHaveBeenCalledTimes(1);
});
