import type { LocalDate, LocalDateTime } from '../../../domain/time';
import { toInstant, toLocalDateTime } from '../../../domain/timeZone';
import type { DateTimePickerProps } from '../../platform';
import { clock } from '../clock';

/** A date without a daylight-saving transition, on which every time of day exists. */
const REFERENCE_DATE: LocalDate = '2023-01-10';

export interface NativePickerDates {
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
}

/** The native pickers work in the phone's current zone, which `Date`'s local methods may not know. */
function toDate(localDateTime: LocalDateTime): Date {
  return new Date(toInstant(localDateTime, clock.read().timeZone));
}

export function toNativeDates({
  mode,
  value,
  minimumDate,
  maximumDate,
}: Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'>): NativePickerDates {
  if (mode === 'time') {
    const date = toDate({ date: REFERENCE_DATE, time: value });
    return { value: date, minimumDate: undefined, maximumDate: undefined };
  }
  return {
    value: toDate({ date: value, time: '12:00' }),
    minimumDate: minimumDate ? toDate({ date: minimumDate, time: '00:00' }) : undefined,
    maximumDate: maximumDate ? toDate({ date: maximumDate, time: '23:59' }) : undefined,
  };
}

export function toPickerValue(mode: DateTimePickerProps['mode'], date: Date): string {
  return toLocalDateTime(date.getTime(), clock.read().timeZone)[mode];
}
