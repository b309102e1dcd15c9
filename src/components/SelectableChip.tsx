import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectableChipProps {
  label: string;
  onPress(): void;
  /** `radio` is one choice of several; `button` is an action without a selected state. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  icon?: LucideIcon;
  /** The fill while selected. */
  tone?: Tone;
  /** Uses the card color, for a chip that lies directly on the panel. */
  isOnPanel?: boolean;
  accessibilityLabel?: string;
}

export function SelectableChip({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  icon,
  tone = 'accent',
  isOnPanel = false,
  accessibilityLabel = label,
}: SelectableChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const restingColor = isOnPanel ? colors.card : colors.panel;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.tones[tone].foreground : restingColor },
        ]}
      >
        {icon && (
          <Icon icon={icon} color={isSelected ? 'onAccent' : tone} size={16} strokeWidth={2.5} />
        )}
        <Text
          variant="detail"
          weight="semiBold"
          color={isSelected ? 'onAccent' : 'primary'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(() => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
  },
  label: { flexShrink: 1 },
}));
