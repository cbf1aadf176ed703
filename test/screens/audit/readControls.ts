import type { Page } from '@playwright/test';

import { ACTIVE_LAYER_SELECTOR } from '../../browser/app';
import { CONTROL_ROLES } from '../../support/controlRoles';

export interface ControlSnapshot {
  role: string | null;
  label: string;
  /** The texts inside the control, or around it if it is a text field. */
  visibleTexts: string[];
  width: number;
  height: number;
  isNested: boolean;
}

/** react-native-web makes every pressable focusable, with or without a role. */
const CONTROL_SELECTOR = `:is(${[
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
  'button, a[href], input, textarea, [tabindex="0"]',
].join(', ')}):not([data-system-picker])`;

/** Returns the controls that assistive technology can reach. */
export function readControls(page: Page): Promise<ControlSnapshot[]> {
  return page.locator(ACTIVE_LAYER_SELECTOR).evaluate((layer, selector) => {
    function listTexts(container: Element | null | undefined): string[] {
      return [...(container?.querySelectorAll('[dir="auto"]') ?? [])]
        .filter((text) => text.checkVisibility({ opacityProperty: true }))
        .map((text) => text.textContent);
    }

    return [...layer.querySelectorAll(selector)]
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
      .map((control) => {
        const isTextField = control.matches('input, textarea');
        const { width, height } = control.getBoundingClientRect();
        return {
          role: isTextField ? 'textbox' : control.getAttribute('role'),
          label: control.getAttribute('aria-label') ?? '',
          visibleTexts: listTexts(isTextField ? control.parentElement?.parentElement : control),
          width: Math.round(width),
          height: Math.round(height),
          isNested: Boolean(control.parentElement?.closest(selector)),
        };
      });
  }, CONTROL_SELECTOR);
}
