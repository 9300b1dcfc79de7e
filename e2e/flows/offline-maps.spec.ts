import { expect, test, type Page } from '@playwright/test';

import { createPlan, navigateTo, openApp, pressControl, setOnline } from '@/e2e/support/app';
import { expectAppText, startFirstRecording, stopRecording } from '@/e2e/support/navigation';
import { enableMapDownloads } from '@/e2e/support/offline-maps';

const ROUTE_NAME = 'Cinder Peak and Back';

function countDecodedLocalTiles(page: Page) {
  return page
    .locator('img[src^="blob:"]:visible')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length,
    );
}

function countRecordedPoints(page: Page) {
  return page.evaluate(async () => {
    const { records, tracks } = window.hutline.stores;
    const [activityId] = Object.keys(records.activity.getState().items);
    return activityId ? (await tracks.readPoints(activityId)).length : 0;
  });
}

test('acceptance 9: Navigate shows downloaded tiles and records with no network', async ({
  page,
  context,
}) => {
  await openApp(page);
  await enableMapDownloads(page);
  const planId = await createPlan(page, ROUTE_NAME);
  await navigateTo(page, `/plan/${planId}`);
  await page.getByRole('button', { name: /^Download map/ }).dispatchEvent('click');
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByRole('dialog').getByText('Ready')).toBeVisible({ timeout: 180_000 });
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await context.setOffline(true);
  await setOnline(page, false);
  await navigateTo(page, `/navigate?planId=${planId}`);
  await startFirstRecording(page);
  await pressControl(page, 'Skip 2 km');
  await expectAppText(page, /^7\.\d\s*km$/);

  await expect.poll(() => countDecodedLocalTiles(page)).toBeGreaterThanOrEqual(4);
  await page.screenshot({ path: 'screenshots/acceptance-9-offline.png' });
  await stopRecording(page);
  await expect.poll(() => countRecordedPoints(page)).toBeGreaterThan(20);
});
