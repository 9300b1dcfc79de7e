import { expect, type Locator, type Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 12;
/** Longer than the window in which a gesture measures its velocity. */
const REST_DURATION_MS = 400;

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the element's centre once it has stopped moving. */
export async function getSettledCenter(locator: Locator) {
  let center = await getCenter(locator);
  await expect(async () => {
    const previousCenter = center;
    await locator.page().waitForTimeout(REST_DURATION_MS);
    center = await getCenter(locator);
    expect(center).toEqual(previousCenter);
  }).toPass();
  return center;
}

/** Presses at `from` and moves to `to`. Release with `page.mouse.up()`. */
export async function startDrag(page: Page, from: Point, to: Point) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: MOVE_STEP_COUNT });
}

/** Disables timers, and with them a drag's throttled reports to React. */
export function suspendDragReports(page: Page) {
  return page.evaluate(() => {
    Object.assign(window, { setTimeout: () => 0 });
  });
}

/** Moves two fingers, side by side around `center`, from `fromGap` to `toGap` points apart. */
export async function pinchAt(page: Page, center: Point, fromGap: number, toGap: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    const gap = fromGap + ((toGap - fromGap) * step) / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x: center.x + (side * gap) / 2, y: center.y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
