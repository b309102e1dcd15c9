import { MINUTE_MS, type ClockReading } from '../../src/domain/time';
import { createEmitter } from './emitter';
import type { ManualClock } from './manualClock';

const POLL_INTERVAL_MS = 1000;

export interface ClockSetting {
  /** How far the clock is ahead of real time. */
  offsetMs: number;
  timeZone: string;
}

/** Runs in real time from wherever it was set. */
export interface RunningClock extends Pick<ManualClock, 'read' | 'onTick' | 'onChange'> {
  getSetting(): ClockSetting;
  updateSetting(update: Partial<ClockSetting>): void;
  stop(): void;
}

export function startRunningClock(initialSetting: ClockSetting): RunningClock {
  const changes = createEmitter();
  const ticks = createEmitter();
  let setting = initialSetting;

  const read = (): ClockReading => ({
    now: Date.now() + setting.offsetMs,
    timeZone: setting.timeZone,
  });
  const readMinuteIndex = (): number => Math.floor(read().now / MINUTE_MS);
  let lastTickMinuteIndex = readMinuteIndex();

  function emitTick(): void {
    lastTickMinuteIndex = readMinuteIndex();
    ticks.emit();
  }

  const timer = setInterval(() => {
    changes.emit();
    if (readMinuteIndex() !== lastTickMinuteIndex) emitTick();
  }, POLL_INTERVAL_MS);

  return {
    read,
    onTick: ticks.subscribe,
    onChange: changes.subscribe,
    getSetting: () => setting,
    updateSetting(update) {
      setting = { ...setting, ...update };
      changes.emit();
      emitTick();
    },
    stop: () => clearInterval(timer),
  };
}
