import { execSync } from 'node:child_process';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test('iOS asks for location while in use, and nothing else', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test.each([
  ['fr', /défibrillateur/],
  ['en', /defibrillator/],
])('iOS explains the location in %s', (language, words) => {
  expect(config.locales[language].ios.NSLocationWhenInUseUsageDescription).toMatch(words);
});

test('iOS runs nothing in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('Android asks for foreground location, and otherwise only for what needs no consent', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name']).toSorted()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
  ]);
});

test('Android copies nothing to the cloud', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
