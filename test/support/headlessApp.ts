import type { LocalTimeText } from '../../dev/standIns/manualClock';
import type { Dose } from '../../src/domain/dose';
import type { DoseAction } from '../../src/domain/doseTransition';
import type { ItemSummary } from '../../src/domain/forecast';
import type { ItemDraft } from '../../src/domain/item';
import type { ScheduleDraft } from '../../src/domain/schedule';
import { toLocalDateTime } from '../../src/domain/timeZone';
import type {
  NotificationAction,
  NotificationResponse,
} from '../../src/platform/reminderScheduler';
import type { AppState } from '../../src/store/appState';
import { createAppStore, type AppActions } from '../../src/store/appStore';
import type { Queries } from '../../src/store/queries';
import {
  createTestPlatform,
  type TestPlatform,
  type TestPlatformOptions,
} from './createTestPlatform';
import { createItemDraft, toItemDraft } from './drafts';

/** The real store, services and SQL on the test platform, without screens. Async methods await the reminder sync. */
export class HeadlessApp {
  constructor(
    readonly platform: TestPlatform,
    private store = createAppStore(platform),
  ) {}

  get actions(): AppActions {
    return this.store.actions;
  }

  get state(): AppState {
    return this.store.state.getState();
  }

  get queries(): Queries {
    return this.state.queries!;
  }

  /** The first item. */
  get item(): ItemSummary {
    return this.state.items[0]!;
  }

  get notifications(): ReturnType<TestPlatform['scheduler']['state']['getState']> {
    return this.platform.scheduler.state.getState();
  }

  async waitUntilIdle(): Promise<void> {
    await new Promise((resolve) => setImmediate(resolve));
    await this.actions.waitForReminderSync();
  }

  /** Starts the process without its screens, as a notification action or the background task does. */
  launchInBackground(): void {
    this.platform.closeApp();
    this.store = createAppStore(this.platform);
  }

  async launch(): Promise<void> {
    this.launchInBackground();
    this.actions.start();
    await this.waitUntilIdle();
  }

  async setTime(localTime: LocalTimeText): Promise<void> {
    this.platform.clock.setLocalTime(localTime);
    await this.waitUntilIdle();
  }

  async setTimeZone(timeZone: string): Promise<void> {
    this.platform.clock.setTimeZone(timeZone);
    await this.waitUntilIdle();
  }

  async addItem(overrides: Partial<ItemDraft> = {}): Promise<void> {
    if (!this.actions.saveItem(createItemDraft(overrides)).ok) throw new Error('saveItem failed');
    await this.waitUntilIdle();
  }

  /** Edits the first item. */
  editItem(overrides: Partial<ItemDraft>): Promise<void> {
    return this.addItem({ ...toItemDraft(this.item), ...overrides });
  }

  /** Edits each schedule of the first item. */
  editSchedules(overrides: Partial<ScheduleDraft>): Promise<void> {
    const { schedules } = toItemDraft(this.item);
    return this.editItem({
      schedules: schedules.map((schedule) => ({ ...schedule, ...overrides })),
    });
  }

  listDoses(date = this.state.today): Dose[] {
    return this.queries.listDoses(date, null);
  }

  /** Answers the first dose of `date`. */
  async recordDose(action: DoseAction, date = this.state.today): Promise<void> {
    this.actions.recordDoses([this.listDoses(date)[0]!.id], action);
    await this.waitUntilIdle();
  }

  /** Presses a button of the newest displayed reminder. */
  pressButton(action: NotificationAction): Promise<NotificationResponse> {
    const reminder = this.notifications.displayed.findLast(({ hasActions }) => hasActions);
    return this.platform.scheduler.pressButton(reminder!.id, action);
  }

  /** The local times of the pending notifications whose id matches, earliest first. */
  listPendingTimes(idPattern = /^[^_]+@/): LocalTimeText[] {
    const { timeZone } = this.platform.clock.read();
    return this.notifications.pending
      .filter(({ id }) => idPattern.test(id))
      .map(({ fireAt }) => Object.values(toLocalDateTime(fireAt, timeZone)).join(' '));
  }

  listRefillAlerts(): HeadlessApp['notifications']['fired'] {
    return this.notifications.fired.filter(({ channel }) => channel === 'stock');
  }

  selectRows<Row = Record<string, unknown>>(sql: string): Row[] {
    return this.platform.databaseFile.open().getAllSync<Row>(sql, []);
  }

  /** Every row of every table, for comparing the database before and after. */
  dumpTables(): Record<string, unknown[]> {
    const tables = this.selectRows<{ name: string }>(
      `SELECT name FROM sqlite_schema WHERE type = 'table'`,
    );
    return Object.fromEntries(
      tables.map(({ name }) => [name, this.selectRows(`SELECT * FROM ${name}`)]),
    );
  }
}

export async function startHeadlessApp(options?: TestPlatformOptions): Promise<HeadlessApp> {
  const app = new HeadlessApp(await createTestPlatform(options));
  await app.launch();
  return app;
}
