import { expect, test } from './support/fixtures';
import { completeOnboarding, fillField, openTab, pressButton, saveItem } from './support/screens';

test('Taken on a reminder lowers the stock, and a reload keeps it', async ({ page, preview }) => {
  await completeOnboarding(page);
  await pressButton(page, 'Add item');
  await fillField(page, 'Name', 'Vitamin D');
  await fillField(page, 'How many you have', '60');
  await pressButton(page, 'Add Bedtime');
  await saveItem(page);
  await openTab(page, 'Items');
  await expect(page.getByLabel('Vitamin D, 60 tablets, 30 days left')).toBeVisible();

  await preview.call('setLocalTime', '2027-01-14 08:00');
  const { displayed } = await preview.call('getStatus');
  expect(displayed).toMatchObject([{ title: 'Vitamin D', hasActions: true }]);
  await preview.call('pressButton', displayed[0]!.id, 'taken');
  await expect(page.getByLabel('Vitamin D, 59 tablets, 29 days left')).toBeVisible();

  await preview.reload();
  await openTab(page, 'Items');
  await expect(page.getByLabel('Vitamin D, 59 tablets, 29 days left')).toBeVisible();
});
