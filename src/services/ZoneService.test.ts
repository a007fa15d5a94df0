import { createTestApp } from '@test/createTestApp';
import { OFFICE_ZONE, saveLocationZone, saveWifiZone } from '@test/fixtures';

describe('saveZone', () => {
  it.each([
    ['an empty name', { name: '   ' }, 'Give this zone a name.'],
    ['an invisible name', { name: '\u200b' }, 'Give this zone a name.'],
    ['a name of 41 characters', { name: 'a'.repeat(41) }, 'Use 40 characters or fewer.'],
    ['a radius of 99 m', { radiusM: 99 }, 'Choose between 100 and 2000 m.'],
    ['a radius of 2001 m', { radiusM: 2001 }, 'Choose between 100 and 2000 m.'],
    ['a radius that is not a number', { radiusM: 'wide' }, 'Choose between 100 and 2000 m.'],
    ['a missing centre', { lat: null, lng: null }, 'Choose where this zone is.'],
    ['a latitude beyond the pole', { lat: 91 }, 'Choose where this zone is.'],
  ])('rejects %s', async (_, fields, expectedMessage) => {
    const app = await createTestApp();

    await expect(app.services.zones.saveZone({ ...OFFICE_ZONE, ...fields })).rejects.toThrow(
      expectedMessage,
    );
  });

  it.each([
    ['', 'Enter the network name.'],
    ['a'.repeat(33), 'Network names have 32 characters or fewer.'],
  ])('rejects the SSID "%s"', async (ssid, expectedMessage) => {
    const app = await createTestApp();

    await expect(saveWifiZone(app, { ssid })).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['Büro', ' BÜRO'],
    ['Büro', 'Bu\u0308ro'],
    ['Straße', 'STRASSE'],
    ['Офис', 'ОФИС'],
    ['οδός', 'ΟΔΌΣ'],
    ['İş', 'iş'],
    ['My gym', 'my  gym'],
    ['Gym', 'Ｇｙｍ'],
  ])('treats "%s" and "%s" as the same name', async (name, duplicateName) => {
    const app = await createTestApp();
    await saveLocationZone(app, { name });

    await expect(saveWifiZone(app, { name: duplicateName })).rejects.toThrow('already have a zone');
  });

  it('counts an emoji as one character', async () => {
    const app = await createTestApp();
    const name = '🎬'.repeat(40);

    expect(await saveLocationZone(app, { name })).toMatchObject({ name });
  });

  it('trims the name', async () => {
    const app = await createTestApp();

    await saveWifiZone(app, { name: ' Cafe ' });

    expect(app.services.zones.listZones()).toMatchObject([{ name: 'Cafe' }]);
  });

  it('keeps the SSID as typed', async () => {
    const app = await createTestApp();

    await saveWifiZone(app, { ssid: ' Free WiFi ' });

    expect(app.services.zones.listZones()).toMatchObject([{ ssid: ' Free WiFi ' }]);
  });

  it('stores SQL syntax in a name as text', async () => {
    const app = await createTestApp();
    const name = "'); DROP TABLE zones; --";

    await saveLocationZone(app, { name });

    expect(app.services.zones.listZones()).toMatchObject([{ name }]);
  });

  it('rejects Silent without DND access', async () => {
    const app = await createTestApp({ permissions: { dndAccess: false } });

    await expect(saveLocationZone(app)).rejects.toThrow('Silent needs Do Not Disturb access.');
  });

  it('creates one zone when it is called twice at once', async () => {
    const app = await createTestApp();

    await Promise.allSettled([saveLocationZone(app), saveLocationZone(app)]);

    expect(app.services.zones.listZones()).toHaveLength(1);
  });

  it('calls onStored without waiting for a position', async () => {
    const app = await createTestApp();
    app.device.location.suspendRequests();

    await new Promise<void>((resolve) => void app.services.zones.saveZone(OFFICE_ZONE, resolve));

    expect(app.services.zones.listZones()).toHaveLength(1);
  });
});

describe('with 100 location zones, saveZone', () => {
  async function createFullApp() {
    const app = await createTestApp();
    for (let index = 1; index < 100; index += 1) {
      await saveLocationZone(app, { name: `Zone ${index}` });
    }
    return { app, zone: await saveLocationZone(app) };
  }

  it('rejects another location zone', async () => {
    const { app } = await createFullApp();

    await expect(saveLocationZone(app, { name: 'Extra' })).rejects.toThrow(
      'Android allows 100 location zones.',
    );
  });

  it('accepts an edit', async () => {
    const { app, zone } = await createFullApp();

    expect(await saveLocationZone(app, { id: zone.id, radiusM: 200 })).toMatchObject({
      radiusM: 200,
    });
  });

  it('accepts a Wi-Fi zone', async () => {
    const { app } = await createFullApp();

    expect(await saveWifiZone(app)).toMatchObject({ type: 'wifi' });
  });
});
