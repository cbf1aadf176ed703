import { expect, test } from '@playwright/test';

import { auditControls } from './audit/controlRules';
import { auditLayout } from './audit/layoutRules';
import { watchPageEvents } from './audit/pageEvents';
import { emulateLargeText, expandViewport } from './display';
import { listScreenStates, openScreenState } from './screenState';

for (const state of listScreenStates()) {
  test(`${state.name} passes the audit`, async ({ page }) => {
    const eventViolations = watchPageEvents(page);
    await openScreenState(page, state);

    expect.soft(await auditLayout(page), 'layout at 390 pt').toEqual([]);

    // A list renders only the rows near the viewport.
    await expandViewport(page);
    expect.soft(await auditControls(page), 'controls').toEqual([]);

    await emulateLargeText(page);
    expect.soft(await auditLayout(page), 'layout at 320 pt and 200% text').toEqual([]);

    expect(eventViolations, 'errors and requests').toEqual([]);
  });
}
