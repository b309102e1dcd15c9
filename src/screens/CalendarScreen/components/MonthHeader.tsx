import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { TabHeader } from '../../../components/TabHeader';
import { getAdherencePercent, type DaySummary } from '../../../domain/daySummary';
import type { LocalDate } from '../../../domain/time';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing, useTheme } from '../../../theme';

/** Width that the longest month and three buttons need side by side at the standard text size. */
const SINGLE_ROW_WIDTH = 340;

interface MonthHeaderProps {
  firstDate: LocalDate;
  days: readonly DaySummary[];
  onChangeMonth(step: 1 | -1): void;
}

export function MonthHeader({ firstDate, days, onChangeMonth }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { textScale } = useTheme();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_WIDTH * textScale;
  const percent = getAdherencePercent(days);
  const adherence =
    percent === null ? t('calendar.noAdherence') : t('calendar.adherence', { percent });

  const monthButtons = (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previousMonth')}
        onPress={() => onChangeMonth(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('calendar.nextMonth')}
        onPress={() => onChangeMonth(1)}
      />
    </>
  );

  return (
    <TabHeader
      title={formatDate(firstDate, 'month')}
      subtitle={`${firstDate.slice(0, 4)} · ${adherence}`}
      actions={
        <>
          {isSingleRow && monthButtons}
          <IconButton
            icon={Share}
            label={t('calendar.export')}
            onPress={() => navigation.navigate('Export')}
          />
        </>
      }
    >
      {!isSingleRow && <View style={styles.monthButtons}>{monthButtons}</View>}
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  monthButtons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
