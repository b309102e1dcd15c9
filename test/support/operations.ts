import fc from 'fast-check';

import { INSTRUCTIONS, UNITS, type ItemDraft } from '../../src/domain/item';
import { addDays } from '../../src/domain/localDate';
import { SNOOZE_MINUTES } from '../../src/domain/reminderCandidates';
import type { Pattern, ScheduleDraft } from '../../src/domain/schedule';
import { MINUTE_MS, type Weekday } from '../../src/domain/time';
import { toLocalDateTime } from '../../src/domain/timeZone';
import { createItemDraft, createScheduleDraft, toItemDraft } from './drafts';
import type { HeadlessApp } from './headlessApp';

/** One random thing that a user or the phone does. It prints as its name and arguments. */
export interface Operation {
  run(app: HeadlessApp): unknown;
  toString(): string;
}

/** Two days before the daylight-saving change in the US, and 16 before Europe's. */
export const OPERATIONS_START_TIME = '2027-03-12 07:00';

export const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 20270110),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 25),
};

const TIME_ZONES = [
  'Europe/London',
  'America/New_York',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

const index = fc.nat(30);
const amount = fc.constantFrom(20, 50, 100, 200);
const timeOfDay = fc.constantFrom('00:00', '01:30', '02:30', '08:00', '13:00', '21:00', '23:50');
const dayCount = fc.integer({ min: 1, max: 4 });

const pattern: fc.Arbitrary<Pattern> = fc.oneof(
  { weight: 4, arbitrary: fc.constant({ type: 'daily' as const }) },
  fc
    .subarray<Weekday>([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })
    .map((weekdays) => ({ type: 'weekdays' as const, weekdays })),
  dayCount.map((intervalDays) => ({ type: 'interval' as const, intervalDays })),
  fc.constantFrom(13, 15, 31).map((dayOfMonth) => ({ type: 'monthly' as const, dayOfMonth })),
  fc
    .tuple(dayCount, dayCount)
    .map(([daysOn, daysOff]) => ({ type: 'cycle' as const, daysOn, daysOff })),
);

const scheduleDraft: fc.Arbitrary<ScheduleDraft> = fc
  .record({
    timeOfDay,
    amount,
    pattern,
    startDate: fc.constantFrom('2027-03-01', '2027-03-12', '2027-03-15'),
    endDate: fc.constantFrom(null, null, '2027-03-20'),
  })
  .map(createScheduleDraft);

const itemFields: fc.Arbitrary<Partial<ItemDraft>> = fc.record({
  name: fc.constantFrom('Metformin', 'Omega-3', '<b>B12</b> 5 µg', 'O\'Neil "mix" 💊'),
  unit: fc.constantFrom(...UNITS),
  autoDose: fc.boolean(),
  remindersEnabled: fc.constantFrom(true, true, true, false),
  instruction: fc.constantFrom(null, ...INSTRUCTIONS.filter((value) => value !== 'custom')),
  lowStockQuantity: fc.constantFrom(null, 500),
  quantity: fc.constantFrom(0, 150, 10_00, 90_00),
});

function pick<Value>(values: readonly Value[], position: number): Value[] {
  return values.length === 0 ? [] : [values[position % values.length]!];
}

function pickDoseIds(app: HeadlessApp, dayOffset: number, position: number): string[] {
  return pick(app.listDoses(addDays(app.state.today, dayOffset)), position).map(({ id }) => id);
}

function getPastTime(app: HeadlessApp, minutes: number): ReturnType<typeof toLocalDateTime> {
  const { now, timeZone } = app.platform.clock.read();
  return toLocalDateTime(now - minutes * MINUTE_MS, timeZone);
}

function defineOperation<Args extends unknown[]>(
  name: string,
  weight: number,
  args: { [Index in keyof Args]: fc.Arbitrary<Args[Index]> },
  run: (app: HeadlessApp, ...args: Args) => unknown,
): fc.WeightedArbitrary<Operation> {
  return {
    weight,
    arbitrary: fc.tuple<Args>(...args).map((values) => ({
      run: (app) => run(app, ...values),
      toString: () => `${name}(${JSON.stringify(values)})`,
    })),
  };
}

function defineItemOperation<Value>(
  name: string,
  value: fc.Arbitrary<Value>,
  run: (app: HeadlessApp, item: HeadlessApp['item'], value: Value) => unknown,
): fc.WeightedArbitrary<Operation> {
  return defineOperation<[number, Value]>(name, 2, [index, value], (app, position, argument) =>
    pick(app.state.items, position).forEach((item) => run(app, item, argument)),
  );
}

const addItem = defineOperation(
  'addItem',
  3,
  [itemFields, fc.array(scheduleDraft, { maxLength: 5 })],
  (app, fields, schedules) =>
    app.actions.saveItem(
      createItemDraft({
        ...fields,
        schedules,
        categoryIds: app.state.categories.slice(0, 2).map(({ id }) => id),
      }),
    ),
);

const dayOffset = fc.constantFrom(-2, -1, 0, 0, 0, 1);

const operation = fc.oneof(
  addItem,
  defineItemOperation('editItem', itemFields, (app, item, fields) =>
    app.actions.saveItem({ ...toItemDraft(item), ...fields }),
  ),
  defineItemOperation(
    'editSchedules',
    fc.array(scheduleDraft, { maxLength: 3 }),
    (app, item, drafts) =>
      app.actions.saveItem({
        ...toItemDraft(item),
        schedules: drafts.map((draft, row) => ({ ...draft, id: item.schedules[row]?.id ?? null })),
      }),
  ),
  defineItemOperation('refill', amount, (app, { id }, value) =>
    app.actions.refillItem(id, value * 10),
  ),
  defineItemOperation('adjust', amount, (app, { id }, value) => app.actions.adjustItem(id, value)),
  defineItemOperation('setPaused', fc.boolean(), (app, { id }, value) =>
    app.actions.setItemPaused(id, value),
  ),
  defineItemOperation('logExtraDose', amount, (app, { id }, value) =>
    app.actions.logExtraDose(id, { amount: value, at: getPastTime(app, 5) }),
  ),
  {
    ...defineItemOperation('deleteItem', fc.constant(null), (app, { id }) =>
      app.actions.deleteItem(id),
    ),
    weight: 1,
  },
  defineOperation(
    'recordDose',
    10,
    [dayOffset, index, fc.constantFrom('taken', 'skip', 'undo')],
    (app, offset, position, action) =>
      app.actions.recordDoses(pickDoseIds(app, offset, position), action),
  ),
  defineOperation('correctDose', 2, [dayOffset, index, amount], (app, offset, position, value) =>
    pickDoseIds(app, offset, position).forEach((id) =>
      app.actions.correctDose(id, { amount: value, at: getPastTime(app, 90) }),
    ),
  ),
  defineOperation(
    'snoozeDose',
    2,
    [index, fc.constantFrom(...SNOOZE_MINUTES)],
    (app, position, minutes) =>
      pickDoseIds(app, 0, position).forEach((id) => app.actions.snoozeDose(id, minutes)),
  ),
  defineOperation(
    'pressButtonTwice',
    5,
    [index, fc.constantFrom('taken', 'skip', 'snooze')],
    async (app, position, action) => {
      const { scheduler } = app.platform;
      for (const { id } of pick(
        app.notifications.displayed.filter(({ hasActions }) => hasActions),
        position,
      )) {
        await scheduler.replayResponse(await scheduler.pressButton(id, action));
      }
    },
  ),
  defineOperation(
    'moveClock',
    8,
    [fc.constantFrom(-1500, -60, 10, 60, 61, 400, 1440)],
    (app, minutes) => app.platform.clock.advance(minutes * MINUTE_MS),
  ),
  defineOperation('relaunchAfterDays', 2, [fc.integer({ min: 0, max: 10 })], (app, days) => {
    app.platform.closeApp();
    app.platform.clock.advance(days * 1440 * MINUTE_MS);
    return app.launch();
  }),
  defineOperation('changeZone', 2, [fc.constantFrom(...TIME_ZONES)], (app, zone) =>
    app.platform.clock.setTimeZone(zone),
  ),
  defineOperation(
    'updateSettings',
    2,
    [fc.boolean(), fc.constantFrom(null, 15, 60)],
    (app, privateReminders, followUpMinutes) =>
      app.actions.updateSettings({ privateReminders, followUpMinutes }),
  ),
  defineOperation('addCategory', 1, [index], (app, number) =>
    app.actions.saveCategory({
      id: null,
      name: `Person ${number}.${app.state.categories.length}`,
      color: 'teal',
    }),
  ),
  defineOperation('deleteCategory', 1, [index], (app, position) =>
    pick(app.state.categories, position).forEach(({ id }) => app.actions.deleteCategory(id)),
  ),
);

/** A few items, then any operations. Run them on an app started at `OPERATIONS_START_TIME`. */
export const operationSequence: fc.Arbitrary<Operation[]> = fc
  .tuple(
    fc.array(addItem.arbitrary, { minLength: 1, maxLength: 6 }),
    fc.array(operation, { maxLength: 40, size: 'max' }),
  )
  .map((parts) => parts.flat());

export async function runOperations(
  app: HeadlessApp,
  operations: readonly Operation[],
  afterEach?: () => unknown,
): Promise<void> {
  for (const step of operations) {
    await step.run(app);
    await app.waitUntilIdle();
    await afterEach?.();
  }
}
