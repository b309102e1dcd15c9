import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii } from '../theme';

/** The rounded surface under a screen's header. */
export function Panel({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.panel,
  },
}));
