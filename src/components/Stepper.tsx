import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  /** The value as text, or an input that shows it. */
  children: string | ReactElement;
  onDecrement(): void;
  onIncrement(): void;
  canDecrement?: boolean;
  canIncrement?: boolean;
}

export function Stepper({
  label,
  children,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        label={t('components.decrease', { label })}
        isFilled
        isDisabled={!canDecrement}
        onPress={onDecrement}
      />
      {typeof children === 'string' ? (
        <Text aria-live="polite" variant="name" align="center" isTabular style={styles.value}>
          {children}
        </Text>
      ) : (
        children
      )}
      <IconButton
        icon={Plus}
        label={t('components.increase', { label })}
        isFilled
        isDisabled={!canIncrement}
        onPress={onIncrement}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 40 },
});
