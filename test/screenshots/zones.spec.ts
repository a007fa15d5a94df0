import { expect } from '@playwright/test';

import { SAMPLE_ZONES } from '../../dev/sampleData';
import { captureState } from '../browser/captureState';
import { openZones } from '../browser/zoneSteps';

captureState('zones-empty', async ({ preview, page }) => {
  await preview.open();
  await openZones(page);
  await expect(page.getByText('No zones yet. Add your first quiet place.')).toBeVisible();
});

captureState('zones-list', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await openZones(page);
  await expect(page.getByText('5 zones · 1 active')).toBeVisible();
});

captureState('zones-several-cities', async ({ preview, page }) => {
  const distantZone = { ...SAMPLE_ZONES.gym, name: 'Paris office', lat: 48.8566, lng: 2.3522 };
  await preview.open({ data: 'sample' });
  await preview.simulate(({ services }, zone) => services.zones.saveZone(zone), distantZone);
  await openZones(page);
  await expect(page.getByText('Area 1 of 2')).toBeVisible();
});

captureState('zones-offline', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await preview.simulate(({ device }) => {
    device.system.hasInternet = false;
  });
  await openZones(page);
  await expect(page.getByText('Map unavailable offline')).toBeVisible();
});

captureState('zones-wifi-only', async ({ preview, page }) => {
  await preview.open();
  for (const wifiZone of [SAMPLE_ZONES.home, SAMPLE_ZONES.campus]) {
    await preview.simulate(({ services }, zone) => services.zones.saveZone(zone), wifiZone);
  }
  await openZones(page);
  await expect(page.getByRole('switch', { name: 'Campus enabled' })).toBeVisible();
});

captureState(
  'zones-paused',
  async ({ preview, page }) => {
    await preview.open({ data: 'sample' });
    await preview.simulate(({ device }) => device.setPermission('backgroundLocation', false));
    await openZones(page);
    await expect(page.getByText('Paused: needs permission').first()).toBeVisible();
  },
  { isFullest: true },
);

captureState('zones-add-sheet', async ({ preview, page }) => {
  await preview.open();
  await openZones(page);
  await page.getByRole('button', { name: 'Add zone' }).click();
  await expect(page.getByText('A network you connect to')).toBeInViewport();
});

captureState('zones-limit-reached', async ({ preview, page }) => {
  await preview.open({ data: 'maximumZones' });
  await openZones(page);
  await page.getByRole('button', { name: 'Add zone' }).click();
  await expect(page.getByText('Limit reached')).toBeInViewport();
});

captureState(
  'zones-maximum',
  async ({ preview, page }) => {
    await preview.open({ data: 'maximumZones' });
    await openZones(page);
    await expect(page.getByRole('switch', { name: 'Meeting 002 enabled' })).toBeVisible();
  },
  { isFullest: true },
);

captureState('zones-loading', async ({ preview, page }) => {
  await preview.open();
  await preview.simulate((simulator) => {
    simulator.services.automation.getStatus = () => new Promise(() => {});
    simulator.launchApp();
  });
  await openZones(page);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
});

captureState('zones-error', async ({ preview, page }) => {
  await preview.open();
  await preview.simulate(({ services }) => {
    services.automation.getStatus = () => Promise.reject(new Error('Simulated read failure'));
  });
  await openZones(page);
  await expect(page.getByText('Couldn’t load your zones')).toBeVisible();
});
