import { createSystemInfo } from './createSystemInfo';

const mockGetCalendars = jest.fn();
const mockGetNetworkState = jest.fn();

jest.mock('expo-crypto', () => ({}));
jest.mock('expo-localization', () => ({ getCalendars: () => mockGetCalendars() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: () => mockGetNetworkState() }));

describe('createSystemInfo', () => {
  it.each([true, false])('follows a 24-hour clock setting of %s', (uses24hourClock) => {
    mockGetCalendars.mockReturnValue([{ uses24hourClock }]);

    expect(createSystemInfo().uses24HourClock()).toBe(uses24hourClock);
  });

  it.each([true, false])(
    'follows an internet reachability of %s while connected',
    async (isInternetReachable) => {
      mockGetNetworkState.mockResolvedValue({ isConnected: true, isInternetReachable });

      expect(await createSystemInfo().isOnline()).toBe(isInternetReachable);
    },
  );
});
