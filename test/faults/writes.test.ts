import { i18n } from '../../src/i18n/i18n';
import { createItemDraft, createScheduleDraft, toItemDraft } from '../support/drafts';
import { startHeadlessApp, type HeadlessApp } from '../support/headlessApp';
import { installStatementHook } from '../support/statementHook';

const intake = { amount: 250, at: { date: '2027-01-14', time: '08:00' } };
const getDoseIds = (app: HeadlessApp) => app.listDoses('2027-01-14').map(({ id }) => id);

const WRITES: Record<string, (app: HeadlessApp) => unknown> = {
  'catch-up, which is all that an empty write does,': (app) => app.actions.updateSettings({}),
  'taking all doses': (app) => app.actions.recordDoses(getDoseIds(app), 'taken'),
  'undoing all doses': (app) => app.actions.recordDoses(getDoseIds(app), 'undo'),
  'a correction': (app) => app.actions.correctDose(getDoseIds(app)[0]!, intake),
  'an extra dose': (app) => app.actions.logExtraDose(app.item.id, intake),
  'a snooze': (app) => app.actions.snoozeDose(getDoseIds(app)[0]!, 10),
  'a refill': (app) => app.actions.refillItem(app.item.id, 30_00),
  'a recount': (app) => app.actions.adjustItem(app.item.id, 5_00),
  'a new item': (app) => app.actions.saveItem(createItemDraft()),
  'an edit': (app) =>
    app.actions.saveItem({
      ...toItemDraft(app.item),
      quantity: 5_00,
      schedules: [createScheduleDraft({ timeOfDay: '10:00' })],
    }),
  'a pause': (app) => app.actions.setItemPaused(app.item.id, true),
  'a deletion': (app) => app.actions.deleteItem(app.item.id),
  'a notification action': (app) =>
    app.platform.scheduler
      .replayResponse({
        responseId: '1',
        notificationId: getDoseIds(app)[1]!,
        action: 'taken',
        respondedAt: app.state.clock.now,
      })
      .catch(() => {}),
};

beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

/** Starts an app whose next write has a day to catch up on. */
async function startAppWithBacklog() {
  const app = await startHeadlessApp();
  const hook = installStatementHook(app.platform);
  await app.addItem({ autoDose: true });
  await app.addItem({ name: 'Zinc' });
  await app.setTime('2027-01-14 09:00');
  await app.launch();
  app.platform.clock.removeTickListeners();
  await app.setTime('2027-01-15 09:00');
  return { app, hook };
}

test.each(Object.entries(WRITES))(
  '%s stores nothing and tells the user if any statement fails',
  async (_name, write) => {
    const { app, hook } = await startAppWithBacklog();
    const before = app.dumpTables();
    for (let failingIndex = 0, hasFailedAtCommit = false; !hasFailedAtCommit; failingIndex++) {
      let index = 0;
      hook.listener = (sql) => {
        // Reads before BEGIN belong to the test, not to the write.
        if (sql !== 'BEGIN' && index === 0) return;
        if (index++ !== failingIndex) return;
        hasFailedAtCommit = sql === 'COMMIT';
        throw new Error('disk I/O error');
      };
      app.actions.hideSnackbar();
      await write(app);
      await app.waitUntilIdle();
      expect(app.dumpTables()).toEqual(before);
      expect(app.state.snackbar?.message).toBe(i18n.t('common.saveFailed'));
    }
  },
);

test('a notification action that could not be stored is applied on the next foreground', async () => {
  const { app, hook } = await startAppWithBacklog();
  hook.listener = () => {
    throw new Error('database is locked');
  };
  await expect(app.pressButton('skip')).rejects.toThrow('not committed');
  hook.listener = null;
  app.platform.lifecycle.enterForeground();
  await app.waitUntilIdle();
  expect(app.listDoses().map(({ status }) => status)).toContain('skipped');
});
