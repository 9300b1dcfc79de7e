import { test, type Page } from '@playwright/test';

import { createPlan, navigateTo, openApp, setOnline } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';
import { getSettledCenter, startDrag } from '@/e2e/support/gestures';
import { expandSheet } from '@/e2e/support/screen-actions';

async function openStageEditor(page: Page, routeName: string, stageIndex: number) {
  await openApp(page);
  const planId = await createPlan(page, routeName, { startDate: '2027-08-09' });
  await navigateTo(page, `/plan/${planId}/stage/${stageIndex}`);
}

test('stage editor', async ({ page }) => {
  await openStageEditor(page, 'Marmot Circuit', 1);
  await captureScreen(page, 'stage-editor', { isMain: true });

  const handle = await getSettledCenter(page.getByRole('slider', { name: 'End of the day' }));
  const start = await getSettledCenter(page.getByRole('slider', { name: 'Start of the day' }));
  await startDrag(page, handle, {
    x: (2 * handle.x + start.x) / 3,
    y: (2 * handle.y + start.y) / 3,
  });
  await captureScreen(page, 'stage-editor-dragging');
  await page.mouse.up();

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await captureScreen(page, 'stage-editor-zoomed');

  await expandSheet(page);
  await captureScreen(page, 'stage-editor-expanded');
});

test('stage editor sheets', async ({ page }) => {
  await openStageEditor(page, 'Marmot Circuit', 1);
  await page.getByRole('button', { name: /^End of the day: / }).click();
  await page.getByRole('textbox').fill('500');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'stage-editor-distance');

  await page.getByRole('textbox').fill('36');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Merge' }).click();
  await captureScreen(page, 'stage-editor-merge');
});

test('stage editor on an outline', async ({ page }) => {
  await openStageEditor(page, 'Tour du Mont Blanc', 0);
  await captureScreen(page, 'stage-editor-outline');

  await setOnline(page, false);
  await captureScreen(page, 'stage-editor-offline');
});

test('stage editor for a missing day', async ({ page }) => {
  await openStageEditor(page, 'Marmot Circuit', 40);
  await captureScreen(page, 'stage-editor-missing');
});
