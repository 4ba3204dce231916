import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expo } from './expo';

const ANDROID_PERMISSIONS = [
  // expo-screen-capture, which hides a locked app in the switcher, needs it to start. Android shows no prompt for it.
  'DETECT_SCREEN_CAPTURE',
  // The account and cloud backup.
  'INTERNET',
  // Save to Photos, up to Android 12.
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = ['NSPhotoLibraryAddUsageDescription'];

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

/** Gradle merges each library's manifest into the app's, and leaves out what the app's marks for removal. */
async function mergedPermissions(appManifest: string): Promise<string[]> {
  const libraries = Object.keys(JSON.parse(read('package-lock.json')).packages)
    .map(folder => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all([appManifest, ...libraries].map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(entry => entry.$);
  const names = new Set(entries.map(entry => entry['android:name']));
  for (const entry of entries) if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  return [...names].map(name => name.replace('android.permission.', '')).sort();
}

async function checkAndroid(main: string): Promise<void> {
  const manifest = join(main, 'AndroidManifest.xml');
  const permissions = await mergedPermissions(manifest);
  assert.deepEqual(permissions, ANDROID_PERMISSIONS);

  const application = getMainApplicationOrThrow(await readAndroidManifestAsync(manifest)).$;
  assert.equal(application['android:allowBackup'], 'false', 'Android backups are allowed');
  const rulesName = application['android:dataExtractionRules'];
  assert(rulesName, 'Android has no data extraction rules');
  const rules = read(main, 'res', `${rulesName.slice(1)}.xml`);
  for (const section of ['cloud-backup', 'device-transfer']) {
    const within = rules.split(section)[1] ?? '';
    const excluded = ['root', 'file', 'database', 'sharedpref'].every(domain =>
      within.includes(`<exclude domain="${domain}" path="."`),
    );
    assert(excluded, `Android's ${section} is not turned off`);
  }
  console.log(`Android: no cloud backup or device transfer; asks for ${permissions.join(', ')}`);
}

function checkIos(app: string): void {
  const permissions = [...(read(app, 'Info.plist').match(/NS\w+UsageDescription/g) ?? [])];
  assert.deepEqual(permissions, IOS_PERMISSIONS);
  assert.doesNotMatch(read(app, 'Eyefolk.entitlements'), /<key>/, 'iOS has entitlements that the app does not use');
  assert.match(
    read(app, 'AppDelegate.swift'),
    /didFinishLaunchingWithOptions.*\["SQLite", "drawings"\].*isExcludedFromBackup = true.*startReactNative/s,
    'iOS does not exclude the records from backups before the app starts',
  );
  console.log(`iOS: SQLite and drawings excluded from backups; asks for ${permissions.join(', ')}`);
}

/** Generates the native projects in a copy, because prebuild also rewrites package.json. It needs no platform SDK. */
export async function checkNativeConfig(copy: string): Promise<void> {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, join(copy, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  expo(['prebuild', '--no-install'], copy);
  await checkAndroid(join(copy, 'android/app/src/main'));
  checkIos(join(copy, 'ios/Eyefolk'));
}
