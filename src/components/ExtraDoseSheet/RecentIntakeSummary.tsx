import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Unit } from '../../domain/item';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import type { RecentIntake } from '../../store/queries';
import { createThemedStyles, radii } from '../../theme';
import { EqualColumns } from '../EqualColumns';
import { Text } from '../Text';

interface RecentIntakeSummaryProps {
  intake: RecentIntake;
  unit: Unit;
}

export function RecentIntakeSummary({
  intake: { lastDose, todayCount, todayAmount },
  unit,
}: RecentIntakeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatQuantity, formatRelativeDate, formatTime } = useFormatter();
  const today = useAppState((state) => state.today);

  const lastDoseText = lastDose
    ? t('dose.dateAndTime', {
        date: formatRelativeDate(lastDose.takenDate ?? lastDose.localDate, today),
        time: formatTime(lastDose.takenTime ?? lastDose.timeOfDay),
      })
    : t('dose.extra.noLastDose');
  const todayText =
    todayCount > 0
      ? t('dose.extra.todayTotal', {
          count: todayCount,
          quantity: formatQuantity(todayAmount, unit),
        })
      : t('dose.extra.noneToday');
  const facts = [
    {
      label: t('dose.extra.lastDose'),
      value: lastDoseText,
      note: lastDose?.source === 'auto' ? t('common.autoBadge') : null,
    },
    { label: t('dose.extra.takenToday'), value: todayText, note: null },
  ];

  return (
    <EqualColumns>
      {facts.map(({ label, value, note }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text weight="semiBold">{value}</Text>
          {note ? (
            <Text variant="chip" color="info">
              {note}
            </Text>
          ) : null}
        </View>
      ))}
    </EqualColumns>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fact: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.input,
    backgroundColor: colors.panel,
  },
}));
