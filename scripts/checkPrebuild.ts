// Runs `expo prebuild` on a copy of the app's config, and checks what the phone projects would ask of their owner.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'CHANGE_WIFI_MULTICAST_STATE',
  'INTERNET',
];
const IOS_PROMPTS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];

const copy = mkdtempSync(path.join(tmpdir(), 'lanward-prebuild-'));
const read = (file: string): string => readFileSync(path.join(copy, file), 'utf8');
const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? '').sort();
const runNode = (...args: string[]): string =>
  execFileSync(process.execPath, args, { cwd: copy, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

function checkAndroid(): void {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = captures(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g);
  assert.deepEqual(asked, ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/, 'The QR reader would report to Google');
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=100$/m);
}

function checkIos(): void {
  const info = read('ios/Lanward/Info.plist');
  assert.deepEqual(captures(info, /<key>(\w+UsageDescription)</g), IOS_PROMPTS);
  assert.match(info, /<key>NSBonjourServices<\/key>\s*<array>\s*<string>_lanward\._tcp</);
  assert.match(info, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(info, /<key>192\.168\.0\.0\/16</);
  // iOS 27 stops an app at launch that has no scene.
  assert.match(info, /<key>UIApplicationSceneManifest<[^]*<string>EXExpoAppSceneDelegate</);
  assert.match(read('ios/Lanward/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
}

function checkLinking(): void {
  const list = (command: string, platform: string): string =>
    runNode(require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json');
  for (const platform of ['apple', 'android'])
    assert.match(list('resolve', platform), /LanLinkModule/, `The native module is not linked for ${platform}`);
  const withGoogleReader = ['ios', 'android'].filter((platform) =>
    list('react-native-config', platform).includes('vision-camera-barcode-scanner'),
  );
  assert.deepEqual(withGoogleReader, ['android']);
}

try {
  for (const name of ['app.json', 'package.json', 'assets', 'modules'])
    cpSync(name, path.join(copy, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
  const cli = require.resolve('expo/bin/cli');
  const template = require.resolve('expo/template.tgz');
  runNode(cli, 'prebuild', '--no-install', '--template', template);
  checkAndroid();
  checkIos();
  checkLinking();
  console.log('The phone projects ask for the expected permissions, and link the native module.');
} finally {
  rmSync(copy, { recursive: true });
}
