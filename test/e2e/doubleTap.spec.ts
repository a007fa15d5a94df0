import { expect, type Page } from '@playwright/test';

import { test } from '../browser/test';
import { openTab, pressButton } from './steps';

/** Playwright waits `delay` after each press and each release, so the taps are 120 ms apart. */
async function doubleTapButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).dblclick({ delay: 60 });
}

test('a double tap on "Next" advances one panel', async ({ page }) => {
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

test('a double tap on "Add" in Contacts leaves its sheet open', async ({ preview, page }) => {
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
