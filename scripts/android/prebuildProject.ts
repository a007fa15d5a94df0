import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './paths';
import { runTool } from './runTool';

const PREBUILD_INPUTS = ['app.config.ts', 'assets/icons', 'package.json', 'plugins'];

/**
 * Prebuilds a copy of the project in `projectDirectory`, because prebuild edits package.json.
 * Returns the path of the generated Android project.
 */
export function prebuildProject(projectDirectory: string): string {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runTool(['expo', 'prebuild', projectDirectory, '--platform', 'android', '--no-install']);
  return path.join(projectDirectory, 'android');
}
