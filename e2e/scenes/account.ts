import type { Page } from '@playwright/test';

import type { FakeServer } from '../../test/fakeServer';
import { connectFakeApi } from '../support/fakeApi';
import { fillField, openTab, pressButton } from '../support/screens';
import type { Flow } from './flow';

const EMAIL = 'josephine.winterbottom@example.com';
const DAMAGED_BACKUP = JSON.stringify({
  schemaVersion: 1,
  createdAt: '2027-01-02T18:30:00.000Z',
  data: {},
});

async function openLinkScreen(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Link account');
}

async function requestCode(page: Page): Promise<void> {
  await fillField(page, 'Email address', EMAIL);
  await pressButton(page, 'Send code');
}

async function enterCode(page: Page, server: FakeServer): Promise<void> {
  await page.getByRole('textbox', { name: '6-digit code' }).waitFor();
  await fillField(page, '6-digit code', server.signIn.readCode(EMAIL));
}

export const ACCOUNT_FLOWS: Flow[] = [
  {
    name: 'link',
    start: 'empty',
    async run({ page, preview, capture }) {
      await openLinkScreen(page);
      await capture('email', 'What’s your email?');
      await requestCode(page);
      await capture('offline', 'No connection, try again');
      const server = await connectFakeApi(page, preview);
      await requestCode(page);
      await capture('code', 'Check your email');
      await fillField(
        page,
        '6-digit code',
        server.signIn.readCode(EMAIL) === '111111' ? '222222' : '111111',
      );
      await capture('wrong-code', 'That code isn’t right');
      await enterCode(page, server);
      await capture('no-backup', 'No backup yet');
      await pressButton(page, 'Back up now');
      await capture('backed-up', 'Last backup');
      await pressButton(page, 'Unlink account');
      await capture('unlink', 'Unlink this phone?');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Delete account');
      await capture('delete', 'Delete your account?');
    },
  },
  {
    name: 'backup',
    start: 'empty',
    async run({ page, preview, capture }) {
      const server = await connectFakeApi(page, preview);
      server.storeBackup(EMAIL, DAMAGED_BACKUP);
      await openLinkScreen(page);
      await requestCode(page);
      await enterCode(page, server);
      await capture('found', 'This account has a backup');
      await pressButton(page, 'Not now');
      await pressButton(page, 'Back up now');
      await capture('conflict', 'Different backup found');
      await pressButton(page, 'Restore');
      await capture('confirm-restore', 'Restore this backup?');
      await pressButton(page, 'Replace this phone’s data');
      await capture('damaged', 'This backup is damaged');
      server.intercept = () => new Promise(() => {});
      await pressButton(page, 'Back up now');
      await capture('progress', 'Keep Dosekeep open');
      await pressButton(page, 'Cancel');
      server.intercept = null;
      await preview.call('setOnline', false);
      await pressButton(page, 'Back up now');
      await capture('offline', 'No connection, try again');
      await preview.call('setOnline', true);
      server.signIn.emailsByToken.clear();
      await pressButton(page, 'Back up now');
      await capture('expired', 'we need to check your email again');
    },
  },
];
