import assert from 'node:assert/strict';

import { KOTLIN_PACKAGE } from './paths';
import { runTool } from './runTool';

type ExpoProject = { sourceDir: string; modules: { classifier: string }[]; packages: string[] };
type ExpoResolution = { modules: { projects: ExpoProject[] }[] };
type ReactNativeResolution = {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
};

export function checkAutolinking(): void {
  const classNames = listExpoProjects().flatMap((project) => [
    ...project.modules.map(({ classifier }) => classifier),
    ...project.packages,
  ]);
  for (const simpleName of ['SottoDeviceModule', 'SottoDevicePackage']) {
    const expectedClassName = `${KOTLIN_PACKAGE}.${simpleName}`;
    assert.ok(classNames.includes(expectedClassName), `${expectedClassName} is not autolinked`);
  }
}

/** Returns the Gradle project directory of every autolinked library. */
export function listLibraryDirectories(): string[] {
  const { dependencies }: ReactNativeResolution = JSON.parse(runAutolinking('react-native-config'));
  const reactNativeProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...listExpoProjects(), ...reactNativeProjects].map((project) => project.sourceDir);
}

function listExpoProjects(): ExpoProject[] {
  const { modules }: ExpoResolution = JSON.parse(runAutolinking('resolve'));
  return modules.flatMap(({ projects }) => projects);
}

function runAutolinking(command: string): string {
  return runTool(['expo-modules-autolinking', command, '--platform', 'android', '--json']);
}
