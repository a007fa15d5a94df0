import { SottoDevice } from '../../../modules/sotto-device';
import { createWifiWatcher } from './createWifiWatcher';

jest.mock('../../../modules/sotto-device');

describe('createWifiWatcher', () => {
  it('reads the native state on every call', () => {
    const wifi = createWifiWatcher();
    jest.mocked(SottoDevice.getWifiState).mockReturnValue({ status: 'disconnected' });
    wifi.getState();

    jest.mocked(SottoDevice.getWifiState).mockReturnValue({ status: 'connected', ssids: ['Home'] });

    expect(wifi.getState()).toEqual({ status: 'connected', ssids: ['Home'] });
  });
});
