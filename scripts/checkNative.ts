import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './native/checkAndroidProject';
import { checkBundles } from './native/checkBundles';
import { checkIosProject } from './native/checkIosProject';
import { exportBundles, generateNativeProjects } from './native/expoCli';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'teate-biyori-native-'));

try {
  const projectDirectory = generateNativeProjects(path.join(outputDirectory, 'prebuild'));
  const exportDirectory = exportBundles(path.join(outputDirectory, 'export'));
  const checks = [
    ...checkAndroidProject(path.join(projectDirectory, 'android')),
    ...checkIosProject(path.join(projectDirectory, 'ios')),
    ...checkBundles(exportDirectory),
  ];

  for (const { description, passed } of checks) {
    console.log(`${passed ? 'pass' : 'FAIL'}  ${description}`);
  }
  if (checks.some(({ passed }) => !passed)) process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
