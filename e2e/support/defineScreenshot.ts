import { expect, test, type Page } from '@playwright/test';
import { getText, openApp } from './actions';

interface Screenshot {
  scenario?: string;
  language?: string;
  /** Text that is on screen once the state is reached. */
  expectedText: string | RegExp;
}

/** Covers animations and image decoding. */
const SETTLE_MS = 600;

/** Saves the state that `steps` reach as `build/<project>/<name>-<light|dark>.png`. */
export function defineScreenshot(
  name: string,
  { scenario, language, expectedText }: Screenshot,
  ...steps: ((page: Page) => Promise<unknown>)[]
) {
  test(name, async ({ page }, { project }) => {
    await openApp(page, scenario, language);
    for (const runStep of steps) await runStep(page);
    await expect(getText(page, expectedText)).toBeVisible();

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `build/${project.name}/${name}-${colorScheme}.png` });
    }
  });
}
