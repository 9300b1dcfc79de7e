import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { APP_URL, BASE_PORT, IS_STACK_RUNNING } from './e2e/support/environment';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => join(directory, name)))
    .find((path) => existsSync(path));
}

export default defineConfig({
  projects: ['contract', 'flows', 'screenshots'].map((name) => ({ name, testDir: `e2e/${name}` })),
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  webServer: IS_STACK_RUNNING
    ? undefined
    : {
        command: `npx tsx dev/scripts/start-test-stack.ts ${BASE_PORT}`,
        url: APP_URL,
        env: { RATELIMIT_ENABLED: 'false' },
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
      },
});
