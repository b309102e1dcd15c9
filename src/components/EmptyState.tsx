import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing, useIsLargeText, type Tone } from '../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Replaces the illustration with a tile, for a panel that has half the screen. Large text does too. */
  isCompact?: boolean;
  action?: { label: string; icon?: LucideIcon; onPress(): void };
  /** A second, lesser action. */
  children?: ReactNode;
}

/** Centers itself in the free space of a scroll container. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  isCompact = false,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {isCompact || isLargeText ? (
        <View style={styles.tile}>
          <IconTile icon={icon} tone={tone} size={56} />
        </View>
      ) : (
        <Illustration icon={icon} tone={tone} />
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.actions}>
          <Button {...action} />
          {children}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingHorizontal: isLargeText ? 0 : spacing.xl,
    paddingVertical: spacing.lg,
  },
  tile: { alignSelf: 'center', marginBottom: -spacing.sm },
  actions: { gap: spacing.sm },
  texts: { gap: spacing.sm },
}));
