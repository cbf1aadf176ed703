import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/automation';
import type { ConditionName } from '../../dev/conditions';
import type { ScenarioName } from '../../dev/scenarios';
import { CONTROL_ROLES } from '../support/controlRoles';
import { waitUntilStable } from './stability';
import { createTestPhoto } from './testPhoto';

const FIXED_TIME = Date.parse('2027-01-10T20:30:00+09:00');

/** Matches the open dialog if there is one, else the whole page. */
export const ACTIVE_LAYER_SELECTOR = '[role="dialog"], body:not(:has([role="dialog"]))';

export interface LaunchOptions extends Omit<PreviewOptions, 'fixedTime'> {
  scenario: ScenarioName;
  /** The route to open, with any parameters. The default is `/`. */
  path?: string;
}

/** Operates the preview as a user of voice control does: by the names of its controls. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  getControl(name: string): Locator {
    const activeLayer = this.page.locator(ACTIVE_LAYER_SELECTOR);
    return [...CONTROL_ROLES, 'textbox' as const]
      .map((role) => activeLayer.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator));
  }

  async pressControl(name: string): Promise<void> {
    await this.getControl(name).click();
    await waitUntilStable(this.page);
  }

  /** Replaces the text of the field named `label`. */
  async typeText(label: string, text: string): Promise<void> {
    await this.getControl(label).fill(text);
  }

  /** Waits until visible text contains, or matches, `text`. */
  async waitForText(text: string | RegExp): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  /** Presses a control that opens a picker, and chooses files with these contents. */
  async chooseFiles(controlName: string, contents: Buffer[]): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.getControl(controlName).click(),
    ]);
    await fileChooser.setFiles(
      contents.map((buffer, index) => ({ name: `file-${index}`, mimeType: 'image/jpeg', buffer })),
    );
  }

  async choosePhotos(controlName: string, photoCount: number): Promise<void> {
    const photos = Array.from({ length: photoCount }, (_, index) => createTestPhoto(index));
    await this.chooseFiles(controlName, photos);
  }

  /** Presses a control that mails or shares a file, and returns that file. */
  async downloadFile(controlName: string): Promise<{ name: string; path: string; bytes: Buffer }> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 0 }),
      this.getControl(controlName).click(),
    ]);
    const path = await download.path();
    return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
  }

  async applyCondition(name: ConditionName): Promise<void> {
    await this.page.evaluate((condition) => window.previewControls.applyCondition(condition), name);
  }

  /** Restarts the app at `path` with the data that it has stored. */
  async restart(path = '/'): Promise<void> {
    await this.page.evaluate(() => window.previewControls.saveState());
    await loadPage(this.page, path);
  }
}

async function loadPage(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.waitForFunction(() => document.body.innerText !== '', null, { timeout: 0 });
  if (!(await page.evaluate(() => 'previewControls' in window))) {
    const messages = (await page.consoleMessages()).map((message) => message.text());
    throw new Error(`The preview failed to start at ${url}: ${messages.join('\n')}`);
  }
  await waitUntilStable(page);
}

/** Opens the preview with the app's clock stopped at 2027-01-10 20:30 in Tokyo. */
export async function launchApp(page: Page, options: LaunchOptions): Promise<PreviewApp> {
  const { scenario, path = '/', conditions, sql } = options;
  await page.addInitScript(
    (previewOptions) => {
      window.previewOptions = previewOptions;
    },
    { fixedTime: FIXED_TIME, conditions, sql },
  );
  await loadPage(page, `${path}${path.includes('?') ? '&' : '?'}scenario=${scenario}`);
  return new PreviewApp(page);
}
