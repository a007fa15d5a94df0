import { expect } from '@playwright/test';

import { test } from '../browser/test';
import { openNewZone, searchPlaces } from '../browser/zoneSteps';
import { expectDashboardMode, openTab, saveZone, selectMode } from './steps';

test.describe('a Silent zone drawn on the map while the phone is on Vibrate', () => {
  test.beforeEach(async ({ preview, page }) => {
    await preview.open();
    await selectMode(page, 'Vibrate');
    await openNewZone(page, 'Location');
    await page.getByTestId('zone-map').click({ position: { x: 30, y: 150 } });
    await expect(page.getByText('You’re outside')).toBeVisible();
    await saveZone(page, 'Cinema', 'Silent');
    await expectDashboardMode(page, 'Vibrate');
  });

  test('switches to Silent on walking in', async ({ preview, page }) => {
    await preview.panel.pressButton('Move', 'Walk in: Cinema');

    await expectDashboardMode(page, 'Silent');
    await expect(page.getByText('In: Cinema, Silent')).toBeVisible();
  });

  test('restores Vibrate on walking out', async ({ preview, page }) => {
    await preview.panel.pressButton('Move', 'Walk in: Cinema');
    await expectDashboardMode(page, 'Silent');

    await preview.panel.pressButton('Move', 'Walk out: Cinema');

    await expectDashboardMode(page, 'Vibrate');
  });

  test('shows the arrival live in Activity', async ({ preview, page }) => {
    await openTab(page, 'Activity');

    await preview.panel.pressButton('Move', 'Walk in: Cinema');

    await expect(page.getByText('Arrived at Cinema')).toBeVisible();
  });

  test('switches after a reboot without the app being opened', async ({ preview, page }) => {
    await preview.panel.pressButton('Phone', 'Reboot: Phone');

    await preview.panel.pressButton('Move', 'Walk in: Cinema');

    await expect(page.getByText('Silent at Cinema. Back to Vibrate when you leave.')).toBeVisible();
  });
});

test('a double tap on a search result keeps the centre on that result', async ({
  preview,
  page,
}) => {
  await preview.open();
  await openNewZone(page, 'Location');
  await searchPlaces(page, 'San');

  await page.getByRole('button', { name: 'San Diego' }).dblclick({ delay: 60 });

  await expect(page.getByRole('button', { name: 'Search: San Diego' })).toBeVisible();
  await expect(page.getByText('Now tap the exact spot')).toBeVisible();
});
