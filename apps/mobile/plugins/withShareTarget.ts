/** Completes the share extension and the activity that expo-sharing's plugin sets up. */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withFinalizedMod, withMainActivity } from 'expo/config-plugins';

const EXTENSION_PLIST_PATH = 'expo-sharing-extension/Info.plist';
const ON_CREATE_CALL = 'super.onCreate(null)';
const REDELIVERY_GUARD = `// Android delivers a task's first intent again when it restores the activity.
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }
    `;

/** The library names the extension after its target. */
const withExtensionName: ConfigPlugin = (appConfig) =>
  withFinalizedMod(appConfig, [
    'ios',
    (config) => {
      const plistPath = path.join(config.modRequest.platformProjectRoot, EXTENSION_PLIST_PATH);
      const contents = readFileSync(plistPath, 'utf8');
      writeFileSync(plistPath, contents.replaceAll('$(PRODUCT_NAME)', config.name));
      return config;
    },
  ]);

/** Without the guard, the share that launched the app is imported again after each restore. */
const withRedeliveryGuard: ConfigPlugin = (appConfig) =>
  withMainActivity(appConfig, (config) => {
    const { contents } = config.modResults;
    if (!contents.includes(REDELIVERY_GUARD)) {
      config.modResults.contents = contents.replace(
        ON_CREATE_CALL,
        REDELIVERY_GUARD + ON_CREATE_CALL,
      );
    }
    return config;
  });

const withShareTarget: ConfigPlugin = (config) => withRedeliveryGuard(withExtensionName(config));

export default withShareTarget;
