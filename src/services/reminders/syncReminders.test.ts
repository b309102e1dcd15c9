import { createScheduleDraft } from '../../../test/support/drafts';
import { startHeadlessApp } from '../../../test/support/headlessApp';

async function startWithItem(overrides = {}) {
  const app = await startHeadlessApp();
  await app.addItem(overrides);
  return app;
}

describe('the window', () => {
  test('ends with a notice at the first dose after 7 days', async () => {
    const app = await startWithItem();
    expect(app.listPendingTimes()).toHaveLength(7);
    expect(app.listPendingTimes(/^notice/)).toEqual(['2027-01-21 08:00']);
  });

  test('is extended to the next dose if it would hold none', async () => {
    const app = await startWithItem({
      schedules: [createScheduleDraft({ pattern: { type: 'monthly', dayOfMonth: 1 } })],
    });
    expect(app.listPendingTimes()).toEqual(['2027-02-01 08:00']);
    expect(app.listPendingTimes(/^notice/)).toEqual(['2027-03-01 08:00']);
  });

  test('has no notice without a later dose', async () => {
    const app = await startWithItem({
      schedules: [createScheduleDraft({ endDate: '2027-01-16' })],
    });
    expect(app.listPendingTimes(/^notice/)).toEqual([]);
  });

  test('is refilled by a notification action', async () => {
    const app = await startWithItem();
    app.launchInBackground();
    await app.setTime('2027-01-17 08:00');
    await app.pressButton('taken');
    expect(app.listPendingTimes().at(-1)).toBe('2027-01-24 08:00');
  });

  test('changes only the notifications that differ after a write', async () => {
    const app = await startWithItem();
    await app.recordDose('taken');
    const schedule = jest.spyOn(app.platform.scheduler, 'schedule');
    await app.recordDose('undo');
    expect(schedule.mock.calls).toMatchObject([[{ wallClock: { date: '2027-01-14' } }]]);
  });

  test('is scheduled in full on foreground', async () => {
    const app = await startWithItem();
    const schedule = jest.spyOn(app.platform.scheduler, 'schedule');
    app.platform.lifecycle.enterForeground();
    await app.waitUntilIdle();
    expect(schedule).toHaveBeenCalledTimes(8);
  });

  test('keeps a reminder that is due but not yet delivered', async () => {
    const app = await startWithItem();
    const { scheduler } = app.platform;
    jest.spyOn(scheduler, 'listPending').mockResolvedValue(await scheduler.listPending());
    const cancel = jest.spyOn(scheduler, 'cancel');
    await app.setTime('2027-01-14 08:05');
    expect(cancel).not.toHaveBeenCalled();
  });

  test('is filled once the permission is granted', async () => {
    const app = await startHeadlessApp({ permissions: { notifications: 'denied' } });
    await app.addItem();
    app.platform.scheduler.setPermissions({ notifications: 'granted' });
    app.platform.lifecycle.enterForeground();
    await app.waitUntilIdle();
    expect(app.listPendingTimes()).toHaveLength(7);
  });

  test('is restored after the clock was set ahead by mistake', async () => {
    const app = await startWithItem({ autoDose: true });
    await app.setTime('2027-02-14 07:00');
    await app.setTime('2027-01-14 07:00');
    expect(app.listPendingTimes()).toHaveLength(7);
  });

  test('leaves out an item whose reminders are off', async () => {
    expect((await startWithItem({ remindersEnabled: false })).notifications.pending).toEqual([]);
  });
});

test('marking a dose in the app dismisses its notification', async () => {
  const app = await startWithItem();
  await app.setTime('2027-01-14 08:00');
  await app.recordDose('taken');
  expect(app.notifications.displayed).toEqual([]);
});

test('a dose that was undone after an edit is not reminded with the new time and amount', async () => {
  const app = await startWithItem();
  await app.setTime('2027-01-14 08:00');
  await app.recordDose('taken');
  await app.editSchedules({ timeOfDay: '20:00', amount: 2_00 });
  await app.recordDose('undo');
  expect(app.listPendingTimes()[0]).toBe('2027-01-15 20:00');
});

test('a reminder whose time is skipped by flying east is shown at once', async () => {
  const app = await startHeadlessApp({
    timeZone: 'America/New_York',
    localTime: '2027-01-13 12:00',
  });
  await app.addItem();
  await app.setTime('2027-01-14 04:00');
  await app.setTimeZone('Europe/London');
  expect(app.notifications.displayed).toMatchObject([{ title: 'Vitamin D', hasActions: true }]);
});

test('reminders of auto-logged doses are dismissed after a day', async () => {
  const app = await startWithItem({ autoDose: true });
  await app.setTime('2027-01-17 09:00');
  expect(app.notifications.displayed).toHaveLength(1);
});

test('an unanswered reminder stays displayed for days', async () => {
  const app = await startWithItem();
  await app.setTime('2027-01-17 09:00');
  expect(app.notifications.displayed).toHaveLength(4);
});

test('old unanswered reminders are dismissed before they can block new ones', async () => {
  const app = await startWithItem({
    schedules: Array(5)
      .fill(null)
      .map(() => createScheduleDraft()),
  });
  await app.setTime('2027-01-18 09:00');
  expect(app.notifications.displayed).toHaveLength(5);
});

test('a reminder names the amount, the instruction and the categories', async () => {
  const app = await startHeadlessApp();
  app.actions.saveCategory({ id: null, name: 'Mum', color: 'violet' });
  await app.addItem({ instruction: 'withFood', categoryIds: [app.state.categories[0]!.id] });
  expect(app.notifications.pending[0]).toMatchObject({
    title: 'Vitamin D',
    body: '1 tablet at 08:00 · With food · Mum',
  });
});

describe('a snooze', () => {
  async function startWithSnooze() {
    const app = await startWithItem();
    await app.setTime('2027-01-14 08:02');
    await app.pressButton('snooze');
    return app;
  }

  test('survives a restart', async () => {
    const app = await startWithSnooze();
    await app.platform.scheduler.cancelAll();
    await app.launch();
    expect(app.listPendingTimes(/snooze/)).toEqual(['2027-01-14 08:12']);
  });

  test('ends when the dose is answered', async () => {
    const app = await startWithSnooze();
    await app.recordDose('skip');
    expect(app.listPendingTimes(/snooze/)).toEqual([]);
  });

  test('fires a reminder that can mark the dose', async () => {
    const app = await startWithSnooze();
    await app.setTime('2027-01-14 08:12');
    await app.pressButton('taken');
    expect(app.listDoses()).toMatchObject([{ status: 'taken' }]);
  });
});

describe('a follow-up', () => {
  async function startWithFollowUp(overrides = {}) {
    const app = await startWithItem(overrides);
    app.actions.updateSettings({ followUpMinutes: 30 });
    await app.setTime('2027-01-14 08:05');
    return app;
  }

  test('is pending for an unanswered dose', async () => {
    expect((await startWithFollowUp()).listPendingTimes(/followUp/)[0]).toBe('2027-01-14 08:30');
  });

  test.each(['taken', 'snooze'] as const)('is cancelled by "%s"', async (action) => {
    const app = await startWithFollowUp();
    await app.pressButton(action);
    expect(app.listPendingTimes(/followUp/)[0]).toBe('2027-01-15 08:30');
  });

  test('is not sent for doses that auto-dose answers', async () => {
    expect((await startWithFollowUp({ autoDose: true })).listPendingTimes(/followUp/)).toEqual([]);
  });
});
