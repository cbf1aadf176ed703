import type { Page } from '@playwright/test';

import { ACTIVE_LAYER_SELECTOR } from '../../browser/app';
import type { Rectangle } from './rectangle';

export interface TextSnapshot {
  content: string;
  /** One rectangle for each word on each line, as high as the font size. */
  lines: Rectangle[];
  /** The boxes that must contain the text: those that clip, are painted or are controls. */
  bounds: Rectangle[];
  /** Identifies the scroll view that holds the text, or is -1. */
  scrollViewIndex: number;
}

/**
 * Returns the visible texts and icons. An excerpt that ends in an ellipsis by design is left out,
 * unless it is a heading or the title of a control.
 */
export function readTexts(page: Page): Promise<TextSnapshot[]> {
  return page.locator(ACTIVE_LAYER_SELECTOR).evaluate((layer) => {
    const scrollViews = [...layer.querySelectorAll('div')].filter((element) =>
      /auto|scroll/.test(getComputedStyle(element).overflow),
    );
    const coveredScreens = [...layer.querySelectorAll('[aria-hidden="true"]')].filter(
      ({ clientWidth }) => clientWidth === innerWidth,
    );

    function isExcerpt(element: Element): boolean {
      const { textOverflow } = getComputedStyle(element);
      const label = element.closest('[aria-label]')?.getAttribute('aria-label');
      return (
        textOverflow === 'ellipsis' && label !== element.textContent && element.role !== 'heading'
      );
    }

    function listBounds(element: Element | null): Rectangle[] {
      if (!element) return [{ left: 0, top: 0, right: innerWidth, bottom: innerHeight }];
      const { left, top, right, bottom } = element.getBoundingClientRect();
      const { overflow, overflowX, overflowY, backgroundColor } = getComputedStyle(element);
      if (scrollViews.includes(element as HTMLDivElement)) {
        const scrolledLeft = left - element.scrollLeft;
        const scrolledTop = top - element.scrollTop;
        return [
          {
            left: scrolledLeft,
            top: scrolledTop,
            right: overflowX === 'hidden' ? right : scrolledLeft + element.scrollWidth,
            bottom: overflowY === 'hidden' ? bottom : scrolledTop + element.scrollHeight,
          },
        ];
      }
      const isBound =
        overflow !== 'visible' ||
        backgroundColor !== 'rgba(0, 0, 0, 0)' ||
        element.role === 'button';
      return [
        ...(isBound ? [{ left, top, right, bottom }] : []),
        ...listBounds(element.parentElement),
      ];
    }

    function listLines(node: Node, fontSize: number): Rectangle[] {
      // A space at the end of a line hangs outside the box, so only words are measured.
      const rectangles = [...(node.textContent ?? '').matchAll(/\S+/g)].flatMap((word) => {
        const range = document.createRange();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return [...range.getClientRects()];
      });
      return rectangles.map(({ left, right, top, height }) => ({
        left,
        right,
        top: top + (height - fontSize) / 2,
        bottom: top + (height + fontSize) / 2,
      }));
    }

    const texts: TextSnapshot[] = [];
    const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      const content = node.textContent?.trim();
      if (!content || !element?.checkVisibility({ opacityProperty: true })) continue;
      if (isExcerpt(element) || coveredScreens.some((screen) => screen.contains(element))) continue;
      texts.push({
        content,
        lines: listLines(node, parseFloat(getComputedStyle(element).fontSize)),
        bounds: listBounds(element),
        scrollViewIndex: scrollViews.findLastIndex((scrollView) => scrollView.contains(element)),
      });
    }
    return texts;
  });
}
