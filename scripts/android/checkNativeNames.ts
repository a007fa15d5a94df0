import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { RINGER_MODES } from '@/domain/ringerMode';
import { WAKE_REASONS } from '@/domain/trigger';

import { KOTLIN_DIRECTORY, MODULE_DIRECTORY, PROJECT_ROOT } from './paths';

const DEFINITION_PATH = path.join(KOTLIN_DIRECTORY, 'SottoDeviceModule.kt');
const LAUNCHER_PATH = path.join(KOTLIN_DIRECTORY, 'automation/HeadlessTaskLauncher.kt');
const DECLARATION_PATH = path.join(MODULE_DIRECTORY, 'index.ts');
const DEVICE_STATE_PATH = path.join(PROJECT_ROOT, 'src/domain/deviceState.ts');

/** Compares the names that cross between Kotlin and TypeScript, which neither compiler checks. */
export function checkNativeNames(): void {
  checkRegisteredNames();
  checkFunctionNames();
  checkEnumValues();
}

function checkRegisteredNames(): void {
  assert.deepEqual(
    findNames(DEFINITION_PATH, /\bName\("(\w+)"\)/g),
    findNames(DECLARATION_PATH, /requireNativeModule<\w+>\('(\w+)'\)/g),
  );
  assert.deepEqual(
    findNames(LAUNCHER_PATH, /HEADLESS_TASK_NAME = "(\w+)"/g),
    findNames(DECLARATION_PATH, /HEADLESS_TASK_NAME = '(\w+)'/g),
  );
}

function checkFunctionNames(): void {
  assert.deepEqual(
    findNames(DEFINITION_PATH, /\bFunction\("(\w+)"\)/g),
    findNames(DECLARATION_PATH, /^ {2}(\w+)\(.*\): (?!Promise<)/gm),
  );
  assert.deepEqual(
    findNames(DEFINITION_PATH, /\bAsyncFunction(?:<\w+>)?\("(\w+)"\)/g),
    findNames(DECLARATION_PATH, /^ {2}(\w+)\(.*\): Promise</gm),
  );
}

function checkEnumValues(): void {
  assert.deepEqual(findEnumValues('automation/WakeReason.kt'), new Set(WAKE_REASONS));
  assert.deepEqual(findEnumValues('ringer/RingerMode.kt'), new Set(RINGER_MODES));
  assert.deepEqual(
    new Set([...findEnumValues('wifi/WifiState.kt'), ...findEnumValues('calls/CallState.kt')]),
    findNames(DEVICE_STATE_PATH, /(?<=status: .*)'(\w+)'/g),
  );
}

function findEnumValues(kotlinFileName: string): Set<string | undefined> {
  return findNames(path.join(KOTLIN_DIRECTORY, kotlinFileName), /^ {2}[A-Z_]+\("(\w+)"\),$/gm);
}

/** Returns the first capture group of every match of `pattern`. Throws if there is no match. */
function findNames(sourcePath: string, pattern: RegExp): Set<string | undefined> {
  const matches = [...readFileSync(sourcePath, 'utf8').matchAll(pattern)];
  assert.ok(matches.length > 0, `${pattern} matches nothing in ${sourcePath}`);
  return new Set(matches.map((match) => match[1]));
}
