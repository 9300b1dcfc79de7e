import { type Page, test } from '@playwright/test';

import { CUSTOM_ROUTE_FIXTURE } from '@/__tests__/support/custom-route-fixture';
import { expandSheet, pressButton } from '@/e2e/support/screen-actions';

import { createPlan, getRouteId, navigateTo, openApp, setOnline } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';

const TREK_NAME = 'Tour du Mont Blanc';

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    let scroller = heading.parentElement!;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement!;
    scroller.scrollTop +=
      heading.getBoundingClientRect().top - scroller.getBoundingClientRect().top - 20;
  });
}

test('onboarding', async ({ page }) => {
  await openApp(page, { isOnboarded: false });
  await page.getByRole('radio', { name: '5–8 days' }).click();
  await page.getByRole('checkbox', { name: 'July' }).click();
  await captureScreen(page, 'onboarding-time', { isMain: true });
  await pressButton(page, 'Continue');
  for (const name of ['Mountains', 'Lakes', 'Glaciers']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'onboarding-landscapes', { isMain: true });
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Hard' }).click();
  await captureScreen(page, 'onboarding-effort', { isMain: true });
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-safety');
  await pressButton(page, 'I understand');
  await captureScreen(page, 'discover', { isMain: true });
  await navigateTo(page, '/preferences');
  await captureScreen(page, 'preferences');
});

test('every cover', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 5000 });
  await openApp(page);
  await captureScreen(page, 'discover-all');
});

test('search and filters', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Filters');
  await page.getByRole('radio', { name: '5–8 days' }).click();
  await page.getByRole('checkbox', { name: 'July' }).click();
  await captureScreen(page, 'discover-filters', { isMain: true });
  await pressButton(page, /^Show \d+ treks?$/);
  await pressButton(page, 'Fitness');
  await page.getByRole('radio', { name: 'Medium' }).click();
  await captureScreen(page, 'discover-quick-filter');
  await pressButton(page, /^Show \d+ treks?$/);
  await setOnline(page, false);
  await captureScreen(page, 'discover-filtered-offline', { isMain: true });
  await setOnline(page, true);
  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(page, 'discover-no-match', { isMain: true });
  await pressButton(page, 'Reset filters');
  await page.getByRole('checkbox', { name: 'Saved' }).click();
  await captureScreen(page, 'discover-no-saved');
});

test('compare', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, '/compare');
  await captureScreen(page, 'compare-empty');
  await pressButton(page, 'Pick treks');
  await captureScreen(page, 'discover-compare-start');
  for (const name of [TREK_NAME, 'GR20', 'West Highland Way', 'Laugavegur']) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'discover-compare-limit', { isMain: true });
  await pressButton(page, 'Compare 3 treks');
  await captureScreen(page, 'compare', { isMain: true });
  await scrollToHeading(page, 'Profiles on one scale');
  await captureScreen(page, 'compare-profiles');
});

test('route detail', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, `/route/${await getRouteId(page, TREK_NAME)}`);
  await captureScreen(page, 'route', { isMain: true });
  await page.getByRole('slider', { name: /Elevation profile/ }).hover();
  await page.mouse.down();
  await page.mouse.move(260, 610, { steps: 8 });
  await captureScreen(page, 'route-scrub');
  await page.mouse.up();
  await expandSheet(page);
  await captureScreen(page, 'route-expanded', { isMain: true });
  await createPlan(page, TREK_NAME);
  for (const [name, heading] of [
    ['route-weather', 'Your plans for this trek'],
    ['route-about', 'About this trek'],
    ['route-stages', 'Stages'],
    ['route-transport', 'Getting there'],
    ['route-pois', 'Along the way'],
  ]) {
    await scrollToHeading(page, heading);
    await captureScreen(page, name, { isMain: name === 'route-weather' });
  }
  await page
    .getByRole('button', { name: /^Refuge.*open/ })
    .first()
    .click();
  await captureScreen(page, 'route-poi-card');
  await pressButton(page, 'Show on map');
  await captureScreen(page, 'route-poi-on-map');
  await page.getByRole('button', { name: /^Day 3,/ }).dispatchEvent('click');
  await captureScreen(page, 'route-stage-on-map');
});

test('route with little relief', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, `/route/${await getRouteId(page, "Fishermen's Trail")}`);
  await captureScreen(page, 'route-low-relief');
});

test('GPX trek with a long name and no altitudes', async ({ page }) => {
  await openApp(page);
  await page.evaluate(async ({ id, points, data }) => {
    const { tracks, records } = window.hutline.stores;
    await tracks.writePoints(id, points);
    await records.customRoute.getState().save(id, data);
  }, CUSTOM_ROUTE_FIXTURE);
  await navigateTo(page, `/route/${CUSTOM_ROUTE_FIXTURE.id}`);
  await captureScreen(page, 'route-custom', { isMain: true });
});

test('route that cannot be loaded', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, '/route/00000000-0000-4000-8000-000000000404');
  await captureScreen(page, 'route-error');
});
