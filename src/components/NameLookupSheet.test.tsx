import { fireEvent, screen } from '@testing-library/react-native';

import { FakeServer } from '../../test/fakeServer';
import { pressButton } from '../../test/support/accountScreens';
import { renderApp } from '../../test/support/renderApp';

async function openLookup(typedName: string, { isOnline = true } = {}) {
  const server = new FakeServer();
  const { platform } = await renderApp({ apiAdapter: server.adapter });
  platform.network.setOnline(isOnline);
  await pressButton('Add item');
  fireEvent.changeText(screen.getByLabelText('Name'), typedName);
  await pressButton('Look up name');
  return { server, platform };
}

test('a chosen name fills the name field', async () => {
  await openLookup(' MET ');
  await pressButton('Metformin');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Metformin');
});

test('an empty name asks for some letters', async () => {
  await openLookup(' ');
  expect(screen.getByText(/^Type the first few letters/)).toBeVisible();
});

test('says when no name matches', async () => {
  await openLookup('zzz');
  expect(await screen.findByText(/^No names match “zzz”/)).toBeVisible();
});

test('quick typing sends one request', async () => {
  const { server } = await openLookup('');
  server.intercept = jest.fn((_route, handle) => handle());
  for (const text of ['i', 'ib', 'ibu']) {
    fireEvent.changeText(screen.getByLabelText('Medicine or supplement'), text);
  }
  await screen.findByRole('button', { name: 'Ibuprofen' });
  expect(server.intercept).toHaveBeenCalledTimes(1);
});

test('offline, it says "No connection, try again" and leaves the field unchanged', async () => {
  await openLookup('met', { isOnline: false });
  await screen.findByRole('alert', { name: 'No connection, try again' });
  await pressButton('Close');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('met');
});

test('Retry searches again', async () => {
  const { platform } = await openLookup('met', { isOnline: false });
  await screen.findByRole('alert');
  platform.network.setOnline(true);
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: 'Metformin' })).toBeVisible();
});
