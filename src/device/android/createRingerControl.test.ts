import * as Linking from 'expo-linking';

import { SottoDevice } from '../../../modules/sotto-device';
import { createRingerControl } from './createRingerControl';

jest.mock('../../../modules/sotto-device');
jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

describe('createRingerControl', () => {
  it('resolves with the state read back when Android ignores a write', async () => {
    jest.mocked(SottoDevice.setRingerMode).mockResolvedValue({ mode: 'normal', dndFilter: 1 });

    const state = await createRingerControl().setMode('silent');

    expect(SottoDevice.setRingerMode).toHaveBeenCalledWith('silent');
    expect(state).toEqual({ mode: 'normal', dndFilter: 1 });
  });

  it('opens the Do Not Disturb access page', async () => {
    await createRingerControl().openPolicySettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.NOTIFICATION_POLICY_ACCESS_SETTINGS',
    );
  });
});
