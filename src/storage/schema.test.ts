import { createAppInZone, DAYCARE_CONTACT, saveWifiZone, STUDIO_ZONE } from '@test/fixtures';

describe('the database', () => {
  it.each([
    ['a radius below 100 m', 'update zones set radiusM = 50'],
    ['a location zone without a centre', 'update zones set lat = null'],
    ['a Wi-Fi zone without an SSID', 'update zones set ssid = null'],
    ['an unknown mode', "update zones set mode = 'loud'"],
    ['two zones with one name key', "update zones set nameKey = 'OFFICE'"],
    ['an ended session without an end time', "update sessions set state = 'ended'"],
    ['two active sessions of one zone', "update sessions set zoneId = 'same'"],
    ['a second snapshot', "insert into restore_snapshot values (2, 'normal', 1, 0, 'automation')"],
    ['a contact number with a plus sign', "update important_contacts set number = '+44'"],
  ])('rejects %s', async (_, statement) => {
    const { app } = await createAppInZone();
    await saveWifiZone(app);
    await app.device.connectWifi(STUDIO_ZONE.ssid);
    await app.services.contacts.addContact(DAYCARE_CONTACT);

    expect(() => app.sqlite.run(statement)).toThrow('constraint failed');
  });
});
