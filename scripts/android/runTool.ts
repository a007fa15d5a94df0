import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT } from './paths';

export const BUILD_SETTINGS = {
  FEEDBACK_EMAIL: 'feedback@example.com',
  GOOGLE_MAPS_API_KEY: 'example-maps-key',
};

/** Runs an installed package's executable with `BUILD_SETTINGS` and returns its standard output. */
export function runTool(args: string[], environment: Record<string, string> = {}): string {
  return execFileSync('npx', ['--no', '--', ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...BUILD_SETTINGS,
      ...environment,
    },
  });
}
