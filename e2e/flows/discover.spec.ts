import { expect, test } from '@playwright/test';

import { navigateTo, openApp, waitForApp } from '@/e2e/support/app';

test('a fresh install leads to a Tour du Mont Blanc plan that persists across a reload', async ({
  page,
}) => {
  await openApp(page, { isOnboarded: false });
  await page.getByRole('radio', { name: '9–14 days' }).click();
  await page.getByRole('checkbox', { name: 'July' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox', { name: 'Glaciers' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Hard' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'I understand' }).click();

  await page.getByRole('searchbox', { name: 'Search treks' }).fill('mont blanc');
  await page.getByRole('link', { name: /Tour du Mont Blanc.*100% match/ }).click();
  await page.getByRole('button', { name: 'Plan this trek' }).click();
  await page.waitForURL(/\/plan\//);
  await page.reload();
  await waitForApp(page);
  await navigateTo(page, '/plans');

  await expect(page.getByRole('button', { name: /Tour du Mont Blanc.*Draft/ })).toBeVisible();
});

test('the filter sheet reopens however it was closed', async ({ page }) => {
  await openApp(page);
  const sheet = page.getByRole('dialog', { name: 'Month' });
  const closeButton = sheet.getByRole('button', { name: 'Close' });

  async function swipeDown() {
    await sheet.getByRole('heading').hover();
    await page.mouse.down();
    await page.mouse.move(150, 840, { steps: 12 });
    await page.mouse.up();
  }

  for (const closeSheet of [
    () => page.mouse.click(195, 200),
    swipeDown,
    () => closeButton.click(),
  ]) {
    await page.getByRole('button', { name: 'Month', exact: true }).click();
    await closeButton.hover();
    await closeSheet();
    await expect(sheet).toBeHidden();
  }
});
