import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { SCENARIOS } from '../preview/scenarios';
import { SCREEN_SIZE_NAMES, type ScreenSizeName } from '../preview/screenSizes';
import { PROJECT_DIRECTORY } from '../preview/server/previewServer';
import { captureScenarios, type CaptureRequest } from './captureScenarios';
import { writeContactSheet, writeReadmeStrip, type Screenshot } from './contactSheet';
import { THEMES, type Theme } from './scenarioPage';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const README_STRIP_PATH = path.join(PROJECT_DIRECTORY, 'docs/images/screens.png');
const DEFAULT_SIZE_NAMES: ScreenSizeName[] = ['phone', 'small', 'tablet'];
const SCREENS_PER_SHEET: Record<ScreenSizeName, number> = { phone: 5, small: 5, tablet: 2, 'large-text': 5 };

const README_REQUESTS: CaptureRequest[] = [
  { scenarioName: 'onboarding-steps', sizeName: 'phone', themes: ['light'] },
  { scenarioName: 'home-pending', sizeName: 'phone', themes: ['light'] },
  { scenarioName: 'readme-copying', sizeName: 'phone', themes: ['dark'] },
  { scenarioName: 'albums-list', sizeName: 'phone', themes: ['light'] },
  { scenarioName: 'album-grid', sizeName: 'phone', themes: ['dark'] },
];

const OptionsSchema = v.object({
  theme: v.optional(v.array(v.picklist(THEMES)), [...THEMES]),
  size: v.optional(v.array(v.picklist(SCREEN_SIZE_NAMES))),
  sheet: v.optional(v.boolean(), false),
  readme: v.optional(v.boolean(), false),
});

/** Without `sizeNames`, only the main scenarios get the small phone and the tablet. */
function listRequests(
  namePrefixes: string[],
  themes: Theme[],
  sizeNames?: ScreenSizeName[],
): CaptureRequest[] {
  const unknownPrefix = namePrefixes.find((prefix) => !SCENARIOS.some(({ name }) => name.startsWith(prefix)));
  if (unknownPrefix !== undefined) throw new Error(`No scenario name starts with ${unknownPrefix}`);

  const scenarios = SCENARIOS.filter(
    ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
  );
  return (sizeNames ?? DEFAULT_SIZE_NAMES).flatMap((sizeName) =>
    scenarios
      .filter(({ isMain }) => sizeNames !== undefined || sizeName === 'phone' || isMain === true)
      .map(({ name }) => ({ scenarioName: name, sizeName, themes })),
  );
}

async function writeContactSheets(screenshots: Screenshot[]): Promise<void> {
  for (const sizeName of SCREEN_SIZE_NAMES) {
    for (const theme of THEMES) {
      const remaining = screenshots.filter((shot) => shot.sizeName === sizeName && shot.theme === theme);
      while (remaining[0] !== undefined) {
        const fileName = `sheet.${remaining[0].scenarioName}.${sizeName}.${theme}.png`;
        const sheetPath = path.join(OUTPUT_DIRECTORY, fileName);
        await writeContactSheet(remaining.splice(0, SCREENS_PER_SHEET[sizeName]), sheetPath);
        console.log(sheetPath);
      }
    }
  }
}

async function takeScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string', multiple: true },
      size: { type: 'string', multiple: true },
      sheet: { type: 'boolean' },
      readme: { type: 'boolean' },
    },
  });
  const options = v.parse(OptionsSchema, values);
  const requests = options.readme ? README_REQUESTS : listRequests(positionals, options.theme, options.size);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const results = await captureScenarios(requests, OUTPUT_DIRECTORY);
  const screenshots = results.flatMap((result) => result.screenshots);
  console.log(`${screenshots.length} screenshots in ${OUTPUT_DIRECTORY}`);
  if (options.sheet) await writeContactSheets(screenshots);

  const failedCount = results.filter(({ errorMessages }) => errorMessages.length > 0).length;
  if (failedCount > 0) throw new Error(`${failedCount} of ${results.length} pages had errors`);
  if (options.readme) await writeReadmeStrip(screenshots, README_STRIP_PATH);
}

takeScreenshots().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
