import { test } from '@playwright/test';

import { navigateTo, openApp, pressControl } from '../support/app';
import { captureScreen } from '../support/capture-screen';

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
