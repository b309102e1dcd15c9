import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../../platform';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Berlin' }] }));
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { open, dismiss } = jest.mocked(DateTimePickerAndroid);

const PROPS: DateTimePickerProps = {
  title: 'Time',
  mode: 'time',
  value: '08:00',
  format: { languageTag: 'en-US', decimalSeparator: '.', uses24HourClock: true, firstWeekday: 1 },
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

it('opens the dialog in the given format', () => {
  render(<AndroidDateTimePicker {...PROPS} />);
  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'time', is24Hour: true, firstDayOfWeek: 1 }),
  );
});

it('does not reopen the dialog when a callback changes', () => {
  const { rerender } = render(<AndroidDateTimePicker {...PROPS} />);
  rerender(<AndroidDateTimePicker {...PROPS} onConfirm={jest.fn()} />);
  expect(open).toHaveBeenCalledTimes(1);
});

it('passes the selected time to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  const { rerender } = render(<AndroidDateTimePicker {...PROPS} />);
  rerender(<AndroidDateTimePicker {...PROPS} onConfirm={onConfirm} />);
  const date = new Date('2023-01-10T21:15:00+01:00');
  open.mock.lastCall?.[0].onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 60 } },
    date,
  );
  expect(onConfirm).toHaveBeenCalledWith('21:15');
});

it('cancels when the dialog is dismissed', () => {
  render(<AndroidDateTimePicker {...PROPS} />);
  open.mock.lastCall?.[0].onDismiss?.();
  expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', () => {
  render(<AndroidDateTimePicker {...PROPS} />).unmount();
  expect(dismiss).toHaveBeenCalledWith('time');
});
