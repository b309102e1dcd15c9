import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function completeOnboarding(page: Page): Promise<void> {
  await pressButton(page, 'Skip');
  await pressButton(page, 'I understand');
  await pressButton(page, 'Allow reminders');
}

/** Opens the editor from Items and enters a name and a quantity. One dose a day at 08:00 is preset. */
export async function startNewItem(page: Page, name: string, quantity: string): Promise<void> {
  await openTab(page, 'Items');
  await pressButton(page, 'Add item');
  await fillField(page, 'Name', name);
  await fillField(page, 'How many you have', quantity);
}

/** Saves the editor and waits until it has closed. */
export async function saveItem(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Save', exact: true }).waitFor({ state: 'detached' });
}
