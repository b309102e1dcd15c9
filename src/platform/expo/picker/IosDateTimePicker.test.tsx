import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../../../i18n/i18n';
import type { DateTimePickerProps } from '../../platform';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Berlin' }] }));

const PROPS: DateTimePickerProps = {
  title: 'Time',
  mode: 'time',
  value: '08:00',
  format: { languageTag: 'en-US', decimalSeparator: '.', uses24HourClock: true, firstWeekday: 1 },
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function renderPicker(): void {
  render(
    <I18nextProvider i18n={i18n}>
      <IosDateTimePicker {...PROPS} />
    </I18nextProvider>,
  );
}

function selectDate(isoText: string): void {
  const date = new Date(isoText);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 60 } };
  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', event, date);
}

beforeEach(() => jest.clearAllMocks());

it('confirms the initial value when nothing was selected', () => {
  renderPicker();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(PROPS.onConfirm).toHaveBeenCalledWith('08:00');
});

it('confirms the selected time on Done', () => {
  renderPicker();
  selectDate('2023-01-10T21:15:00+01:00');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(jest.mocked(PROPS.onConfirm).mock.calls).toEqual([['21:15']]);
});

it('discards the selection on Cancel', () => {
  renderPicker();
  selectDate('2023-01-10T21:15:00+01:00');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
  expect(PROPS.onConfirm).not.toHaveBeenCalled();
});

it('uses a 24-hour locale when the format asks for 24 hours', () => {
  renderPicker();
  expect(screen.UNSAFE_getByType(NativeDateTimePicker).props.locale).toBe('en-GB');
});
