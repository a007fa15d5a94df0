import { expect } from '@playwright/test';

import { test } from '../browser/test';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../browser/viewports';
import { expectDashboardMode, openTab, pressButton, selectMode } from './steps';

test.use({ viewport: DESKTOP_VIEWPORT });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Data' }).click();
  await pressButton(page, 'Load: Sample data');
  await page.getByRole('tab', { name: 'Move' }).click();
  await expectDashboardMode(page.frameLocator('iframe'), 'Silent');
});

test('the panel moves the phone in the frame', async ({ page }) => {
  await pressButton(page, 'Walk in: Gym');

  await expectDashboardMode(page.frameLocator('iframe'), 'Vibrate');
});

test('the panel shows a mode that was chosen in the app', async ({ preview, page }) => {
  await selectMode(page.frameLocator('iframe'), 'Normal');

  await expect(preview.panel.region).toContainText('Ringer: Normal');
});

test('a sheet keeps the width of the phone', async ({ page }) => {
  const app = page.frameLocator('iframe');
  await openTab(app, 'Zones');

  await pressButton(app, 'Add zone');

  await expect(app.getByRole('dialog')).toHaveJSProperty('offsetWidth', PHONE_VIEWPORT.width);
});

test('a window narrowed to phone width shows the same phone without the frame', async ({
  page,
}) => {
  await page.setViewportSize(PHONE_VIEWPORT);

  await expect(page.getByText('In: Office, Silent')).toBeVisible();
});
