import { describeOccurrence, type Dose, type RecordsByDoseId } from './dose';
import { isAnsweredByPerson } from './doseTransition';
import type { ItemWithRelations } from './item';
import { addDays } from './localDate';
import { generateOccurrences, getRunningSchedules } from './occurrence';
import type { Reminder, ReminderCandidates } from './reminderPlan';
import { DAY_MS, MINUTE_MS, type ClockReading, type Instant } from './time';
import { getToday } from './timeZone';

const REMINDER_WINDOW_DAYS = 7;

export const SNOOZE_MINUTES = [10, 30, 60] as const;
export type SnoozeMinutes = (typeof SNOOZE_MINUTES)[number];
export const NOTIFICATION_SNOOZE_MINUTES: SnoozeMinutes = 10;

export interface Snooze {
  dose: Dose;
  remindAt: Instant;
}

export interface CandidateInputs {
  items: readonly ItemWithRelations[];
  /** Must include every record dated yesterday or later. */
  records: RecordsByDoseId;
  /** Includes snoozes that have already fired. */
  snoozes: readonly Snooze[];
  followUpMinutes: number | null;
  clock: ClockReading;
}

export function listReminderCandidates(inputs: CandidateInputs): ReminderCandidates {
  const { records, snoozes, followUpMinutes, clock } = inputs;
  const { now } = clock;
  const windowEnd = now + REMINDER_WINDOW_DAYS * DAY_MS;
  const yesterday = addDays(getToday(clock), -1);
  const snoozedDoseIds = new Set(snoozes.map(({ dose }) => dose.id));

  const reminders = snoozes
    .filter(({ remindAt }) => remindAt > now)
    .map(({ dose, remindAt }): Reminder => ({ kind: 'snooze', dose, fireAt: remindAt }));
  const followUps: Reminder[] = [];
  let nextDoseAt: Instant | null = null;

  for (const item of inputs.items.filter(({ remindersEnabled }) => remindersEnabled)) {
    for (const occurrence of generateOccurrences(getRunningSchedules(item), yesterday, null)) {
      const record = records.get(occurrence.id);
      if (record && isAnsweredByPerson(record)) continue;
      // An auto record ahead of the clock was written under a wrong date and must not mute its dose.
      if (record?.source === 'auto' && record.scheduledAt <= now) continue;

      const dose = describeOccurrence(occurrence, item, clock);
      if (dose.scheduledAt > windowEnd) {
        nextDoseAt = Math.min(nextDoseAt ?? Infinity, dose.scheduledAt);
        break;
      }
      if (dose.scheduledAt > now) reminders.push({ kind: 'first', dose, fireAt: dose.scheduledAt });

      const staysUnanswered = record
        ? true
        : !item.autoDose && dose.scheduledAt >= occurrence.schedule.effectiveFrom;
      if (followUpMinutes !== null && staysUnanswered && !snoozedDoseIds.has(dose.id)) {
        const fireAt = dose.scheduledAt + followUpMinutes * MINUTE_MS;
        if (fireAt > now) followUps.push({ kind: 'followUp', dose, fireAt });
      }
    }
  }
  return { reminders, followUps, nextDoseAt };
}
