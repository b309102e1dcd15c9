import { describeOccurrence, type Dose, type RecordsByDoseId } from './dose';
import { isAnsweredByPerson } from './doseTransition';
import type { ItemWithRelations } from './item';
import { addDays } from './localDate';
import { generateOccurrences, getRunningSchedules } from './occurrence';
import type { Reminder, ReminderCandidates } from './reminderPlan';
import { DAY_MS, MINUTE_MS, type ClockReading, type Instant } from './time';
import { getToday } from './timeZone';

export const REMINDER_WINDOW_MS = 7 * DAY_MS;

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

function listCandidatesUntil(windowEnd: Instant, inputs: CandidateInputs): ReminderCandidates {
  const { records, snoozes, followUpMinutes, clock } = inputs;
  const { now } = clock;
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

      // A record keeps its time and amount after an edit, and Taken will deduct that amount.
      const schedule = record
        ? { ...occurrence.schedule, timeOfDay: record.timeOfDay, amount: record.amount }
        : occurrence.schedule;
      const dose = describeOccurrence({ ...occurrence, schedule }, item, clock);
      if (dose.scheduledAt > windowEnd) {
        nextDoseAt = Math.min(nextDoseAt ?? Infinity, dose.scheduledAt);
        break;
      }
      if (dose.scheduledAt > now) reminders.push({ kind: 'first', dose, fireAt: dose.scheduledAt });

      const staysUnanswered = record
        ? true
        : !item.autoDose && dose.scheduledAt > schedule.effectiveFrom;
      if (followUpMinutes !== null && staysUnanswered && !snoozedDoseIds.has(dose.id)) {
        const fireAt = dose.scheduledAt + followUpMinutes * MINUTE_MS;
        if (fireAt > now) followUps.push({ kind: 'followUp', dose, fireAt });
      }
    }
  }
  return { reminders, followUps, nextDoseAt };
}

/** A window without a dose is extended to the next one, so that a monthly dose gets a real reminder. */
export function listReminderCandidates(inputs: CandidateInputs): ReminderCandidates {
  const candidates = listCandidatesUntil(inputs.clock.now + REMINDER_WINDOW_MS, inputs);
  const { reminders, nextDoseAt } = candidates;
  const hasDose = reminders.some(({ kind }) => kind === 'first');
  return hasDose || nextDoseAt === null
    ? candidates
    : listCandidatesUntil(nextDoseAt + DAY_MS - 1, inputs);
}
