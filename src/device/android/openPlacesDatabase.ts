import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';

import type { PlacesDatabase } from '@/storage/places/PlacesDatabase';

import placesAssetId from '../../../assets/places.db';

/**
 * Opens the copy that expo-asset extracts from the app package into the cache directory. That copy
 * is named and verified by its content hash, so a changed, truncated or evicted file is extracted
 * again.
 */
export async function openPlacesDatabase(): Promise<PlacesDatabase> {
  const { localUri } = await Asset.fromModule(placesAssetId).downloadAsync();
  if (!localUri) throw new Error('The places.db asset has no localUri after downloadAsync');

  const separatorIndex = localUri.lastIndexOf('/');
  const directoryUri = localUri.slice(0, separatorIndex);
  const fileName = localUri.slice(separatorIndex + 1);
  return openDatabaseAsync(fileName, {}, directoryUri);
}
