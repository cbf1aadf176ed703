import path from 'node:path';

import { createCheck, readGeneratedFile, type Check } from './check';

const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** Libraries add CAMERA and the notification permissions later, when Gradle merges manifests. */
const ALLOWED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

/** Returns the last segment of each permission name that `manifest` requests or removes. */
function parsePermissions(manifest: string): { requested: string[]; removed: string[] } {
  const requested: string[] = [];
  const removed: string[] = [];
  for (const [tag, name = ''] of manifest.matchAll(/<uses-permission [^>]*?\.(\w+)"[^>]*>/g)) {
    (tag.includes('tools:node="remove"') ? removed : requested).push(name);
  }
  return { requested, removed };
}

function excludesAllData(rules: string, section: string): boolean {
  const contents = new RegExp(`<${section}>(.*)</${section}>`, 's').exec(rules)?.[1] ?? '';
  return BACKUP_DOMAINS.every((domain) =>
    contents.includes(`<exclude domain="${domain}" path="."`),
  );
}

export function checkAndroidProject(projectDirectory: string): Check[] {
  const readSource = (relativePath: string): string =>
    readGeneratedFile(path.join(projectDirectory, 'app/src'), relativePath);
  const manifest = readSource('main/AndroidManifest.xml');
  const rules = readSource('main/res/xml/data_extraction_rules.xml');
  const strings = readSource('main/res/values/strings.xml');
  const activity = readSource('main/java/jp/teatebiyori/app/MainActivity.kt');
  const { requested, removed } = parsePermissions(manifest);
  const release = parsePermissions(readSource('release/AndroidManifest.xml'));

  return [
    createCheck('Android: the name is てあて日和', strings.includes('"app_name">てあて日和<')),
    createCheck(
      'Android: the application id is jp.teatebiyori.app',
      readSource('../build.gradle').includes("applicationId 'jp.teatebiyori.app'"),
    ),
    createCheck('Android: portrait only', manifest.includes('screenOrientation="portrait"')),
    createCheck('Android: follows the system theme', /interface_style".*>automatic</.test(strings)),
    createCheck('Android: allowBackup is false', manifest.includes('android:allowBackup="false"')),
    createCheck(
      'Android: the manifest refers to the data extraction rules',
      manifest.includes('android:dataExtractionRules="@xml/data_extraction_rules"'),
    ),
    ...['cloud-backup', 'device-transfer'].map((section) =>
      createCheck(`Android: ${section} excludes all data`, excludesAllData(rules, section)),
    ),
    createCheck('Android: release builds remove INTERNET', release.removed.includes('INTERNET')),
    createCheck('Android: debug builds keep INTERNET for Metro', requested.includes('INTERNET')),
    createCheck('Android: the microphone is blocked', removed.includes('RECORD_AUDIO')),
    createCheck('Android: overlays are blocked', removed.includes('SYSTEM_ALERT_WINDOW')),
    createCheck('Android: push messages are blocked', removed.includes('RECEIVE')),
    createCheck('Android: exact alarms are declared', requested.includes('SCHEDULE_EXACT_ALARM')),
    createCheck(
      `Android: requests only allowed permissions (${requested.join(', ')})`,
      requested.every((name) => ALLOWED_PERMISSIONS.includes(name)),
    ),
    createCheck(
      'Android: the app switcher takes no screenshot',
      activity.includes('setRecentsScreenshotEnabled(false)'),
    ),
  ];
}
