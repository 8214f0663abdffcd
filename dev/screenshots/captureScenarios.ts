import path from 'node:path';
import type { BrowserContext } from 'playwright-core';
import { getScenario } from '../preview/scenarios';
import { SCREEN_SIZES, type ScreenSizeName } from '../preview/screenSizes';
import { DEFAULT_DATA_DIRECTORY, startPreviewServer } from '../preview/server/previewServer';
import { collectPageErrors, launchChromium, PAGE_TIMEOUT_MS } from './chromium';
import type { Screenshot } from './contactSheet';
import { getScenarioUrl, renderTheme, type Theme } from './scenarioPage';

const CONCURRENT_PAGE_COUNT = 2;

export interface CaptureRequest {
  scenarioName: string;
  sizeName: ScreenSizeName;
  themes: Theme[];
}

interface CaptureResult {
  screenshots: Screenshot[];
  errorMessages: string[];
}

/** Plays the scenario once, then takes one screenshot in each theme. */
async function captureScenario(
  context: BrowserContext,
  { scenarioName, sizeName, themes }: CaptureRequest,
  outputDirectory: string,
): Promise<CaptureResult> {
  const page = await context.newPage();
  const errorMessages = collectPageErrors(page);
  const screenshots: Screenshot[] = [];
  try {
    const { width, height, fontScale } = SCREEN_SIZES[sizeName];
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme: themes[0] });
    await page.goto(getScenarioUrl(scenarioName, fontScale));
    for (const theme of themes) {
      await renderTheme(page, theme);
      const screenshotPath = path.join(outputDirectory, `${scenarioName}.${sizeName}.${theme}.png`);
      await page.screenshot({ path: screenshotPath });
      screenshots.push({ scenarioName, sizeName, theme, path: screenshotPath });
    }
  } catch (error) {
    errorMessages.push(String(error));
  }
  const { expectedError } = getScenario(scenarioName);
  const unexpectedMessages = errorMessages.filter(
    (message) => expectedError === undefined || !message.includes(expectedError),
  );
  const result = { screenshots, errorMessages: [...new Set(unexpectedMessages)] };
  await page.close();
  for (const message of result.errorMessages) console.error(`${scenarioName} (${sizeName}): ${message}`);
  return result;
}

/** The results are in the order of `requests`. */
export async function captureScenarios(
  requests: CaptureRequest[],
  outputDirectory: string,
): Promise<CaptureResult[]> {
  const browser = await launchChromium();
  // Without a watcher, an edit during the run reloads no page.
  const server = await startPreviewServer(
    { dataDirectory: DEFAULT_DATA_DIRECTORY },
    { port: 0, watch: null },
  );
  try {
    const results: CaptureResult[] = [];
    const sharedQueue = requests.entries();
    async function captureNextRequests(): Promise<void> {
      // The pages of one context share a window, whose size would change during a screenshot.
      const context = await browser.newContext({
        baseURL: server.url,
        deviceScaleFactor: 2,
        locale: 'en-US',
      });
      context.setDefaultTimeout(PAGE_TIMEOUT_MS);
      for (const [index, request] of sharedQueue) {
        results[index] = await captureScenario(context, request, outputDirectory);
      }
    }
    await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, captureNextRequests));
    return results;
  } finally {
    await browser.close();
    await server.close();
  }
}
