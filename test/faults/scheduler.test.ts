import { startHeadlessApp } from '../support/headlessApp';

const FAILURE = new Error('native call failed');

beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

describe.each([
  'getPermissions',
  'listPending',
  'listDisplayedIds',
  'schedule',
  'cancel',
  'dismiss',
  'present',
] as const)('when scheduler.%s throws', (method) => {
  /** Takes a displayed and a pending dose, which makes the item low and moves the window. */
  async function takeDosesWithFailure() {
    const app = await startHeadlessApp();
    await app.addItem({ quantity: 8_00 });
    app.actions.stop();
    await app.setTime('2027-01-14 08:00');
    const spy = jest.spyOn(app.platform.scheduler, method).mockRejectedValue(FAILURE);
    app.actions.recordDoses(
      [...app.listDoses(), ...app.listDoses('2027-01-15')].map(({ id }) => id),
      'taken',
    );
    await app.waitUntilIdle();
    spy.mockRestore();
    return app;
  }

  test('the doses are recorded and the failure is shown', async () => {
    const app = await takeDosesWithFailure();
    expect(app.state).toMatchObject({ hasReminderError: true, items: [{ quantity: 6_00 }] });
  });

  test('the next sync repairs the notifications', async () => {
    const app = await takeDosesWithFailure();
    await app.launch();
    expect(app.listPendingTimes()).toEqual(
      [16, 17, 18, 19, 20, 21].map((day) => `2027-01-${day} 08:00`),
    );
    expect(app.notifications.displayed).toMatchObject([{ channel: 'stock' }]);
    expect(app.state.hasReminderError).toBe(false);
  });
});

test('one reminder that cannot be scheduled does not stop the others', async () => {
  const app = await startHeadlessApp();
  jest.spyOn(app.platform.scheduler, 'schedule').mockRejectedValueOnce(FAILURE);
  await app.addItem();
  expect(app.listPendingTimes()).toHaveLength(6);
});
