import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';

import { loadWorkbook, readSheet } from '../test/support/workbook';
import { expect, test } from './support/fixtures';

async function shareFile(page: Page, buttonName: string): Promise<Download> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return download;
}

test.beforeEach(async ({ page, preview }) => {
  await preview.call('loadSampleData', 'family');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Export', exact: true }).click();
});

test('a carer shares one person’s month as a PDF', async ({ page, context }) => {
  await page.getByRole('radio', { name: 'Dad' }).click();

  const download = await shareFile(page, 'Share PDF');

  expect(download.suggestedFilename()).toBe('Dosekeep_Dad_2026-12-16_2027-01-14.pdf.html');
  const report = await context.newPage();
  await report.setContent(await readFile(await download.path(), 'utf8'));
  await expect(report.getByRole('heading', { level: 1 })).toHaveText('Dose report · Dad');
  await expect(report.getByRole('row', { name: /Atorvastatin.*auto – not confirmed/ })).toHaveCount(
    29,
  );
  await expect(report.getByText('Metformin')).toHaveCount(0);
});

test('one item’s week is shared as a workbook with the rows that were counted', async ({
  page,
}) => {
  await page.getByRole('radio', { name: 'Excel' }).click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await page.getByRole('button', { name: 'Clear selected items' }).click();
  await expect(page.getByText('Nothing to export')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Metformin 500 mg' }).click();
  await expect(page.getByText('12 records · 1 item')).toBeVisible();

  const download = await shareFile(page, 'Share Excel file');

  const workbook = await loadWorkbook(await readFile(await download.path()));
  expect(readSheet(workbook, 'Items')).toMatchObject([{ Item: 'Metformin 500 mg' }]);
  expect(readSheet(workbook, 'Doses')).toMatchObject(Array(12).fill({ Category: 'Mum' }));
});
