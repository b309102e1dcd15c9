import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DayStatus } from '../domain/daySummary';
import { createThemedStyles, radii } from '../theme';

/** A day's worst status, told apart by shape as well as color: dot, dash, ring or small dot. */
export function DayMark({ status }: { status: DayStatus }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View testID="day-mark" style={[styles.mark, styles[status]]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: 12, height: 12, alignItems: 'center', justifyContent: 'center' },
  mark: { borderRadius: radii.full },
  taken: { width: 7, height: 7, backgroundColor: colors.accent },
  skipped: { width: 11, height: 4, backgroundColor: colors.tones.skipped.foreground },
  unmarked: { width: 9, height: 9, borderWidth: 2, borderColor: colors.danger },
  upcoming: { width: 4, height: 4, backgroundColor: colors.outline },
  empty: {},
}));
