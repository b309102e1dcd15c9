import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLaterDate } from '../domain/localDate';
import type { LocalDate } from '../domain/time';
import { useAppState } from '../hooks/useAppStore';
import { useFormatter } from '../hooks/useFormatter';
import { DateTimePicker } from './DateTimePicker';
import type { FieldProps } from './Field';
import { IconButton } from './IconButton';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** A `LocalDate` or a `TimeOfDay`. Only a date can be `null`, which shows `placeholder`. */
  value: string | null;
  onChange(value: string): void;
  placeholder?: string;
  /** Adds a button that removes the value. */
  onClear?(): void;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  placeholder = '',
  onClear,
  minimumDate,
  maximumDate,
  ...field
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDate } = useFormatter();
  const today = useAppState((state) => state.today);
  const [isOpen, setIsOpen] = useState(false);

  const formatValue = (text: string): string =>
    mode === 'time' ? formatTime(text) : formatRelativeDate(text, today);

  return (
    <>
      <PickerField
        {...field}
        valueText={value === null ? placeholder : formatValue(value)}
        icon={mode === 'time' ? Clock : CalendarDays}
        onPress={() => setIsOpen(true)}
        trailing={
          onClear &&
          value !== null && (
            <IconButton
              icon={X}
              color="secondary"
              label={t('components.clear', { label: field.label })}
              onPress={onClear}
            />
          )
        }
      />
      {isOpen && (
        <DateTimePicker
          title={field.label}
          mode={mode}
          value={value ?? getLaterDate(today, minimumDate ?? today)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(confirmedValue) => {
            setIsOpen(false);
            onChange(confirmedValue);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
