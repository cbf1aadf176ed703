import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { FONT_FAMILY } from '../../src/constants/typography';
import { createCheck, type Check } from './check';

type Platform = 'android' | 'ios';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

export const MAX_ANDROID_BUNDLE_BYTES = 4_000_000;

const FORBIDDEN_PATH_PREFIXES = [
  '/dev/',
  '/test/',
  '/bench/',
  '/node_modules/sql.js/',
  '/node_modules/react-native-web/',
  '/node_modules/react-native-reanimated/',
  '/node_modules/react-native-gesture-handler/',
];

const APP_FONTS = [...Object.values(FONT_FAMILY), 'Ionicons'];
const EXPECTED_FONTS: Record<Platform, string[]> = {
  // expo-router imports this font for its native tabs, whether or not an app uses them.
  android: [...APP_FONTS, 'MaterialSymbols_400Regular'],
  ios: APP_FONTS,
};

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

/** The source map lists every module and asset, by its path from the project root. */
function checkSources(platform: Platform, bundlePath: string): Check[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const fonts = sources
    .filter((source) => /\.(ttf|otf)$/.test(source))
    .map((source) => path.parse(source).name)
    .sort();

  return [
    // If the paths changed their form, the checks for forbidden ones could no longer fail.
    createCheck(
      `${platform} bundle: contains /app/_layout.tsx`,
      sources.includes('/app/_layout.tsx'),
    ),
    ...FORBIDDEN_PATH_PREFIXES.map((prefix) =>
      createCheck(
        `${platform} bundle: contains nothing from ${prefix}`,
        !sources.some((source) => source.startsWith(prefix)),
      ),
    ),
    createCheck(
      `${platform} bundle: ships only the expected fonts (${fonts.join(', ')})`,
      fonts.join() === [...EXPECTED_FONTS[platform]].sort().join(),
    ),
  ];
}

export function getBundlePath(exportDirectory: string, platform: Platform): string {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));
  return path.join(exportDirectory, fileMetadata[platform].bundle);
}

export function checkBundles(exportDirectory: string): Check[] {
  const androidBundlePath = getBundlePath(exportDirectory, 'android');
  const androidBytes = statSync(androidBundlePath).size;

  return [
    ...checkSources('ios', getBundlePath(exportDirectory, 'ios')),
    ...checkSources('android', androidBundlePath),
    createCheck(
      `android bundle: ${androidBytes} bytes of Hermes bytecode, at most ${MAX_ANDROID_BUNDLE_BYTES}`,
      androidBytes <= MAX_ANDROID_BUNDLE_BYTES,
    ),
  ];
}
