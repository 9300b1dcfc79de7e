import { test, type Page } from '@playwright/test';

import { createPlan, grantPremium, navigateTo, openApp } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';
import { expandSheet, pressButton } from '@/e2e/support/screen-actions';
import type { PlanData } from '@/lib/api/generated/types.gen';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000404';
const AUGUST_PLAN = { title: 'Marmots in August', startDate: '2027-08-09' };

async function openPlanner(page: Page, overrides: Partial<PlanData>, routeName = 'Marmot Circuit') {
  await navigateTo(page, `/plan/${await createPlan(page, routeName, overrides)}`);
}

async function openSetting(page: Page, name: string) {
  await pressButton(page, 'Plan options');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function bookNight(page: Page, stopName: string, status: string) {
  await pressButton(page, new RegExp(`${stopName} To book`));
  await page.getByRole('radio', { name: status }).click();
  await page.getByLabel('Booking reference').fill('MC-2041');
}

test.beforeEach(({ page }) => openApp(page));

test('stages', async ({ page }) => {
  await openPlanner(page, { ...AUGUST_PLAN, maxDailyKm: 15 });
  await captureScreen(page, 'planner', { isMain: true });
  await expandSheet(page);
  await captureScreen(page, 'planner-expanded', { isMain: true });
  await pressButton(page, /Gentian Hut → Slate Tarn Refuge/);
  await captureScreen(page, 'planner-day', { isMain: true });
  await pressButton(page, 'Split into two days');
  await page.getByRole('radio', { name: 'Chamois Hut' }).click();
  await captureScreen(page, 'planner-split', { isMain: true });
  await page.getByLabel('Stop after', { exact: true }).fill('99');
  await pressButton(page, 'Split day');
  await captureScreen(page, 'planner-split-error');
  await pressButton(page, 'Close');
  await page.getByText('About this trek').scrollIntoViewIfNeeded();
  await captureScreen(page, 'planner-end');
  await pressButton(page, /→ Marmot Bridge/);
  await captureScreen(page, 'planner-last-day');
});

test('nights', async ({ page }) => {
  await openPlanner(page, AUGUST_PLAN);
  await expandSheet(page);
  await page.getByRole('tab', { name: 'Nights' }).click();
  await bookNight(page, 'Gentian Hut', 'Booked');
  await page.getByLabel('Note').fill('Half board. Arrive by 18:00.');
  await pressButton(page, /Increase/);
  await captureScreen(page, 'planner-night', { isMain: true });
  await pressButton(page, 'Save');
  await bookNight(page, 'Slate Tarn Refuge', 'Requested');
  await pressButton(page, 'Sleep somewhere else');
  await captureScreen(page, 'planner-night-stops', { isMain: true });
  await pressButton(page, 'Save');
  await captureScreen(page, 'planner-nights', { isMain: true });

  await pressButton(page, /Start date:/);
  await page.getByRole('textbox', { name: 'Start date' }).fill('2027-10-30');
  await pressButton(page, 'Done');
  await captureScreen(page, 'planner-move-booking');
  await pressButton(page, 'Change anyway');
  await page.getByRole('tab', { name: 'Stages' }).click();
  await captureScreen(page, 'planner-warnings', { isMain: true });
  await pressButton(page, /Gentian Hut To book/);
  await captureScreen(page, 'planner-night-mismatch');
});

test('settings', async ({ page }) => {
  await openPlanner(page, {});
  await pressButton(page, 'Plan options');
  await captureScreen(page, 'planner-menu', { isMain: true });
  await pressButton(page, /^Daily limit Max/);
  await captureScreen(page, 'planner-daily-limit');
  await pressButton(page, 'Close');
  await openSetting(page, 'Number of days');
  await pressButton(page, /Increase/);
  await captureScreen(page, 'planner-day-count', { isMain: true });
  await pressButton(page, 'Close');
  await openSetting(page, 'Direction, start and finish');
  await pressButton(page, /Start Marmot Bridge/);
  await captureScreen(page, 'planner-start-picker');
  await page.getByRole('radio', { name: 'Old Mill Inn' }).click();
  await captureScreen(page, 'planner-section', { isMain: true });
});

test('suggest', async ({ page }) => {
  await grantPremium(page);
  await openPlanner(page, AUGUST_PLAN);
  await pressButton(page, 'Suggest');
  await captureScreen(page, 'planner-suggest', { isMain: true });
  await pressButton(page, 'Keep');
  await openPlanner(page, { startDate: '2027-12-06' });
  await pressButton(page, 'Suggest');
  await captureScreen(page, 'planner-suggest-closed');
});

test('suggest with a short last day', async ({ page }) => {
  await grantPremium(page);
  await openPlanner(page, { startDate: '2027-05-05' }, "Fishermen's Trail");
  await pressButton(page, 'Suggest');
  await page.getByText('Your last day is only').waitFor();
  await captureScreen(page, 'planner-suggest-short-day', { isMain: true });
});

test('altitude', async ({ page }) => {
  await openPlanner(page, {}, 'Everest Base Camp');
  await openSetting(page, 'Number of days');
  for (let count = 0; count < 3; count++) await pressButton(page, /Decrease/);
  await captureScreen(page, 'planner-altitude-preview');
  await pressButton(page, 'Save');
  await expandSheet(page);
  await page.getByRole('tab', { name: 'Nights' }).click();
  await captureScreen(page, 'planner-altitude');
});

test('states', async ({ page }) => {
  const title = 'All the way round Mont Blanc with the whole family, at last';
  await openPlanner(page, { title }, 'Tour du Mont Blanc');
  await captureScreen(page, 'planner-outline', { isMain: true });
  await openPlanner(page, { routeId: UNKNOWN_ID });
  await captureScreen(page, 'planner-error');
  await navigateTo(page, `/plan/${UNKNOWN_ID}`);
  await captureScreen(page, 'planner-missing');

  await openPlanner(page, {}, 'Cinder Peak and Back');
  await openSetting(page, 'Number of days');
  await pressButton(page, /Decrease/);
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Nights' }).click();
  await captureScreen(page, 'planner-no-nights');
  await page.getByRole('tab', { name: 'Checklist' }).click();
  await captureScreen(page, 'planner-checklist');

  await page.evaluate(() => window.hutline.stores.routes.setState({ results: {} }));
  await captureScreen(page, 'planner-loading');
});
