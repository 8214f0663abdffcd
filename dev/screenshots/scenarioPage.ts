import type { Page } from 'playwright-core';

export const THEMES = ['light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

export function getScenarioUrl(scenarioName: string, fontScale = 1): string {
  return `/phone.html?scenario=${encodeURIComponent(scenarioName)}&fontScale=${fontScale}`;
}

/** Resolves once the scenario's steps have ended and the page is idle in `theme`. */
export async function renderTheme(page: Page, theme: Theme): Promise<void> {
  await page.emulateMedia({ colorScheme: theme });
  // Vite adds its overlay when a module does not compile.
  await page.waitForSelector(
    `html[data-rendered-theme="${theme}"], html[data-has-failed], vite-error-overlay`,
    { state: 'attached' },
  );
}
