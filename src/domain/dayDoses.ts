import type { Dose } from './dose';
import { isAnsweredByPerson } from './doseTransition';
import { DAY_MS, type Instant, type LocalDate, type TimeOfDay } from './time';

const MIN_COLLAPSED_DOSE_COUNT = 4;

export interface DoseGroup {
  timeOfDay: TimeOfDay;
  doses: Dose[];
}

/** Extra doses are not counted. */
export interface DoseProgress {
  takenCount: number;
  unmarkedCount: number;
  totalCount: number;
}

/** `doses` must be ordered by time of day. */
export function groupDosesByTime(doses: readonly Dose[]): DoseGroup[] {
  const groups: DoseGroup[] = [];
  for (const dose of doses) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.timeOfDay === dose.timeOfDay) lastGroup.doses.push(dose);
    else groups.push({ timeOfDay: dose.timeOfDay, doses: [dose] });
  }
  return groups;
}

export function getDoseProgress(doses: readonly Dose[]): DoseProgress {
  const scheduledDoses = doses.filter(({ isExtra }) => !isExtra);
  return {
    takenCount: scheduledDoses.filter(({ status }) => status === 'taken').length,
    unmarkedCount: scheduledDoses.filter(({ status }) => status === 'unmarked').length,
    totalCount: scheduledDoses.length,
  };
}

/** False for a later day, where one accidental tap would cancel the dose's reminder unnoticed. */
export function canTakeWithOneTap(dose: Dose, today: LocalDate): boolean {
  return dose.status === 'unmarked' && dose.localDate <= today;
}

/** True for a large, fully answered group that would push a later dose that is due off the screen. */
export function canCollapseGroup(group: DoseGroup, dayDoses: readonly Dose[]): boolean {
  return (
    group.doses.length >= MIN_COLLAPSED_DOSE_COUNT &&
    group.doses.every(({ status }) => status !== 'unmarked') &&
    dayDoses.some(
      ({ timeOfDay, isDue, isExtra }) => timeOfDay > group.timeOfDay && isDue && !isExtra,
    )
  );
}

export function canSnoozeDose(dose: Dose, now: Instant): boolean {
  const isRecentlyDue = dose.isDue && now - dose.scheduledAt < DAY_MS;
  return isRecentlyDue && !dose.isItemDeleted && !isAnsweredByPerson(dose);
}
