import { fireEvent, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { Button, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '../../src/platform/platform';

export function TestDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { title, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);
  const isOutOfRange = value < (minimumDate ?? value) || value > (maximumDate ?? value);
  return (
    <View role="dialog" aria-label={title}>
      <TextInput aria-label="Picker value" value={value} onChangeText={setValue} />
      <Button title="Confirm picker" disabled={isOutOfRange} onPress={() => onConfirm(value)} />
      <Button title="Cancel picker" onPress={onCancel} />
    </View>
  );
}

/** Confirms the open picker with `value`: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
export function pickDateTime(value: string): void {
  // A sheet that is modal for screen readers hides its siblings, which a native picker is not.
  const queryOptions = { includeHiddenElements: true };
  fireEvent.changeText(screen.getByLabelText('Picker value', queryOptions), value);
  fireEvent.press(screen.getByRole('button', { name: 'Confirm picker', ...queryOptions }));
}
