import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { BLOCKED_PERMISSIONS, REQUIRED_PERMISSIONS } from '../../plugins/androidPermissions';
import { listLibraryDirectories } from './autolinking';
import { getManifestPath } from './paths';

/** Merges the manifests of the app and the autolinked libraries. Maven artifacts are not covered. */
export async function checkPermissions(androidDirectory: string): Promise<void> {
  const manifestPaths = [path.join(androidDirectory, 'app'), ...listLibraryDirectories()]
    .map(getManifestPath)
    .filter(existsSync);

  const requestedNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const names = attributes['tools:node'] === 'remove' ? removedNames : requestedNames;
      names.add(attributes['android:name']);
    }
  }

  const mergedNames = [...requestedNames].filter((name) => !removedNames.has(name));
  assert.deepEqual(new Set(mergedNames), new Set(REQUIRED_PERMISSIONS));
  assert.deepEqual(removedNames, new Set(BLOCKED_PERMISSIONS));
}
