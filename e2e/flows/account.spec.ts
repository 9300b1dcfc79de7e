import { expect, test, type Page } from '@playwright/test';

import { buildUniqueLogin } from '@/__tests__/support/sync-factories';
import { submitCredentials } from '@/e2e/support/account';
import { createPlan, openApp } from '@/e2e/support/app';
import { API_URL } from '@/e2e/support/environment';

function getPlanRow(page: Page, title: string) {
  return page.getByText(title, { exact: true });
}

test('acceptance 11: guest plans reach a second device, and so does a live edit', async ({
  page: phone,
  browser,
}) => {
  const login = buildUniqueLogin();
  const tablet = await (await browser.newContext()).newPage();
  await Promise.all([openApp(phone), openApp(tablet)]);
  const planId = await createPlan(phone, 'Marmot Circuit', { title: 'August huts' });
  await createPlan(phone, 'Fern Valley Traverse', { title: 'Spring forest' });

  await submitCredentials(phone, 'Create account', login);
  await submitCredentials(tablet, 'Sign in', login);
  await tablet.getByRole('tab', { name: 'Plans' }).click();

  await expect(getPlanRow(tablet, 'August huts')).toBeVisible();
  await expect(getPlanRow(tablet, 'Spring forest')).toBeVisible();

  await phone.evaluate((id) => {
    const { items, save } = window.hutline.stores.records.plan.getState();
    return save(id, { ...items[id], title: 'September huts' });
  }, planId);

  await expect(getPlanRow(tablet, 'September huts')).toBeVisible();
  await tablet.context().close();
});

test('a guest makes no backend request', async ({ page }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  await openApp(page);
  await createPlan(page, 'Marmot Circuit');

  for (const name of ['Plans', 'Navigate', 'Activities', 'Profile']) {
    await page.getByRole('tab', { name }).click();
  }
  await expect(page.getByText('Take your treks with you')).toBeVisible();

  expect(urls.filter((url) => new URL(url).host === new URL(API_URL).host)).toEqual([]);
});
