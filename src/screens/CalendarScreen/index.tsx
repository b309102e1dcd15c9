import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BackToTodayFab } from '../../components/BackToTodayFab';
import { HorizontalSwipe } from '../../components/HorizontalSwipe';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { addMonths, getMonthRange } from '../../domain/localDate';
import { useAppState } from '../../hooks/useAppStore';
import { useDateSelection } from '../../hooks/useDateSelection';
import { useDaySummaries } from '../../hooks/useDaySummaries';
import { usePanelContentStyle } from '../../hooks/usePanelContentStyle';
import { Legend } from './components/Legend';
import { MonthGrid } from './components/MonthGrid';
import { MonthHeader } from './components/MonthHeader';
import { SelectedDay } from './components/SelectedDay';

export function CalendarScreen(): ReactElement {
  const today = useAppState((state) => state.today);
  const [date, selectDate] = useDateSelection();
  const month = getMonthRange(date);
  const days = useDaySummaries(month);
  const currentMonthStart = getMonthRange(today).from;
  const isCurrentMonth = month.from === currentMonthStart;
  const panelStyle = usePanelContentStyle({ hasFab: !isCurrentMonth });

  function changeMonth(step: 1 | -1): void {
    const firstDate = addMonths(month.from, step);
    selectDate(firstDate === currentMonthStart ? today : firstDate);
  }

  return (
    <Screen
      hasPanel={false}
      header={<MonthHeader firstDate={month.from} days={days} onChangeMonth={changeMonth} />}
      fab={!isCurrentMonth && <BackToTodayFab onPress={() => selectDate(today)} />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <HorizontalSwipe onSwipe={changeMonth}>
          <MonthGrid firstDate={month.from} days={days} selectedDate={date} onSelect={selectDate} />
        </HorizontalSwipe>
        <Legend />
        <Panel style={panelStyle}>
          <SelectedDay date={date} />
        </Panel>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
