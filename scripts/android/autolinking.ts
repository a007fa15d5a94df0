import { runTool } from './runTool';

type ExpoProject = { sourceDir: string; modules: { classifier: string }[]; packages: string[] };
type ExpoResolution = { modules: { projects: ExpoProject[] }[] };
type ReactNativeResolution = {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
};

/** Returns the Gradle project directory of every autolinked library. */
export function listLibraryDirectories(): string[] {
  const { dependencies }: ReactNativeResolution = JSON.parse(runAutolinking('react-native-config'));
  const reactNativeProjects = Object.values(dependencies).map(({ platforms }) => platforms.android);
  return [...listExpoProjects(), ...reactNativeProjects].map((project) => project.sourceDir);
}

export function listExpoProjects(): ExpoProject[] {
  const { modules }: ExpoResolution = JSON.parse(runAutolinking('resolve'));
  return modules.flatMap(({ projects }) => projects);
}

function runAutolinking(command: string): string {
  return runTool(['expo-modules-autolinking', command, '--platform', 'android', '--json']);
}
