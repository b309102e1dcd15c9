import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { DayCell } from '../../../components/DayCell';
import { addDays, countDaysBetween, getWeekRange } from '../../../domain/localDate';
import type { LocalDate } from '../../../domain/time';
import { useAppState } from '../../../hooks/useAppStore';
import { useDaySummaries } from '../../../hooks/useDaySummaries';
import { useWeekPadding } from '../../../hooks/useWeekPadding';
import { spacing } from '../../../theme';

/** Weeks on each side of the current one. Calendar reaches further. */
const WEEK_RADIUS = 52;
const LAST_INDEX = 2 * WEEK_RADIUS;
/** A longer jump is no swipe: a list reports offset 0 while it is attached or laid out again. */
const MAX_PAGE_STEP = WEEK_RADIUS / 4;

interface WeekStripProps {
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

function Week({
  firstDate,
  width,
  selectedDate,
  onSelect,
}: WeekStripProps & { firstDate: LocalDate; width: number }): ReactElement {
  const days = useDaySummaries({ from: firstDate, to: addDays(firstDate, 6) });
  const paddingHorizontal = useWeekPadding();
  return (
    <View style={[styles.week, { width, paddingHorizontal }]}>
      {days.map(({ date, status }) => (
        <View key={date} style={styles.day}>
          <DayCell
            date={date}
            status={status}
            isSelected={date === selectedDate}
            hasWeekday
            onSelect={onSelect}
          />
        </View>
      ))}
    </View>
  );
}

/** One week a page. Paging selects the same weekday in the new week. */
export function WeekStrip({ selectedDate, onSelect }: WeekStripProps): ReactElement {
  const currentWeekStart = useAppState(
    (state) => getWeekRange(state.today, state.regionalFormat.firstWeekday).from,
  );
  const weekStarts = useMemo(
    () =>
      Array.from({ length: LAST_INDEX + 1 }, (_, index) =>
        addDays(currentWeekStart, 7 * (index - WEEK_RADIUS)),
      ),
    [currentWeekStart],
  );
  const weekOffset = Math.floor(countDaysBetween(currentWeekStart, selectedDate) / 7);
  const selectedIndex = Math.min(Math.max(WEEK_RADIUS + weekOffset, 0), LAST_INDEX);

  const [width, setWidth] = useState(useWindowDimensions().width);
  const [initialIndex] = useState(selectedIndex);
  const list = useRef<FlatList<LocalDate>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: selectedIndex * width, animated: false });
  }, [selectedIndex, width]);

  function selectSettledWeek({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    const isSettled = Math.abs(nativeEvent.contentOffset.x - index * width) < 1;
    if (isSettled && Math.abs(index - selectedIndex) <= MAX_PAGE_STEP && index !== selectedIndex) {
      onSelect(addDays(selectedDate, 7 * (index - selectedIndex)));
    }
  }

  return (
    <FlatList
      ref={list}
      data={weekStarts}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => (
        <Week firstDate={item} width={width} selectedDate={selectedDate} onSelect={onSelect} />
      )}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={selectSettledWeek}
      onMomentumScrollEnd={selectSettledWeek}
      // A hidden tab can report a width of 0.
      onLayout={({ nativeEvent }) => setWidth((previous) => nativeEvent.layout.width || previous)}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  week: { flexDirection: 'row', paddingBottom: spacing.xxs },
  day: { flex: 1 },
});
