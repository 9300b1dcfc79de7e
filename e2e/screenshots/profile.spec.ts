import { test } from '@playwright/test';

import { grantPremium, navigateTo, openApp, pressControl } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';

test.beforeEach(({ page }) => openApp(page));

test('profile', async ({ page }) => {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile', { isMain: true });
  await page.getByRole('button', { name: /^Fitness/ }).click();
  await captureScreen(page, 'profile-fitness');
  await pressControl(page, 'Disk full');
  await page.getByRole('radio', { name: /^High/ }).click();
  await page.getByText('Terms of use').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-write-failed');
});

test('subscription', async ({ page }) => {
  await grantPremium(page);
  await navigateTo(page, '/profile');
  await page.getByText('Terms of use').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-premium-active', { isMain: true });
  await page.evaluate(async () => {
    await window.hutline.services.billing.expirePurchase();
    await window.hutline.stores.entitlement.getState().refresh();
  });
  await captureScreen(page, 'profile-premium-expired');
});

test('documents', async ({ page }) => {
  for (const name of ['safety', 'privacy', 'terms', 'unknown-link']) {
    await navigateTo(page, `/${name}`);
    await captureScreen(page, name);
  }
});

test('paywall', async ({ page }) => {
  await pressControl(page, 'Is unreachable');
  await navigateTo(page, '/paywall');
  await captureScreen(page, 'paywall-unreachable');
  await pressControl(page, 'Fails');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen(page, 'paywall', { isMain: true });
  await page.getByRole('button', { name: 'Buy Premium' }).click();
  await captureScreen(page, 'paywall-failed');
});
