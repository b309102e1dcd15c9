import type { ClockReading, Instant } from '../../src/domain/time';
import { toInstant } from '../../src/domain/timeZone';
import type { Clock, Unsubscribe } from '../../src/platform/platform';
import { createEmitter } from './emitter';

/** A local date and time as `YYYY-MM-DD HH:mm` or `YYYY-MM-DDTHH:mm`. */
export type LocalTimeText = string;

/** Every change ticks once, however far the clock moves. */
export interface ManualClock extends Clock {
  setInstant(instant: Instant): void;
  /** Reads `localTime` in the current zone. */
  setLocalTime(localTime: LocalTimeText): void;
  advance(milliseconds: number): void;
  /** Keeps the instant. */
  setTimeZone(timeZone: string): void;
  /** For the device's own services: runs before the app's tick listeners, and while the app is closed. */
  onChange(listener: () => void): Unsubscribe;
  removeTickListeners(): void;
}

export function parseLocalTime(localTime: LocalTimeText, timeZone: string): Instant {
  const [, date, time] = /^(\d{4}-\d\d-\d\d)[ T](\d\d:\d\d)$/.exec(localTime) ?? [];
  if (!date || !time) throw new Error(`localTime must be "YYYY-MM-DD HH:mm", got "${localTime}"`);
  return toInstant({ date, time }, timeZone);
}

export function createManualClock(initialReading: ClockReading): ManualClock {
  const changes = createEmitter();
  const ticks = createEmitter();
  let reading = initialReading;

  function updateReading(update: Partial<ClockReading>): void {
    reading = { ...reading, ...update };
    changes.emit();
    ticks.emit();
  }

  return {
    read: () => reading,
    onTick: ticks.subscribe,
    onChange: changes.subscribe,
    removeTickListeners: ticks.removeAllListeners,
    setInstant: (now) => updateReading({ now }),
    setLocalTime: (localTime) =>
      updateReading({ now: parseLocalTime(localTime, reading.timeZone) }),
    advance: (milliseconds) => updateReading({ now: reading.now + milliseconds }),
    setTimeZone: (timeZone) => updateReading({ timeZone }),
  };
}
