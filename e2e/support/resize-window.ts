import type { Locator, Page } from '@playwright/test';

import { getSettledCenter } from '@/e2e/support/gestures';

const FRAME_DELAY_MS = 250;

/** As on a busy phone, all of a resize's layout events then arrive before the next frame. */
function delayAnimationFrames(page: Page) {
  return page.evaluate((delayMs) => {
    const requestFrame = window.requestAnimationFrame;
    window.requestAnimationFrame = (callback) =>
      window.setTimeout(() => requestFrame(callback), delayMs);
  }, FRAME_DELAY_MS);
}

/** Resizes the window to each of `heights`, and returns the y at which the element rests. */
export async function listPositionsAfterResizes(locator: Locator, heights: number[]) {
  const page = locator.page();
  await delayAnimationFrames(page);
  const positions: number[] = [];
  for (const height of heights) {
    await page.setViewportSize({ ...page.viewportSize()!, height });
    positions.push(Math.round((await getSettledCenter(locator)).y));
  }
  return positions;
}
