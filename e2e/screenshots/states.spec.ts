import { test } from '@playwright/test';

import { createPlan, getRouteId, navigateTo, openApp, setOnline } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';
import { getSheetHandle } from '@/e2e/support/screen-actions';

const ROUTE_NAME = 'Marmot Circuit';

test.beforeEach(({ page }) => openApp(page));

test('screens that wait for a route', async ({ page }) => {
  await createPlan(page, ROUTE_NAME);
  const paths = { route: `/route/${await getRouteId(page, ROUTE_NAME)}`, navigate: '/navigate' };
  for (const [name, path] of Object.entries(paths)) {
    await navigateTo(page, path);
    await getSheetHandle(page).waitFor();
    await page.evaluate(() => window.hutline.stores.routes.setState({ results: {} }));
    await captureScreen(page, `${name}-loading`);
    await page.goto('/');
    await page.getByRole('tab', { name: 'Discover' }).waitFor();
  }
});

test('paywall that waits for prices', async ({ page }) => {
  await page.evaluate(() => {
    window.hutline.services.billing.getProducts = () => new Promise(() => undefined);
  });
  await navigateTo(page, '/paywall');
  await captureScreen(page, 'paywall-loading');
});

test('screens without a connection', async ({ page }) => {
  const paths = {
    route: `/route/${await getRouteId(page, ROUTE_NAME)}`,
    planner: `/plan/${await createPlan(page, ROUTE_NAME)}`,
    plans: '/plans',
    navigate: '/navigate',
  };
  await setOnline(page, false);
  for (const [name, path] of Object.entries(paths)) {
    await navigateTo(page, path);
    await captureScreen(page, `${name}-offline`);
  }
});

test('recovery after a render error', async ({ page }) => {
  const planId = await createPlan(page, ROUTE_NAME);
  await navigateTo(page, '/plans');
  // React throws when it renders an object as text.
  await page.evaluate((id) => {
    const { plan } = window.hutline.stores.records;
    plan.setState(({ items }) => ({ items: { [id]: { ...items[id], title: {} as string } } }));
  }, planId);
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await captureScreen(page, 'recovery');
});
