import { test } from '@playwright/test';

import { addDays, toCalendarDate } from '@/lib/calendar-date';

import { createPlan, navigateTo, openApp } from '@/e2e/support/app';
import { captureScreen } from '@/e2e/support/capture-screen';
import { getSettledCenter, startDrag } from '@/e2e/support/gestures';

const getDate = (dayOffset: number) => addDays(toCalendarDate(Date.now()), dayOffset);

test.beforeEach(({ page }) => openApp(page));

test('plans list', async ({ page }) => {
  await page.getByRole('tab', { name: 'Plans' }).click();
  await captureScreen(page, 'plans-empty');

  const activeId = await createPlan(page, 'Marmot Circuit', { startDate: getDate(-2) });
  const doneId = await createPlan(page, 'Cinder Peak and Back', { startDate: getDate(-90) });
  await createPlan(page, 'Fern Valley Traverse', { startDate: getDate(36), isEdited: true });
  await createPlan(page, 'Tour du Mont Blanc');
  await page.evaluate(
    async (ids) => {
      const { setPlanStatus } = window.hutline.stores.plans.getState();
      await setPlanStatus(ids.activeId, 'active');
      await setPlanStatus(ids.doneId, 'done');
    },
    { activeId, doneId },
  );
  await captureScreen(page, 'plans', { isMain: true });

  const row = await getSettledCenter(page.getByRole('button', { name: /^Fern Valley/ }));
  await startDrag(page, row, { x: row.x - 120, y: row.y });
  await page.mouse.up();
  await captureScreen(page, 'plans-swipe');
});

test('checklist', async ({ page }) => {
  await navigateTo(page, `/plan/${await createPlan(page, 'Marmot Circuit')}`);
  await page.getByRole('tab', { name: /Checklist/ }).click();
  await captureScreen(page, 'checklist-empty');
  await page.getByRole('button', { name: /Hut to hut/ }).click();
  await page.getByRole('checkbox', { name: 'Earplugs' }).click();
  await captureScreen(page, 'checklist', { isMain: true });
});
