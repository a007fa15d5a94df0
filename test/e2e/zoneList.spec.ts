import { expect } from '@playwright/test';

import { SAMPLE_ZONES } from '../../dev/sampleData';
import type { Preview } from '../browser/Preview';
import { test } from '../browser/test';
import { openNewZone, openZone } from '../browser/zoneSteps';
import { pressButton } from './steps';

/** Saves the zone "Studio-5G" in the editor, as the last of `zoneCount` zones. */
async function saveLastZone(preview: Preview, zoneCount: number): Promise<void> {
  const existingZones = Array.from({ length: zoneCount - 1 }, (_, index) => ({
    ...SAMPLE_ZONES.gym,
    name: `Gym ${index + 1}`,
  }));
  await preview.open();
  await preview.simulate(async ({ services }, zones) => {
    for (const zone of zones) await services.zones.saveZone(zone);
  }, existingZones);
  await openNewZone(preview.page, 'Wi-Fi');
  await pressButton(preview.page, 'Use this network');
  await pressButton(preview.page, 'Save zone');
}

test('a deleted zone disappears from the list', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openZone(page, 'Gym');

  await pressButton(page, 'Delete zone');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('switch', { name: / enabled$/ })).toHaveCount(4);
  await expect(page.getByRole('switch', { name: 'Gym enabled' })).toBeHidden();
});

for (const zoneCount of [6, 30, 100]) {
  test(`a new zone scrolls into view in a list of ${zoneCount}`, async ({ preview, page }) => {
    await saveLastZone(preview, zoneCount);

    await expect(page.getByRole('switch', { name: 'Studio-5G enabled' })).toBeInViewport();
    // This note follows the last row, so that row is above the tab bar.
    await expect(page.getByText('Where zones overlap')).toBeInViewport({ ratio: 1 });
  });
}

test('the list can be scrolled away from a new zone', async ({ preview, page }) => {
  await saveLastZone(preview, 100);
  await expect(page.getByRole('switch', { name: 'Studio-5G enabled' })).toBeInViewport();
  await page.mouse.move(200, 400);

  // Unlike a drag, the wheel does not interrupt the list's own scrolling, so it may need repeating.
  await expect(async () => {
    await page.mouse.wheel(0, -20_000);
    await expect(page.getByText('Gym 1', { exact: true })).toBeInViewport({ timeout: 3000 });
  }).toPass();
});
