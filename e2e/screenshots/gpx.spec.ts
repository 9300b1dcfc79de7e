import { test, type Page } from '@playwright/test';
import { range } from 'd3-array';

import { expandSheet } from '@/e2e/support/screen-actions';
import type { RouteDetail } from '@/lib/api/generated/types.gen';
import { getPointAtKm } from '@/lib/geo/line-queries';
import { createRouteLine } from '@/lib/geo/route-line';
import type { GpxDocument } from '@/lib/gpx/gpx-types';
import { writeGpx } from '@/lib/gpx/write-gpx';

import { getRouteId, navigateTo, openApp } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';

async function getRouteDetail(page: Page, routeName: string) {
  const routeId = await getRouteId(page, routeName);
  return page.evaluate(
    (id) => window.hutline.stores.catalog.getState().loadRouteDetail(id),
    routeId,
  );
}

function convertToGpx({ name, geometry, pois }: RouteDetail): GpxDocument {
  const points = geometry.coordinates.map(([lon, lat, altM]) => ({
    lat,
    lon,
    altM,
    t: null,
    segmentIndex: 0,
  }));
  const waypoints = pois.map((poi) => ({ ...poi, description: null, symbol: null, type: null }));
  return { name, lines: [{ name: 'Main route', points }], waypoints };
}

async function chooseFile(page: Page, buttonName: string, name: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/gpx+xml', buffer: Buffer.from(text) });
}

async function scrollToEnd(page: Page) {
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 10_000);
}

/** Adds bends to the straight segments of an outline, which gives it about its walked length. */
function addBends(document: GpxDocument): GpxDocument {
  const line = createRouteLine(document.lines[0].points);
  const points = range(0, line.distanceKm, 0.05).map((km) => {
    const { lat, lon, altM } = getPointAtKm(line, km);
    return {
      lat: lat + 0.002 * Math.sin(km * 5),
      lon: lon + 0.002 * Math.sin(km * 8),
      altM,
      t: null,
      segmentIndex: 0,
    };
  });
  return { ...document, lines: [{ name: null, points }] };
}

test('GPX import', async ({ page }) => {
  await openApp(page);
  const document = convertToGpx(await getRouteDetail(page, 'Fern Valley Traverse'));
  const [{ points }] = document.lines;
  const middleIndex = Math.floor(points.length / 2);
  const sideTrip = points
    .slice(middleIndex, middleIndex + 60)
    .map((point, index) => ({ ...point, lat: point.lat + index * 0.0005 }));
  const text = writeGpx({
    ...document,
    name: 'Fern Valley high route',
    lines: [...document.lines, { name: 'Side trip to the lookout', points: sideTrip }],
  });
  await navigateTo(page, '/import-gpx');
  await captureScreen(page, 'gpx-import-empty');

  await chooseFile(page, 'Choose a file', 'fern-valley.gpx', text.slice(0, 5000));
  await page.getByText('This file is cut short').waitFor();
  await captureScreen(page, 'gpx-import-error');

  await chooseFile(
    page,
    'Choose another file',
    'fern-valley.gpx',
    writeGpx(document).replace(/<ele>.*?<\/ele>/g, ''),
  );
  await page.getByText(/ascent is unknown/).waitFor();
  await captureScreen(page, 'gpx-import-no-elevation');

  await chooseFile(page, 'Choose another file', 'fern-valley.gpx', text);
  await page.getByText('Fern Valley high route').waitFor();
  await captureScreen(page, 'gpx-import', { isMain: true });

  await page.getByRole('button', { name: /tracks in this file/ }).click();
  await captureScreen(page, 'gpx-import-tracks');

  await page.getByRole('radio', { name: /Main route/ }).click();
  await expandSheet(page);
  await captureScreen(page, 'gpx-import-options', { isMain: true });

  await page.getByRole('button', { name: 'Save trek' }).click();
  await page.getByRole('button', { name: 'Plan this trek' }).waitFor();
  await captureScreen(page, 'gpx-custom-route');

  await expandSheet(page);
  await scrollToEnd(page);
  await captureScreen(page, 'gpx-custom-route-actions');

  await page.getByRole('button', { name: 'Correct place types' }).click();
  await captureScreen(page, 'gpx-poi-list');

  await page
    .getByRole('button', { name: / · km / })
    .first()
    .click();
  await captureScreen(page, 'gpx-poi-type');

  await page.getByRole('radio', { name: 'Transport' }).click();
  await navigateTo(page, '/plans');
  await page.getByRole('button', { name: /Fern Valley high route/ }).hover();
  await captureScreen(page, 'gpx-custom-routes');
});

test('GPX import of joined tracks', async ({ page }) => {
  await openApp(page);
  const document = convertToGpx(await getRouteDetail(page, 'Fern Valley Traverse'));
  const [{ points }] = document.lines;
  const pointCount = Math.ceil(points.length / 3);
  const lines = ['Day 1', 'Day 2', 'Side trip to the lookout'].map((name, index) => ({
    name,
    points: points.slice(index * pointCount, (index + 1) * pointCount),
  }));
  await navigateTo(page, '/import-gpx');
  await chooseFile(page, 'Choose a file', 'fern-valley.gpx', writeGpx({ ...document, lines }));
  await page.getByRole('button', { name: 'Save trek' }).waitFor();
  await expandSheet(page);

  await page.getByRole('checkbox', { name: 'Side trip to the lookout' }).click();
  await captureScreen(page, 'gpx-import-joined', { isMain: true });

  await page.getByRole('checkbox', { name: 'Day 2' }).click();
  await page.getByRole('checkbox', { name: 'Day 1' }).click();
  await captureScreen(page, 'gpx-import-last-track');
});

test('exact track', async ({ page }) => {
  await openApp(page);
  const outline = await getRouteDetail(page, 'Tour du Mont Blanc');
  await navigateTo(page, `/route/${outline.id}`);
  await expandSheet(page);
  await scrollToEnd(page);
  await captureScreen(page, 'exact-track-outline');

  const otherText = writeGpx(convertToGpx(await getRouteDetail(page, 'GR20')));
  await chooseFile(page, 'Add an exact track', 'gr20.gpx', otherText);
  await page.getByText('This track is somewhere else').waitFor();
  await captureScreen(page, 'exact-track-refused');

  await chooseFile(
    page,
    'Choose another file',
    'tmb-2027.gpx',
    writeGpx(addBends(convertToGpx(outline))),
  );
  await page.getByText('This track follows the trek').waitFor();
  await captureScreen(page, 'exact-track-preview', { isMain: true });

  await page.getByRole('button', { name: 'Use this track' }).click();
  await page.getByRole('button', { name: 'Replace' }).waitFor();
  await page.reload();
  await expandSheet(page);
  await scrollToEnd(page);
  await captureScreen(page, 'exact-track-active');
});

test('exact track without altitudes', async ({ page }) => {
  await openApp(page);
  const outline = await getRouteDetail(page, 'Tour du Mont Blanc');
  const document = addBends(convertToGpx(outline));
  const points = document.lines[0].points.map((point) => ({ ...point, altM: null }));
  const text = writeGpx({ ...document, lines: [{ name: null, points }] });
  await navigateTo(page, `/route/${outline.id}`);
  await expandSheet(page);

  await chooseFile(page, 'Add an exact track', 'tmb-2027.gpx', text);
  await page.getByText('This track follows the trek').waitFor();
  await expandSheet(page);
  await captureScreen(page, 'exact-track-no-elevation');
});
