// What a native build would be given, as Expo's config plugins generate it. No SDK is needed.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';

import { dependencies } from '../package.json';

const APP = join(import.meta.dirname, '..');
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const printed = execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
  cwd: APP,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: ['ignore', 'pipe', 'pipe'],
});
const { ios, android } = JSON.parse(printed.toString())._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges each library's own manifest into the app's. */
function permissionsOfLibraries(): string[] {
  const patterns = Object.keys(dependencies).map(
    (name) => `${name}/android/src/main/AndroidManifest.xml`,
  );
  return globSync(patterns, { cwd: join(APP, '../../node_modules'), absolute: true }).flatMap(
    (file) =>
      [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="(.+?)"/g)].map(
        (match) => match[1],
      ),
  );
}

test('iOS keeps audio going in the background, and asks only for Face ID and photos', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  const usages = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usages.sort()).toEqual(['NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(ios.infoPlist.NSFaceIDUsageDescription).toContain('app lock');
  expect(ios.entitlements).toEqual({});
});

test('a phone in a right-to-left language does not mirror the English screens', () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
});

test('Android plays through a media foreground service, and has no other', () => {
  expect(manifest.application[0].service.map((service) => service.$)).toEqual([
    {
      'android:name': 'expo.modules.audio.service.AudioControlsService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'mediaPlayback',
    },
  ]);
});

test('Android holds no permission that the app doesn’t use', () => {
  const held = new Set(permissionsOfLibraries());
  for (const { $: permission } of manifest['uses-permission']) {
    held[permission['tools:node'] === 'remove' ? 'delete' : 'add'](permission['android:name']);
  }
  expect([...held].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    // From Android 14, the library that hides the app in Recents crashes at start without it.
    'DETECT_SCREEN_CAPTURE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    // Puts the daily reminder back after a restart.
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});
