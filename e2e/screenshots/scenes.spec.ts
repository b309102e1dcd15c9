import type { Page } from '@playwright/test';

import { FLOWS } from '../scenes';
import { runFlow, SMALL_PHONE, STANDARD_PHONE } from '../scenes/flow';
import { test } from '../support/fixtures';

const MAX_PAGE_COUNT = 3;

/** Scrolls the top layer to its page number `pageIndex`. Returns false past the last page. */
function scrollToPage(page: Page, pageIndex: number): Promise<boolean> {
  return page.evaluate((index) => {
    const scroller = [...document.querySelectorAll('div')].find(
      (element) =>
        element.scrollHeight > element.clientHeight &&
        /auto|scroll/.test(getComputedStyle(element).overflowY) &&
        !element.closest('[aria-hidden=true]'),
    );
    if (!scroller) return index === 0;
    const previousTop = scroller.scrollTop;
    scroller.scrollTop = index * scroller.clientHeight * 0.95;
    return index === 0 || scroller.scrollTop > previousTop + 40;
  }, pageIndex);
}

for (const phone of [STANDARD_PHONE, SMALL_PHONE]) {
  for (const flow of FLOWS) {
    test(`${flow.name} on the ${phone.name} phone`, ({ page, preview, consoleProblems }) =>
      runFlow(flow, phone, { page, preview, consoleProblems }, async (sceneName) => {
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          for (
            let index = 0;
            index < MAX_PAGE_COUNT && (await scrollToPage(page, index));
            index++
          ) {
            const path = `screenshots/${phone.name}-${colorScheme}/${sceneName}.${index + 1}.png`;
            await page.screenshot({ path });
          }
        }
        await scrollToPage(page, 0);
      }));
  }
}
