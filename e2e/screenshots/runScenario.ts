import type { Page } from '@playwright/test';

import { AppDriver } from '@/e2e/support/AppDriver';

import { type DeviceName, DEVICES } from './devices';

type ThemeName = 'light' | 'dark';

/** A route through a fresh install, which calls `recordState` at each state on the way. */
export type Scenario = (
  app: AppDriver,
  recordState: (stateName: string) => Promise<void>,
) => Promise<void>;

const IDLE_FRAME_COUNT = 6;
/** Playback changes the document on every frame, so it never becomes idle. */
const MAX_FRAME_COUNT = 60;

/** Waits until the document has not changed for `IDLE_FRAME_COUNT` animation frames. */
async function waitForIdleDocument(page: Page) {
  await page.evaluate(
    async ([idleFrameCount, maxFrameCount]) => {
      let frameIndex = 0;
      let lastChangeIndex = 0;
      const observer = new MutationObserver(() => (lastChangeIndex = frameIndex));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      while (frameIndex < Math.min(lastChangeIndex + idleFrameCount, maxFrameCount)) {
        await new Promise(requestAnimationFrame);
        frameIndex += 1;
      }
      observer.disconnect();
    },
    [IDLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

/** Launches the app on `deviceName`, and calls `inspectState` for each state in each theme. */
export async function runScenario(
  page: Page,
  scenario: Scenario,
  deviceName: DeviceName,
  inspectState: (stateName: string, themeName: ThemeName) => Promise<unknown>,
) {
  const { viewport, safeAreaInsets } = DEVICES[deviceName];
  const themeNames: ThemeName[] = ['light', 'dark'];
  await page.setViewportSize(viewport);
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await scenario(await AppDriver.launchApp(page, safeAreaInsets), async (stateName) => {
    for (const themeName of themeNames) {
      await page.emulateMedia({ colorScheme: themeName });
      await waitForIdleDocument(page);
      await inspectState(stateName, themeName);
    }
    // The next state starts in the current theme, which halves the number of theme changes.
    themeNames.reverse();
  });
}
