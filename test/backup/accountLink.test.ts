import { FakeServer } from '../fakeServer';
import {
  backUpOtherPhone,
  dumpUserData,
  EMAIL,
  linkAccount,
  startLinkedApp,
  unwrapResult,
} from '../support/account';

let server: FakeServer;
beforeEach(() => {
  server = new FakeServer();
});

test('a locked keychain fails the action and keeps the link', async () => {
  const app = await startLinkedApp(server);
  app.platform.tokenStore.state.setState({ isLocked: true });
  expect(await app.actions.backUp()).toMatchObject({ error: { reason: 'tokenStoreUnavailable' } });
  app.platform.tokenStore.state.setState({ isLocked: false });
  expect(await app.actions.backUp()).toMatchObject({ ok: true });
});

test('a refused token is deleted and expires the link', async () => {
  const app = await startLinkedApp(server);
  server.signIn.emailsByToken.clear();
  expect(await app.actions.backUp()).toMatchObject({ error: { reason: 'unauthorized' } });
  expect(app.queries.getAccountLink()).toMatchObject({ email: EMAIL, isExpired: true });
  expect(await app.platform.tokenStore.read()).toBeNull();
});

test('a database that reached this phone without its token expires the link', async () => {
  const app = await startLinkedApp(server);
  await app.platform.tokenStore.clear();
  await app.actions.backUp();
  expect(app.queries.getAccountLink()).toMatchObject({ isExpired: true });
});

test('after linking an expired account again, its own backup is no conflict', async () => {
  const app = await backUpOtherPhone(server);
  server.signIn.emailsByToken.clear();
  await app.actions.backUp();
  await linkAccount(app.actions, server);
  expect(await unwrapResult(app.actions.backUp())).toEqual({ type: 'stored' });
});

test('linking another account forgets the last backup', async () => {
  const app = await backUpOtherPhone(server);
  await app.actions.requestSignInCode('bo@example.com');
  await app.actions.linkAccount('bo@example.com', server.signIn.readCode('bo@example.com'));
  expect(app.queries.getAccountLink()).toMatchObject({ lastBackupAt: null, etag: null });
});

test.each([
  { action: 'unlinkAccount', backupCount: 1 },
  { action: 'deleteAccount', backupCount: 0 },
] as const)(
  '$action removes link and token, keeps local data and leaves $backupCount backups',
  async ({ action, backupCount }) => {
    const app = await backUpOtherPhone(server);
    const before = dumpUserData(app);
    await unwrapResult(app.actions[action]());
    expect(app.queries.getAccountLink()).toBeNull();
    expect(await app.platform.tokenStore.read()).toBeNull();
    expect(dumpUserData(app)).toEqual(before);
    expect(server.backupsByEmail.size).toBe(backupCount);
  },
);

test('deleting the account offline keeps the link', async () => {
  const app = await startLinkedApp(server);
  app.platform.network.setOnline(false);
  expect(await app.actions.deleteAccount()).toMatchObject({ error: { reason: 'noConnection' } });
  expect(app.queries.getAccountLink()).toMatchObject({ isExpired: false });
});
