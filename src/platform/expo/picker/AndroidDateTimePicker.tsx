import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../../platform';
import { toNativeDates, toPickerValue } from './pickerValue';

/**
 * Opens the system dialog once for each mount. The library's own component reopens it whenever a
 * callback prop changes, which resets the selection.
 */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, format, onConfirm, onCancel } = props;

  const confirmDate = useEffectEvent((date: Date): void => onConfirm(toPickerValue(mode, date)));
  const cancelSelection = useEffectEvent((): void => onCancel());
  const openDialog = useEffectEvent((): void => {
    DateTimePickerAndroid.open({
      ...toNativeDates(props),
      mode,
      is24Hour: format.uses24HourClock,
      firstDayOfWeek: format.firstWeekday,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
