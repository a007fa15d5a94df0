import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { getManifestPath, KOTLIN_DIRECTORY, MODULE_DIRECTORY } from './paths';

export async function checkModuleManifest(): Promise<void> {
  const manifestPath = getManifestPath(path.join(MODULE_DIRECTORY, 'android'));
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const services = manifest.application?.[0]?.service ?? [];
  const receivers = manifest.application?.[0]?.receiver ?? [];

  const serviceTypes = services.map((service) => service.$['android:foregroundServiceType']);
  assert.deepEqual(serviceTypes, ['specialUse']);

  const actionNames = receivers
    .flatMap((receiver) => receiver['intent-filter'] ?? [])
    .flatMap((filter) => filter.action ?? [])
    .map((action) => action.$['android:name']);
  assert.deepEqual(actionNames.sort(), [
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.PHONE_STATE',
  ]);

  for (const component of [...services, ...receivers]) {
    const className = component.$['android:name'];
    const sourcePath = `${path.join(KOTLIN_DIRECTORY, ...className.split('.'))}.kt`;
    assert.ok(existsSync(sourcePath), `Component ${className} has no source at ${sourcePath}`);
  }
}
