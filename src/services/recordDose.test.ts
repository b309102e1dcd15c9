import { startHeadlessApp } from '../../test/support/headlessApp';

async function startWithDueDose(overrides = {}) {
  const app = await startHeadlessApp();
  await app.addItem(overrides);
  await app.setTime('2027-01-14 08:04');
  return app;
}

const intake = { amount: 2_00, at: { date: '2027-01-14', time: '07:30' } };

test('repeating Taken changes nothing', async () => {
  const app = await startWithDueDose();
  await app.recordDose('taken');
  const before = app.dumpTables();
  await app.recordDose('taken');
  expect(app.dumpTables()).toEqual(before);
});

test('Taken confirms an auto dose without using more stock', async () => {
  const app = await startWithDueDose({ autoDose: true });
  await app.recordDose('taken');
  expect(app.listDoses()).toMatchObject([{ status: 'taken', source: 'user' }]);
  expect(app.item.quantity).toBe(99_00);
});

test('Taken may bring the stock below zero', async () => {
  const app = await startWithDueDose({ quantity: 50 });
  await app.recordDose('taken');
  expect(app.item).toMatchObject({ quantity: -50, daysLeft: 0 });
});

test('a dose marked days later has no time of intake', async () => {
  const app = await startWithDueDose();
  await app.setTime('2027-01-17 12:00');
  await app.recordDose('taken', '2027-01-14');
  expect(app.listDoses('2027-01-14')).toMatchObject([{ status: 'taken', takenTime: null }]);
});

test('a stored notification action keeps the time of the button press', async () => {
  const app = await startWithDueDose();
  app.platform.closeApp();
  await app.pressButton('taken');
  await app.setTime('2027-01-14 20:00');
  await app.launch();
  expect(app.listDoses()).toMatchObject([{ source: 'notification', takenTime: '08:04' }]);
});

test('a notification action for a deleted item is ignored', async () => {
  const app = await startWithDueDose();
  const notificationId = app.notifications.displayed[0]!.id;
  app.actions.deleteItem(app.item.id);
  await app.platform.scheduler.replayResponse({
    responseId: '1',
    notificationId,
    action: 'taken',
    respondedAt: app.state.clock.now,
  });
  expect(app.listDoses()).toMatchObject([{ status: 'unmarked' }]);
});

describe('a correction', () => {
  test('stores the amount and time and keeps the ledger right', async () => {
    const app = await startWithDueDose();
    await app.recordDose('taken');
    app.actions.correctDose(app.listDoses()[0]!.id, intake);
    expect(app.listDoses()).toMatchObject([
      { amount: 2_00, takenTime: '07:30', timeOfDay: '08:00' },
    ]);
    expect(app.item.quantity).toBe(98_00);
  });

  test('is reverted to the scheduled amount by Undo', async () => {
    const app = await startWithDueDose();
    app.actions.correctDose(app.listDoses()[0]!.id, intake);
    await app.recordDose('undo');
    expect(app.listDoses()).toMatchObject([{ amount: 1_00 }]);
    expect(app.item.quantity).toBe(100_00);
  });
});

describe('an extra dose', () => {
  async function startWithExtraDose() {
    const app = await startWithDueDose();
    app.actions.logExtraDose(app.item.id, intake);
    return app;
  }

  test('lowers the stock', async () => {
    expect((await startWithExtraDose()).item.quantity).toBe(98_00);
  });

  test('disappears and returns its stock on Undo', async () => {
    const app = await startWithExtraDose();
    await app.recordDose('undo');
    expect(app.listDoses()).toMatchObject([{ isExtra: false }]);
    expect(app.item.quantity).toBe(100_00);
  });

  test('does not count as a taken dose of its day', async () => {
    const app = await startWithExtraDose();
    const [summary] = app.queries.listDaySummaries({ from: '2027-01-14', to: '2027-01-14' }, null);
    expect(summary).toMatchObject({ takenCount: 0, unmarkedCount: 1, extraCount: 1 });
  });

  test('counts in the recent intake together with scheduled doses', async () => {
    const app = await startWithExtraDose();
    await app.pressButton('taken');
    expect(app.queries.getRecentIntake(app.item.id)).toMatchObject({
      todayCount: 2,
      todayAmount: 3_00,
      lastDose: { takenTime: '08:04' },
    });
  });
});
