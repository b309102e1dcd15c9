import { screen } from '@testing-library/react-native';

import { createItemDraft, createScheduleDraft } from '../../../test/support/drafts';
import { fillPastExportLimit } from '../../../test/support/exportFiles';
import type { RenderedApp } from '../../../test/support/renderApp';
import { pressControl, renderOnSettings } from '../../../test/support/settingsScreens';
import { pickDateTime } from '../../../test/support/TestDateTimePicker';

/** Iron, in the category Mum, and Zinc have a record on each day from 1 December to 14 January. */
async function renderExport(): Promise<RenderedApp> {
  const app = await renderOnSettings({
    localTime: '2026-12-01 07:00',
    arrange({ actions, state }, { clock }) {
      actions.saveCategory({ id: null, name: 'Mum', color: 'violet' });
      const categoryIds = state.getState().categories.map(({ id }) => id);
      const schedules = [createScheduleDraft({ startDate: '2026-12-01' })];
      actions.saveItem(createItemDraft({ name: 'Iron', schedules, categoryIds }));
      actions.saveItem(createItemDraft({ name: 'Zinc', schedules }));
      clock.setLocalTime('2027-01-14 09:00');
    },
  });
  pressControl('button', 'Export');
  return app;
}

const getShareButton = () => screen.getByRole('button', { name: 'Share PDF' });

afterEach(() => jest.restoreAllMocks());

test('it starts with a PDF of all items over the last 30 days', async () => {
  await renderExport();

  expect(screen.getByRole('radio', { name: 'PDF' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  expect(screen.getByText('60 records · 2 items')).toBeOnTheScreen();
});

test('a category selects its items and titles the report', async () => {
  const { platform, perform } = await renderExport();

  pressControl('radio', 'Mum');
  await perform(() => pressControl('button', 'Share PDF'));

  expect(screen.getByRole('checkbox', { name: 'Zinc' })).not.toBeChecked();
  expect(platform.fileExporter.pdfs[0]?.html).toContain('Dose report · Mum');
});

test('picking a date updates the count and clears the preset', async () => {
  await renderExport();

  pressControl('button', /^From:/);
  pickDateTime('2027-01-12');

  expect(screen.getByText('6 records · 2 items')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '30 days' })).not.toBeChecked();
});

test('an end before the start moves the start', async () => {
  await renderExport();

  pressControl('button', /^To:/);
  pickDateTime('2026-12-05');

  expect(screen.getByRole('button', { name: 'From: 5 Dec 2026' })).toBeOnTheScreen();
});

test('dates without records have nothing to export', async () => {
  await renderExport();

  pressControl('button', /^To:/);
  pickDateTime('2026-11-01');

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  expect(getShareButton()).toBeDisabled();
});

test('with no item selected there is nothing to export', async () => {
  await renderExport();

  pressControl('button', 'Clear selected items');

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

test('without items it offers to add one', async () => {
  await renderOnSettings({ arrange: () => {} });

  pressControl('button', 'Export');

  expect(screen.getByRole('heading', { name: 'Nothing to export' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add item' })).toBeOnTheScreen();
});

test('a deleted item with records is offered and marked', async () => {
  const { store, perform } = await renderExport();

  await perform(() => store.actions.deleteItem(store.state.getState().items[1]!.id));

  expect(screen.getByRole('checkbox', { name: 'Zinc' })).toHaveTextContent(/Deleted · 30 records/);
});

test('past the limit it asks for fewer days', async () => {
  const { platform } = await renderExport();
  fillPastExportLimit(platform);

  pressControl('radio', '90 days');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'One file holds up to 50,000 records. Choose fewer days.',
  );
  expect(getShareButton()).toBeDisabled();
});

test('progress shows and the button is blocked until the share sheet closes', async () => {
  const { platform, perform } = await renderExport();
  let closeShareSheet = () => {};
  platform.fileExporter.sharePdf = () => new Promise((resolve) => (closeShareSheet = resolve));

  await perform(() => pressControl('button', 'Share PDF'));
  expect(screen.getByRole('progressbar', { name: 'Preparing your file…' })).toBeOnTheScreen();
  expect(getShareButton()).toBeDisabled();

  await perform(() => closeShareSheet());
  expect(getShareButton()).toBeEnabled();
});

test('a failure is shown, and a second try works', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { platform, perform } = await renderExport();
  jest.spyOn(platform.fileExporter, 'sharePdf').mockRejectedValueOnce(new Error('ENOSPC'));

  await perform(() => pressControl('button', 'Share PDF'));
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be shared/);

  await perform(() => pressControl('button', 'Share PDF'));
  expect(screen.queryByRole('alert')).toBeNull();
  expect(platform.fileExporter.pdfs).toHaveLength(1);
});
