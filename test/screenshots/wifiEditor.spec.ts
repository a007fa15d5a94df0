import { expect } from '@playwright/test';

import { captureState } from '../browser/captureState';
import { openNewZone, openUnreadableZone, openZone } from '../browser/zoneSteps';

captureState('wifi-editor-connected', async ({ preview, page }) => {
  await preview.open();
  await openNewZone(page, 'Wi-Fi');
  await page.getByRole('button', { name: 'Use this network' }).click();
  await page.getByRole('textbox', { name: 'Zone name' }).fill('Studio');
  await expect(page.getByRole('button', { name: 'Save zone' })).toBeEnabled();
});

captureState('wifi-editor-suggestion', async ({ preview, page }) => {
  await preview.open();
  await openNewZone(page, 'Wi-Fi');
  await page.getByRole('textbox', { name: 'Network name' }).fill('studio-5g ');
  await expect(page.getByText('Did you mean Studio-5G?')).toBeVisible();
});

captureState('wifi-editor-duplicate-network', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openNewZone(page, 'Wi-Fi');
  await page.getByRole('textbox', { name: 'Network name' }).fill('Birch-House');
  await expect(page.getByText('already uses this network')).toBeVisible();
});

captureState('wifi-editor-not-on-wifi', async ({ preview, page }) => {
  await preview.open();
  await preview.simulate(({ device }) => device.disconnectWifi());
  await openNewZone(page, 'Wi-Fi');
  await expect(page.getByText('Connect, or type the name below.')).toBeVisible();
});

captureState('wifi-editor-ssid-unreadable', async ({ preview, page }) => {
  await preview.open({ hasPermissions: false });
  await openNewZone(page, 'Wi-Fi');
  await expect(page.getByRole('button', { name: 'Open Health' })).toBeVisible();
});

captureState(
  'wifi-editor-field-errors',
  async ({ preview, page }) => {
    await preview.open({ data: 'sample' });
    await openZone(page, 'Home');
    await page
      .getByRole('textbox', { name: 'Network name' })
      .fill('Municipal Conference Centre Guests');
    await page.getByRole('textbox', { name: 'Zone name' }).fill('office');
    await expect(page.getByText('You already have a zone with this name.')).toBeVisible();
  },
  { isFullest: true },
);

captureState('wifi-editor-silent-blocked', async ({ preview, page }) => {
  await preview.open();
  await preview.simulate(({ device }) => device.setPermission('dndAccess', false));
  await openNewZone(page, 'Wi-Fi');
  await page.getByRole('button', { name: 'Use this network' }).click();
  await page.getByRole('radio', { name: 'Silent' }).click();
  await expect(page.getByRole('button', { name: 'Use Vibrate' })).toBeVisible();
});

captureState('wifi-editor-existing', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openZone(page, 'Home');
  await expect(page.getByRole('button', { name: 'Delete zone' })).toBeVisible();
});

captureState('wifi-editor-error', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openUnreadableZone(preview, 'Home');
  await expect(page.getByText('Couldn’t open this zone')).toBeVisible();
});
