import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { DayCell } from '../../../components/DayCell';
import { Text } from '../../../components/Text';
import type { DaySummary } from '../../../domain/daySummary';
import { listWeekdays } from '../../../domain/localDate';
import type { LocalDate } from '../../../domain/time';
import { useFormatter } from '../../../hooks/useFormatter';
import { useWeekPadding } from '../../../hooks/useWeekPadding';
import { spacing } from '../../../theme';

interface MonthGridProps {
  firstDate: LocalDate;
  days: readonly DaySummary[];
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

// The library reads its theme once, so this one has no color that depends on the color scheme.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 4 };

/** The library passes only its own props to `dayComponent`. */
const MonthContext = createContext<MonthGridProps | null>(null);

function GridDay({ date }: { date?: DateData }): ReactElement | null {
  const month = useContext(MonthContext);
  const day = month?.days.find((summary) => summary.date === date?.dateString);
  if (!month || !day) return null;
  return (
    <DayCell
      date={day.date}
      status={day.status}
      isSelected={day.date === month.selectedDate}
      onSelect={month.onSelect}
    />
  );
}

function WeekdayRow(): ReactElement {
  const { format, formatWeekday } = useFormatter();
  return (
    <View aria-hidden style={styles.weekdays}>
      {listWeekdays(format.firstWeekday).map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="secondary"
          align="center"
          maxScale={1.3}
          style={styles.weekday}
        >
          {formatWeekday(weekday, 'short')}
        </Text>
      ))}
    </View>
  );
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  const { format } = useFormatter();
  const padding = useWeekPadding();
  return (
    <MonthContext value={props}>
      <Calendar
        // `current` is read only on mount.
        key={props.firstDate}
        current={props.firstDate}
        firstDay={format.firstWeekday}
        hideExtraDays
        customHeader={WeekdayRow}
        dayComponent={GridDay}
        theme={CALENDAR_THEME}
        style={{ paddingLeft: padding, paddingRight: padding }}
      />
    </MonthContext>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xxs },
  weekday: { flex: 1 },
});
