import { expect } from '@playwright/test';

import { test } from '../browser/test';
import { expectDashboardMode, openTab, pressButton, saveZone } from './steps';

test('a saved zone survives a reload', async ({ preview, page }) => {
  await preview.open();
  await pressButton(page, /^Add your first quiet place/);
  await pressButton(page, 'Use my location');
  await saveZone(page, 'Cinema', 'Silent');

  await page.reload();

  await openTab(page, 'Zones');
  await expect(page.getByRole('switch', { name: 'Cinema enabled' })).toBeChecked();
});

test('the mode to restore survives a reload', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await page.reload();
  await expectDashboardMode(page, 'Silent');

  await preview.panel.pressButton('Move', 'Walk out: Office');

  await expectDashboardMode(page, 'Normal');
});

test('the simulated Wi-Fi connection survives a reload', async ({ preview, page }) => {
  await preview.open();
  await preview.panel.pressButton('Move', 'Connect: Corner-Cafe');

  await page.reload();

  await expect(page.getByText('Corner-Cafe')).toBeVisible();
});
