import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

// The sample has history up to 07:00 on Thursday 14 January; the 08:00 doses then become due.
test.beforeEach(async ({ preview }) => {
  await preview.call('loadSampleData', 'family');
  await preview.call('setLocalTime', '2027-01-14 08:05');
});

test('a past dose is edited in the calendar and stays edited after a reload', async ({
  page,
  preview,
}) => {
  async function openMonday(): Promise<void> {
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await page.getByRole('radio', { name: /11 January/ }).click();
  }

  await openMonday();
  await getButton(page, /^Vitamin D, 08:00, 1 tablet, Taken/).click();
  await getButton(page, 'Skip').click();
  await preview.reload();
  await openMonday();

  await expect(page.getByRole('radio', { name: /11 January, Skipped/ })).toBeChecked();
  await expect(getButton(page, /^Vitamin D, 08:00, 1 tablet, Skipped/)).toBeVisible();
});

test('a snoozed dose reminds again after a restart', async ({ page, preview }) => {
  await getButton(page, /^Vitamin D, 08:00/).click();
  await getButton(page, 'Snooze for 30 minutes').click();
  await preview.reload();
  await expect(page.getByText('Snoozed until 08:35')).toBeVisible();
  const firedCount = (await preview.call('getStatus')).fired.length;

  await preview.call('setLocalTime', '2027-01-14 08:36');

  const { fired } = await preview.call('getStatus');
  expect(fired.slice(firedCount)).toMatchObject([{ title: 'Vitamin D' }]);
});

test('an as-needed dose is logged from Today', async ({ page, preview }) => {
  await getButton(page, 'Log an extra dose').click();
  await getButton(page, 'Paracetamol 500 mg').click();
  await page.getByLabel('Amount').fill('1.5');
  await getButton(page, /^Time:/).click();
  await preview.pickDateTime('06:30');
  await getButton(page, 'Log dose').click();

  await expect(
    getButton(page, /^Paracetamol 500 mg, 06:30, 1.5 tablets, Extra dose/),
  ).toBeVisible();
});

test('correcting a dose changes its time, its amount and the stock', async ({ page, preview }) => {
  await getButton(page, 'Mark Ramipril 5 mg at 08:00 as taken').click();
  await getButton(page, /^Ramipril 5 mg, 08:00/).click();
  await expect(getButton(page, 'View item, 2 capsules')).toBeVisible();

  await getButton(page, 'Change time or amount').click();
  await page.getByLabel('Amount').fill('2');
  await getButton(page, /^Time:/).click();
  await preview.pickDateTime('07:45');
  await getButton(page, 'Save as taken').click();

  await getButton(page, /^Ramipril 5 mg, 08:00, 2 capsules, Taken 07:45/).click();
  await expect(getButton(page, 'View item, 1 capsule')).toBeVisible();
});

test('instructions and categories are on the card and in the reminder', async ({
  page,
  preview,
}) => {
  const card = getButton(page, /^Metformin 500 mg, 08:00/);
  await expect(card).toContainText('With food');
  await expect(card).toContainText('Mum');

  const { displayed } = await preview.call('getStatus');
  expect(displayed).toContainEqual(
    expect.objectContaining({
      title: 'Metformin 500 mg',
      body: '1 tablet at 08:00 · With food · Mum',
    }),
  );
});

test('paging the week strip selects the same weekday', async ({ page }) => {
  await page.getByRole('radio', { name: /14 January/ }).hover();
  await page.mouse.wheel(-390, 0);

  await expect(page.getByRole('radio', { name: /\b7 January/ })).toBeChecked();
});

test('swiping the month grid shows the next month', async ({ page }) => {
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('radio', { name: /17 January/ }).hover();
  await page.mouse.down();
  await page.mouse.move(60, 280, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'February', exact: true })).toBeVisible();
});
