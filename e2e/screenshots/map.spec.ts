import { test } from '@playwright/test';

import { getRouteId, navigateTo, openApp } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';
import { getSettledCenter, startDrag } from '@/e2e/support/gestures';
import { getSheetHandle } from '@/e2e/support/screen-actions';

test('map and profile', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, `/route/${await getRouteId(page, 'Marmot Circuit')}`);
  const profile = await getSettledCenter(page.getByRole('slider', { name: /^Elevation profile/ }));
  await startDrag(page, profile, { x: profile.x + 90, y: profile.y });
  await captureScreen(page, 'map-scrubbing');
  await page.mouse.up();

  const handle = await getSettledCenter(getSheetHandle(page));
  await startDrag(page, handle, { x: handle.x, y: handle.y + 300 });
  await page.mouse.up();
  await captureScreen(page, 'map-collapsed-sheet', { isMain: true });

  const start = await getSettledCenter(page.getByRole('img', { name: 'Start and finish' }));
  await page.mouse.dblclick(start.x, start.y);
  await captureScreen(page, 'map-zoomed');
});
