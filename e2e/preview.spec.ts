import { expect, test } from './support/fixtures';

test('the preview keeps its clock and reminders across a reload', async ({ preview }) => {
  await preview.call('loadSampleData', 'family');
  await preview.call('setLocalTime', '2027-01-14 08:00');

  await preview.reload();

  const { localTime, displayed } = await preview.call('getStatus');
  expect(localTime).toMatch(/^2027-01-14T08:0/);
  expect(displayed).not.toEqual([]);
});
