/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A calendar date without a zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A wall-clock time without a zone, as `HH:mm`. */
export type TimeOfDay = string;

/** 0 is Sunday, 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface LocalDateTime {
  date: LocalDate;
  time: TimeOfDay;
}

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export interface ClockReading {
  now: Instant;
  /** IANA zone name. */
  timeZone: string;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
