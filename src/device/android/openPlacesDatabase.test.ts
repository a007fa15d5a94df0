import { openDatabaseAsync } from 'expo-sqlite';

import { openPlacesDatabase } from './openPlacesDatabase';

const mockDownloadAsync = jest.fn<Promise<{ localUri: string | null }>, []>();

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsync }) },
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('openPlacesDatabase', () => {
  it('opens the extracted file that is named after the content hash', async () => {
    mockDownloadAsync.mockResolvedValue({ localUri: 'file:///data/cache/ExponentAsset-1a2b.db' });

    await openPlacesDatabase();

    expect(openDatabaseAsync).toHaveBeenCalledWith(
      'ExponentAsset-1a2b.db',
      {},
      'file:///data/cache',
    );
  });

  it('rejects when the asset was not extracted', async () => {
    mockDownloadAsync.mockResolvedValue({ localUri: null });

    await expect(openPlacesDatabase()).rejects.toThrow('no localUri');
  });
});
