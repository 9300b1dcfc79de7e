import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Units } from '@/lib/api/generated/types.gen';
import { DEFAULT_PREFERENCES, PREFERENCES_ID } from '@/lib/preferences';

const ANIMATION_DURATION_MS = 700;
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 680 };
const SCREENSHOT_STYLE = `
  [data-testid="dev-controls-toggle"], .__expo_fast_refresh { display: none !important }
  * { outline: none !important }`;

/** A browser scrolls `overflow: hidden` views to reveal a control; a phone does not. */
function resetClippedViews(page: Page) {
  return page.evaluate(() => {
    for (const view of document.querySelectorAll('div')) {
      const isClipped = view.scrollTop > 0 && getComputedStyle(view).overflowY === 'hidden';
      if (isClipped && view.querySelector('[role="slider"]')) view.scrollTop = 0;
    }
  });
}

function getSheetTops(page: Page) {
  return page
    .locator('[role="slider"], [role="dialog"]')
    .evaluateAll((views) => views.map((view) => Math.round(view.getBoundingClientRect().top)));
}

function waitForSettledSheets(page: Page) {
  return expect(async () => {
    const previousTops = await getSheetTops(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    expect(await getSheetTops(page)).toEqual(previousTops);
  }).toPass({ intervals: [0] });
}

async function writeScreenshot(page: Page, fileName: string) {
  await waitForSettledSheets(page);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
  await resetClippedViews(page);
  await page.screenshot({
    path: `screenshots/${fileName}.png`,
    style: SCREENSHOT_STYLE,
  });
}

function setAppearance(page: Page, appearance: 'dark' | 'system') {
  return page.evaluate((state) => window.hutline.stores.settings.setState(state), { appearance });
}

function setLocale(page: Page, language: string, units: Units) {
  return page.evaluate(
    async (options) => {
      const { items, save } = window.hutline.stores.records.preferences.getState();
      await save(options.id, { ...options.defaults, ...items[options.id], units: options.units });
      await window.hutline.i18n.changeLanguage(options.language);
    },
    { language, units, id: PREFERENCES_ID, defaults: DEFAULT_PREFERENCES },
  );
}

async function scanAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .include('[data-testid="app"]')
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These two concern a browser's keyboard focus, which the phone app does not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

/**
 * Writes the current state in both themes and scans it for accessibility. A main screen is also
 * written at 320 pt, in French and in imperial units.
 */
export async function captureScreen(page: Page, name: string, { isMain = false } = {}) {
  await writeScreenshot(page, `${name}-light`);
  await scanAccessibility(page, name);
  await setAppearance(page, 'dark');
  await writeScreenshot(page, `${name}-dark`);
  await setAppearance(page, 'system');
  if (!isMain) return;

  await page.setViewportSize(NARROW_VIEWPORT);
  await setLocale(page, 'fr', 'imperial');
  await writeScreenshot(page, `${name}-narrow`);
  await setLocale(page, 'en', 'metric');
  await page.setViewportSize(DEFAULT_VIEWPORT);
}
