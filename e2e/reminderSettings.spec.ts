import { expect, test } from './support/fixtures';
import type { PreviewDriver } from './support/previewDriver';

async function listDisplayedTitles(preview: PreviewDriver): Promise<string[]> {
  const { displayed } = await preview.call('getStatus');
  return displayed.filter(({ channel }) => channel === 'dose').map(({ title }) => title);
}

test.beforeEach(async ({ page, preview }) => {
  await preview.call('loadSampleData', 'family');
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('only a dose that is still unanswered gets a follow-up', async ({ page, preview }) => {
  await page.getByRole('button', { name: 'Follow-up, Off' }).click();
  await page.getByRole('radio', { name: 'After 15 minutes' }).click();
  await preview.call('setLocalTime', '2027-01-14 08:00');
  const { displayed } = await preview.call('getStatus');
  await preview.call(
    'pressButton',
    displayed.find(({ title }) => title === 'Vitamin D')!.id,
    'taken',
  );

  await preview.call('advanceMinutes', 15);

  const followUps = (await listDisplayedTitles(preview)).filter((title) =>
    /not marked/i.test(title),
  );
  expect(followUps).toEqual(['08:00 · 2 doses not marked yet']);
});

test('private reminders name no item, also after a restart', async ({ page, preview }) => {
  await page.getByRole('switch', { name: 'Private reminders' }).click();
  await preview.reload();

  await preview.call('setLocalTime', '2027-01-14 08:00');

  expect(await listDisplayedTitles(preview)).toEqual(Array(3).fill('Time for your dose'));
  const { pending } = await preview.call('getStatus');
  expect(JSON.stringify(pending)).not.toMatch(/Metformin|Ramipril|Vitamin|Mum|Dad/);
});

test.describe('the reminder check, opened with the permission denied,', () => {
  test.beforeEach(async ({ page, preview }) => {
    await preview.call('setPermissions', { notifications: 'denied' });
    await page.getByRole('button', { name: 'Reminder check, Off' }).click();
  });

  test('opens the system setting', async ({ page, preview }) => {
    await page.getByRole('button', { name: 'Allow notifications' }).click();

    expect((await preview.call('getStatus')).openedSettings).toEqual(['notifications']);
  });

  test('delivers a test reminder once the permission is granted', async ({ page, preview }) => {
    await preview.call('setPermissions', { notifications: 'granted' });
    await expect(page.getByText(/^Reminders are set until/)).toBeVisible();
    await page.getByRole('button', { name: 'Send a test reminder' }).click();
    await expect(page.getByText(/^Coming in 5 seconds/)).toBeVisible();
    await preview.call('advanceMinutes', 1);

    expect(await listDisplayedTitles(preview)).toEqual(['Test reminder']);
  });
});
