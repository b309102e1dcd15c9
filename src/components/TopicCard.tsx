import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText, type Tone } from '../theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface TopicCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  text: string;
}

/** A heading and a paragraph to read. */
export function TopicCard({ icon, tone, title, text }: TopicCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size={36} />}
      <View style={styles.texts}>
        <Text role="heading" variant="name">
          {title}
        </Text>
        <Text color="secondary">{text}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xxs },
});
