import { expect, type Page } from '@playwright/test';

import { test } from '../browser/test';
import { openTab, pressButton } from './steps';

const TAP_INTERVAL_MS = 120;
/** `clock.pauseAt` rejects a time that the page has already passed. */
const PAUSE_OFFSET_MS = 10_000;

/** Taps the same position twice. The clock is paused, so a slow machine keeps the interval. */
async function doubleTapButton(page: Page, name: string): Promise<void> {
  const button = page.getByRole('button', { name, exact: true });
  await button.hover();
  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
  await button.click();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on "Next" advances one panel', async ({ page }) => {
  // An animated scroll to the third panel would pass the second one.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');

  await doubleTapButton(page, 'Next');

  await expect(page.getByRole('heading', { name: 'Back to how it was' })).toBeInViewport();
});

test('a double tap on "Set up permissions" stays on Health', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');

  await doubleTapButton(page, 'Set up permissions');

  await expect(page.getByRole('heading', { name: 'Health' })).toBeVisible();
});

test('a double tap on "Add zone" leaves its sheet open', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openTab(page, 'Zones');

  await doubleTapButton(page, 'Add zone');

  await expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport();
});

test('a double tap on "Add" in Contacts chooses no row of its sheet', async ({ preview, page }) => {
  // Without the animation, a row is under the second tap.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await preview.open();
  await pressButton(page, /^Contacts/);

  await doubleTapButton(page, 'Add');

  await expect(page.getByRole('heading', { name: 'Add a contact' })).toBeInViewport();
});

test('a double tap on "Back" leaves the discard dialog open', async ({ preview, page }) => {
  await preview.open();
  await pressButton(page, /^Feedback/);
  await page.getByRole('textbox', { name: 'Message' }).fill('A draft');

  await doubleTapButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Discard your draft?' })).toBeVisible();
});
