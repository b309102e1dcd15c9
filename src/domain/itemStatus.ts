import type { ItemWithRelations } from './item';
import { isScheduleActive } from './schedule';
import type { LocalDate } from './time';

/** Every status but `active` has no days left to show. */
export type ItemStatus = 'active' | 'paused' | 'asNeeded' | 'upcoming' | 'ended';

export function getItemStatus(
  { pausedAt, schedules }: Pick<ItemWithRelations, 'pausedAt' | 'schedules'>,
  today: LocalDate,
): ItemStatus {
  if (pausedAt !== null) return 'paused';
  if (schedules.length === 0) return 'asNeeded';
  if (schedules.some((schedule) => isScheduleActive(schedule, today))) return 'active';
  return schedules.some(({ startDate }) => startDate > today) ? 'upcoming' : 'ended';
}
