import { expect, test } from '@playwright/test';

import { createPlan, navigateTo, openApp } from '@/e2e/support/app';

test('a sheet that replaces another stays usable and then leaves the screen', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, `/plan/${await createPlan(page, 'Tour du Mont Blanc')}`);

  for (let attempt = 0; attempt < 5; attempt++) {
    await page.getByRole('button', { name: /^Les Houches →/ }).click();
    await page.getByRole('button', { name: /^Split into two days/ }).click();
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
    await page
      .getByRole('dialog', { name: 'Split day 1' })
      .getByRole('button', { name: 'Close' })
      .click();
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  }
});
