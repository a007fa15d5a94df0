import { SottoDevice } from '../../../modules/sotto-device';
import { createCallWatcher } from './createCallWatcher';

const mockGetLocales = jest.fn();

jest.mock('../../../modules/sotto-device');
jest.mock('expo-localization', () => ({ getLocales: () => mockGetLocales() }));

describe('getRegionCode', () => {
  it.each([
    { simCountry: 'nl', localeRegion: 'US', expectedCode: 'NL' },
    { simCountry: null, localeRegion: 'US', expectedCode: 'US' },
    { simCountry: null, localeRegion: null, expectedCode: null },
    { simCountry: null, localeRegion: '', expectedCode: null },
  ])(
    'returns $expectedCode for SIM country $simCountry and locale region $localeRegion',
    ({ simCountry, localeRegion, expectedCode }) => {
      jest.mocked(SottoDevice.getSimCountryCode).mockReturnValue(simCountry);
      mockGetLocales.mockReturnValue([{ regionCode: localeRegion }]);

      expect(createCallWatcher().getRegionCode()).toBe(expectedCode);
    },
  );
});
