import { expect } from '@playwright/test';

import { SAMPLE_CONTACTS } from '../../dev/sampleData';
import { captureState } from '../browser/captureState';

captureState('dashboard-no-zones', async ({ preview, page }) => {
  await preview.open();
  await preview.simulate(({ device }) => device.disconnectWifi());
  await expect(page.getByText('Add your first quiet place')).toBeVisible();
});

captureState('dashboard-outside-zones', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await preview.simulate((simulator) => simulator.leaveZone('Office'));
  await expect(page.getByText('You’re not in a zone')).toBeVisible();
});

captureState('dashboard-one-session', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await expect(page.getByText('In: Office, Silent')).toBeVisible();
});

captureState(
  'dashboard-several-sessions',
  async ({ preview, page }) => {
    await preview.open({ data: 'sample' });
    await preview.simulate(({ services }) =>
      services.zones.saveZone({
        type: 'wifi',
        name: 'Studio',
        mode: 'vibrate',
        enabled: true,
        ssid: 'Studio-5G',
      }),
    );
    await expect(page.getByText('Vibrate when you leave Office')).toBeVisible();
  },
  { isFullest: true },
);

captureState(
  'dashboard-overlap-long-name',
  async ({ preview, page }) => {
    await preview.open();
    await preview.simulate(async ({ device, services }) => {
      const zone = { type: 'wifi', enabled: true, ssid: 'Museum' } as const;
      await services.zones.saveZone({ ...zone, name: 'Women’s Media Museum', mode: 'silent' });
      await services.zones.saveZone({ ...zone, name: 'Campus', mode: 'vibrate' });
      await device.connectWifi(zone.ssid);
    });
    const nextStep = page.getByText('Vibrate when you leave Women’s Media Museum');
    expect(await nextStep.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  },
  { isFullest: true },
);

captureState('dashboard-long-names', async ({ preview, page }) => {
  await preview.open({ data: 'maximumZones' });
  await preview.simulate(({ device }) => device.connectWifi('Conference-Centre-Guest-WLAN-5G'));
  await expect(page.getByText(/^In: Municipal/)).toBeVisible();
});

captureState('dashboard-manual-override', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  const initialBounds = await page.getByRole('radiogroup').boundingBox();
  await page.getByRole('radio', { name: 'Vibrate' }).click();
  await expect(page.getByText('Resume automatic switching')).toBeVisible();
  expect(await page.getByRole('radiogroup').boundingBox()).toEqual(initialBounds);
});

captureState('dashboard-important-call', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await preview.simulate(
    ({ device }, number) => device.startCall(number),
    SAMPLE_CONTACTS.daycare.number,
  );
  await expect(page.getByText('Back to Silent after the call')).toBeVisible();
});

captureState('dashboard-permissions-missing', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await preview.simulate(({ device }) => device.setPermission('backgroundLocation', false));
  await preview.simulate(({ device }) => device.setPermission('phoneState', false));
  await expect(page.getByText('2 permissions are missing')).toBeVisible();
});

captureState('dashboard-silent-downgraded', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await preview.simulate((simulator) => simulator.leaveZone('Office'));
  await preview.simulate(({ device }) => device.setPermission('dndAccess', false));
  await preview.simulate((simulator) => simulator.enterZone('Office'));
  await expect(page.getByText('Silent needs Do Not Disturb access')).toBeVisible();
});

captureState('dashboard-silent-blocked', async ({ preview, page }) => {
  await preview.open({ hasPermissions: false });
  await page.getByRole('radio', { name: 'Silent' }).click();
  await expect(page.getByRole('button', { name: 'Use Vibrate' })).toBeVisible();
});

captureState(
  'dashboard-location-off',
  async ({ preview, page }) => {
    await preview.open({ data: 'sample' });
    await preview.simulate(({ device }) => device.setLocationEnabled(false));
    await expect(page.getByText(/Held until/)).toBeVisible();
  },
  { isFullest: true },
);

captureState('dashboard-waiting-for-dnd', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await preview.simulate((simulator) => simulator.leaveZone('Office'));
  await preview.simulate(({ device }) => device.setDndEnabled(true));
  await preview.simulate((simulator) => simulator.enterZone('Gym'));
  await expect(page.getByText('Switches to Vibrate when it ends')).toBeVisible();
});

captureState('dashboard-change-failed', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await preview.simulate((simulator) => {
    simulator.device.ringer.isIgnoringWrites = true;
    return simulator.leaveZone('Office');
  });
  await expect(page.getByText('Couldn’t switch to Normal')).toBeVisible();
});

captureState('dashboard-wifi-unreadable', async ({ preview, page }) => {
  await preview.open({ data: 'sample' });
  await preview.simulate(async (simulator) => {
    await simulator.leaveZone('Office');
    await simulator.enterZone('Home');
    await simulator.changeSetting(() => {
      simulator.device.wifi.isSsidRedacted = true;
    });
  });
  await expect(page.getByText('Can’t check Wi-Fi')).toBeVisible();
});

captureState('dashboard-loading', async ({ preview, page }) => {
  await preview.open();
  await preview.simulate((simulator) => {
    simulator.services.automation.getStatus = () => new Promise(() => {});
    simulator.launchApp();
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

captureState('dashboard-error', async ({ preview, page }) => {
  await preview.open();
  await preview.simulate((simulator) => {
    simulator.services.automation.getStatus = () => Promise.reject(new Error('SQLITE_IOERR'));
    simulator.launchApp();
  });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
});
