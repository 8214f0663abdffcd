import type { Page } from 'playwright-core';

export const THEMES = ['light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

export function getScenarioUrl(scenarioName: string, fontScale = 1): string {
  return `/phone.html?scenario=${encodeURIComponent(scenarioName)}&fontScale=${fontScale}`;
}

/** Resolves once the scenario's steps have ended and the page is idle in `theme`. */
export async function renderTheme(page: Page, theme: Theme): Promise<void> {
  await page.emulateMedia({ colorScheme: theme });
  const buildError = page.locator('vite-error-overlay');
  const endedPage = page.locator(`html[data-rendered-theme="${theme}"], html[data-has-failed]`);
  await endedPage.or(buildError).first().waitFor({ state: 'attached' });
  if ((await buildError.count()) > 0) throw new Error('Vite could not build the app');
}
