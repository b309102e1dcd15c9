import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

export async function findSeriousAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The preview has no frames, which the default mode opens a second page for.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Seven day cells share a row, so on a phone under 336 dp a seventh of its width is their minimum. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .flatMap((control) => {
          const name = control.ariaLabel ?? control.textContent;
          const isDayCell = control.role === 'radio' && /^\w+day,? /.test(name);
          const minWidth = isDayCell ? Math.min(minSize, Math.floor(innerWidth / 7)) : minSize;
          const { width, height } = control.getBoundingClientRect();
          const isSmall = Math.round(width) < minWidth || Math.round(height) < minSize;
          return isSmall ? [`"${name}" is ${width} × ${height}`] : [];
        }),
    MIN_TARGET_SIZE,
  );
}
