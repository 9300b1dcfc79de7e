import { expect, test, type Page } from '@playwright/test';
import { range } from 'd3-array';

import { navigateTo, openApp } from '@/e2e/support/app';
import { getSettledCenter, startDrag } from '@/e2e/support/gestures';
import { writeGpx } from '@/lib/gpx/write-gpx';

/** Eastwards over Taveuni, with longitude 180 at its middle. */
function buildTaveuniGpx() {
  const points = range(401).map((index) => ({
    lat: -16.9 + index * 0.0003 + 0.01 * Math.sin(index / 20),
    lon: 179.85 + index * 0.00075,
    altM: 600 + 400 * Math.sin(index / 50),
    t: null,
    segmentIndex: 0,
  }));
  return writeGpx({ name: 'Taveuni', lines: [{ name: 'Taveuni', points }], waypoints: [] });
}

function getMarkerCenter(page: Page, name: string) {
  return getSettledCenter(page.getByRole('img', { name, exact: true }));
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await navigateTo(page, '/import-gpx');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const buffer = Buffer.from(buildTaveuniGpx());
  const file = { name: 'taveuni.gpx', mimeType: 'application/gpx+xml', buffer };
  await (await fileChooser).setFiles(file);
});

test('a trek across the antimeridian fills the width of the map', async ({ page }) => {
  expect((await getMarkerCenter(page, 'Start')).x).toBeCloseTo(32, 0);
  expect((await getMarkerCenter(page, 'Finish')).x).toBeCloseTo(358, 0);
});

test('the map pans across the antimeridian', async ({ page }) => {
  await getMarkerCenter(page, 'Finish');

  await startDrag(page, { x: 330, y: 280 }, { x: 130, y: 280 });

  expect((await getMarkerCenter(page, 'Finish')).x).toBeLessThan(195);
});
