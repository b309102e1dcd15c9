import { expect, test } from './support/fixtures';
import type { PreviewDriver } from './support/previewDriver';
import {
  completeOnboarding,
  fillField,
  openTab,
  pressButton,
  saveItem,
  startNewItem,
} from './support/screens';

/** The dates of the pending notifications that have dose buttons. */
async function listReminderDates(preview: PreviewDriver): Promise<(string | undefined)[]> {
  const { pending } = await preview.call('getStatus');
  return pending.filter(({ hasActions }) => hasActions).map(({ wallClock }) => wallClock?.date);
}

test.beforeEach(({ page }) => completeOnboarding(page));

test.describe('a paused auto-dose item', () => {
  test.beforeEach(async ({ page }) => {
    await startNewItem(page, 'Zinc', '30');
    await page.getByRole('switch', { name: 'Auto-dose' }).click();
    await saveItem(page);
    await pressButton(page, /^Zinc, 30 tablets/);
    await pressButton(page, 'Pause');
  });

  test('is not resumed by an edit', async ({ page, preview }) => {
    await pressButton(page, 'Edit');
    await fillField(page, 'Name', 'Zinc citrate');
    await saveItem(page);

    await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
    await expect.poll(() => listReminderDates(preview)).toEqual([]);
  });

  test('has no doses for the paused days once it is resumed', async ({ page, preview }) => {
    await preview.call('setLocalTime', '2027-01-17 12:00');
    await pressButton(page, 'Resume');

    await expect(page.getByText(/^30 tablets · Lasts until/)).toBeVisible();
    await expect.poll(async () => (await listReminderDates(preview))[0]).toBe('2027-01-18');
  });
});

test('a monthly dose on day 31 falls on the last day of February', async ({ page, preview }) => {
  await preview.call('setLocalTime', '2027-02-25 07:00');
  await startNewItem(page, 'B12 injection', '6');

  await pressButton(page, /^Repeat: /);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await fillField(page, 'Day of the month', '31');
  await saveItem(page);

  await expect.poll(() => listReminderDates(preview)).toEqual(['2027-02-28']);
});

test('a cycle reminds on its days on only', async ({ page, preview }) => {
  await startNewItem(page, 'Estradiol', '28');

  await pressButton(page, /^Repeat: /);
  await page.getByRole('radio', { name: 'Days on and off' }).click();
  await fillField(page, 'Days on', '2');
  await fillField(page, 'Days off', '3');
  await saveItem(page);

  await expect
    .poll(() => listReminderDates(preview))
    .toEqual(['2027-01-14', '2027-01-15', '2027-01-19', '2027-01-20']);
});

test('an item with reminders off is listed on Today but does not notify', async ({
  page,
  preview,
}) => {
  await startNewItem(page, 'Zinc', '30');
  await saveItem(page);
  await startNewItem(page, 'Magnesium', '30');
  await pressButton(page, 'More options');
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await saveItem(page);

  await preview.call('setLocalTime', '2027-01-14 08:00');

  expect((await preview.call('getStatus')).displayed).toMatchObject([{ title: 'Zinc' }]);
  await openTab(page, 'Today');
  await expect(page.getByRole('button', { name: /^Magnesium, 08:00/ })).toBeVisible();
});

test('a refused save scrolls back to the first error', async ({ page }) => {
  await startNewItem(page, '', '30');
  await pressButton(page, 'More options');
  await fillField(page, 'Notes', 'From the chemist');
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).not.toBeInViewport();

  await pressButton(page, 'Save');

  await expect(page.getByText('Enter a name')).toBeInViewport();
});

test('Restock lists what to buy for a trip, and a refill clears it', async ({ page, preview }) => {
  await startNewItem(page, 'Zinc', '40');
  await saveItem(page);
  await pressButton(page, 'Restock');
  await expect(page.getByRole('heading', { name: 'Nothing to buy' })).toBeVisible();

  await page.getByRole('radio', { name: 'A date' }).click();
  await preview.pickDateTime('2027-03-04');
  await expect(page.getByText('Buy 10 tablets')).toBeVisible();
  await pressButton(page, 'Refill Zinc');
  await expect(page.getByText('New total: 50 tablets')).toBeVisible();
  await pressButton(page, 'Add to stock');

  await expect(page.getByRole('heading', { name: 'Nothing to buy' })).toBeVisible();
});

test('an auto-dose item that runs low with the app closed alerts once, and the alert opens it', async ({
  page,
  preview,
}) => {
  await startNewItem(page, 'Zinc', '10');
  await page.getByRole('switch', { name: 'Auto-dose' }).click();
  await saveItem(page);

  await preview.call('restartApp', '2027-01-17 12:00');

  const { fired } = await preview.call('getStatus');
  const alerts = fired.filter(({ channel }) => channel === 'stock');
  expect(alerts).toMatchObject([
    { title: 'Zinc is running low', firedAt: Date.parse('2027-01-16T10:00Z') },
  ]);
  await preview.call('pressButton', alerts[0]!.id, 'open');
  await expect(page.getByRole('heading', { name: 'Zinc' })).toBeVisible();
  await expect(page.getByText(/^6 tablets · Lasts until/)).toBeVisible();
});

test('dragging an item reorders the list', async ({ page, preview }) => {
  await preview.call('loadSampleData', 'family');
  await openTab(page, 'Items');
  const cards = page.getByRole('button', { name: /days left/ });
  const { x, y, width, height } = (await cards.first().boundingBox())!;

  await page.mouse.move(x + width - 20, y + 38);
  await page.mouse.down();
  await expect(cards.first().locator('..')).not.toHaveCSS('box-shadow', 'none');
  await page.mouse.move(x + width - 20, y + 38 + height * 1.2, { steps: 20 });
  await page.mouse.up();

  await expect(cards.nth(1)).toHaveAccessibleName(/^Metformin/);
});
