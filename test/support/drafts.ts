import type { ItemDraft, ItemWithRelations } from '../../src/domain/item';
import type { ScheduleDraft } from '../../src/domain/schedule';

/** One unit a day at 08:00, unless overridden. */
export function createScheduleDraft(overrides: Partial<ScheduleDraft> = {}): ScheduleDraft {
  return {
    id: null,
    timeOfDay: '08:00',
    amount: 100,
    pattern: { type: 'daily' },
    startDate: '2027-01-01',
    endDate: null,
    label: null,
    ...overrides,
  };
}

/** 100 tablets of Vitamin D on one default schedule, unless overridden. */
export function createItemDraft(overrides: Partial<ItemDraft> = {}): ItemDraft {
  return {
    id: null,
    name: 'Vitamin D',
    kind: 'supplement',
    unit: 'tablet',
    color: 'blue',
    quantity: 100_00,
    refillThresholdDays: 7,
    lowStockQuantity: null,
    autoDose: false,
    remindersEnabled: true,
    instruction: null,
    instructionText: null,
    notes: null,
    categoryIds: [],
    schedules: [createScheduleDraft()],
    ...overrides,
  };
}

/** The draft that saves `item` unchanged. */
export function toItemDraft(item: ItemWithRelations): ItemDraft {
  const storedFields = Object.entries(item).filter(([key]) => key in createItemDraft());
  return {
    ...createItemDraft(Object.fromEntries(storedFields)),
    quantity: null,
    categoryIds: item.categories.map(({ id }) => id),
    schedules: item.schedules.map(
      ({ itemId: _itemId, effectiveFrom: _effectiveFrom, ...draft }) => draft,
    ),
  };
}
