import type { Page } from '@playwright/test';

import { TARGET_SIZE } from '../../../src/constants/layout';
import { ACTIVE_LAYER_SELECTOR, PreviewApp } from '../../browser/app';
import { readTexts, type TextSnapshot } from './readTexts';
import { containsRectangle, intersectsRectangle } from './rectangle';

const MIN_SCROLL_VIEW_HEIGHT = 2 * TARGET_SIZE.large;
const MAX_QUOTE_LENGTH = 20;

function quoteText({ content }: TextSnapshot): string {
  const isIcon = /^\p{Private_Use}$/u.test(content);
  return isIcon ? 'an icon' : `"${content.slice(0, MAX_QUOTE_LENGTH)}"`;
}

function listCutOffTexts(texts: TextSnapshot[]): string[] {
  return texts
    .filter(({ lines, bounds }) =>
      lines.some((line) => bounds.some((bound) => !containsRectangle(bound, line))),
    )
    .map((text) => `Text ${quoteText(text)} is cut off or overflows its box`);
}

/** Texts in different scroll views are not compared: scrolling moves one clear of the other. */
function areOverlapping(first: TextSnapshot, second: TextSnapshot): boolean {
  return (
    first.scrollViewIndex === second.scrollViewIndex &&
    first.lines.some((line) => second.lines.some((other) => intersectsRectangle(line, other)))
  );
}

function listOverlaps(texts: TextSnapshot[]): string[] {
  return texts.flatMap((first, index) =>
    texts
      .slice(index + 1)
      .filter((second) => areOverlapping(first, second))
      .map((second) => `Text ${quoteText(first)} overlaps ${quoteText(second)}`),
  );
}

async function listCollapsedScrollViews(page: Page): Promise<string[]> {
  const heights = await page.locator(ACTIVE_LAYER_SELECTOR).evaluate((layer) =>
    [...layer.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter(({ scrollHeight, clientHeight }) => scrollHeight > clientHeight)
      .map(({ clientHeight }) => clientHeight),
  );
  return heights
    .filter((height) => height < MIN_SCROLL_VIEW_HEIGHT)
    .map((height) => `A scroll view is ${height} high, under ${MIN_SCROLL_VIEW_HEIGHT}`);
}

async function listUnreachableSaveControls(page: Page): Promise<string[]> {
  const isReachable = await new PreviewApp(page).getControl('保存').evaluateAll((controls) =>
    controls.every((control) => {
      control.scrollIntoView({ block: 'center' });
      const { left, top, width, height } = control.getBoundingClientRect();
      return control.contains(document.elementFromPoint(left + width / 2, top + height / 2));
    }),
  );
  return isReachable ? [] : ['Control "保存" is covered or off screen'];
}

/** Returns what is cut off, overlapping or unreachable at the current screen and text size. */
export async function auditLayout(page: Page): Promise<string[]> {
  const texts = await readTexts(page);
  const violations = [
    ...listCutOffTexts(texts),
    ...listOverlaps(texts),
    ...(await listCollapsedScrollViews(page)),
    ...(await listUnreachableSaveControls(page)),
  ];
  return [...new Set(violations)];
}
