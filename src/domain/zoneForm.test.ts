import { OFFICE_ZONE, STUDIO_ZONE } from '@test/fixtures';

import { getDisplayedRadiusM, getSaveHint } from './zoneForm';
import { createZoneSchema } from './zoneSchema';

describe('getSaveHint', () => {
  const schema = createZoneSchema({ otherZones: [], hasDndAccess: false });

  it('returns null for valid values', () => {
    expect(getSaveHint(schema, STUDIO_ZONE)).toBeNull();
  });

  it.each([
    ['To save, choose where this zone is.', { ...OFFICE_ZONE, lat: null, name: '' }],
    ['To save, correct the radius.', { ...OFFICE_ZONE, radiusM: '50', name: '' }],
    ['To save, choose a network.', { ...STUDIO_ZONE, ssid: '', name: '' }],
    ['To save, shorten the network name.', { ...STUDIO_ZONE, ssid: 'x'.repeat(33) }],
    ['To save, add a name.', { ...OFFICE_ZONE, name: '  ' }],
    ['To save, change the name.', { ...OFFICE_ZONE, name: 'x'.repeat(41) }],
    ['To save, allow Silent or choose Vibrate.', OFFICE_ZONE],
  ])('returns "%s" for the first invalid field', (expectedHint, values) => {
    expect(getSaveHint(schema, values)).toBe(expectedHint);
  });
});

describe('getDisplayedRadiusM', () => {
  it.each([
    ['175', 175],
    ['50', 100],
    ['9000', 2000],
    ['', 100],
  ])('displays "%s" as %d m', (radiusText, expectedRadiusM) => {
    expect(getDisplayedRadiusM(radiusText)).toBe(expectedRadiusM);
  });
});
