import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

export const RELEASE_SIGNING_BLOCK = `
// A release build is signed with the upload key, and is unsigned when none is configured.
android {
    if (project.hasProperty('SOTTO_UPLOAD_STORE_FILE')) {
        signingConfigs {
            upload {
                storeFile file(project.property('SOTTO_UPLOAD_STORE_FILE'))
                storePassword project.property('SOTTO_UPLOAD_STORE_PASSWORD')
                keyAlias project.property('SOTTO_UPLOAD_KEY_ALIAS')
                keyPassword project.property('SOTTO_UPLOAD_KEY_PASSWORD')
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.findByName('upload')
}
`;

/** Expo's template signs release builds with its public debug key. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(RELEASE_SIGNING_BLOCK)) {
      modConfig.modResults.contents += RELEASE_SIGNING_BLOCK;
    }
    return modConfig;
  });

export default withReleaseSigning;
