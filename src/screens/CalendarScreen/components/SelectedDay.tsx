import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { CategoryFilter } from '../../../components/CategoryFilter';
import { DoseList } from '../../../components/DoseList';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import type { LocalDate } from '../../../domain/time';
import { useAppState } from '../../../hooks/useAppStore';
import { useDayDoses } from '../../../hooks/useDayDoses';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme';

export function SelectedDay({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const isAppEmpty = useAppState(
    (state) => state.items.length === 0 && state.categoryFilter === null,
  );
  const doses = useDayDoses(date);

  if (isAppEmpty && doses.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        isCompact
        title={t('calendar.empty.title')}
        message={t('calendar.empty.message')}
        action={{
          label: t('today.empty.action'),
          icon: Plus,
          onPress: () => navigation.navigate('ItemEditor'),
        }}
      />
    );
  }

  return (
    <>
      <CategoryFilter isOnPanel />
      <Text role="heading" variant="section" weight="bold" style={styles.heading}>
        {formatDate(date, 'weekdayLong')}
      </Text>
      {doses.length > 0 ? (
        <DoseList doses={doses} isTimeline />
      ) : (
        <Card style={styles.emptyDay}>
          <IconTile icon={CalendarDays} tone="neutral" />
          <Text color="secondary" style={styles.emptyDayText}>
            {t('calendar.noDoses')}
          </Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  emptyDay: { flexDirection: 'row', alignItems: 'center' },
  emptyDayText: { flex: 1 },
});
