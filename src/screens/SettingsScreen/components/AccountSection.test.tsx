import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../test/fakeServer';
import { replyWithError } from '../../../../test/fakeServer/reply';
import { backUpOtherPhone, EMAIL } from '../../../../test/support/account';
import { pressButton, renderLinkedSettings } from '../../../../test/support/accountScreens';

let server: FakeServer;
beforeEach(() => {
  server = new FakeServer();
});

const findAlert = (name: string | RegExp) => screen.findByRole('alert', { name });

test('Restore says so when the account has no backup', async () => {
  await renderLinkedSettings(server);
  await pressButton('Restore');
  expect(await findAlert('This account has no backup yet')).toBeVisible();
});

test('cancelling the restore confirmation keeps the data', async () => {
  await backUpOtherPhone(server);
  const { store } = await renderLinkedSettings(server);
  await pressButton('Restore');
  await screen.findByRole('heading', { name: 'Restore this backup?' });
  await pressButton('Cancel');
  expect(store.state.getState().items).toMatchObject([{ name: 'Zinc' }]);
});

test('Restore in the conflict choice restores after a confirmation', async () => {
  await backUpOtherPhone(server);
  const { store } = await renderLinkedSettings(server);
  await pressButton('Back up now');
  await screen.findByRole('heading', { name: 'Different backup found' });
  await pressButton('Restore');
  await pressButton('Replace this phone’s data');
  await findAlert('Your backup has been restored');
  expect(store.state.getState().items[0]).toMatchObject({ name: 'Metformin' });
});

test('a newer backup says "Update the app to restore"', async () => {
  server.storeBackup(EMAIL, '{"schemaVersion":99,"createdAt":"2027-01-01T00:00:00Z","data":{}}');
  await renderLinkedSettings(server);
  await pressButton('Restore');
  await pressButton('Replace this phone’s data');
  expect(await findAlert('Update the app to restore')).toBeVisible();
});

test('a backup that is too large has its own message', async () => {
  await renderLinkedSettings(server);
  server.intercept = (route, handle) =>
    route === 'PUT /backup' ? replyWithError(413, 'backup_too_large') : handle();
  await pressButton('Back up now');
  expect(await findAlert(/too large to back up/)).toBeVisible();
});

test('a running backup shows its progress', async () => {
  await renderLinkedSettings(server);
  await pressButton('Back up now');
  expect(screen.getByRole('progressbar', { name: 'Backing up' })).toBeVisible();
  await findAlert('Backup complete');
  expect(screen.queryByRole('progressbar', { name: 'Backing up' })).toBeNull();
});

test('a refused token opens the link screen with the address filled in', async () => {
  await renderLinkedSettings(server);
  server.signIn.emailsByToken.clear();
  await pressButton('Back up now');
  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test.each([
  ['Unlink account', 'Unlink', 'Account unlinked'],
  ['Delete account', 'Delete account and backup', 'Account deleted'],
])('%s asks first, then offers to link again', async (action, confirmation, message) => {
  await renderLinkedSettings(server);
  await pressButton(action);
  await pressButton(confirmation);
  await findAlert(message);
  expect(screen.getByRole('button', { name: 'Link account' })).toBeVisible();
});
