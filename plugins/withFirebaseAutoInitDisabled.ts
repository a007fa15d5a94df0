import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** expo-notifications bundles Firebase Messaging, which must not register the phone with Google. */
const withFirebaseAutoInitDisabled: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });

export default withFirebaseAutoInitDisabled;
