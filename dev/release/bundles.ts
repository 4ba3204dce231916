import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo } from './expo';

const PLATFORMS = ['web', 'ios', 'android'];
// Hermes ships no compiler for Linux on Arm.
const BYTECODE_OPTIONS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const NOT_FOR_RELEASE = /^\/(dev|test|e2e)\/|^\/src\/.*\.test\./;

/** A bundle's source maps name every file in it, from the project's root. */
const sourcesIn = (folder: string): string[] =>
  readdirSync(folder)
    .filter(name => name.endsWith('.map'))
    .flatMap((name): string[] => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);

export function checkBundles(folder: string): void {
  expo(['export', '--platform', 'all', '--source-maps', ...BYTECODE_OPTIONS, '--output-dir', folder]);
  for (const platform of PLATFORMS) {
    const sources = sourcesIn(join(folder, '_expo/static/js', platform));
    assert(sources.includes('/App.tsx'), `The ${platform} source maps do not name the app's files`);
    const strays = sources.filter(source => NOT_FOR_RELEASE.test(source));
    assert(!strays.length, `The ${platform} bundle holds ${strays.join(', ')}`);
    console.log(`${platform} bundle: ${sources.length} modules, none from dev/`);
  }
}
