import { screen } from '@testing-library/react-native';

import { FakeServer } from '../fakeServer';
import { addHistory, backUpOtherPhone, dumpPhone, dumpUserData, EMAIL } from '../support/account';
import {
  linkThroughScreens,
  pressButton,
  renderLinkedSettings,
  renderSettings,
} from '../support/accountScreens';
import { HeadlessApp, startHeadlessApp } from '../support/headlessApp';

test('check 11: after a reinstall, the same account restores the data and the reminders', async () => {
  const server = new FakeServer();
  const oldPhone = await startHeadlessApp({ apiAdapter: server.adapter });
  await addHistory(oldPhone);
  oldPhone.platform.closeApp();
  const firstInstall = await renderSettings(server, { platform: oldPhone.platform });
  await linkThroughScreens(server);
  await pressButton('Back up now');
  await screen.findByText(/^Last backup: Today, 09:00/);
  firstInstall.close();

  const { platform, store } = await renderSettings(server, { localTime: '2027-01-15 09:00' });
  await linkThroughScreens(server);
  await screen.findByText('This account has a backup');
  await pressButton('Restore');
  await pressButton('Replace this phone’s data');
  await screen.findByRole('alert', { name: 'Your backup has been restored' });

  const newPhone = new HeadlessApp(platform, store);
  expect(newPhone.state.items).toMatchObject([
    { name: 'Metformin', quantity: 99_00, categories: [{ name: 'Mum' }] },
    { name: 'B12 5 µg', quantity: 98_00 },
  ]);
  expect(dumpUserData(newPhone)).toEqual(dumpUserData(oldPhone));
  expect(newPhone.listPendingTimes()).toContain('2027-01-16 08:00');
  expect(newPhone.notifications.pending).toEqual(oldPhone.notifications.pending);
});

test('check 12: Back up now in airplane mode says "No connection, try again" and changes nothing', async () => {
  const server = new FakeServer();
  const { platform, store } = await renderLinkedSettings(server);
  const phone = new HeadlessApp(platform, store);
  const before = dumpPhone(phone);
  platform.network.setOnline(false);

  await pressButton('Back up now');

  expect(await screen.findByRole('alert', { name: 'No connection, try again' })).toBeVisible();
  expect(dumpPhone(phone)).toEqual(before);
  expect(server.backupsByEmail.size).toBe(0);
});

test('case 27: an empty new phone leaves the backup unchanged until Replace is chosen', async () => {
  const server = new FakeServer();
  await backUpOtherPhone(server);
  const backup = server.backupsByEmail.get(EMAIL);
  await renderSettings(server, { localTime: '2027-01-16 12:00' });
  await linkThroughScreens(server);
  await screen.findByText('This account has a backup');
  await pressButton('Not now');

  await pressButton('Back up now');
  await screen.findByText(/^Backup made: Yesterday, 09:00/);
  await pressButton('Cancel');
  expect(server.backupsByEmail.get(EMAIL)).toBe(backup);

  await pressButton('Back up now');
  await pressButton('Replace backup');
  await screen.findByRole('alert', { name: 'Backup complete' });
  expect(server.backupsByEmail.get(EMAIL)?.json).not.toContain('Metformin');
});
