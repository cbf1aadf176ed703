import { createCheck, readGeneratedFile, type Check } from './check';

const EXPECTED_USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

/** Returns the string values of `plist`. An array of strings yields its first element. */
function parseStringValues(plist: string): Map<string, string> {
  const entries = plist.matchAll(/<key>(\w+)<\/key>\s*(?:<array>\s*)?<string>(.*)<\/string>/g);
  return new Map([...entries].map(([, key = '', value = '']) => [key, value]));
}

function isJapanese(text: string): boolean {
  return /\p{Script=Hiragana}/u.test(text) && !/[a-z]/i.test(text);
}

export function checkIosProject(projectDirectory: string): Check[] {
  // Prebuild names the Xcode project "app", because the app's name has no ASCII letter.
  const infoPlist = readGeneratedFile(projectDirectory, 'app/Info.plist');
  const entitlements = readGeneratedFile(projectDirectory, 'app/app.entitlements');
  const appDelegate = readGeneratedFile(projectDirectory, 'app/AppDelegate.swift');
  const xcodeProject = readGeneratedFile(projectDirectory, 'app.xcodeproj/project.pbxproj');
  const info = parseStringValues(infoPlist);
  const usageKeys = [...info.keys()].filter((key) => key.endsWith('UsageDescription'));

  return [
    createCheck('iOS: the name is てあて日和', info.get('CFBundleDisplayName') === 'てあて日和'),
    createCheck(
      'iOS: the bundle id is jp.teatebiyori.app',
      xcodeProject.includes('PRODUCT_BUNDLE_IDENTIFIER = "jp.teatebiyori.app"'),
    ),
    createCheck('iOS: portrait only', /Portrait/.test(infoPlist) && !/Landscape/.test(infoPlist)),
    createCheck('iOS: follows the system theme', info.get('UIUserInterfaceStyle') === 'Automatic'),
    createCheck(
      'iOS: the language is Japanese',
      info.get('CFBundleDevelopmentRegion') === 'ja' && info.get('CFBundleLocalizations') === 'ja',
    ),
    createCheck(
      `iOS: asks only for the camera and photos (${usageKeys.join(', ')})`,
      usageKeys.sort().join() === EXPECTED_USAGE_KEYS.join(),
    ),
    createCheck(
      'iOS: every permission text is Japanese',
      usageKeys.every((key) => isJapanese(info.get(key) ?? '')),
    ),
    createCheck('iOS: has no entitlement, so none for push', entitlements.includes('<dict/>')),
    createCheck(
      'iOS: Documents is excluded from iCloud backup',
      /\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues/s.test(appDelegate),
    ),
    createCheck('iOS: Documents is not shared with Files', !infoPlist.includes('UIFileSharing')),
  ];
}
