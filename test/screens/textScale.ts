import type { Page } from '@playwright/test';

import { MAX_FONT_SCALE } from '../../src/constants/typography';
import { waitUntilStable } from '../browser/stability';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/**
 * Scales each text that is not scaled yet as a phone at the largest supported size does.
 * react-native-web fixes `fontScale` at 1 and drops the props that limit it, so the sizes are
 * multiplied here and the limits are read from React's tree.
 */
export async function scaleText(page: Page): Promise<void> {
  await page.evaluate((systemScale) => {
    function getScale(fiber: ReactFiber | null): number {
      if (!fiber) return systemScale;
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      const limit = fiber.memoizedProps?.maxFontSizeMultiplier;
      return limit ? Math.min(limit, systemScale) : getScale(fiber.return);
    }

    const selector = ':is([dir="auto"], [dir="auto"] span, input, textarea):not([data-scaled])';
    // All sizes are read first, because a nested text inherits its parent's.
    const texts = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      return { element, fontSize, lineHeight, scale: getScale(fiber) };
    });
    for (const { element, fontSize, lineHeight, scale } of texts) {
      element.dataset.scaled = '';
      // A phone breaks a word that is wider than its row, where CSS would widen the row.
      element.style.overflowWrap = 'anywhere';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, MAX_FONT_SCALE);
  await waitUntilStable(page);
}
