import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Field } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { listWeekdays } from '../../../domain/localDate';
import type { Weekday } from '../../../domain/time';
import { useFormatter } from '../../../hooks/useFormatter';
import { createThemedStyles, radii, sizes, spacing, useIsLargeText } from '../../../theme';
import { useItemField } from '../itemFormContext';
import { ErrorAnchor } from './FormScrollView';

/** Seven touch targets, plus the panel's padding and the half of the card's that the row leaves. */
const SINGLE_ROW_WINDOW_WIDTH = 7 * sizes.touchTarget + 2 * (spacing.lg + spacing.sm);

export function WeekdayPicker({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { format, formatWeekday } = useFormatter();
  const isLargeText = useIsLargeText();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_WINDOW_WIDTH && !isLargeText;
  const { value, onChange, error } = useItemField(`schedules.${index}.pattern.weekdays`);
  const label = t('itemEditor.schedule.weekdays');

  function toggleWeekday(weekday: Weekday): void {
    onChange(
      value.includes(weekday)
        ? value.filter((selected) => selected !== weekday)
        : [...value, weekday].sort(),
    );
  }

  return (
    <ErrorAnchor isInvalid={error !== null}>
      <Field label={label} error={error}>
        <View role="group" aria-label={label} style={isSingleRow ? styles.row : styles.grid}>
          {listWeekdays(format.firstWeekday).map((weekday) => {
            const isSelected = value.includes(weekday);
            return (
              <Touchable
                key={weekday}
                role="checkbox"
                aria-label={formatWeekday(weekday, 'long')}
                aria-checked={isSelected}
                onPress={() => toggleWeekday(weekday)}
                style={[styles.target, isSingleRow ? styles.rowTarget : styles.gridTarget]}
              >
                <View style={[styles.day, isSelected && styles.selectedDay]}>
                  <Text
                    variant="caption"
                    weight="semiBold"
                    maxScale={isSingleRow ? 1.1 : 1.6}
                    color={isSelected ? 'onAccent' : 'primary'}
                  >
                    {formatWeekday(weekday, 'short')}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </Field>
    </ErrorAnchor>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  target: { padding: 3 },
  rowTarget: { flex: 1 },
  gridTarget: { width: '25%' },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.panel,
  },
  selectedDay: { backgroundColor: colors.accent },
}));
