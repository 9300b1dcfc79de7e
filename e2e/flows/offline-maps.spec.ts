import { expect, test, type Page } from '@playwright/test';

import { createPlan, navigateTo, openApp, setOnline } from '../support/app';
import { enableMapDownloads } from '../support/offline-maps';

const ROUTE_NAME = 'Cinder Peak and Back';

function countDecodedLocalTiles(page: Page) {
  return page
    .locator('img[src^="blob:"]:visible')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length,
    );
}

test('acceptance 9: Navigate shows downloaded tiles and records with no network', async ({
  page,
  context,
}) => {
  await openApp(page);
  await enableMapDownloads(page);
  await page.evaluate(() =>
    window.hutline.stores.settings.getState().update({ hasAcceptedNavigationNotice: true }),
  );
  const planId = await createPlan(page, ROUTE_NAME);
  await navigateTo(page, `/plan/${planId}`);
  await page.getByRole('button', { name: /^Download map/ }).dispatchEvent('click');
  await page.getByRole('button', { name: 'Download', exact: true }).click();
  await expect(page.getByRole('dialog').getByText('Ready')).toBeVisible({ timeout: 180_000 });
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await context.setOffline(true);
  await setOnline(page, false);
  await navigateTo(page, `/navigate?planId=${planId}`);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('button', { name: 'Stop', exact: true }).waitFor();
  await page.evaluate(async (id) => {
    const { stores, services } = window.hutline;
    const { line } = await stores.routes
      .getState()
      .loadRoute(stores.records.plan.getState().items[id].routeId);
    const fixes = line.points
      .slice(0, 5)
      .map((point, index) => ({ ...point, accM: 5, t: Date.now() + index * 30_000 }));
    for (const fix of fixes) await services.location.emitFixes([fix]);
  }, planId);

  await expect.poll(() => countDecodedLocalTiles(page)).toBeGreaterThanOrEqual(4);
  await page.screenshot({ path: 'screenshots/acceptance-9-offline.png' });
  await page.evaluate(() => window.hutline.stores.recording.getState().stop());
  const activities = await page.evaluate(
    () => window.hutline.stores.records.activity.getState().items,
  );
  expect(Object.values(activities)).toMatchObject([{ pointCount: 5 }]);
});
