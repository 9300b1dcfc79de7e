import { expect, type Page } from '@playwright/test';

export function getAppButton(page: Page, name: string | RegExp) {
  return page.getByTestId('app').getByRole('button', { name, exact: true });
}

export function expectAppText(page: Page, text: string | RegExp) {
  return expect(page.getByTestId('app').getByText(text).first()).toBeVisible();
}

export function waitForFirstFix(page: Page) {
  return page.waitForFunction(() => {
    const { recording } = window.hutline.stores.recording.getState();
    return recording?.sequence.state.filter.lastAcceptedFix;
  });
}

/** Presses Start for the first time on this device. */
export async function startFirstRecording(page: Page, label = 'Start') {
  await getAppButton(page, label).click();
  await getAppButton(page, 'I understand').click();
  await waitForFirstFix(page);
}

export async function stopRecording(page: Page) {
  await getAppButton(page, 'Stop').click();
  await page.getByRole('button', { name: 'Finish', exact: true }).click();
}
