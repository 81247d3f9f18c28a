import { expect, type Page, test } from '@playwright/test';
import axe from 'axe-core';

import { STATE_CATALOGUE } from './screenshots/catalogue';
import { runScenario } from './screenshots/runScenario';

const FAILING_IMPACTS = ['serious', 'critical'];
/** The themes differ only in colour, so the other rules run once for each state. */
const OPTIONS_BY_THEME = { light: {}, dark: { runOnly: ['color-contrast'] } };

/**
 * Some browsers scroll by keyboard only what has a tab index. Native scroll views need none, so the
 * rule skips the two kinds that can lack a focusable child: the grid and read-only bottom sheets.
 */
const SCROLL_FOCUS_RULE = {
  id: 'scrollable-region-focusable',
  selector: ':not([data-testid="grid-viewport"] > *, [role="dialog"] *)',
};

async function injectAxe(page: Page) {
  if (await page.evaluate(() => 'axe' in window)) return;
  await page.evaluate(axe.source);
  await page.evaluate((rule) => window.axe.configure({ rules: [rule] }), SCROLL_FOCUS_RULE);
}

/** Returns one line for each element that violates a rule with a failing impact. */
async function findViolations(page: Page, options: axe.RunOptions) {
  await injectAxe(page);
  const violations: axe.Result[] = await page.evaluate(async (runOptions) => {
    const results = await window.axe.run({ ...runOptions, resultTypes: ['violations'] });
    return results.violations;
  }, options);
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const { name, scenario } of STATE_CATALOGUE) {
  test(`the ${name} states have no serious accessibility violation`, async ({ page }) => {
    await runScenario(page, scenario, 'phone', async (stateName, themeName) => {
      const violations = await findViolations(page, OPTIONS_BY_THEME[themeName]);
      expect.soft(violations, `${stateName}, ${themeName}`).toEqual([]);
    });
  });
}
