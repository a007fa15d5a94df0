import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { RELEASE_SIGNING_BLOCK } from '../../plugins/withReleaseSigning';
import { getManifestPath } from './paths';
import { BUILD_SETTINGS } from './runTool';

const { Manifest, Scheme } = AndroidConfig;

export async function checkGeneratedProject(androidDirectory: string): Promise<void> {
  const readFile = (name: string) => readFileSync(path.join(androidDirectory, name), 'utf8');
  const manifest = await Manifest.readAndroidManifestAsync(
    getManifestPath(path.join(androidDirectory, 'app')),
  );
  const application = Manifest.getMainApplicationOrThrow(manifest);
  const getMetaData = (name: string) => Manifest.getMainApplicationMetaDataValue(manifest, name);

  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const extractionRules = readFile('app/src/main/res/xml/data_extraction_rules.xml');
  assert.match(extractionRules, /<cloud-backup>.*<exclude domain="file".*<\/cloud-backup>/s);
  assert.match(extractionRules, /<device-transfer>.*<exclude domain="file".*<\/device-transfer>/s);

  assert.equal(getMetaData('firebase_messaging_auto_init_enabled'), 'false');
  assert.equal(getMetaData('com.google.android.geo.API_KEY'), BUILD_SETTINGS.GOOGLE_MAPS_API_KEY);
  assert.ok(Scheme.hasScheme('sotto', manifest), 'The manifest lacks the URL scheme "sotto"');

  assert.match(readFile('gradle.properties'), /^android\.minSdkVersion=29$/m);
  assert.match(readFile('gradle.properties'), /^android\.targetSdkVersion=36$/m);
  assert.ok(
    readFile('app/build.gradle').includes(RELEASE_SIGNING_BLOCK),
    'app/build.gradle lacks RELEASE_SIGNING_BLOCK',
  );
}
