import { expect, test, type Page } from '@playwright/test';

import { createPlan, navigateTo, openApp } from '@/e2e/support/app';
import { getSettledCenter } from '@/e2e/support/gestures';

/** Returns the names of the round markers and handles that the label overlaps. */
async function listCoveredMarkers(page: Page, labelText: string) {
  const map = page.getByRole('group', { name: /^(Map|Carte)/ });
  const label = map.getByText(labelText, { exact: true }).locator('..');
  await getSettledCenter(label);
  return map.locator('[role="img"], [role="button"], [role="slider"]:has(*)').evaluateAll(
    (markers, box) =>
      markers
        .filter((marker) => {
          const { x, y, width } = marker.lastElementChild!.getBoundingClientRect();
          const radius = width / 2;
          const gapX = Math.max(box.x - x - radius, x + radius - box.x - box.width, 0);
          const gapY = Math.max(box.y - y - radius, y + radius - box.y - box.height, 0);
          return Math.hypot(gapX, gapY) < radius;
        })
        .map((marker) => marker.ariaLabel),
    (await label.boundingBox())!,
  );
}

for (const { language, labelText, viewport } of [
  { language: 'en', labelText: 'Outline', viewport: { width: 390, height: 844 } },
  { language: 'fr', labelText: 'Tracé approximatif', viewport: { width: 320, height: 680 } },
]) {
  test(`"${labelText}" covers no marker at ${viewport.width} pt`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page);
    await page.evaluate((code) => window.hutline.i18n.changeLanguage(code), language);
    const planId = await createPlan(page, 'Tour du Mont Blanc');

    for (const path of ['', '/stage/0', '/stage/2', '/stage/3', '/stage/4', '/stage/9']) {
      await navigateTo(page, `/plan/${planId}${path}`);

      expect.soft(await listCoveredMarkers(page, labelText), `plan${path}`).toEqual([]);
    }
  });
}
