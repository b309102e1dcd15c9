import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  icon: LucideIcon;
  onPress(): void;
  /** Replaces `icon` with a control of its own. */
  trailing?: ReactNode;
}

/** A field that opens a picker. Its accessible name is "label: value". */
export function PickerField({
  valueText,
  icon,
  onPress,
  trailing,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const openPicker = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Field {...field}>
      <View style={[fieldStyles.box, !!field.error && fieldStyles.invalidBox]}>
        <Touchable
          aria-label={t('components.labelledValue', { label: field.label, value: valueText })}
          onPress={openPicker}
          style={styles.button}
        >
          <Text variant="name" weight="regular" style={styles.value}>
            {valueText}
          </Text>
          {!trailing && <Icon icon={icon} size={20} />}
        </Touchable>
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
