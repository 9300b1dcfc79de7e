import { expect, type Page } from '@playwright/test';

import { navigateTo } from '@/e2e/support/app';
import type { LoginRequest } from '@/lib/api/generated/types.gen';

/** Goes from Profile through the form and waits for the first sync. */
export async function submitCredentials(
  page: Page,
  action: 'Sign in' | 'Create account',
  login: LoginRequest,
) {
  await navigateTo(page, '/profile');
  await page.getByRole('button', { name: action, exact: true }).click();
  await page.getByLabel('Email', { exact: true }).fill(login.email);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.getByLabel('Password', { exact: true }).press('Enter');
  await expect(page.getByText('Up to date')).toBeVisible();
}
