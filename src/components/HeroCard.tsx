import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface HeroCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** An action under the message. */
  children?: ReactNode;
}

/** Opens a screen with the one thing that it has to say. */
export function HeroCard({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: HeroCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.statement}>
        <IconTile icon={icon} tone={tone} size={60} />
        <Text role="heading" variant="sheetTitle" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.gutter },
  statement: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
});
