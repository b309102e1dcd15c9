import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackToTodayFab } from '../../components/BackToTodayFab';
import { Button } from '../../components/Button';
import { CategoryFilter } from '../../components/CategoryFilter';
import { DoseList } from '../../components/DoseList';
import { ExtraDoseSheet } from '../../components/ExtraDoseSheet';
import { PanelScrollView } from '../../components/PanelScrollView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { getDoseProgress } from '../../domain/dayDoses';
import { isInCategory } from '../../domain/item';
import { countDaysBetween, getWeekday } from '../../domain/localDate';
import { useAppState } from '../../hooks/useAppStore';
import { useDayDoses } from '../../hooks/useDayDoses';
import { useFormatter } from '../../hooks/useFormatter';
import type { TabScreenProps } from '../../navigation/routes';
import { AllDoneBanner } from './components/AllDoneBanner';
import { DayProgress } from './components/DayProgress';
import { LowStockStrip } from './components/LowStockStrip';
import { NoItems } from './components/NoItems';
import { NothingDue } from './components/NothingDue';
import { ReminderBanner } from './components/ReminderBanner';
import { WeekStrip } from './components/WeekStrip';
import { useSelectedDate } from './useSelectedDate';

export function TodayScreen(props: TabScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate, formatWeekday } = useFormatter();
  const today = useAppState((state) => state.today);
  const hasItems = useAppState((state) => state.items.length > 0);
  const hasVisibleItems = useAppState((state) =>
    state.items.some((item) => isInCategory(item, state.categoryFilter)),
  );
  const [date, selectDate] = useSelectedDate(props);
  const [isLoggingExtraDose, setIsLoggingExtraDose] = useState(false);

  const doses = useDayDoses(date);
  const progress = getDoseProgress(doses);
  const isToday = date === today;
  const isNearToday = Math.abs(countDaysBetween(today, date)) <= 1;

  return (
    <Screen
      header={
        <TabHeader
          title={
            isNearToday ? formatRelativeDate(date, today) : formatWeekday(getWeekday(date), 'long')
          }
          subtitle={formatDate(date, isNearToday ? 'weekdayLong' : 'dayMonthYear')}
          actions={progress.totalCount > 0 && <DayProgress {...progress} />}
        >
          <WeekStrip selectedDate={date} onSelect={selectDate} />
        </TabHeader>
      }
      fab={!isToday && <BackToTodayFab onPress={() => selectDate(today)} />}
    >
      <PanelScrollView key={date} hasFab={!isToday}>
        {hasItems && <CategoryFilter isOnPanel />}
        <ReminderBanner />
        <LowStockStrip />
        {doses.length > 0 && <DoseList doses={doses} />}
        {doses.length === 0 && hasItems && <NothingDue date={date} onSelectDate={selectDate} />}
        {doses.length === 0 && !hasItems && <NoItems />}
        {isToday && progress.totalCount > 0 && progress.unmarkedCount === 0 && <AllDoneBanner />}
        {isToday && hasVisibleItems && (
          <Button
            variant="text"
            icon={Plus}
            label={t('dose.extra.title')}
            onPress={() => setIsLoggingExtraDose(true)}
          />
        )}
      </PanelScrollView>
      {isLoggingExtraDose && <ExtraDoseSheet onClose={() => setIsLoggingExtraDose(false)} />}
    </Screen>
  );
}
