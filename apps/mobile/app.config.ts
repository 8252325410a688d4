import type { ExpoConfig } from 'expo/config';
import { createRunOncePlugin } from 'expo/config-plugins';

import { version } from './package.json';

const BACKGROUND_COLORS = { light: '#FCF8F3', dark: '#18151B' };
const ACCENT_COLORS = { light: '#AE2B56', dark: '#FFA9BC' };
const MAX_SHARED_IMAGE_COUNT = 30;

// iOS shows these reasons in its permission prompts.
const cameraPermission =
  'Inkhop uses the camera to photograph the cards, receipts, posters and signs you want it to read.';
const photosPermission = 'Inkhop reads only the photos you choose to import.';
const microphonePermission =
  'Inkhop uses the microphone only while you hold the button to ask a question.';
const speechRecognitionPermission =
  'Inkhop turns your spoken questions into text on your phone, without sending the audio to Apple.';
const contactsPermission =
  'Inkhop adds business cards to your contacts, and checks on your phone whether the person is already there.';
const calendarPermission =
  'Inkhop adds the events you capture to your calendar, and opens or updates them when you ask.';
const remindersPermission =
  'Inkhop adds the reminders you create to Reminders, and updates them when you ask.';

type AppVariant = {
  name: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  /** The path from the Expo project being built to this file's directory. */
  appDirectory: string;
};

/** The configuration that the release build and the development build share. */
export function createAppConfig({ name, applicationId, appDirectory }: AppVariant): ExpoConfig {
  const assetDirectory = `${appDirectory}/assets`;
  return {
    name,
    slug: 'inkhop',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      // Captures are backed up, so the settings, the quota and the plan are restored with them.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon-foreground.png`,
        backgroundImage: `${assetDirectory}/adaptive-icon-background.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
      },
      // The phone holds the only copy of the data. Blocked images are in the cache, which is skipped.
      allowBackup: true,
      // Expo's template and the libraries declare these for features that the app does not use.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
      // iOS 27 stops an app at launch unless it has adopted the UIScene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-calendar', { calendarPermission, remindersPermission }],
      ['expo-camera', { cameraPermission, microphonePermission }],
      ['expo-contacts', { contactsPermission }],
      ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
      // The accelerometer needs no permission.
      ['expo-sensors', { motionPermission: false }],
      [
        'expo-sharing',
        {
          ios: {
            enabled: true,
            appGroupId: `group.${applicationId}`,
            activationRule: { supportsImageWithMaxCount: MAX_SHARED_IMAGE_COUNT },
          },
          android: {
            enabled: true,
            singleShareMimeTypes: ['image/*'],
            multipleShareMimeTypes: ['image/*'],
          },
        },
      ],
      ['expo-speech-recognition', { microphonePermission, speechRecognitionPermission }],
      [
        'expo-splash-screen',
        {
          imageWidth: 180,
          image: `${assetDirectory}/splash-light.png`,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: {
            image: `${assetDirectory}/splash-dark.png`,
            backgroundColor: BACKGROUND_COLORS.dark,
          },
        },
      ],
      ['react-native-wifi-reborn', { fineLocationPermission: false }],
      [`${appDirectory}/plugins/withAndroidAccentColor.ts`, ACCENT_COLORS],
      `${appDirectory}/plugins/withAndroidBackupRules.ts`,
      `${appDirectory}/plugins/withMlKitModels.ts`,
      `${appDirectory}/plugins/withShareTarget.ts`,
      `${appDirectory}/plugins/withTranslatorQuery.ts`,
    ],
  };
}

/**
 * Expo applies the development client's plugin whenever any workspace has installed that package,
 * which adds a local-network permission and a URL scheme. This marks the plugin as already run.
 */
const withoutDevClient = createRunOncePlugin<void>((config) => config, 'expo-dev-client');

export default function createReleaseConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Expo sets NODE_ENV when it bundles for a release. Both platforms block plain HTTP there.
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    // Expo would print a thrown error twice, with a stack trace.
    console.error(
      "error: set EXPO_PUBLIC_API_URL to the API's https:// address for a release build",
    );
    process.exit(1);
  }
  const config = createAppConfig({
    name: 'Inkhop',
    applicationId: 'app.inkhop.mobile',
    appDirectory: '.',
  });
  // Uploads the build's source map, without which a report's frames are bytecode offsets.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) config.plugins?.push('@sentry/react-native/expo');
  return withoutDevClient({ ...config, extra: { apiUrl } });
}
