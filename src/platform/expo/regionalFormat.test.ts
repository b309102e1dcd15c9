import { readRegionalFormat } from './regionalFormat';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'de-DE', decimalSeparator: ',' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

it('reads the format of a German phone, with Monday as weekday 1', () => {
  expect(readRegionalFormat()).toEqual({
    languageTag: 'de-DE',
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});
