import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { completeOnboarding, pressButton } from './support/screens';

async function linkAccount(page: Page, backend: Backend, email: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Link account');
  await page.getByRole('textbox', { name: 'Email address' }).fill(` ${email.toUpperCase()} `);
  await pressButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(backend.readSignInCode(email).replace(/^.../, '$& '));
  await expect(page.getByRole('heading', { name: 'Account linked' })).toBeVisible();
}

async function readItemLabels(page: Page): Promise<string[]> {
  await page.getByRole('tab', { name: 'Items' }).click();
  const items = page.getByRole('button', { name: /days? left/ });
  await expect(items.first()).toBeVisible();
  return items.allInnerTexts();
}

test('a backup is restored after a reinstall', async ({ page, preview, backend }) => {
  const email = `${randomUUID()}@example.com`;
  await preview.call('loadSampleData', 'family');
  const itemLabels = await readItemLabels(page);
  const { pending } = await preview.call('getStatus');
  await linkAccount(page, backend, email);
  await pressButton(page, 'Back up now');
  await expect(page.getByText(/^Last backup: Today, 07:00/)).toBeVisible();

  await preview.call('reinstallApp');
  await completeOnboarding(page);
  await expect(page.getByText('Add your first item')).toBeVisible();
  await linkAccount(page, backend, email);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Replace this phone’s data');
  await expect(page.getByText('Your backup has been restored')).toBeVisible();

  expect(await readItemLabels(page)).toEqual(itemLabels);
  expect(new Set((await preview.call('getStatus')).pending)).toEqual(new Set(pending));
});

test('a looked-up name fills the name field', async ({ page, backend: _backend }) => {
  await completeOnboarding(page);
  await pressButton(page, 'Add item');
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await nameField.fill(' metfor');
  await pressButton(page, 'Look up name');
  await pressButton(page, 'Metformin');
  await expect(nameField).toHaveValue('Metformin');
});
