import { expect, test } from '@playwright/test';

import { createPlan, openApp } from '@/e2e/support/app';

test('swiping a plan deletes it after confirmation', async ({ page }) => {
  await openApp(page);
  await createPlan(page, 'Marmot Circuit');
  await page.getByRole('tab', { name: 'Plans' }).click();

  const { y } = (await page.getByText('No date yet').boundingBox())!;
  await page.mouse.move(330, y);
  await page.mouse.down();
  await page.mouse.move(150, y, { steps: 12 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No plans yet')).toBeVisible();
});
