import type { Page } from '@playwright/test';

import { getSettledCenter } from '@/e2e/support/gestures';

/** Presses the last match, which is in the topmost sheet or dialog. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function getSheetHandle(page: Page) {
  return page.getByRole('slider', { name: 'Panel height' });
}

export async function expandSheet(page: Page) {
  await getSheetHandle(page).click();
  await getSettledCenter(getSheetHandle(page));
}
