import { test } from '@playwright/test';

import { addDays, toCalendarDate } from '@/lib/calendar-date';

import { createPlan, navigateTo, openApp } from '../support/app';
import { captureScreen } from '../support/capture-screen';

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
});

test('checklist', async ({ page }) => {
  await navigateTo(page, `/plan/${await createPlan(page, 'Marmot Circuit')}`);
  await page.getByRole('tab', { name: /Checklist/ }).click();
  await captureScreen(page, 'checklist-empty');
  await page.getByRole('button', { name: /Hut to hut/ }).click();
  await page.getByRole('checkbox', { name: 'Earplugs' }).click();
  await captureScreen(page, 'checklist', { isMain: true });
});
