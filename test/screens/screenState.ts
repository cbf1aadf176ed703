import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { launchApp, type LaunchOptions, type PreviewApp } from '../browser/app';
import { waitUntilStable } from '../browser/stability';
import { emulatePhone, REGULAR_PHONE } from './display';

export interface ScreenState extends LaunchOptions {
  /** Unique, in kebab case. It names the test and the screenshot files. */
  name: string;
  /** Leads from the opened route to the state. */
  steps?: (app: PreviewApp) => Promise<unknown>;
}

const STATES_DIRECTORY = path.join(__dirname, 'states');

/** A toast lasts at least this long. */
const LONG_TIMER_MS = 2500;

/** Returns steps that press each named control in turn. */
export function pressControls(...names: string[]): (app: PreviewApp) => Promise<void> {
  return async (app) => {
    for (const name of names) await app.pressControl(name);
  };
}

/** Returns the `states` that the files in `states/` export. */
export function listScreenStates(): ScreenState[] {
  const loadModule = createRequire(__filename);
  return readdirSync(STATES_DIRECTORY).flatMap(
    (fileName): ScreenState[] => loadModule(path.join(STATES_DIRECTORY, fileName)).states,
  );
}

/** Keeps toasts and progress displays from timing out while a state is being examined. */
async function disableLongTimers(page: Page): Promise<void> {
  await page.addInitScript((longTimerMs) => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...handlerArguments: unknown[]) =>
        delayMs < longTimerMs ? startTimer(handler, delayMs, ...handlerArguments) : 0,
    });
  }, LONG_TIMER_MS);
}

export async function openScreenState(page: Page, state: ScreenState): Promise<void> {
  await disableLongTimers(page);
  await emulatePhone(page, REGULAR_PHONE);
  const app = await launchApp(page, state);
  await state.steps?.(app);
  await waitUntilStable(page);
}
