import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TEST_LOGIN } from '@/dev/test-login';
import { grantPremium } from '@/e2e/support/app';

/** A download needs premium and an account. */
export async function enableMapDownloads(page: Page) {
  await grantPremium(page);
  await page.evaluate(
    (credentials) => window.hutline.stores.account.getState().createAccount(credentials),
    { ...TEST_LOGIN, email: `${randomUUID()}@example.com` },
  );
}
