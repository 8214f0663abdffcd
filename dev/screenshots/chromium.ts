import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type Page } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Arranging a scenario and the first transform of the app take long on a slow machine. */
export const PAGE_TIMEOUT_MS = 180_000;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Without hinting, text has the same width as on a phone.
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}

/** The returned array grows with each console error and uncaught exception of the page. */
export function collectPageErrors(page: Page): string[] {
  const errorMessages: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(`${message.text()} (${message.location().url})`);
  });
  page.on('pageerror', (error) => {
    // The error of an import has an empty stack.
    errorMessages.push(error.stack?.includes(error.message) === true ? error.stack : error.message);
  });
  return errorMessages;
}
