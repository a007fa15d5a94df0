import { expect } from '@playwright/test';

import { test } from '../browser/test';
import { expectDashboardMode, pressButton, saveZone } from './steps';

const PERMISSION_TITLES = [
  'Location',
  'Background location',
  'Do Not Disturb access',
  'Unrestricted battery',
  'Notifications',
  'Phone state',
];

test('the screens lead from an install with no permissions to a working zone', async ({
  preview,
  page,
}) => {
  await page.goto('/');
  await preview.panel.pressButton('Data', 'Reset: Fresh install');

  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await pressButton(page, 'Set up permissions');
  for (const title of PERMISSION_TITLES) {
    await pressButton(page, `Fix ${title}`);
    if (title === 'Background location') await pressButton(page, 'Agree');
    await pressButton(page, 'Allow');
  }
  await pressButton(page, 'Continue');
  await pressButton(page, /^Add your first quiet place/);
  await pressButton(page, 'Use my location');
  await saveZone(page, 'Office', 'Silent');

  await expectDashboardMode(page, 'Silent');
  await expect(page.getByText('In: Office, Silent')).toBeVisible();
});

test('a first visit to the preview can add a working zone with no setup', async ({ page }) => {
  await page.goto('/');

  await pressButton(page, 'Skip');
  await pressButton(page, /^Add your first quiet place/);
  await pressButton(page, 'Use my location');
  await saveZone(page, 'Office', 'Silent');

  await expectDashboardMode(page, 'Silent');
});
