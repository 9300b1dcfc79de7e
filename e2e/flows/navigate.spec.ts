import { expect, test } from '@playwright/test';

import { createPlan, grantPremium, openApp, pressControl, waitForApp } from '@/e2e/support/app';
import {
  expectAppText,
  getAppButton,
  startFirstRecording,
  stopRecording,
  waitForFirstFix,
} from '@/e2e/support/navigation';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await grantPremium(page);
  await createPlan(page, 'Marmot Circuit');
  await page.getByRole('tab', { name: 'Navigate' }).click();
  await startFirstRecording(page);
  await pressControl(page, 'Skip 2 km');
});

test('alerts once off the route and clears the alert on the route', async ({ page }) => {
  const alert = page.getByTestId('app').getByRole('alert');

  await pressControl(page, 'Leave the route');
  await expect(alert).toContainText('The path is 150 m');
  await pressControl(page, 'On the route');

  await expect(alert).toBeHidden();
  await expect(page.getByTestId('dev-controls')).toContainText('Notifications (1)');
});

test('records a day across a restart and opens its activity', async ({ page }) => {
  await getAppButton(page, 'Pause').click();
  await expectAppText(page, 'Nothing is recorded until you resume.');
  await page.reload();
  await waitForApp(page);

  await getAppButton(page, 'Resume').click();
  await waitForFirstFix(page);
  await pressControl(page, 'Skip to the end of the day');
  await expectAppText(page, 'Day 1 is done');
  await stopRecording(page);
  await getAppButton(page, 'View activity').click();

  await expect(page).toHaveURL(/\/activity\//);
  await expect(page.getByRole('heading', { name: /^Day 1 to / })).toBeVisible();
});
