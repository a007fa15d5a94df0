import { expect } from '@playwright/test';

import { test } from '../browser/test';
import { openZone } from '../browser/zoneSteps';
import { openTab, pressButton } from './steps';

test('a deleted zone disappears from the list', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openZone(page, 'Gym');

  await pressButton(page, 'Delete zone');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('switch', { name: / enabled$/ })).toHaveCount(4);
  await expect(page.getByRole('switch', { name: 'Gym enabled' })).toBeHidden();
});

test('a new zone is in view although the list had been scrolled', async ({ preview, page }) => {
  await preview.open({ data: 'maximumZones' });
  await preview.simulate(({ device }) => device.advanceTime(60_000));
  await openTab(page, 'Zones');
  const firstToggle = page.getByRole('switch', { name: /Meeting 001 enabled$/ });
  await firstToggle.hover();
  await page.getByRole('switch', { name: /Meeting 012 enabled$/ }).scrollIntoViewIfNeeded();
  await expect(firstToggle).not.toBeInViewport();

  await pressButton(page, 'Add zone');
  await pressButton(page, /^Wi-Fi/);
  await pressButton(page, 'Use this network');
  await pressButton(page, 'Save zone');

  await expect(page.getByRole('switch', { name: 'Studio-5G enabled' })).toBeInViewport();
});
