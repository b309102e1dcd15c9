import {
  DAY_MS,
  MINUTE_MS,
  type ClockReading,
  type Instant,
  type LocalDate,
  type LocalDateTime,
} from './time';

const formattersByZone = new Map<string, Intl.DateTimeFormat>();
const dayStartOffsetsByZone = new Map<string, Map<number, number>>();

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByZone.get(timeZone);
  if (!formatter) {
    // No `timeZoneName`: with it, Hermes on iOS returns wrong parts for zones named like "GMT+1".
    // dayjs's timezone plugin depends on that option and is therefore used only in tests.
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    formattersByZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Android names a manually set zone like "GMT+08:00", which Hermes's `Intl` refuses. */
function parseFixedOffset(timeZone: string): number | null {
  const [, sign, hours, minutes] = /^GMT([+-])(\d\d):?(\d\d)$/.exec(timeZone) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS : null;
}

function readOffset(instant: Instant, timeZone: string): number {
  const fixedOffset = parseFixedOffset(timeZone);
  if (fixedOffset !== null) return fixedOffset;
  const parts = getZoneFormatter(timeZone).formatToParts(instant);
  const readPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  // Despite `hour12: false`, midnight may print as 24, and iOS's 24-hour switch may add AM or PM.
  const dayPeriod = parts.find((part) => part.type === 'dayPeriod')?.value;
  const hour = dayPeriod
    ? (readPart('hour') % 12) + (/^p/i.test(dayPeriod) ? 12 : 0)
    : readPart('hour') % 24;
  const wallClock = Date.UTC(
    readPart('year'),
    readPart('month') - 1,
    readPart('day'),
    hour,
    readPart('minute'),
    readPart('second'),
  );
  return wallClock - Math.floor(instant / 1000) * 1000;
}

function getDayStartOffset(utcDayIndex: number, timeZone: string): number {
  const offsets = dayStartOffsetsByZone.get(timeZone) ?? new Map<number, number>();
  let offset = offsets.get(utcDayIndex);
  if (offset === undefined) {
    offset = readOffset(utcDayIndex * DAY_MS, timeZone);
    dayStartOffsetsByZone.set(timeZone, offsets.set(utcDayIndex, offset));
  }
  return offset;
}

/** Milliseconds that `timeZone` is ahead of UTC. `Intl` is slow, so only transition days miss the cache. */
function getOffset(instant: Instant, timeZone: string): number {
  const utcDayIndex = Math.floor(instant / DAY_MS);
  const offset = getDayStartOffset(utcDayIndex, timeZone);
  const hasTransition = offset !== getDayStartOffset(utcDayIndex + 1, timeZone);
  return hasTransition ? readOffset(instant, timeZone) : offset;
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const wallClock = new Date(instant + getOffset(instant, timeZone)).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

/** A time inside a daylight-saving gap moves forward by the gap; a repeated time gives its first instant. */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): Instant {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  const offsetBefore = getOffset(wallClock - DAY_MS, timeZone);
  const offsetAfter = getOffset(wallClock + DAY_MS, timeZone);
  if (offsetBefore === offsetAfter) return wallClock - offsetBefore;
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffset(wallClock - offset, timeZone) === offset,
  );
  return wallClock - (validOffset ?? offsetBefore);
}

export function getToday({ now, timeZone }: ClockReading): LocalDate {
  return toLocalDateTime(now, timeZone).date;
}
