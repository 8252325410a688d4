import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

/** Android 12 and later. A device transfer has no rules here, so it copies everything. */
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="captures" />
  </cloud-backup>
</data-extraction-rules>
`;

/** Android 11 and earlier, where only an include can depend on the kind of backup. */
const FULL_BACKUP_CONTENT = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  <include domain="database" path="." />
  <include domain="sharedpref" path="." />
  <include domain="file" path="SQLite" />
  <include domain="file" path="captures" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
`;

const withRuleFiles: ConfigPlugin = (appConfig) =>
  withDangerousMod(appConfig, [
    'android',
    async (config) => {
      const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      await writeFile(path.join(directory, 'full_backup_content.xml'), FULL_BACKUP_CONTENT);
      return config;
    },
  ]);

/**
 * Excludes the capture images from cloud backup. Android backs up nothing of an app whose data
 * exceeds 25 MB, so the images would cost the user the backup of expenses and notes.
 */
const withAndroidBackupRules: ConfigPlugin = (appConfig) =>
  withAndroidManifest(withRuleFiles(appConfig), (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    return config;
  });

export default withAndroidBackupRules;
