import { expect, test, type Page } from '@playwright/test';

import { createPlan, navigateTo, openApp } from '@/e2e/support/app';
import { getCenter } from '@/e2e/support/gestures';

const FIRST_DAY_TITLE = 'Marmot Bridge → Gentian Hut';
const ACTIVATION_DELAY_MS = 300;

function getStageIds(page: Page) {
  return page.evaluate(() => {
    const [plan] = Object.values(window.hutline.stores.records.plan.getState().items);
    return plan.stages.map((stage) => stage.id);
  });
}

async function dragFirstDayDown(page: Page) {
  await page.getByTestId('stage-handle-0').hover();
  const target = await getCenter(page.getByTestId('stage-handle-1'));
  await page.mouse.down();
  await page.waitForTimeout(ACTIVATION_DELAY_MS);
  await page.mouse.move(target.x, target.y, { steps: 20 });
  await page.waitForTimeout(ACTIVATION_DELAY_MS);
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await navigateTo(page, `/plan/${await createPlan(page, 'Marmot Circuit')}`);
  await page.getByText(FIRST_DAY_TITLE).waitFor();
});

test('dragging a day by its handle reorders the stages', async ({ page }) => {
  const [firstId, secondId, ...otherIds] = await getStageIds(page);

  await dragFirstDayDown(page);

  await expect.poll(() => getStageIds(page)).toEqual([secondId, firstId, ...otherIds]);
});

test('a dragged day returns when the hiker declines to move its booking', async ({ page }) => {
  await page.getByRole('button', { name: 'Gentian Hut To book' }).click();
  await page.getByRole('radio', { name: 'Booked' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await dragFirstDayDown(page);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();

  await expect(async () => {
    const [first, second] = [
      await getCenter(page.getByTestId('stage-handle-0')),
      await getCenter(page.getByTestId('stage-handle-1')),
    ];
    expect(second.y - first.y).toBeGreaterThan(100);
  }).toPass();
});
