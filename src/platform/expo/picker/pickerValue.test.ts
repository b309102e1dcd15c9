import { toNativeDates, toPickerValue } from './pickerValue';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/New_York' }] }));

it('shows a date at noon in the zone of the phone', () => {
  const { value } = toNativeDates({ mode: 'date', value: '2027-03-14' });
  expect(value).toEqual(new Date('2027-03-14T12:00:00-04:00'));
});

it('includes the whole of the minimum and maximum dates', () => {
  const date = '2027-01-14';
  expect(
    toNativeDates({ mode: 'date', value: date, minimumDate: date, maximumDate: date }),
  ).toMatchObject({
    minimumDate: new Date('2027-01-14T00:00:00-05:00'),
    maximumDate: new Date('2027-01-14T23:59:00-05:00'),
  });
});

it('reads a late evening as its local date', () => {
  expect(toPickerValue('date', new Date('2027-01-14T23:30:00-05:00'))).toBe('2027-01-14');
});

it.each(['00:00', '02:30', '23:59'])('returns the time %s unchanged', (time) => {
  expect(toPickerValue('time', toNativeDates({ mode: 'time', value: time }).value)).toBe(time);
});
