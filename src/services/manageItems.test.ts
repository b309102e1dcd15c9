import { startHeadlessApp } from '../../test/support/headlessApp';

describe('a deleted item', () => {
  async function startWithDeletedItem() {
    const app = await startHeadlessApp();
    await app.addItem();
    await app.setTime('2027-01-14 08:00');
    app.actions.deleteItem(app.item.id);
    await app.waitUntilIdle();
    return app;
  }

  test('keeps its records under its name', async () => {
    const app = await startWithDeletedItem();
    expect(app.listDoses()).toMatchObject([{ itemName: 'Vitamin D', isItemDeleted: true }]);
  });

  test('has no pending or displayed notification', async () => {
    expect((await startWithDeletedItem()).notifications).toMatchObject({
      pending: [],
      displayed: [],
    });
  });
});

describe('a paused item', () => {
  async function startWithPausedItem() {
    const app = await startHeadlessApp();
    await app.addItem({ autoDose: true });
    await app.setTime('2027-01-14 12:00');
    app.actions.setItemPaused(app.item.id, true);
    await app.setTime('2027-01-17 12:00');
    return app;
  }

  test('has no reminders', async () => {
    expect((await startWithPausedItem()).notifications.pending).toEqual([]);
  });

  test('stays paused after an edit', async () => {
    const app = await startWithPausedItem();
    await app.editSchedules({ timeOfDay: '20:00' });
    expect(app.listDoses()).toEqual([]);
  });

  test('has no record for the paused days after it is resumed', async () => {
    const app = await startWithPausedItem();
    app.actions.setItemPaused(app.item.id, false);
    await app.setTime('2027-01-18 12:00');
    expect(app.selectRows('SELECT localDate FROM dose_records')).toEqual([
      { localDate: '2027-01-14' },
      { localDate: '2027-01-18' },
    ]);
  });
});

test('reordering a filtered list leaves the other items in their positions', async () => {
  const app = await startHeadlessApp();
  for (const name of ['A', 'B', 'C']) await app.addItem({ name });
  const [first, , third] = app.state.items;
  app.actions.reorderItems([third!.id, first!.id]);
  expect(app.state.items.map(({ name }) => name)).toEqual(['C', 'B', 'A']);
});
