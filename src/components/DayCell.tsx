import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayStatus } from '../domain/daySummary';
import { getDayOfMonth, getWeekday } from '../domain/localDate';
import type { LocalDate } from '../domain/time';
import { useAppState } from '../hooks/useAppStore';
import { useFormatter } from '../hooks/useFormatter';
import { createThemedStyles, radii, spacing } from '../theme';
import { DayMark } from './DayMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DayCellProps {
  date: LocalDate;
  status: DayStatus;
  isSelected: boolean;
  hasWeekday?: boolean;
  onSelect(date: LocalDate): void;
}

/** A day of the week strip or the month grid. Its accessible name is the date and the status. */
export const DayCell = memo(function DayCell({
  date,
  status,
  isSelected,
  hasWeekday = false,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatWeekday } = useFormatter();
  const isToday = useAppState((state) => state.today === date);
  const labelParts = [formatDate(date, 'weekdayLong'), t(`dose.dayStatus.${status}`)];
  if (isToday) labelParts.push(t('common.today'));
  const restingColor = isToday ? 'accent' : 'primary';

  return (
    <Touchable
      role="radio"
      aria-label={labelParts.join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {hasWeekday && (
        <Text variant="caption" color="secondary" maxScale={1.3} style={styles.weekday}>
          {formatWeekday(getWeekday(date), 'short')}
        </Text>
      )}
      <View
        collapsable={false}
        style={[styles.circle, isToday && styles.todayCircle, isSelected && styles.selectedCircle]}
      >
        <Text
          weight="semiBold"
          color={isSelected ? 'onAccent' : restingColor}
          isTabular
          maxScale={1.35}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
      <DayMark status={status} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, isLargeText }) => {
  const diameter = isLargeText ? 40 : 35;
  return {
    // Seven cells share the width, which leaves each under 48 dp only on phones narrower than 336 dp.
    cell: { alignSelf: 'stretch', alignItems: 'center', minWidth: 0 },
    weekday: { marginBottom: spacing.xxs },
    circle: {
      width: diameter,
      height: diameter,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: 1,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.transparent,
    },
    todayCircle: { borderColor: colors.accent },
    selectedCircle: { backgroundColor: colors.accent },
  };
});
