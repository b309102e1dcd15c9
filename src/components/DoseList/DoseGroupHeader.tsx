import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canTakeWithOneTap, type DoseGroup } from '../../domain/dayDoses';
import { getDayPeriod } from '../../domain/schedule';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecordDoses } from '../../hooks/useRecordDoses';
import { sizes, spacing, useIsLargeText } from '../../theme';
import { Button } from '../Button';
import { DayPeriodIcon } from '../DayPeriodIcon';
import { Text } from '../Text';

export function DoseGroupHeader({ timeOfDay, doses }: DoseGroup): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const recordDoses = useRecordDoses();
  const isLargeText = useIsLargeText();
  const today = useAppState((state) => state.today);
  const openDoses = doses.filter((dose) => canTakeWithOneTap(dose, today));
  const time = formatTime(timeOfDay);

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {!isLargeText && <DayPeriodIcon timeOfDay={timeOfDay} />}
        <Text role="heading" variant="section" isTabular>
          {time}
        </Text>
        {!isLargeText && doses.some(({ isExtra }) => !isExtra) && (
          <Text variant="detail" color="secondary">
            {t(`common.period.${getDayPeriod(timeOfDay)}`)}
          </Text>
        )}
      </View>
      {openDoses.length > 1 && (
        <Button
          variant="text"
          label={t('dose.takeAll')}
          accessibilityLabel={t('dose.takeAllAt', { time })}
          onPress={() => recordDoses(openDoses, 'taken')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as "Take all", so the cards do not move under the finger when that button goes.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
});
