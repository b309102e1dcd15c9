import type { Dose } from '../../src/domain/dose';
import type { DoseAction } from '../../src/domain/doseTransition';
import { addDays, listDates } from '../../src/domain/localDate';
import { MINUTE_MS, type Instant, type LocalDate } from '../../src/domain/time';
import { getToday, toInstant } from '../../src/domain/timeZone';
import type { Platform } from '../../src/platform/platform';
import { createAppStore, type AppStore } from '../../src/store/appStore';
import type { WriteResult } from '../../src/store/storeCore';
import { createDatabaseFile } from '../standIns/databaseFile';
import { createManualClock } from '../standIns/manualClock';
import { createMemoryScheduler } from '../standIns/memoryScheduler';
import { createMemoryTokenStore } from '../standIns/memoryTokenStore';
import { buildItemDraft } from './buildItemDraft';
import type { Sample, SampleItem } from './sample';

const REFILL_AT_DAYS_LEFT = 5;
const AS_NEEDED_INTERVAL_DAYS = 9;

function getValue<Value>(result: WriteResult<Value>): Value {
  if (!result.ok) throw new Error('The store refused a write of the sample data');
  return result.value;
}

/** Most doses are taken. A few are skipped or left unanswered, the same ones on every run. */
function chooseAction(dayIndex: number, doseIndex: number, doseCount: number): DoseAction | null {
  if (doseIndex !== dayIndex % doseCount) return 'taken';
  if (dayIndex % 11 === 9) return null;
  return dayIndex % 6 === 4 ? 'skip' : 'taken';
}

function createItems(
  { actions }: AppStore,
  sample: Sample,
  firstDate: LocalDate,
): Map<string, SampleItem> {
  const itemsById = new Map<string, SampleItem>();
  const categories = sample.categories.map((category) => ({
    name: category.name,
    id: getValue(actions.saveCategory({ ...category, id: null })),
  }));
  for (const item of sample.items) {
    const categoryIds = categories
      .filter(({ name }) => name === item.categoryName)
      .map(({ id }) => id);
    itemsById.set(getValue(actions.saveItem(buildItemDraft(item, categoryIds, firstDate))), item);
  }
  return itemsById;
}

/**
 * Plays the sample's history through the store's actions, up to `platform`'s current time, and returns
 * the database. It uses its own clock and storage, so `platform` stays as it was.
 */
export async function buildSampleDatabase(sample: Sample, platform: Platform): Promise<Uint8Array> {
  const end = platform.clock.read();
  const { timeZone } = end;
  const firstDate = addDays(getToday(end), -sample.historyDayCount);
  const clock = createManualClock({
    now: toInstant({ date: firstDate, time: '07:00' }, timeZone),
    timeZone,
  });
  const databaseFile = await createDatabaseFile();
  const store = createAppStore({
    ...platform,
    clock,
    openDatabase: databaseFile.open,
    scheduler: createMemoryScheduler(clock),
    tokenStore: createMemoryTokenStore(),
  });
  const { actions, state } = store;
  getValue(actions.updateSettings({ hasCompletedOnboarding: true }));
  const itemsById = createItems(store, sample, firstDate);

  function runAt(instant: Instant, task: () => void): void {
    if (instant > end.now) return;
    clock.setInstant(instant);
    task();
  }

  function answerDoses(doses: Dose[], dayIndex: number, scheduledAt: Instant): void {
    for (const action of ['taken', 'skip'] as const) {
      const doseIds = doses
        .filter(
          (dose, doseIndex) =>
            dose.scheduledAt === scheduledAt &&
            chooseAction(dayIndex, doseIndex, doses.length) === action,
        )
        .map(({ id }) => id);
      if (doseIds.length > 0) getValue(actions.recordDoses(doseIds, action));
    }
  }

  function refillAndTakeAsNeeded(date: LocalDate, dayIndex: number): void {
    for (const { id, daysLeft, schedules } of state.getState().items) {
      const { packSize, doseAmount = 1 } = itemsById.get(id) ?? {};
      if (packSize && daysLeft !== null && daysLeft <= REFILL_AT_DAYS_LEFT) {
        getValue(actions.refillItem(id, packSize * 100));
      }
      if (schedules.length === 0 && dayIndex % AS_NEEDED_INTERVAL_DAYS === 4) {
        getValue(
          actions.logExtraDose(id, { amount: doseAmount * 100, at: { date, time: '15:40' } }),
        );
      }
    }
  }

  listDates({ from: firstDate, to: getToday(end) }).forEach((date, dayIndex) => {
    const doses = (state.getState().queries?.listDoses(date, null) ?? []).filter(
      ({ itemId }) => !itemsById.get(itemId)?.autoDose,
    );
    const delayMs = (2 + ((dayIndex * 7) % 19)) * MINUTE_MS;
    for (const scheduledAt of new Set(doses.map((dose) => dose.scheduledAt))) {
      runAt(scheduledAt + delayMs, () => answerDoses(doses, dayIndex, scheduledAt));
    }
    runAt(toInstant({ date, time: '22:30' }, timeZone), () =>
      refillAndTakeAsNeeded(date, dayIndex),
    );
  });

  await actions.waitForReminderSync();
  return databaseFile.exportBytes();
}
