import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { Card } from './Card';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a divider between its direct children. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? <SectionHeader title={title} /> : null}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.dividedRow}>{row}</View>
        ))}
      </Card>
      {footnote ? (
        <Text variant="caption" color="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  card: { paddingVertical: spacing.xxs, gap: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  footnote: { paddingHorizontal: spacing.xs },
}));
