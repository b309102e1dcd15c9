import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { DoseProgress } from '../../../domain/dayDoses';
import { spacing, useTheme } from '../../../theme';

const DIAMETER = 46;
const STROKE_WIDTH = 5;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function DayProgress({ takenCount, totalCount }: DoseProgress): ReactElement {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const counts = { taken: takenCount, total: totalCount };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('today.progress.label', counts)}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={takenCount}
      style={styles.row}
    >
      <View>
        <Text variant="name" align="right" isTabular maxScale={1.3}>
          {t(isLargeText ? 'today.progress.shortCount' : 'today.progress.count', counts)}
        </Text>
        <Text variant="caption" color="secondary" align="right" maxScale={1.3}>
          {t('today.progress.caption')}
        </Text>
      </View>
      {!isLargeText && (
        <View style={styles.ring}>
          <Svg width={DIAMETER} height={DIAMETER} style={styles.arcs}>
            <Circle {...RING} stroke={colors.divider} />
            {takenCount > 0 && (
              <Circle
                {...RING}
                stroke={colors.accent}
                strokeLinecap="round"
                strokeDasharray={[(CIRCUMFERENCE * takenCount) / totalCount, CIRCUMFERENCE]}
              />
            )}
          </Svg>
          {takenCount === totalCount && (
            <Icon icon={Check} color="accent" size={20} strokeWidth={3} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
