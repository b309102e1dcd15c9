import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from './ChoiceRow';
import type { ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> extends Pick<ListRowProps, 'description' | 'icon' | 'leading'> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Also called after a choice. */
  onClose(): void;
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map(({ value: optionValue, label, ...row }) => (
          <ChoiceRow
            key={String(optionValue)}
            {...row}
            role="radio"
            title={label}
            isChecked={optionValue === value}
            onPress={() => {
              sheet.onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
