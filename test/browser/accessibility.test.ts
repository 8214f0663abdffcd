import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { SCENARIOS } from '../../dev/preview/scenarios';
import { SCREEN_SIZES } from '../../dev/preview/screenSizes';
import { getScenarioUrl, renderTheme, THEMES } from '../../dev/screenshots/scenarioPage';
import { PreviewFixture } from './previewFixture';

const fixture = new PreviewFixture();

/** Runs every rule that axe-core enables by default. */
async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ resultTypes: ['violations'] })");
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary ?? ''}\n${html}`),
  );
}

for (const { name } of SCENARIOS.filter(({ isMain }) => isMain)) {
  void test(`axe-core finds no violation in ${name}, light or dark`, async (context) => {
    const { width, height } = SCREEN_SIZES.phone;
    const page = await fixture.createPage(context, { width, height });
    await page.addInitScript(axe.source);
    await page.goto(getScenarioUrl(name));

    for (const theme of THEMES) {
      await renderTheme(page, theme);

      assert.deepEqual({ theme, violations: await listViolations(page) }, { theme, violations: [] });
    }
  });
}
