import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from '../../dev/server/environment';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

function runExpo(commandArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
  });
}

/** Writes both production Hermes bundles and their source maps. Returns `outputDirectory`. */
export function exportBundles(outputDirectory: string): string {
  console.log('Exporting the Android and iOS bundles');
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory]);
  return outputDirectory;
}

/** Runs prebuild on a copy, because it rewrites package.json. Returns `projectDirectory`. */
export function generateNativeProjects(projectDirectory: string): string {
  console.log('Generating the Android and iOS projects');
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', projectDirectory, '--no-install']);
  return projectDirectory;
}
