import type { Page, ViewportSize } from '@playwright/test';

import type { SampleName } from '../../dev/sampleData/samples';
import type { Settings } from '../../src/domain/settings';
import type { TimeOfDay } from '../../src/domain/time';
import { expect } from '../support/fixtures';
import type { PreviewDriver } from '../support/previewDriver';

export interface Phone {
  name: string;
  viewport: ViewportSize;
  textSize: Settings['textSize'];
}

export const STANDARD_PHONE: Phone = {
  name: 'standard',
  viewport: { width: 390, height: 844 },
  textSize: 'system',
};

export const SMALL_PHONE: Phone = {
  name: 'largest-text',
  viewport: { width: 320, height: 693 },
  textSize: 'largest',
};

interface FlowFixtures {
  page: Page;
  preview: PreviewDriver;
  consoleProblems: string[];
}

export interface FlowContext extends FlowFixtures {
  /** Waits until `expectedText` is visible and the layout is still, then hands the scene over. */
  capture(sceneName: string, expectedText: string | RegExp): Promise<void>;
}

/** A walk through the app that stops at each scene: one state of a screen, sheet or dialog. */
export interface Flow {
  name: string;
  /** `onboarding` is a fresh install, and `empty` is the app just after onboarding. */
  start: SampleName | 'onboarding' | 'empty';
  /** On 14 January 2027. A sample's doses before it are answered. Default: 07:00. */
  time?: TimeOfDay;
  run(context: FlowContext): Promise<void>;
}

const STILL_FRAME_COUNT = 5;

/** A sheet waits under the window until it has been measured, which does not count as still. */
function waitForStillLayout(page: Page): Promise<void> {
  return page.evaluate(async (requiredFrameCount) => {
    let previousLayout = '';
    for (let frameCount = 0; frameCount < requiredFrameCount; frameCount++) {
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll('[role]')]
        .map((element) => JSON.stringify(element.getBoundingClientRect()))
        .join();
      const sheetTop = document.querySelector('[role=dialog]')?.getBoundingClientRect().top ?? 0;
      if (layout !== previousLayout || sheetTop >= innerHeight) frameCount = 0;
      previousLayout = layout;
    }
  }, STILL_FRAME_COUNT);
}

export async function runFlow(
  flow: Flow,
  phone: Phone,
  fixtures: FlowFixtures,
  inspectScene: (sceneName: string) => Promise<void>,
): Promise<void> {
  const { page, preview } = fixtures;
  const { start, time = '07:00' } = flow;
  await page.setViewportSize(phone.viewport);
  await preview.call('setLocalTime', `2027-01-14 ${time}`);
  if (start === 'empty') await preview.call('setPermissions', { notifications: 'granted' });
  else if (start !== 'onboarding') await preview.call('loadSampleData', start);
  await preview.call('updateAppSettings', {
    hasCompletedOnboarding: start !== 'onboarding',
    textSize: phone.textSize,
  });

  await flow.run({
    ...fixtures,
    async capture(sceneName, expectedText) {
      await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
      await waitForStillLayout(page);
      await inspectScene(`${flow.name}-${sceneName}`);
    },
  });
}
