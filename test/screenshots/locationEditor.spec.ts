import { expect, type Page } from '@playwright/test';

import { captureState } from '../browser/captureState';
import { SMALL_PHONE_VIEWPORT } from '../browser/viewports';
import { openNewZone, openUnreadableZone, openZone, searchPlaces } from '../browser/zoneSteps';

/** The sheet starts collapsed only on a short screen. */
async function expandSheet(page: Page): Promise<void> {
  await expect(page.getByRole('slider')).toBeInViewport();
  const detailsButton = page.getByRole('button', { name: 'Details' });
  if (await detailsButton.isVisible()) await detailsButton.click();
  await expect(page.getByRole('textbox', { name: 'Zone name' })).toBeInViewport({ ratio: 1 });
}

captureState('location-editor-new', async ({ preview, page }) => {
  await preview.open();
  await openNewZone(page, 'Location');
  await expect(page.getByText('Tap the map to place the zone')).toBeVisible();
});

captureState('location-editor-locating', async ({ preview, page }) => {
  await preview.open();
  await preview.simulate((simulator) => simulator.setFixSlow(true));
  await openNewZone(page, 'Location');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Finding you…')).toBeVisible();
});

captureState('location-editor-no-position', async ({ preview, page }) => {
  await preview.open();
  await preview.simulate(({ device }) => device.setPosition(null));
  await openNewZone(page, 'Location');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Couldn’t find your position')).toBeVisible();
});

captureState('location-editor-location-denied', async ({ preview, page }) => {
  await preview.open({ hasPermissions: false });
  await openNewZone(page, 'Location');
  await expect(page.getByText('Precise location isn’t allowed')).toBeVisible();
});

captureState(
  'location-editor-world-view-tapped',
  async ({ preview, page }) => {
    await preview.open({ hasPermissions: false });
    await openNewZone(page, 'Location');
    await page.getByTestId('zone-map').click({ position: { x: 120, y: 215 } });
    await expect(page.getByText('Now tap the exact spot')).toBeVisible();
  },
  { isFullest: true },
);

captureState('location-editor-location-denied-small', async ({ preview, page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await preview.open({ hasPermissions: false });
  await openNewZone(page, 'Location');
  await expandSheet(page);
});

captureState('location-editor-location-off-small', async ({ preview, page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await preview.open({ data: 'sample' });
  await preview.simulate(({ device }) => device.setLocationEnabled(false));
  await openZone(page, 'Office');
  await expect(page.getByRole('button', { name: 'Turn on location' })).toBeInViewport();
});

captureState('location-editor-search-results', async ({ preview, page }) => {
  await preview.open();
  await openNewZone(page, 'Location');
  await searchPlaces(page, 'San');
  await expect(page.getByText('San Diego')).toBeVisible();
});

captureState('location-editor-no-results', async ({ preview, page }) => {
  await preview.open();
  await openNewZone(page, 'Location');
  await searchPlaces(page, '12 Station Road');
  await expect(page.getByText('No places found')).toBeVisible();
});

captureState('location-editor-town-selected', async ({ preview, page }) => {
  await preview.open();
  await openNewZone(page, 'Location');
  await searchPlaces(page, 'San');
  await page.getByRole('button', { name: 'San Diego' }).click();
  await expect(page.getByText('Now tap the exact spot')).toBeVisible();
});

captureState(
  'location-editor-offline',
  async ({ preview, page }) => {
    await preview.open();
    await preview.simulate(({ device }) => {
      device.system.hasInternet = false;
    });
    await openNewZone(page, 'Location');
    await page.getByRole('button', { name: 'Use my location' }).click();
    await expect(page.getByText('Map unavailable offline')).toBeVisible();
  },
  { isFullest: true },
);

captureState(
  'location-editor-field-errors',
  async ({ preview, page }) => {
    await preview.open({ data: 'sample' });
    await openZone(page, 'Office');
    await expandSheet(page);
    await page.getByRole('textbox', { name: 'Radius in metres' }).fill('50');
    await page.getByRole('textbox', { name: 'Zone name' }).fill('');
    await expect(page.getByText('Give this zone a name.')).toBeVisible();
  },
  { isFullest: true },
);

captureState('location-editor-silent-blocked', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await preview.simulate(({ device }) => device.setPermission('dndAccess', false));
  await openZone(page, 'Office');
  await expect(page.getByRole('button', { name: 'Use Vibrate' })).toBeVisible();
});

captureState(
  'location-editor-existing',
  async ({ preview, page }) => {
    await preview.open({ data: 'sample' });
    await openZone(page, 'Office');
    await expect(page.getByText('You’re inside')).toBeVisible();
  },
  { isFullest: true },
);

captureState('location-editor-expanded-small', async ({ preview, page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await preview.open({ data: 'sample' });
  await openZone(page, 'Office');
  await expandSheet(page);
});

captureState('location-editor-delete', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openZone(page, 'Gym');
  await page.getByRole('button', { name: 'Delete zone' }).click();
  await expect(page.getByText('Delete Gym?')).toBeVisible();
});

captureState('location-editor-discard', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openZone(page, 'Gym');
  await page.getByRole('textbox', { name: 'Zone name' }).fill('Pool');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard changes?')).toBeVisible();
});

captureState('location-editor-error', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openUnreadableZone(preview, 'Office');
  await expect(page.getByText('Couldn’t open this zone')).toBeVisible();
});
