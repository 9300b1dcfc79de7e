import { test } from '@playwright/test';

import { getRouteId, navigateTo, openApp } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { getSettledCenter, startDrag } from '../support/gestures';

test('map and profile', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, `/route/${await getRouteId(page, 'Marmot Circuit')}`);
  const profile = await getSettledCenter(page.getByRole('slider', { name: /^Elevation profile/ }));
  await startDrag(page, profile, { x: profile.x + 90, y: profile.y });
  await captureScreen(page, 'map-scrubbing');
  await page.mouse.up();

  const handle = await getSettledCenter(page.getByRole('slider', { name: 'Panel height' }));
  await startDrag(page, handle, { x: handle.x, y: handle.y + 300 });
  await page.mouse.up();
  await captureScreen(page, 'map-collapsed-sheet', { isMain: true });

  const start = await getSettledCenter(page.getByRole('img', { name: 'Start and finish' }));
  await page.mouse.dblclick(start.x, start.y);
  await captureScreen(page, 'map-zoomed');
});
