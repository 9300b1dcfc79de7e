import { test, type Route } from '@playwright/test';

import { createPlan, getRouteId, navigateTo, openApp } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';
import { API_URL } from '@/e2e/support/environment';
import { getSettledCenter } from '@/e2e/support/gestures';
import { enableMapDownloads } from '@/e2e/support/offline-maps';
import { pressButton } from '@/e2e/support/screen-actions';

function respondRateLimited(route: Route) {
  return route.fulfill({
    status: 429,
    json: { code: 'rateLimited', message: '', fieldErrors: {} },
  });
}

function respondStorageFull(route: Route) {
  if (route.request().method() !== 'POST') return route.continue();
  const { records, since } = route.request().postDataJSON();
  const results = records.map(() => ({ status: 'rejected', reason: 'storageFull', detail: '' }));
  return route.fulfill({ json: { results, cursor: since } });
}

test('account limits', async ({ page }) => {
  await openApp(page);
  await createPlan(page, 'Marmot Circuit');
  await page.route(`${API_URL}/sync`, respondRateLimited);
  await enableMapDownloads(page);
  await navigateTo(page, '/profile');
  await page.getByText('Sync paused').waitFor();
  await captureScreen(page, 'account-rate-limited');

  await page.route(`${API_URL}/sync`, respondStorageFull);
  await pressButton(page, 'Sync now');
  await page.getByText('Partly synced').waitFor();
  await captureScreen(page, 'account-storage-full', { isMain: true });

  await page.route(`${API_URL}/tiles/14/**`, respondRateLimited);
  await navigateTo(page, `/route/${await getRouteId(page, 'Cinder Peak and Back')}`);
  await page.getByRole('button', { name: 'Download map' }).click();
  const downloadButton = page.getByRole('button', { name: 'Download', exact: true });
  await getSettledCenter(downloadButton);
  await downloadButton.click();
  await page.getByRole('dialog').getByText('hourly limit').waitFor({ timeout: 120_000 });
  await captureScreen(page, 'offline-download-rate-limited', { isMain: true });
});
