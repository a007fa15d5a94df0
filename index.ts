/* eslint-disable @typescript-eslint/no-require-imports --
 * `require` defers evaluation: a background start loads no UI, and iOS loads no Android module.
 */
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createServices, type Services } from '@/services/createServices';
import migrations from '@/storage/migrations/migrations';

function startAndroidApp(): void {
  const android: typeof import('@/device/android') = require('@/device/android');
  let database: ExpoSQLiteDatabase | undefined;
  let servicesPromise: Promise<Services> | undefined;

  async function openServices(): Promise<Services> {
    database ??= android.openAppDatabase();
    await migrate(database, migrations);
    return createServices({ database, device: android.createAndroidDevice() });
  }

  /** The UI and the background tasks share one result. A failure is not cached. */
  function loadServices(): Promise<Services> {
    servicesPromise ??= openServices().catch((error: unknown) => {
      servicesPromise = undefined;
      throw error;
    });
    return servicesPromise;
  }

  android.registerBackgroundTasks(async (trigger) => {
    const services = await loadServices();
    await services.automation.handleTrigger(trigger);
  });

  registerRootComponent(function Root() {
    const ui: typeof import('@/device/android/renderAndroidApp') = require('@/device/android/renderAndroidApp');
    return ui.renderAndroidApp(loadServices);
  });
}

function startUnsupportedPlatformApp(): void {
  const ui: typeof import('@/UnsupportedPlatformApp') = require('@/UnsupportedPlatformApp');
  registerRootComponent(ui.UnsupportedPlatformApp);
}

if (Platform.OS === 'android') startAndroidApp();
else startUnsupportedPlatformApp();
