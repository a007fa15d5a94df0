import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Preview } from './Preview';
import { test } from './test';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './viewports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Covers layout passes and the animations that ignore reduced motion, such as a toast's. */
const SETTLE_DELAY_MS = 300;
const HIDE_SIMULATOR_BUTTON_CSS = '[data-testid="simulator-button"] { visibility: hidden; }';

/** Opens the preview, brings it into the state, and waits until that state is visible. */
type ArrangeState = (fixtures: { preview: Preview; page: Page }) => Promise<void>;

/**
 * Declares a test that writes `screenshots/NAME-dark.png` and `NAME-light.png`. `isFullest` adds
 * a test that writes `NAME-small-dark.png` and `NAME-small-light.png` at 360 x 640.
 *
 * @example
 * captureState('dashboard-outside-zones', async ({ preview, page }) => {
 *   await preview.open({ data: 'sample' });
 *   await preview.simulate((simulator) => simulator.leaveZone('Office'));
 *   await expect(page.getByRole('radio', { name: 'Normal' })).toBeChecked();
 * });
 */
export function captureState(
  name: string,
  arrange: ArrangeState,
  { isFullest = false } = {},
): void {
  declareCapture(name, arrange, PHONE_VIEWPORT);
  if (isFullest) declareCapture(`${name}-small`, arrange, SMALL_PHONE_VIEWPORT);
}

function declareCapture(
  name: string,
  arrange: ArrangeState,
  viewport: typeof PHONE_VIEWPORT,
): void {
  test(name, async ({ preview, page }) => {
    await page.setViewportSize(viewport);
    await arrange({ preview, page });

    // Both screenshots precede the slower accessibility checks, during which a toast could expire.
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`),
        style: HIDE_SIMULATOR_BUTTON_CSS,
      });
    }
    await preview.checkAccessibility();

    // The fixture's final check then covers the dark theme.
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForTimeout(SETTLE_DELAY_MS);
  });
}
