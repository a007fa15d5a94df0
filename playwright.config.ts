import { defineConfig } from '@playwright/test';
import which from 'which';

import { PHONE_VIEWPORT } from './test/browser/viewports';

const STATIC_BUILD_ADDRESS = '127.0.0.1:4173';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The address of a running preview, to use instead of the output of `npm run build:preview`. */
const previewUrl = process.env.PREVIEW_URL;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set and PATH has none of ${CHROMIUM_COMMANDS.join(', ')}`,
    );
  }
  return executablePath;
}

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://${STATIC_BUILD_ADDRESS}`,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 15_000,
    viewport: PHONE_VIEWPORT,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `serve dev/dist --single --no-clipboard --listen tcp://${STATIC_BUILD_ADDRESS}`,
        url: `http://${STATIC_BUILD_ADDRESS}`,
        env: { NO_UPDATE_CHECK: '1' },
      },
});
