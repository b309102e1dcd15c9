import { FLOWS } from './scenes';
import { runFlow, SMALL_PHONE, STANDARD_PHONE } from './scenes/flow';
import { findSeriousAxeViolations, findSmallTargets } from './support/accessibilityProblems';
import { expect, test } from './support/fixtures';
import { findLayoutProblems } from './support/layoutProblems';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const flow of FLOWS) {
  test(`the ${flow.name} scenes have no serious axe violation and no small target`, ({
    page,
    preview,
    consoleProblems,
  }) =>
    runFlow(flow, STANDARD_PHONE, { page, preview, consoleProblems }, async (sceneName) => {
      expect.soft(await findSeriousAxeViolations(page), sceneName).toEqual([]);
      expect.soft(await findSmallTargets(page), sceneName).toEqual([]);
    }));

  test(`case 30: nothing in the ${flow.name} scenes is clipped or overlapping at 320 dp with the largest text`, ({
    page,
    preview,
    consoleProblems,
  }) =>
    runFlow(flow, SMALL_PHONE, { page, preview, consoleProblems }, async (sceneName) => {
      expect.soft(await page.evaluate(findLayoutProblems), sceneName).toEqual([]);
      expect.soft(await findSmallTargets(page), sceneName).toEqual([]);
    }));
}
