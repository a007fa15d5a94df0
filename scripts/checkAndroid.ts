/** Checks what can be checked about the Android build without Gradle or the Android SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './android/checkAutolinking';
import { checkBundle } from './android/checkBundle';
import { checkFeedbackEmailIsRequired } from './android/checkFeedbackEmailIsRequired';
import { checkGeneratedProject } from './android/checkGeneratedProject';
import { checkModuleManifest } from './android/checkModuleManifest';
import { checkNativeNames } from './android/checkNativeNames';
import { checkPermissions } from './android/checkPermissions';
import { prebuildProject } from './android/prebuildProject';

async function runChecks(temporaryDirectory: string): Promise<void> {
  const androidDirectory = prebuildProject(path.join(temporaryDirectory, 'project'));
  const checks: Record<string, () => void | Promise<void>> = {
    'generated project': () => checkGeneratedProject(androidDirectory),
    'merged permissions': () => checkPermissions(androidDirectory),
    'module manifest': checkModuleManifest,
    autolinking: checkAutolinking,
    'Kotlin and TypeScript names': checkNativeNames,
    'FEEDBACK_EMAIL is required': checkFeedbackEmailIsRequired,
    'Android bundle': () => checkBundle('android', path.join(temporaryDirectory, 'android')),
    'iOS bundle': () => checkBundle('ios', path.join(temporaryDirectory, 'ios')),
  };

  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      await runCheck();
      console.log(`PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}\n${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sotto-android-'));
void runChecks(temporaryDirectory).finally(() => rmSync(temporaryDirectory, { recursive: true }));
