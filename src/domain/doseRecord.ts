import type { Unit } from './item';
import type { Hundredths } from './quantity';
import type { Instant, LocalDate, TimeOfDay } from './time';

export const DOSE_STATUSES = ['taken', 'skipped', 'unmarked'] as const;
export type DoseStatus = (typeof DOSE_STATUSES)[number];

export const DOSE_SOURCES = ['user', 'notification', 'auto'] as const;
export type DoseSource = (typeof DOSE_SOURCES)[number];

/** Holds its own name, unit, date and time, so neither an edit nor travel changes how it reads. */
export interface DoseRecord {
  id: string;
  itemId: string;
  itemNameSnapshot: string;
  unit: Unit;
  /** `null` for an as-needed or extra dose. Keeps its value after the schedule is deleted. */
  scheduleId: string | null;
  localDate: LocalDate;
  timeOfDay: TimeOfDay;
  scheduledAt: Instant;
  scheduledAmount: Hundredths;
  /** Differs from `scheduledAmount` after a correction. */
  amount: Hundredths;
  status: DoseStatus;
  /** `null` while the status is `unmarked`. */
  source: DoseSource | null;
  recordedAt: Instant | null;
  /** The three `taken` fields are `null` unless the time of intake is known. */
  takenAt: Instant | null;
  takenDate: LocalDate | null;
  takenTime: TimeOfDay | null;
  /** Auto-dose found too little stock for this dose. */
  autoBlocked: boolean;
  /** Auto-dose logged this dose once. Stays set after an Undo. */
  autoLogged: boolean;
}
