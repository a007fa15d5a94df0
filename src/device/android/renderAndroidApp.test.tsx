import { render } from '@testing-library/react-native';

import { AppLoader } from '@/AppLoader';

import { SottoDevice } from '../../../modules/sotto-device';
import { GoogleZoneMap } from './GoogleZoneMap';
import { renderAndroidApp } from './renderAndroidApp';

jest.mock('../../../modules/sotto-device');
jest.mock('@/AppLoader', () => ({ AppLoader: jest.fn(() => null) }));
jest.mock('./GoogleZoneMap', () => ({ GoogleZoneMap: () => null }));

function getMapComponent() {
  return jest.mocked(AppLoader).mock.lastCall?.[0].MapComponent;
}

describe('renderAndroidApp', () => {
  it('passes the Google map when the build has a Maps key', () => {
    jest.mocked(SottoDevice.hasMapsApiKey).mockReturnValue(true);

    render(renderAndroidApp(jest.fn()));

    expect(getMapComponent()).toBe(GoogleZoneMap);
  });

  it('passes no map when the build has no Maps key', () => {
    jest.mocked(SottoDevice.hasMapsApiKey).mockReturnValue(false);

    render(renderAndroidApp(jest.fn()));

    expect(getMapComponent()).toBeNull();
  });
});
