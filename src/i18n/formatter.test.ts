import { REGIONAL_FORMATS } from '../../dev/standIns/regionalFormats';
import { createFormatter } from './formatter';
import { i18n } from './i18n';

const british = REGIONAL_FORMATS['en-GB'];

test.each([
  [100, '1 tablet'],
  [200, '2 tablets'],
  [50, '0.5 tablets'],
  [-100, '0 left, recount'],
])('a stock of %i hundredths reads "%s"', (quantity, expected) => {
  expect(createFormatter(british).formatStock(quantity, 'tablet')).toBe(expected);
});

test("numbers use the phone's decimal separator", () => {
  expect(createFormatter({ ...british, decimalSeparator: ',' }).formatNumber(1234_50)).toBe(
    '1234,5',
  );
});

test('the 12-hour clock shows the hour after midnight as 12', () => {
  expect(createFormatter({ ...british, uses24HourClock: false }).formatTime('00:05')).toMatch(
    /^12:05\sam$/,
  );
});

test('weekdays are listed from the first day of the week', () => {
  expect(createFormatter(british).formatPattern({ type: 'weekdays', weekdays: [0, 1] })).toBe(
    'Mon, Sun',
  );
});

test('a name that looks like a translation template stays text', () => {
  const name = '{{name}} $t(common.save)';
  expect(i18n.t('notifications.refillTitle', { name })).toBe(`${name} is running low`);
});

test.each(['th-TH', 'th-TH-u-ca-buddhist'])('dates are Gregorian in %s', (languageTag) => {
  expect(
    createFormatter({ ...british, languageTag }).formatDate('2027-01-14', 'monthYear'),
  ).toContain('2027');
});
