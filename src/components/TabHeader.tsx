import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s at the right of the title. */
  actions?: ReactNode;
  /** Full-width content under the title, such as `CategoryFilter`. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, actions, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" color="secondary" maxScale={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
});
