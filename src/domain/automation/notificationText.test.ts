import { createTestApp } from '@test/createTestApp';
import {
  createAppInZone,
  INSIDE_POSITION,
  movePhone,
  saveLocationZone,
  saveWifiZone,
  STUDIO_ZONE,
} from '@test/fixtures';

describe('the notification title', () => {
  it('counts no zones while they are paused', async () => {
    const { app } = await createAppInZone();

    await app.device.setPermission('backgroundLocation', false);

    expect(app.device.monitor.notification?.title).toBe('Not watching now');
  });

  it('counts no zones while location is off', async () => {
    const { app } = await createAppInZone();

    await app.device.setLocationEnabled(false);

    expect(app.device.monitor.notification?.title).toBe('Not watching now');
  });
});

describe('the notification body', () => {
  it('names the location switch as the cause of an unreadable SSID', async () => {
    const app = await createTestApp();
    await saveWifiZone(app);
    await app.device.connectWifi(STUDIO_ZONE.ssid);

    await app.device.setLocationEnabled(false);

    expect(app.device.monitor.notification?.body).toContain('Location is off');
  });

  it('names the zone and the restore when Silent is downgraded', async () => {
    const app = await createTestApp();
    await saveLocationZone(app);
    await app.device.setPermission('dndAccess', false);

    await movePhone(app, INSIDE_POSITION);

    expect(app.device.monitor.notification?.body).toBe(
      'Vibrate at Office: Silent needs Do Not Disturb access. Back to Normal when you leave.',
    );
  });
});
