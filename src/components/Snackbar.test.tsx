import { screen } from '@testing-library/react-native';

import { queryButton, renderWithItems } from '../../test/support/doseScreens';

test('a snackbar ends when the user leaves its screen', async () => {
  const app = await renderWithItems([{}]);
  await app.press('Mark Vitamin D at 08:00 as taken');
  await app.press('Items', 'tab');
  expect(queryButton('Undo')).toBeNull();
});

test('a snackbar from a closing screen shows on the next one', async () => {
  const app = await renderWithItems([{}]);
  await app.press(/^Vitamin D, 08:00/);
  await app.press(/^View item/);
  await app.press('Edit');
  await app.press('Delete item');
  await app.press('Delete');
  expect(screen.getByText('Vitamin D deleted')).toBeOnTheScreen();
});
