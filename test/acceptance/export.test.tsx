import { screen } from '@testing-library/react-native';

import { createItemDraft } from '../support/drafts';
import { pressControl, renderOnSettings } from '../support/settingsScreens';
import { loadWorkbook, readSheet } from '../support/workbook';

test('check 9: one item over the last 7 days as Excel has only that item’s rows', async () => {
  const { platform } = await renderOnSettings({
    arrange({ actions }, { clock }) {
      actions.saveItem(createItemDraft({ name: 'Vitamin D' }));
      actions.saveItem(createItemDraft({ name: 'Iron' }));
      clock.setLocalTime('2027-01-30 09:00');
    },
  });
  pressControl('button', 'Export');

  pressControl('radio', 'Excel');
  pressControl('radio', '7 days');
  pressControl('checkbox', 'Iron');
  pressControl('button', 'Share Excel file');
  await screen.findByRole('button', { name: 'Share Excel file', busy: false }, { timeout: 20_000 });

  const [file] = platform.fileExporter.workbooks;
  const workbook = await loadWorkbook(file!.bytes);
  expect(file?.fileName).toBe('Dosekeep_Vitamin-D_2027-01-24_2027-01-30.xlsx');
  expect(workbook.worksheets.map(({ name }) => name)).toEqual(['Items', 'Doses']);
  expect(readSheet(workbook, 'Items')).toMatchObject([{ Item: 'Vitamin D' }]);
  expect(readSheet(workbook, 'Doses')).toMatchObject(
    [24, 25, 26, 27, 28, 29, 30].map((day) => ({
      Item: 'Vitamin D',
      Date: new Date(`2027-01-${day}`),
    })),
  );
});
