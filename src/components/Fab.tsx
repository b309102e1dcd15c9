import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import {
  createThemedStyles,
  FLOATING_SHADOW,
  radii,
  sizes,
  spacing,
  useIsLargeText,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FabProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** The floating action of a `Screen`. With large text it shows only its icon, to cover less content. */
export function Fab({ icon, label, onPress }: FabProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.fab}>
      <Icon icon={icon} color="onAccent" size={24} strokeWidth={2.25} />
      {!isLargeText && (
        <Text variant="name" color="onAccent">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  fab: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.fab,
    paddingLeft: spacing.lg,
    paddingRight: isLargeText ? spacing.lg : spacing.gutter,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
