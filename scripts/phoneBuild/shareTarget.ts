/** Checks that both platforms offer the app in the share sheet, for images only. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const EXTENSION_NAME = 'expo-sharing-extension';
export const APP_GROUP_ENTITLEMENT = {
  'com.apple.security.application-groups': ['group.app.inkhop.mobile'],
};

export function checkIosShareExtension(projectDirectory: string): void {
  const readFile = (name: string): string =>
    readFileSync(path.join(projectDirectory, name), 'utf8');
  const { NSExtension, MainTargetUrlScheme, CFBundleDisplayName } = plist.parse(
    readFile(`${EXTENSION_NAME}/Info.plist`),
  );
  assert.equal(CFBundleDisplayName, 'Inkhop');
  assert.equal(NSExtension.NSExtensionPointIdentifier, 'com.apple.share-services');
  assert.deepEqual(
    { ...NSExtension.NSExtensionAttributes.NSExtensionActivationRule },
    { NSExtensionActivationSupportsImageWithMaxCount: 30 },
  );
  assert.deepEqual(
    { ...plist.parse(readFile(`${EXTENSION_NAME}/${EXTENSION_NAME}.entitlements`)) },
    APP_GROUP_ENTITLEMENT,
  );

  const urlTypes: { CFBundleURLSchemes: string[] }[] = plist.parse(
    readFile('Inkhop/Info.plist'),
  ).CFBundleURLTypes;
  assert(
    urlTypes.some(({ CFBundleURLSchemes }) => CFBundleURLSchemes.includes(MainTargetUrlScheme)),
    `the app does not handle the extension's URL scheme ${MainTargetUrlScheme}`,
  );
  const project = readFile('Inkhop.xcodeproj/project.pbxproj');
  assert(project.includes(`${EXTENSION_NAME}.appex`), 'the Xcode project has no share extension');
}

export async function checkAndroidShareTarget(projectDirectory: string): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, 'app/src/main');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, 'AndroidManifest.xml'),
  );
  const filters = AndroidConfig.Manifest.getMainActivityOrThrow(manifest)['intent-filter'] ?? [];
  const shareFilters = filters
    .map(({ action, data }) => ({
      action: action?.[0]?.$['android:name'],
      types: data?.map(({ $ }) => $['android:mimeType']),
    }))
    .filter(({ action }) => action?.startsWith('android.intent.action.SEND'));
  assert.deepEqual(shareFilters, [
    { action: 'android.intent.action.SEND', types: ['image/*'] },
    { action: 'android.intent.action.SEND_MULTIPLE', types: ['image/*'] },
  ]);
  assert(
    readFileSync(path.join(sourceDirectory, 'java/app/inkhop/mobile/MainActivity.kt')).includes(
      'FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY',
    ),
    'MainActivity does not discard a share that Android delivers again',
  );
}
