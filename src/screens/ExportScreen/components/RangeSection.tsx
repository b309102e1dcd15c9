import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/DateTimeField';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { countDaysBetween, getEarlierDate, getLaterDate } from '../../../domain/localDate';
import type { DateRange } from '../../../domain/time';
import { useAppState } from '../../../hooks/useAppStore';
import { createThemedStyles, spacing } from '../../../theme';
import { getRecentRange, PRESET_DAY_COUNTS } from '../recentRange';

interface RangeSectionProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

/** Moving one end past the other takes the other along, so the range is never inverted. */
export function RangeSection({ range, onChange }: RangeSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const recentDayCount = range.to === today ? countDaysBetween(range.from, today) + 1 : 0;
  return (
    <>
      <SectionHeader title={t('exportScreen.dates.title')} />
      <Card>
        <SegmentedControl<number>
          label={t('exportScreen.dates.presets')}
          options={PRESET_DAY_COUNTS.map((count) => ({
            value: count,
            label: t('common.days', { count }),
          }))}
          value={recentDayCount}
          onChange={(dayCount) => onChange(getRecentRange(today, dayCount))}
        />
        <View style={styles.fields}>
          <DateTimeField
            label={t('exportScreen.dates.from')}
            mode="date"
            value={range.from}
            maximumDate={today}
            onChange={(from) => onChange({ from, to: getLaterDate(from, range.to) })}
            style={styles.field}
          />
          <DateTimeField
            label={t('exportScreen.dates.to')}
            mode="date"
            value={range.to}
            maximumDate={today}
            onChange={(to) => onChange({ from: getEarlierDate(range.from, to), to })}
            style={styles.field}
          />
        </View>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ textScale }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The fields stack when a date no longer fits on one line.
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * textScale },
}));
