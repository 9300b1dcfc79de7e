import { test, type Page } from '@playwright/test';

import type { OfflineArea } from '@/lib/offline/offline-area';

import { getRouteId, navigateTo, openApp, setOnline } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';
import { API_URL } from '@/e2e/support/environment';
import { enableMapDownloads } from '@/e2e/support/offline-maps';

function setFreeBytes(page: Page, freeBytes: number) {
  return page.evaluate((value) => (window.hutline.services.disk.freeBytes = value), freeBytes);
}

/** Copies the one downloaded area to other routes, in other states. */
async function replaceAreas(page: Page, changesByRouteName: Record<string, Partial<OfflineArea>>) {
  await page.evaluate((entries) => {
    const { offlineAreas, catalog } = window.hutline.stores;
    const [template] = offlineAreas.getState().areas;
    const areas = entries.map(([name, changes]) => {
      const route = catalog.getState().routes.find((item) => item.name === name)!;
      return {
        ...template,
        id: route.id,
        routeId: route.id,
        routeDistanceKm: route.distanceKm,
        tileCount: 100,
        ...changes,
      };
    });
    offlineAreas.setState({ areas: areas.reverse() });
  }, Object.entries(changesByRouteName));
}

test('offline maps', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, '/offline-maps');
  await captureScreen(page, 'offline-maps-empty');

  await enableMapDownloads(page);
  await navigateTo(page, `/route/${await getRouteId(page, 'Cinder Peak and Back')}`);
  await setFreeBytes(page, 420_000_000);
  await page.getByRole('button', { name: 'Download map' }).click();
  await page.getByText('Not enough space').waitFor();
  await captureScreen(page, 'offline-download-no-space');

  await page.route(`${API_URL}/tiles/metadata`, (route) => route.abort(), { times: 1 });
  await setFreeBytes(page, 24_000_000_000);
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('Can’t download this map').waitFor();
  await captureScreen(page, 'offline-download-error');

  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('Estimated size').waitFor();
  await captureScreen(page, 'offline-download-estimate', { isMain: true });

  // Requests for the highest zoom stay pending, which keeps the download incomplete.
  await page.route(`${API_URL}/tiles/15/**`, () => undefined);
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByText(/[2-9]\d% downloaded/)
    .waitFor({ timeout: 120_000 });
  await captureScreen(page, 'offline-download-progress');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.evaluate(async () => {
    const { offlineAreas, routes } = window.hutline.stores;
    const { areas, pauseDownload, downloadMap } = offlineAreas.getState();
    await pauseDownload(areas[0].routeId);
    await downloadMap(await routes.getState().loadRoute(areas[0].routeId));
  });
  await page.getByRole('dialog').getByText('Ready').waitFor();
  await captureScreen(page, 'offline-download-ready');

  await page.getByRole('button', { name: 'Manage offline maps' }).click();
  await replaceAreas(page, {
    'Fern Valley Traverse': {
      status: 'downloading',
      storedTileCount: 64,
      sizeMb: 18,
      downloadedAt: null,
    },
    'Tour du Mont Blanc': { storedTileCount: 100, sizeMb: 71 },
    'Marmot Circuit': { storedTileCount: 93, sizeMb: 36 },
  });
  await captureScreen(page, 'offline-maps', { isMain: true });

  await replaceAreas(page, {
    'Fern Valley Traverse': {
      status: 'failed',
      failure: 'connection',
      storedTileCount: 64,
      downloadedAt: null,
    },
    'Tour du Mont Blanc': { storedTileCount: 100, routeDistanceKm: 1 },
  });
  await page.evaluate(async () => {
    await window.hutline.services.billing.expirePurchase();
    await window.hutline.stores.entitlement.getState().refresh();
  });
  await setOnline(page, false);
  await captureScreen(page, 'offline-maps-failed-expired', { isMain: true });
});
