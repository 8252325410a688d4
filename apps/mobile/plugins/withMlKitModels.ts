import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const { ensureToolsAvailable, getMainApplicationOrThrow, removeMetaDataItemFromMainApplication } =
  AndroidConfig.Manifest;

const MODELS_ATTRIBUTES = {
  'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
  'android:value': 'barcode_ui,subject_segment',
  'tools:replace': 'android:value',
};

/**
 * Lists the ML Kit models that Google Play downloads with the app. expo-camera and the cutout
 * library each declare this entry with a different value, which would fail the manifest merge.
 */
const withMlKitModels: ConfigPlugin = (appConfig) =>
  withAndroidManifest(appConfig, (config) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(config.modResults));
    removeMetaDataItemFromMainApplication(application, MODELS_ATTRIBUTES['android:name']);
    application['meta-data'] = [...(application['meta-data'] ?? []), { $: MODELS_ATTRIBUTES }];
    return config;
  });

export default withMlKitModels;
