import type { ItemDraft } from '../../src/domain/item';
import { addDays } from '../../src/domain/localDate';
import type { LocalDate } from '../../src/domain/time';
import type { SampleItem } from './sample';

export function buildItemDraft(
  item: SampleItem,
  categoryIds: string[],
  firstDate: LocalDate,
): ItemDraft {
  const {
    categoryName,
    initialStock,
    packSize,
    times,
    doseAmount = 1,
    pattern = { type: 'daily' },
    startDayOffset = 0,
    endDayOffset,
    ...fields
  } = item;
  return {
    id: null,
    kind: 'medicine',
    unit: 'tablet',
    color: 'green',
    refillThresholdDays: 7,
    lowStockQuantity: null,
    autoDose: false,
    remindersEnabled: true,
    instruction: null,
    instructionText: null,
    notes: null,
    ...fields,
    quantity: initialStock * 100,
    categoryIds,
    schedules: times.map((timeOfDay) => ({
      id: null,
      timeOfDay,
      amount: doseAmount * 100,
      pattern,
      startDate: addDays(firstDate, startDayOffset),
      endDate: endDayOffset === undefined ? null : addDays(firstDate, endDayOffset),
      label: null,
    })),
  };
}
