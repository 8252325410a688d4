import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** From Android 11, an app sees only the apps whose intents it lists under `<queries>`. */
const withTranslatorQuery: ConfigPlugin = (appConfig) =>
  withAndroidManifest(appConfig, (config) => {
    const action = [{ $: { 'android:name': 'android.intent.action.TRANSLATE' } }];
    config.modResults.manifest.queries.push({ intent: [{ action }] });
    return config;
  });

export default withTranslatorQuery;
