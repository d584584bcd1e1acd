import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';

const introspection = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: path.resolve(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  },
);
const { android, ios } = JSON.parse(introspection)._internal.modResults;

test("the app's Android manifest requests only the permissions in use", () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => [attributes['android:name'], attributes['android:maxSdkVersion'] ?? 'any']);

  assert.deepEqual(Object.fromEntries(permissions), {
    'android.permission.INTERNET': 'any',
    'android.permission.READ_CONTACTS': 'any',
    'android.permission.VIBRATE': 'any',
    'android.permission.WRITE_EXTERNAL_STORAGE': '28',
  });
});

test('gradle.properties raises the AsyncStorage limit', () => {
  assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '200');
});

for (const key of ['NSCameraUsageDescription', 'NSContactsUsageDescription', 'NSPhotoLibraryUsageDescription']) {
  test(`Info.plist has ${key} in Portuguese`, () => {
    assert.match(ios.infoPlist[key], /^O Freguesia /);
  });
}

test('Info.plist does not ask for the microphone', () => {
  assert.equal(ios.infoPlist.NSMicrophoneUsageDescription, undefined);
});
