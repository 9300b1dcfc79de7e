import { test, type Page } from '@playwright/test';

import { submitCredentials } from '@/e2e/support/account';
import { createPlan, navigateTo, openApp, pressControl, setOnline } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';
import { API_URL } from '@/e2e/support/environment';
import { pressButton } from '@/e2e/support/screen-actions';

function buildLogin() {
  return {
    email: `ana.${crypto.randomUUID().slice(0, 4)}@example.com`,
    password: 'first-password',
  };
}

/** Uploads an edit as another device would, with a clock that is ahead by `clockOffsetMs`. */
function uploadRemoteEdit(page: Page, planId: string, clockOffsetMs: number) {
  return page.evaluate(
    async ({ id, offsetMs }) => {
      const { account, records, services, sync } = window.hutline.stores;
      await sync.getState().syncNow();
      const data = { ...records.plan.getState().items[id], maxDailyKm: 17 };
      const updatedAt = new Date(Date.now() + offsetMs).toISOString();
      const version = { updatedAt, mutationId: services.createId(), deleted: false };
      const { api } = account.getState();
      const { cursor: since } = await api.pullRecords(null);
      await api.pushRecords({ since, records: [{ type: 'plan', id, ...version, data }] });
    },
    { id: planId, offsetMs: clockOffsetMs },
  );
}

function removeFirstStage(page: Page, planId: string) {
  return page.evaluate((id) => {
    const { items, save } = window.hutline.stores.records.plan.getState();
    return save(id, { ...items[id], stages: items[id].stages.slice(1) });
  }, planId);
}

test('account forms', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, '/profile');
  await captureScreen(page, 'account-guest', { isMain: true });

  await pressButton(page, 'Create account');
  await captureScreen(page, 'account-create', { isMain: true });
  await page.getByLabel('Email', { exact: true }).fill('ana@example');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'account-create-invalid');

  await pressButton(page, 'Sign in');
  await page.getByLabel('Email', { exact: true }).fill('ana@example.com');
  await page.getByLabel('Password', { exact: true }).fill('first-password');
  await captureScreen(page, 'account-sign-in', { isMain: true });
  await page.route(`${API_URL}/auth/login`, (route) => route.abort());
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'account-sign-in-offline');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'account-reset');
  await pressButton(page, 'Send code');
  await page.getByText('Check your email').waitFor();
  await captureScreen(page, 'account-reset-code', { isMain: true });
});

test('account states', async ({ page }) => {
  await openApp(page);
  const conflictPlanId = await createPlan(page, 'Marmot Circuit');
  const invalidPlanId = await createPlan(page, 'Fern Valley Traverse');
  await submitCredentials(page, 'Create account', buildLogin());
  await page.getByText('Signed in as').waitFor({ state: 'hidden' });
  await captureScreen(page, 'account-signed-in', { isMain: true });

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-delete', { isMain: true });
  await pressButton(page, 'Back');

  await uploadRemoteEdit(page, conflictPlanId, 60_000);
  await setOnline(page, false);
  await removeFirstStage(page, conflictPlanId);
  await removeFirstStage(page, invalidPlanId);
  await captureScreen(page, 'account-offline');

  await setOnline(page, true);
  await page.getByText('Partly synced').waitFor();
  await captureScreen(page, 'account-failed-and-conflict', { isMain: true });

  await navigateTo(page, '/plans');
  await captureScreen(page, 'account-conflict-plans', { isMain: true });
  await navigateTo(page, `/plan/${conflictPlanId}`);
  await captureScreen(page, 'account-conflict-planner');
  await pressButton(page, 'Back');
  await navigateTo(page, '/profile');

  await pressControl(page, 'Expire session');
  await page.getByText('Sign in again to sync').waitFor();
  await captureScreen(page, 'account-expired', { isMain: true });
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'account-sign-in-again');
});

test('conflict that the other device lost', async ({ page }) => {
  await openApp(page);
  const planId = await createPlan(page, 'Marmot Circuit');
  await submitCredentials(page, 'Create account', buildLogin());
  await page.getByText('Signed in as').waitFor({ state: 'hidden' });

  await uploadRemoteEdit(page, planId, 0);
  await page.evaluate((id) => {
    const { items, save } = window.hutline.stores.records.plan.getState();
    return save(id, { ...items[id], maxDailyKm: 25 });
  }, planId);
  await navigateTo(page, '/plans');
  await page.getByText('also changed on another device').last().waitFor();
  await captureScreen(page, 'account-conflict-other-device', { isMain: true });
});
