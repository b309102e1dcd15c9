import isEqual from 'fast-deep-equal';

import { deleteRecord, selectRecordsSince, upsertRecord } from '../db/doseRecords';
import { replaceItemCategories } from '../db/itemCategories';
import { getItem, selectNextSortIndex, upsertItem } from '../db/items';
import { deleteSchedule, upsertSchedule } from '../db/schedules';
import { deleteSnooze } from '../db/snoozes';
import { createUnmarkedRecord } from '../domain/doseTransition';
import type { ItemDraft, ItemWithRelations } from '../domain/item';
import { findOccurrence } from '../domain/occurrence';
import type { Schedule, ScheduleDraft } from '../domain/schedule';
import { setStock } from './changeStock';
import type { WriteContext } from './context';

/**
 * Finds the stored schedule that each draft continues. A row that is removed and added again in one
 * save keeps its id, preferably at the same time, or today's dose would repeat.
 */
function matchSchedules(
  stored: readonly Schedule[],
  drafts: readonly ScheduleDraft[],
): Map<ScheduleDraft, Schedule> {
  const criteria: ((draft: ScheduleDraft, schedule: Schedule) => boolean)[] = [
    (draft, { id }) => draft.id === id,
    (draft, { timeOfDay }) => draft.timeOfDay === timeOfDay,
    () => true,
  ];
  const matches = new Map<ScheduleDraft, Schedule>();
  for (const isMatch of criteria) {
    for (const draft of drafts.filter((candidate) => !matches.has(candidate))) {
      const matched = [...matches.values()];
      const match = stored.find(
        (schedule) => !matched.includes(schedule) && isMatch(draft, schedule),
      );
      if (match) matches.set(draft, match);
    }
  }
  return matches;
}

function saveSchedules(
  { database, clock, createId }: WriteContext,
  itemId: string,
  stored: readonly Schedule[],
  drafts: readonly ScheduleDraft[],
): void {
  const matches = matchSchedules(stored, drafts);
  for (const draft of drafts) {
    const previous = matches.get(draft);
    const schedule = { ...draft, id: previous?.id ?? createId(), itemId, effectiveFrom: clock.now };
    const isUnchanged = isEqual(schedule, { ...previous, effectiveFrom: clock.now });
    if (!isUnchanged) upsertSchedule(database, schedule);
  }
  const kept = [...matches.values()];
  for (const { id } of stored.filter((schedule) => !kept.includes(schedule)))
    deleteSchedule(database, id);
}

/** Applies an edit to the records from today on that neither the user nor auto-dose has answered. */
function updateUnansweredRecords(
  { database, clock, today }: WriteContext,
  item: ItemWithRelations,
): void {
  for (const record of selectRecordsSince(database, today)) {
    const { scheduleId, localDate } = record;
    const isUnanswered = record.status === 'unmarked' && !record.autoBlocked && !record.autoLogged;
    if (record.itemId !== item.id || scheduleId === null || !isUnanswered) continue;
    const schedule = item.schedules.find(({ id }) => id === scheduleId);
    const occurrence = schedule && findOccurrence(schedule, localDate);
    const updated = occurrence && createUnmarkedRecord(record.id, item, occurrence, clock.timeZone);
    if (updated && updated.scheduledAt <= clock.now) {
      upsertRecord(database, updated);
    } else {
      deleteRecord(database, record.id);
      deleteSnooze(database, { scheduleId, localDate });
    }
  }
}

/** Creates or updates an item with its schedules and categories, and returns its id. */
export function saveItem(context: WriteContext, draft: ItemDraft): string {
  const { database, clock, createId } = context;
  const { id: storedId, quantity, categoryIds, schedules, ...fields } = draft;
  const base =
    storedId === null
      ? {
          id: createId(),
          quantity: 0,
          sortIndex: selectNextSortIndex(database),
          pausedAt: null,
          createdAt: clock.now,
          deletedAt: null,
          schedules: [],
        }
      : getItem(database, storedId);

  upsertItem(database, { ...base, ...fields, updatedAt: clock.now });
  replaceItemCategories(database, base.id, categoryIds);
  saveSchedules(context, base.id, base.schedules, schedules);
  updateUnansweredRecords(context, getItem(database, base.id));
  setStock(context, base.id, quantity ?? base.quantity, storedId === null ? 'initial' : 'adjust');
  return base.id;
}
