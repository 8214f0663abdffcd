import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, type TestContext } from 'node:test';
import type { Browser, FrameLocator, Locator, Page } from 'playwright-core';
import { collectPageErrors, launchChromium, PAGE_TIMEOUT_MS } from '../../dev/screenshots/chromium';
import { startDevCommand, type DevCommand } from './devCommand';

/** One `npm run dev` with a temporary data directory, and one browser, for the tests of a file. */
export class PreviewFixture {
  readonly dataDirectory = mkdtempSync(path.join(os.tmpdir(), 'photo-backup-browser-test-'));
  private running: { command: DevCommand; browser: Browser } | null = null;

  constructor() {
    before(async () => {
      const browser = await launchChromium();
      this.running = { browser, command: await startDevCommand(['--data-directory', this.dataDirectory]) };
    });
    after(async () => {
      await this.running?.browser.close();
      await this.running?.command.stop();
      rmSync(this.dataDirectory, { recursive: true, force: true });
    });
  }

  get url(): string {
    return this.getRunning().command.url;
  }

  /** The test fails if the page logs an error. */
  async createPage(context: TestContext, viewport = { width: 1280, height: 940 }): Promise<Page> {
    const page = await this.getRunning().browser.newPage({ baseURL: this.url, viewport, locale: 'en-US' });
    page.setDefaultTimeout(PAGE_TIMEOUT_MS);
    const errorMessages = collectPageErrors(page);
    context.after(async () => {
      const loggedMessages = [...errorMessages];
      await page.close();
      assert.deepEqual(loggedMessages, []);
    });
    return page;
  }

  async openPreview(context: TestContext, query = ''): Promise<PreviewPage> {
    const page = await this.createPage(context);
    await page.goto(`/${query}`);
    const preview = new PreviewPage(page);
    await preview.phone.locator('html[data-rendered-theme]').waitFor();
    return preview;
  }

  private getRunning(): { command: DevCommand; browser: Browser } {
    assert.ok(this.running, 'the fixture is used outside a test');
    return this.running;
  }
}

export class PreviewPage {
  readonly phone: FrameLocator;
  readonly panel: Locator;

  constructor(readonly page: Page) {
    this.phone = page.frameLocator('iframe');
    this.panel = page.getByRole('complementary');
  }

  async tap(role: 'button' | 'tab' | 'switch', name: string | RegExp): Promise<void> {
    await this.phone.getByRole(role, { name, exact: true }).click();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.phone.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async clickInPanel(name: string): Promise<void> {
    await this.panel.getByRole('button', { name }).click();
  }

  async selectInPanel(fieldName: string, label: string): Promise<void> {
    await this.panel.getByLabel(fieldName, { exact: true }).selectOption({ label });
  }

  /** The first drive's backup directory, as the panel shows it. */
  getBackupDirectory(): Promise<string> {
    return this.panel.locator('.drive small').first().innerText();
  }
}

/** Relative paths, sorted. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}
