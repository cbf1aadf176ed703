import type { Page } from '@playwright/test';

/** The app's queries run on the main thread, so a frame count is reliable under CPU load. */
const STABLE_FRAME_COUNT = 6;

/** Waits until fonts and images have loaded and the DOM has stopped changing. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async (stableFrameCount) => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => {
      unchangedFrameCount = 0;
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (unchangedFrameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      const isLoading =
        document.fonts.status === 'loading' ||
        [...document.images].some((image) => !image.complete && image.loading !== 'lazy');
      unchangedFrameCount = isLoading ? 0 : unchangedFrameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
