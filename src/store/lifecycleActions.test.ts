import { createTestPlatform } from '../../test/support/createTestPlatform';
import { HeadlessApp, startHeadlessApp } from '../../test/support/headlessApp';

test('a first start deletes the token that survived an uninstall', async () => {
  const app = new HeadlessApp(await createTestPlatform());
  await app.platform.tokenStore.write('stale');
  await app.launch();
  expect(await app.platform.tokenStore.read()).toBeNull();
});

test('a later start keeps the token', async () => {
  const app = await startHeadlessApp();
  await app.platform.tokenStore.write('current');
  await app.launch();
  expect(await app.platform.tokenStore.read()).toBe('current');
});

test('the background task auto-logs doses and refills the window without the screens', async () => {
  const app = await startHeadlessApp();
  await app.addItem({ autoDose: true });
  app.launchInBackground();
  await app.setTime('2027-01-16 12:00');
  await app.actions.syncInBackground();
  expect(app.item.quantity).toBe(97_00);
  expect(app.listPendingTimes().at(-1)).toBe('2027-01-23 08:00');
});

test('a database that cannot be opened keeps its data and reminders until Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await startHeadlessApp();
  await app.addItem();
  app.platform.databaseFile.setOpenFailure(true);
  await app.launch();
  expect(app.state.status).toBe('failed');
  expect(app.listPendingTimes()).toHaveLength(7);
  app.platform.databaseFile.setOpenFailure(false);
  app.actions.start();
  expect(app.state).toMatchObject({ status: 'ready', items: [{ name: 'Vitamin D' }] });
});
