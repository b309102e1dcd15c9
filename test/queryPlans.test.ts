import type { SqlValue } from '../src/platform/database';
import type { Queries } from '../src/store/queries';
import { addHistory } from './support/account';
import { toItemDraft } from './support/drafts';
import { startHeadlessApp, type HeadlessApp } from './support/headlessApp';
import { installStatementHook } from './support/statementHook';

const range = { from: '2027-01-01', to: '2027-01-31' };
const intake = { amount: 100, at: { date: '2027-01-15', time: '08:00' } };

const QUERIES: Record<keyof Queries, (app: HeadlessApp) => unknown> = {
  listDoses: (app) => app.queries.listDoses('2027-01-14', null),
  listDaySummaries: (app) => app.queries.listDaySummaries(range, app.state.categories[0]!.id),
  findNextDose: (app) => app.queries.findNextDose(app.state.today, null),
  getRecentIntake: (app) => app.queries.getRecentIntake(app.item.id),
  forecastStock: (app) => app.queries.forecastStock(app.item),
  getLedgerPage: (app) => app.queries.getLedgerPage(app.item, { at: 1, rowid: 1, balance: 0 }),
  listStockLevels: (app) => app.queries.listStockLevels(app.item, 30),
  getLastRefillAmount: (app) => app.queries.getLastRefillAmount(app.item.id),
  listRestockEntries: (app) => app.queries.listRestockEntries(range.to),
  listExportableItems: (app) => app.queries.listExportableItems(range),
  hasAnyItem: (app) => app.queries.hasAnyItem(),
  getAccountLink: (app) => app.queries.getAccountLink(),
};

const ACTIONS: Record<string, (app: HeadlessApp) => unknown> = {
  start: (app) => app.launch(),
  recordDoses: (app) => app.recordDose('taken').then(() => app.recordDose('undo')),
  logExtraDose: (app) => app.actions.logExtraDose(app.item.id, intake),
  saveItem: (app) => app.actions.saveItem({ ...toItemDraft(app.item), schedules: [] }),
  deleteItem: (app) => app.actions.deleteItem(app.item.id),
  exportRecords: (app) =>
    app.actions.exportRecords({ format: 'pdf', range, itemIds: [app.item.id] }),
};

test.each(Object.entries({ ...QUERIES, ...ACTIONS }))(
  '%s scans no history table',
  async (_name, run) => {
    const app = await startHeadlessApp();
    const hook = installStatementHook(app.platform);
    await app.launch();
    await addHistory(app);
    const statements: [string, SqlValue[]][] = [];
    hook.listener = (sql, params) => statements.push([sql, params]);
    await run(app);
    await app.waitUntilIdle();

    const database = app.platform.databaseFile.open();
    const scans = statements
      .flatMap(([sql, params]) =>
        database.getAllSync<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, params),
      )
      .filter(({ detail }) => /^SCAN (dose_records|stock_events)/.test(detail));
    expect(scans).toEqual([]);
  },
);
