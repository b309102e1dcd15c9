import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { spacing, useIsLargeText, type Tone } from '../../../theme';

interface AccountCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

export function AccountCard({
  icon,
  tone,
  title,
  message,
  children,
}: AccountCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View style={styles.summary}>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <Text variant="name">{title}</Text>
          <Text variant="detail" color="secondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
