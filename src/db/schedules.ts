import { listWeekdays } from '../domain/localDate';
import type { Pattern, Schedule } from '../domain/schedule';
import type { Database } from '../platform/database';
import { upsertRow } from './rows';

const UNSET_PATTERN_COLUMNS = {
  weekdayMask: null,
  intervalDays: null,
  dayOfMonth: null,
  daysOn: null,
  daysOff: null,
};

/** CHECK constraints guarantee that the columns which `pattern` needs are not NULL. */
type PatternColumns = { pattern: Pattern['type'] } & Record<
  keyof typeof UNSET_PATTERN_COLUMNS,
  number
>;

type ScheduleRow = Omit<Schedule, 'pattern'> & PatternColumns;

function decodePattern({ pattern: type, ...columns }: PatternColumns): Pattern {
  switch (type) {
    case 'daily':
      return { type };
    case 'weekdays':
      return { type, weekdays: listWeekdays(0).filter((day) => columns.weekdayMask & (1 << day)) };
    case 'interval':
      return { type, intervalDays: columns.intervalDays };
    case 'monthly':
      return { type, dayOfMonth: columns.dayOfMonth };
    case 'cycle':
      return { type, daysOn: columns.daysOn, daysOff: columns.daysOff };
  }
}

function encodePattern(pattern: Pattern): Partial<PatternColumns> {
  if (pattern.type === 'weekdays') {
    const weekdayMask = pattern.weekdays.reduce<number>((mask, day) => mask | (1 << day), 0);
    return { pattern: pattern.type, weekdayMask };
  }
  const { type, ...parameters } = pattern;
  return { pattern: type, ...parameters };
}

export function selectSchedules(database: Database): Schedule[] {
  return database
    .getAllSync<ScheduleRow>('SELECT * FROM schedules ORDER BY timeOfDay, rowid', [])
    .map((row) => ({
      id: row.id,
      itemId: row.itemId,
      timeOfDay: row.timeOfDay,
      amount: row.amount,
      pattern: decodePattern(row),
      startDate: row.startDate,
      endDate: row.endDate,
      label: row.label,
      effectiveFrom: row.effectiveFrom,
    }));
}

export function upsertSchedule(database: Database, { pattern, ...fields }: Schedule): void {
  const patternColumns: Record<string, string | number | null> = {
    ...UNSET_PATTERN_COLUMNS,
    ...encodePattern(pattern),
  };
  upsertRow(database, 'schedules', { ...fields, ...patternColumns });
}

export function deleteSchedule(database: Database, scheduleId: string): void {
  database.runSync('DELETE FROM schedules WHERE id = ?', [scheduleId]);
}
