import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { listIosModuleNames } from './expoCli';
import { APP_GROUP_ENTITLEMENT, checkIosShareExtension } from './shareTarget';

const EXPECTED_USAGE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSRemindersFullAccessUsageDescription',
  'NSRemindersUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const EXPECTED_ENTITLEMENTS = {
  ...APP_GROUP_ENTITLEMENT,
  'com.apple.developer.networking.HotspotConfiguration': true,
  'com.apple.developer.networking.wifi-info': true,
};

/** A library's default reason is "Allow $(PRODUCT_NAME) to access ...". */
const APP_REASON_PATTERN = /^Inkhop .+\.$/;

function readPlist(filePath: string): Record<string, unknown> {
  return { ...plist.parse(readFileSync(filePath, 'utf8')) };
}

export function checkIosProject(projectDirectory: string): void {
  const infoPlist = readPlist(path.join(projectDirectory, 'Inkhop/Info.plist'));
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.match(String(infoPlist[key]), APP_REASON_PATTERN, `app.config.ts does not set ${key}`);
  }
  assert.equal(infoPlist.UIBackgroundModes, undefined, 'Info.plist declares UIBackgroundModes');
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false, 'AsyncStorage is not backed up');
  assert(infoPlist.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest');
  assert(
    readFileSync(path.join(projectDirectory, 'Inkhop.xcodeproj/project.pbxproj')).includes(
      'sentry-xcode.sh',
    ),
    'the Xcode project does not upload its source map',
  );
  assert(listIosModuleNames().includes('expo-translate-text'), 'expo-translate-text is not linked');

  const entitlements = readPlist(path.join(projectDirectory, 'Inkhop/Inkhop.entitlements'));
  assert.deepEqual(entitlements, EXPECTED_ENTITLEMENTS);
  checkIosShareExtension(projectDirectory);
}
