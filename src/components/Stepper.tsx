import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  /** The input that shows the value. */
  children: ReactElement;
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
      {children}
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
});
