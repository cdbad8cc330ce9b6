import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const answerOf = (command) => JSON.parse(execFileSync('npx', ['--no', '--', ...command.split(' '), '--json']));
const { ios, android } = answerOf('expo config --type introspect')._internal.modResults;

/** What the linked libraries' own manifests ask for. Those of their Maven dependencies are not in node_modules. */
function librariesPermissions() {
  const { modules } = answerOf('expo-modules-autolinking resolve --platform android');
  const { dependencies } = answerOf('expo-modules-autolinking react-native-config --platform android');
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

function mergedPermissions() {
  const own = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const blocked = own.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const named = new Set([...own.map((entry) => entry['android:name']), ...librariesPermissions()]);
  return [...named].filter((name) => !blocked.includes(name)).map((name) => name.replace('android.permission.', ''));
}

test('Android is asked only for the permissions that the app needs', () => {
  expect(mergedPermissions().sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'DETECT_SCREEN_CAPTURE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS is given a reason for each kind of access that it checks, and for no other', () => {
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(reasons.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    // expo-dev-client takes this one out of a release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test("iOS runs the app in the background only for a crew's position and to catch up", () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location', 'processing']);
});

test('iOS is asked for no entitlement, push included', () => {
  expect(ios.entitlements).toEqual({});
});

test('the app starts from a scene, without which a build made by Xcode 27 crashes at launch', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('a release build for Android takes no cleartext and makes no backup', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:usesCleartextTraffic': 'false',
    'android:allowBackup': 'false',
  });
});
