import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { spacing } from '../theme';

/** Places fields or buttons side by side at equal widths, or stacks them where they would not fit. */
export function EqualColumns({ children }: PropsWithChildren): ReactElement {
  const isStacked = useIsNarrow();
  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(Children.toArray(children), (child) => (
        <View style={!isStacked && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
