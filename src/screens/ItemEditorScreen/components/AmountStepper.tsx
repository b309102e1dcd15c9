import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useFieldStyles } from '../../../components/Field';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import type { Unit } from '../../../domain/item';
import { MAX_QUANTITY, parseAmount, toUnits, type Hundredths } from '../../../domain/quantity';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles, getTextStyle, sizes, spacing, useTheme } from '../../../theme';

const HALF_UNIT: Hundredths = 50;
const WHOLE_UNIT: Hundredths = 100;

interface AmountStepperProps {
  text: string;
  unit: Unit;
  error: string | null;
  onChange(text: string): void;
}

/** The buttons step through 0.5, 1, 2, 3 and so on. Any other amount can be typed. */
export function AmountStepper({ text, unit, error, onChange }: AmountStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { colors, isDark } = useTheme();
  const { formatNumber } = useFormatter();
  const parsed = parseAmount(text);
  const amount = 'value' in parsed ? parsed.value : 0;
  const unitCount = toUnits(amount);
  const label = t('itemEditor.schedule.amount');

  return (
    <Stepper
      label={label}
      canDecrement={amount > HALF_UNIT}
      canIncrement={amount < MAX_QUANTITY}
      onDecrement={() =>
        onChange(formatNumber(Math.max(HALF_UNIT, (Math.ceil(unitCount) - 1) * WHOLE_UNIT)))
      }
      onIncrement={() => onChange(formatNumber((Math.floor(unitCount) + 1) * WHOLE_UNIT))}
    >
      <View
        style={[
          fieldStyles.box,
          styles.box,
          isFocused && fieldStyles.focusedBox,
          error !== null && fieldStyles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? undefined}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.accent}
          inputMode="decimal"
          selectTextOnFocus
          value={text}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <Text variant="caption" color="secondary" align="center" style={styles.unit}>
          {t(`common.unit.${unit}`, { count: unitCount })}
        </Text>
      </View>
    </Stepper>
  );
}

const useStyles = createThemedStyles(({ colors, textScale, isLargeText }) => {
  const { fontFamily, fontSize } = getTextStyle('name', textScale);
  const unitHeight = getTextStyle('caption', textScale).lineHeight;
  return {
    box: isLargeText ? { flex: 1 } : { width: 76 * textScale },
    // The input fills the box, under the unit, so that the whole box is its touch target.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.xs,
      paddingTop: 6,
      paddingBottom: unitHeight + spacing.xs,
      outlineStyle: 'solid',
      outlineWidth: 0,
      fontFamily,
      fontSize,
      color: colors.text,
      textAlign: 'center',
    },
    unit: { position: 'absolute', left: 0, right: 0, bottom: spacing.xs, pointerEvents: 'none' },
  };
});
