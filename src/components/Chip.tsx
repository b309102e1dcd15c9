import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A read-only status label. */
export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactElement {
  const { colors, textScale } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.tones[tone].tint }]}>
      {icon && <Icon icon={icon} color={tone} size={12 * textScale} strokeWidth={2.75} />}
      <Text variant="chip" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
