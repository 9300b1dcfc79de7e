import { expect, test, type Page } from '@playwright/test';

import { getRouteId, navigateTo, openApp } from '@/e2e/support/app';
import { getSettledCenter, pinchAt, startDrag, suspendDragReports } from '@/e2e/support/gestures';
import { listPositionsAfterResizes } from '@/e2e/support/resize-window';
import { expandSheet, getSheetHandle } from '@/e2e/support/screen-actions';

const MAP_CENTER = { x: 195, y: 220 };

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await navigateTo(page, `/route/${await getRouteId(page, 'Marmot Circuit')}`);
});

function getNightPosition(page: Page, nightNumber: number) {
  return getSettledCenter(page.getByRole('button', { name: `Night ${nightNumber}` }));
}

async function measureNightGap(page: Page) {
  const first = await getNightPosition(page, 1);
  const second = await getNightPosition(page, 2);
  return Math.hypot(second.x - first.x, second.y - first.y);
}

test('a drag pans the map, and the recentre button brings the route back', async ({ page }) => {
  const initialPosition = await getNightPosition(page, 1);

  await startDrag(page, MAP_CENTER, { x: MAP_CENTER.x + 80, y: MAP_CENTER.y });
  await page.mouse.up();
  const pannedPosition = await getNightPosition(page, 1);
  await page.getByRole('button', { name: 'Recentre the map' }).click();

  expect(pannedPosition.x).toBeGreaterThan(initialPosition.x + 60);
  expect((await getNightPosition(page, 1)).x).toBeCloseTo(initialPosition.x, 0);
});

test('a double tap zooms in by one level', async ({ page }) => {
  const initialGap = await measureNightGap(page);

  await page.mouse.dblclick(MAP_CENTER.x, MAP_CENTER.y);

  expect((await measureNightGap(page)) / initialGap).toBeCloseTo(2);
});

test('a pinch zooms in', async ({ page }) => {
  const initialGap = await measureNightGap(page);

  await pinchAt(page, MAP_CENTER, 60, 240);

  expect((await measureNightGap(page)) / initialGap).toBeGreaterThan(2);
});

test('a horizontal drag on the profile scrubs, and leaves the sheet still', async ({ page }) => {
  const center = await getSettledCenter(page.getByRole('slider', { name: /^Elevation profile/ }));

  await startDrag(page, center, { x: center.x + 100, y: center.y - 20 });
  await page.mouse.move(center.x + 100, center.y - 200, { steps: 6 });

  await expect(page.getByRole('img', { name: 'Point selected on the profile' })).toBeVisible();
  expect(await getSettledCenter(page.getByRole('slider', { name: /^Elevation profile/ }))).toEqual(
    center,
  );
});

test('the cursor and the dot on the map follow a finger between reports', async ({ page }) => {
  const center = await getSettledCenter(page.getByRole('slider', { name: /^Elevation profile/ }));
  await startDrag(page, center, { x: center.x + 20, y: center.y });
  const dot = page.getByRole('img', { name: 'Point selected on the profile' });
  const initialDotCenter = await getSettledCenter(dot);

  await suspendDragReports(page);
  await page.mouse.move(300, center.y, { steps: 6 });

  expect((await getSettledCenter(page.getByTestId('chart-cursor'))).x).toBeCloseTo(300, 0);
  expect(await getSettledCenter(dot)).not.toEqual(initialDotCenter);
});

test('a vertical drag on the profile moves the sheet', async ({ page }) => {
  const center = await getSettledCenter(page.getByRole('slider', { name: /^Elevation profile/ }));

  await startDrag(page, center, { x: center.x, y: center.y - 220 });
  await page.mouse.up();

  const sheetHandle = getSheetHandle(page);
  await expect(sheetHandle).toHaveAttribute('aria-valuetext', 'Expanded');
});

for (const { position, tapCount } of [
  { position: 'half-open', tapCount: 0 },
  { position: 'expanded', tapCount: 1 },
]) {
  test(`the ${position} sheet keeps its height under another screen`, async ({ page }) => {
    const sheetHandle = getSheetHandle(page);
    await getSettledCenter(sheetHandle);
    for (let tap = 0; tap < tapCount; tap++) await sheetHandle.click();
    const expectedCenter = await getSettledCenter(sheetHandle);

    await navigateTo(page, '/safety');
    await getSettledCenter(page.getByRole('heading').first());
    await page.getByRole('button', { name: 'Back' }).click();

    expect(await getSettledCenter(sheetHandle)).toEqual(expectedCenter);
  });
}

test('the expanded sheet stays below Back when the window is resized', async ({ page }) => {
  await getSettledCenter(getSheetHandle(page));
  await expandSheet(page);
  // The order of the layout events varies, so the test repeats the resize.
  const heights = [900, 500, 844, 420, 760, 500, 844, 680];

  const positions = await listPositionsAfterResizes(getSheetHandle(page), heights);

  expect(positions).toEqual(heights.map(() => 117));
});
