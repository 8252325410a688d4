import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { checkBackupRules } from './androidBackup';
import { listAndroidLibraryDirectories } from './expoCli';
import { checkAndroidShareTarget } from './shareTarget';

const { readAndroidManifestAsync } = AndroidConfig.Manifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const ML_KIT_MODELS_KEY = 'com.google.mlkit.vision.DEPENDENCIES';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.CHANGE_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.READ_CALENDAR',
  'android.permission.READ_CONTACTS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WRITE_CALENDAR',
  'android.permission.WRITE_CONTACTS',
];

type Attributes = Record<string, string | undefined>;

function listPermissionEntries({ manifest }: AndroidManifest): Attributes[] {
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(({ $ }) => $);
}

/** Follows Gradle's manifest merger: every declared permission, except those marked for removal. */
function mergePermissions(manifests: AndroidManifest[]): unknown[] {
  const entries = manifests.flatMap(listPermissionEntries);
  const names = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].sort();
}

function findMlKitEntry({ manifest }: AndroidManifest): Attributes | undefined {
  const entries = manifest.application?.[0]?.['meta-data'] ?? [];
  return entries.find(({ $ }) => $['android:name'] === ML_KIT_MODELS_KEY)?.$;
}

function listMlKitModels(manifest: AndroidManifest): string[] {
  return findMlKitEntry(manifest)?.['android:value']?.split(',') ?? [];
}

function checkTranslator({ manifest }: AndroidManifest, libraryDirectories: string[]): void {
  assert(
    !libraryDirectories.some((directory) => directory.includes('expo-translate-text')),
    "the Android build links expo-translate-text, and with it ML Kit's translator",
  );
  const queriedActions = manifest.queries
    .flatMap(({ intent }) => intent ?? [])
    .flatMap(({ action }) => action ?? [])
    .map(({ $ }) => $['android:name']);
  assert(
    queriedActions.includes('android.intent.action.TRANSLATE'),
    'the manifest does not query translator apps',
  );
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'app', MANIFEST_PATH),
  );
  const libraryDirectories = listAndroidLibraryDirectories();
  const libraryManifests = await Promise.all(
    libraryDirectories
      .map((directory) => path.join(directory, MANIFEST_PATH))
      .filter(existsSync)
      .map(readAndroidManifestAsync),
  );

  assert.deepEqual(mergePermissions([appManifest, ...libraryManifests]), EXPECTED_PERMISSIONS);
  assert.deepEqual(
    new Set(listMlKitModels(appManifest)),
    new Set(libraryManifests.flatMap(listMlKitModels)),
  );
  assert.equal(
    findMlKitEntry(appManifest)?.['tools:replace'],
    'android:value',
    `${ML_KIT_MODELS_KEY} does not replace the libraries' conflicting values`,
  );
  assert(
    readFileSync(path.join(projectDirectory, 'app/build.gradle')).includes('sentry.gradle'),
    'the Gradle project does not upload its source map',
  );
  checkTranslator(appManifest, libraryDirectories);
  assert(
    JSON.stringify(appManifest.manifest.queries).includes('android.speech.RecognitionService'),
    'the manifest does not query the speech recognition service',
  );
  await checkAndroidShareTarget(projectDirectory);
  await checkBackupRules(appManifest, path.join(projectDirectory, 'app/src/main/res'));
}
