import { expect, test, type Page } from '@playwright/test';

import { createPlan, navigateTo, openApp } from '@/e2e/support/app';
import { getSettledCenter, startDrag, suspendDragReports } from '@/e2e/support/gestures';

async function openSecondDay(page: Page) {
  await openApp(page);
  const planId = await createPlan(page, 'Marmot Circuit');
  await navigateTo(page, `/plan/${planId}/stage/1`);
  return {
    start: await getSettledCenter(page.getByRole('slider', { name: 'Start of the day' })),
    end: await getSettledCenter(page.getByRole('slider', { name: 'End of the day' })),
  };
}

function getSavedStages(page: Page) {
  return page.evaluate(
    () => Object.values(window.hutline.stores.records.plan.getState().items)[0].stages,
  );
}

test('a handle dragged past the other one stops 1 km short, with live stats', async ({ page }) => {
  const { start, end } = await openSecondDay(page);

  await startDrag(page, end, start);

  await expect(page.getByLabel('Distance: 1 km')).toBeVisible();
});

test('a handle follows a finger between reports', async ({ page }) => {
  const { start, end } = await openSecondDay(page);
  const handle = page.getByRole('slider', { name: 'End of the day' });
  const initialValueText = await handle.getAttribute('aria-valuetext');

  await suspendDragReports(page);
  await startDrag(page, end, start);

  const { x, y } = await getSettledCenter(handle);
  expect(Math.hypot(x - start.x, y - start.y)).toBeLessThan(30);
  await expect(handle).toHaveAttribute('aria-valuetext', initialValueText!);
});

test('a dragged start is saved, and the day before ends there', async ({ page }) => {
  const { start, end } = await openSecondDay(page);
  const [, originalStage] = await getSavedStages(page);

  await startDrag(page, start, { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Save day' }).click();

  await expect(page.getByText('Day saved')).toBeVisible();
  const [firstStage, secondStage] = await getSavedStages(page);
  expect(secondStage.startKm).toBeGreaterThan(originalStage.startKm + 2);
  expect(secondStage.endKm).toBe(originalStage.endKm);
  expect(firstStage.endKm).toBe(secondStage.startKm);
});

test('a handle dropped near where it started keeps its overnight stop', async ({ page }) => {
  const { start, end } = await openSecondDay(page);
  const selectedStop = page.getByRole('radio', { name: 'Slate Tarn Refuge', checked: true });

  await startDrag(page, end, start);
  await expect(selectedStop).toBeHidden();
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await page.mouse.move(end.x + 2, end.y + 2, { steps: 2 });
  await page.mouse.up();

  await expect(selectedStop).toBeVisible();
  expect(await getSettledCenter(page.getByRole('slider', { name: 'End of the day' }))).toEqual(end);
});
