import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const MODULE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/sotto-device');
export const KOTLIN_PACKAGE = 'expo.modules.sottodevice';
export const KOTLIN_DIRECTORY = path.join(
  MODULE_DIRECTORY,
  'android/src/main/java',
  ...KOTLIN_PACKAGE.split('.'),
);

export function getManifestPath(gradleProjectDirectory: string): string {
  return path.join(gradleProjectDirectory, 'src/main/AndroidManifest.xml');
}
