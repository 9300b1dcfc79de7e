import type { Page } from '@playwright/test';

import type { PlanData } from '@/lib/api/generated/types.gen';

// These arrange state through `window.hutline`, which the browser dev entry exposes.

export async function waitForApp(page: Page) {
  await page.waitForFunction(() => 'hutline' in window, null, { timeout: 180_000 });
  await page.getByTestId('app').getByRole('button').first().waitFor();
}

/** Opens the app on Discover, or on onboarding as after a fresh install. */
export async function openApp(page: Page, { isOnboarded = true } = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });
  await page.goto('/');
  await waitForApp(page);
  if (!isOnboarded) return;
  await page.evaluate(() =>
    window.hutline.stores.settings.getState().update({ isOnboarded: true }),
  );
  await page.getByRole('tab', { name: 'Discover' }).waitFor();
}

/** Navigates inside the running app, with no reload. */
export function navigateTo(page: Page, path: string) {
  return page.evaluate((href) => window.hutline.router.navigate(href), path);
}

export function grantPremium(page: Page) {
  return page.evaluate(() =>
    window.hutline.stores.entitlement.getState().purchase('premium.yearly'),
  );
}

export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate((value) => window.hutline.services.network.setOnline(value), isOnline);
}

export function getRouteId(page: Page, routeName: string) {
  return page.evaluate((name) => {
    const route = window.hutline.services.bundledCatalog
      .getRoutes()
      .find((item) => item.name === name);
    if (!route) throw new Error(`No route has the name "${name}"`);
    return route.id;
  }, routeName);
}

/** Returns the new plan's id. */
export async function createPlan(page: Page, routeName: string, overrides: Partial<PlanData> = {}) {
  return page.evaluate(
    async ({ routeId, changes }) => {
      const { routes, plans, records } = window.hutline.stores;
      const planId = await plans.getState().createPlan(await routes.getState().loadRoute(routeId));
      const { items, save } = records.plan.getState();
      await save(planId, { ...items[planId], ...changes });
      return planId;
    },
    { routeId: await getRouteId(page, routeName), changes: overrides },
  );
}

/** Presses a dev control, whether the panel is open or folded. */
export function pressControl(page: Page, label: string) {
  return page.getByTestId('dev-controls').getByText(label, { exact: true }).dispatchEvent('click');
}
