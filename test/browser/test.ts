import { expect, test as baseTest } from '@playwright/test';

import { Preview } from './Preview';

/** Adds the `preview` fixture. A test fails on console output or an axe violation in its last state. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: [
    async ({ page }, runTest) => {
      // Keeps a development server's hot reloads from reaching the page.
      await page.routeWebSocket(/\/(hot|message)\b/, () => {});
      const preview = new Preview(page);
      // A development build reports the setting with which screenshots are taken.
      preview.allowConsoleError(/Reduced motion setting is enabled/);

      await runTest(preview);

      await preview.checkAccessibility();
      expect(preview.consoleProblems, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});
