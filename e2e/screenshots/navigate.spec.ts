import { test, type Page } from '@playwright/test';

import {
  createPlan,
  grantPremium,
  navigateTo,
  openApp,
  pressControl,
  waitForApp,
} from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';
import {
  expectAppText,
  getAppButton,
  startFirstRecording,
  stopRecording,
  waitForFirstFix,
} from '@/e2e/support/navigation';
import { expandSheet } from '@/e2e/support/screen-actions';

async function openThirdDay(page: Page, routeName = 'Marmot Circuit') {
  await createPlan(page, routeName, { startDate: '2027-08-09' });
  await navigateTo(page, '/navigate');
  await getAppButton(page, 'Start').waitFor();
}

async function captureWithText(page: Page, text: string | RegExp, name: string, isMain = false) {
  await expectAppText(page, text);
  await captureScreen(page, `navigate-${name}`, { isMain });
}

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2027-08-11T09:00:00+02:00');
  await openApp(page);
});

test('Navigate without a plan', async ({ page }) => {
  await navigateTo(page, '/navigate');
  await captureWithText(page, 'No plan to follow yet', 'no-plan');
  await startFirstRecording(page, 'Start without a plan');
  await pressControl(page, 'Skip 2 km');
  await captureScreen(page, 'navigate-free');
});

test('Navigate before Start', async ({ page }) => {
  await createPlan(page, 'Fern Valley Traverse');
  await openThirdDay(page);
  await captureScreen(page, 'navigate-ready', { isMain: true });
  await getAppButton(page, 'Change plan or day').click();
  await captureScreen(page, 'navigate-picker');
  await getAppButton(page, 'Record without a plan').click();
  await captureScreen(page, 'navigate-free-ready');
});

test('Navigate without location access', async ({ page }) => {
  await openThirdDay(page);
  await pressControl(page, 'Approximate location');
  await captureScreen(page, 'navigate-approximate');
  await pressControl(page, 'Services off');
  await captureScreen(page, 'navigate-services-off');
  await pressControl(page, 'Allow location');
  await getAppButton(page, 'Start').click();
  await captureScreen(page, 'navigate-safety');
  await pressControl(page, 'Deny location');
  await getAppButton(page, 'I understand').click();
  await captureWithText(page, /allow it while using the app/, 'denied');
});

test('Navigate through a day', async ({ page }) => {
  await grantPremium(page);
  await openThirdDay(page);
  await startFirstRecording(page);
  await pressControl(page, 'Skip 2 km');
  await pressControl(page, 'Skip 2 km');
  await captureScreen(page, 'navigate-recording', { isMain: true });
  await expandSheet(page);
  await captureScreen(page, 'navigate-details');
  await pressControl(page, 'Leave the route');
  await captureWithText(page, 'You are off the route', 'off-route', true);
  await pressControl(page, 'Skip to the end of the day');
  await captureWithText(page, 'Day 3 is done', 'day-finished');
  await stopRecording(page);
  await captureWithText(page, 'Hike saved', 'summary');
});

test('Navigate with a poor signal', async ({ page }) => {
  await openThirdDay(page);
  await pressControl(page, 'No GPS');
  await pressControl(page, 'Far from the route');
  await getAppButton(page, 'Start').click();
  await getAppButton(page, 'I understand').click();
  await captureWithText(page, 'Waiting for GPS', 'waiting');
  await pressControl(page, 'Good GPS');
  await captureWithText(page, 'You aren’t on the route yet', 'far');
  await pressControl(page, 'Skip 2 km');
  await pressControl(page, 'Weak GPS');
  await captureWithText(page, 'Weak GPS', 'weak-gps');
});

test('Navigate with interruptions', async ({ page }) => {
  await page.clock.setSystemTime('2027-08-11T19:30:00+02:00');
  await grantPremium(page);
  await openThirdDay(page);
  await pressControl(page, 'Deny notifications');
  await startFirstRecording(page);
  await pressControl(page, 'Skip 2 km');
  await captureWithText(page, /after sunset/, 'muted-after-sunset');
  await navigateTo(page, '/plans');
  await captureScreen(page, 'navigate-indicator');
  await page.goto('/navigate');
  await waitForApp(page);
  await captureWithText(page, 'Paused after a restart', 'interrupted');
  await getAppButton(page, 'Resume').click();
  await waitForFirstFix(page);
  await page.evaluate(() => (window.hutline.services.disk.freeBytes = 0));
  await pressControl(page, 'Skip 2 km');
  await getAppButton(page, 'Pause').click();
  await captureWithText(page, 'Your phone is full', 'paused-disk-full');
});

test('Navigate on an outline', async ({ page }) => {
  await grantPremium(page);
  await openThirdDay(page, 'Tour du Mont Blanc');
  await startFirstRecording(page);
  await pressControl(page, 'Skip 2 km');
  await getAppButton(page, 'Show the whole day').click();
  await captureScreen(page, 'navigate-outline', { isMain: true });
  await expandSheet(page);
  await getAppButton(page, 'Add an exact track').scrollIntoViewIfNeeded();
  await captureScreen(page, 'navigate-outline-details');
});

test('Navigate beside the stop of an outline', async ({ page }) => {
  await openThirdDay(page, 'Tour du Mont Blanc');
  await startFirstRecording(page);
  await pressControl(page, 'Skip to the end of the day');
  await expectAppText(page, 'Day 3 is done');
  await pressControl(page, 'No GPS');
  await page.evaluate(() => {
    const { stores, services } = window.hutline;
    const fix = stores.recording.getState().recording!.sequence.state.filter.lastAcceptedFix!;
    return services.location.emitFixes([{ ...fix, t: fix.t + 300_000, lon: fix.lon + 0.004 }]);
  });
  await captureWithText(page, /Your stop is/, 'beside-stop', true);
});

test('Navigate at the end of a trek', async ({ page }) => {
  await createPlan(page, 'Marmot Circuit', { startDate: '2027-08-06' });
  await navigateTo(page, '/navigate');
  await startFirstRecording(page);
  await pressControl(page, 'Skip to the end of the day');
  await expectAppText(page, 'You have finished the trek');
  await stopRecording(page);
  await captureWithText(page, 'Mark trek as done', 'summary-trek-end', true);
});
