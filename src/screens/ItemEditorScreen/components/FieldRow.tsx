import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../../theme';

/** Places fields side by side at equal widths, or stacks them with large text. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={styles.column}>{field}</View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.md },
  column: isLargeText ? {} : { flex: 1 },
}));
