import type { Dose } from './dose';
import type { ReminderKind } from './notificationId';
import { DAY_MS, type Instant } from './time';

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_PENDING_NOTIFICATIONS = 60;

/**
 * Slots that expansion beyond the first day leaves free, whatever the follow-up setting. Without them
 * a busy schedule would get no follow-up, since one may never displace a first reminder.
 */
const UNEXPANDED_SLOT_COUNT = 4;

export interface Reminder {
  kind: ReminderKind;
  dose: Dose;
  fireAt: Instant;
}

/** One notification: a single reminder, or a summary of several with the same kind and time. */
export type ReminderGroup = [Reminder, ...Reminder[]];

export interface ReminderCandidates {
  /** The window's first reminders and the running snoozes. */
  reminders: Reminder[];
  followUps: Reminder[];
  /** The time of the first dose after the window. */
  nextDoseAt: Instant | null;
}

export interface ReminderPlan {
  groups: ReminderGroup[];
  /** When to tell the user to open the app: at the first dose that has no notification. */
  noticeAt: Instant | null;
}

function groupByTime(reminders: readonly Reminder[]): ReminderGroup[] {
  const groups = new Map<string, ReminderGroup>();
  for (const reminder of [...reminders].sort((a, b) => a.fireAt - b.fireAt)) {
    const { kind, dose } = reminder;
    const key = kind === 'snooze' ? dose.id : `${dose.localDate} ${dose.timeOfDay}`;
    const group = groups.get(key);
    if (group) group.push(reminder);
    else groups.set(key, [reminder]);
  }
  return [...groups.values()];
}

/** Splits the earliest groups into single reminders while `spareSlotCount` allows. */
function expandEarliest(
  groups: readonly ReminderGroup[],
  spareSlotCount: number,
  reservedSlotCount = 0,
): ReminderGroup[] {
  const firstDayEnd = (groups[0]?.[0].fireAt ?? 0) + DAY_MS;
  let remainingSlotCount = spareSlotCount;
  return groups.flatMap((group) => {
    remainingSlotCount -= group.length - 1;
    const isFitting = remainingSlotCount >= (group[0].fireAt < firstDayEnd ? 0 : reservedSlotCount);
    return isFitting ? group.map((reminder): ReminderGroup => [reminder]) : [group];
  });
}

/** Fits the candidates and the final notice into `slotCount` notifications. */
export function planReminders(
  { reminders, followUps, nextDoseAt }: ReminderCandidates,
  slotCount: number,
): ReminderPlan {
  const reminderSlotCount = slotCount - 1;
  const allGroups = groupByTime(reminders);
  const coveredGroups = allGroups.slice(0, reminderSlotCount);
  const reservedSlotCount = reminders.length > reminderSlotCount ? UNEXPANDED_SLOT_COUNT : 0;
  const firstGroups = expandEarliest(
    coveredGroups,
    reminderSlotCount - coveredGroups.length,
    reservedSlotCount,
  );

  const followUpSlotCount = reminderSlotCount - firstGroups.length;
  const coveredFollowUps = groupByTime(followUps).slice(0, followUpSlotCount);
  const followUpGroups = expandEarliest(
    coveredFollowUps,
    followUpSlotCount - coveredFollowUps.length,
  );

  return {
    groups: [...firstGroups, ...followUpGroups],
    noticeAt: allGroups[reminderSlotCount]?.[0].fireAt ?? nextDoseAt,
  };
}
