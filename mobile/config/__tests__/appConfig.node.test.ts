import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { APP_SCHEME } from '@voicemail/contract';
import { beforeAll, expect, test } from 'vitest';

let plist: any;
let entitlements: any;
let manifest: any;

beforeAll(() => {
  const output = execFileSync(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: resolve(import.meta.dirname, '../..'),
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_SERVER_URL: 'https://voicemail.example',
        APP_ID: 'com.example.app',
      },
    }
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;
  ({ infoPlist: plist, entitlements } = ios);
  ({ manifest } = android.manifest);
}, 120_000);

test('iOS asks only for the camera, the microphone and the photo library', () => {
  expect(
    Object.keys(plist)
      .filter(key => key.endsWith('UsageDescription'))
      .sort()
  ).toEqual([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(plist.NSAppTransportSecurity).toEqual({
    NSAllowsLocalNetworking: true,
  });
  expect(plist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
});

test('iOS has no entitlement for remote push, which a free account cannot sign', () => {
  expect(Object.keys(entitlements)).toEqual([
    'com.apple.developer.associated-domains',
  ]);
});

test('Android asks only for what recording, playing and sending need', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }: any) => $['tools:node'] !== 'remove')
    .map(({ $ }: any) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test("both platforms open the app's scheme, Google's return and the server's links", () => {
  expect(plist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(
    expect.arrayContaining([APP_SCHEME, 'com.example.app'])
  );
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:voicemail.example',
  ]);

  const links = manifest.application[0].activity[0]['intent-filter']
    .flatMap((filter: any) => filter.data ?? [])
    .map(({ $ }: any) => Object.values($).join(' '));
  expect(links).toEqual(
    expect.arrayContaining([
      APP_SCHEME,
      'https voicemail.example /android/signed-in',
      'https voicemail.example /c/',
      'https voicemail.example /t/',
    ])
  );
  expect(links).not.toContain('com.example.app');
});
