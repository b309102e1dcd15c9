import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, useTheme, type Tone } from '../theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  tone?: Tone;
  /** Without a label the bar is decorative. */
  label?: string;
}

export function ProgressBar({ fraction, tone = 'accent', label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible={!!label}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors.tones[tone].foreground },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: radii.full },
}));
