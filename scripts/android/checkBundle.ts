import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runTool } from './runTool';

/** Source maps give paths from the project root, with a leading slash. */
const NON_PRODUCTION_SOURCE = /^\/(dev|test|bench)\/|^\/(src|modules)\/.*(\.test\.|__mocks__)/;

/** Exports the production bundle and checks the list of source files that it contains. */
export function checkBundle(platform: 'android' | 'ios', outputDirectory: string): void {
  // --no-bytecode: the Hermes compiler does not run on every CI architecture.
  const options = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
  runTool(['expo', 'export', '--platform', platform, ...options]);

  const sources = readSources(outputDirectory);
  assert.ok(sources.includes('/index.ts'), `The ${platform} source maps do not list /index.ts`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );
}

function readSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name): string[] =>
        JSON.parse(readFileSync(path.join(outputDirectory, name), 'utf8')).sources,
    );
}
