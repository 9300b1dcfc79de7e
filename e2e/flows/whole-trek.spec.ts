import { expect, test, type Page } from '@playwright/test';

import { buildUniqueLogin } from '@/__tests__/support/sync-factories';
import type { LoginRequest } from '@/lib/api/generated/types.gen';

import { submitCredentials } from '@/e2e/support/account';
import { openApp, pressControl, setOnline, waitForApp } from '@/e2e/support/app';
import { API_URL } from '@/e2e/support/environment';
import {
  expectAppText,
  getAppButton,
  stopRecording,
  waitForFirstFix,
} from '@/e2e/support/navigation';

const TREK_NAME = 'Cinder Peak and Back';
const DOWNLOAD_TIMEOUT_MS = 180_000;

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getAppButton(page, name).last().click();
}

async function compareAndOpenTrek(page: Page) {
  await pressButtons(page, 'Compare');
  for (const name of ['Marmot Circuit', TREK_NAME]) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButtons(page, 'Compare 2 treks');
  await page.getByRole('link', { name: TREK_NAME }).click();
}

async function planThreeDays(page: Page) {
  await pressButtons(
    page,
    'Plan this trek',
    /Cinder Hut → Cinder Road/,
    /^Split into two days/,
    /^Split( day)?$/,
  );
  await pressButtons(page, /Cinder Hut.*To book/);
  await page.getByRole('radio', { name: 'Booked' }).click();
  await page.getByLabel('Booking reference').fill('CH-77');
  await pressButtons(page, 'Save');
}

async function buySignUpAndDownload(page: Page, login: LoginRequest) {
  await getAppButton(page, /^Download map/).dispatchEvent('click');
  await pressButtons(page, 'Buy Premium', /Create (an )?account/);
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(login.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(login.password);
  await pressButtons(page, 'Create account', 'Download');
  await expect(page.getByRole('dialog').getByText('Ready')).toBeVisible({
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await pressButtons(page, 'Close');
}

async function restartWhileRecording(page: Page) {
  await waitForFirstFix(page);
  await pressControl(page, 'Skip 2 km');
  await expectAppText(page, /^2\.8\s*km$/);
  await page.reload();
  await waitForApp(page);
  await setOnline(page, false);
  await pressButtons(page, 'Resume');
}

async function finishDay(page: Page, dayNumber: number) {
  await waitForFirstFix(page);
  await pressControl(page, 'Skip to the end of the day');
  await expectAppText(page, /^0\s*km$/);
  await stopRecording(page);
  await pressButtons(page, 'View activity');
  await expect(page.getByRole('heading', { name: `Day ${dayNumber}` })).toBeVisible();
  await pressButtons(page, 'Back');
}

test('a trek walked offline from a fresh install is restored on a second device', async ({
  page,
  browser,
}) => {
  test.slow();
  const login = buildUniqueLogin();
  await openApp(page, { isOnboarded: false });
  await pressButtons(page, 'Continue', 'Continue', 'Continue', 'I understand');
  await compareAndOpenTrek(page);
  await planThreeDays(page);
  await buySignUpAndDownload(page, login);

  await page.route(`${API_URL}/**`, (request) => request.abort());
  await setOnline(page, false);
  await pressButtons(page, 'Start day 1', 'Start', 'I understand');
  await finishDay(page, 1);
  await pressButtons(page, 'Start');
  await restartWhileRecording(page);
  await finishDay(page, 2);
  await pressButtons(page, 'Start');
  await finishDay(page, 3);
  await page.unrouteAll();
  await setOnline(page, true);

  const secondPage = await (await browser.newContext()).newPage();
  await openApp(secondPage);
  await submitCredentials(secondPage, 'Sign in', login);
  await secondPage.getByRole('tab', { name: 'Activities' }).click();
  await expectAppText(secondPage, '3 activities');
  await secondPage.getByRole('tab', { name: 'Plans' }).click();
  await pressButtons(secondPage, new RegExp(`${TREK_NAME}.*Done`));
  await secondPage.getByRole('tab', { name: 'Nights' }).click();
  await expectAppText(secondPage, 'CH-77');
});
