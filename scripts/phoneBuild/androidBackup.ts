import assert from 'node:assert/strict';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest, XML } from 'expo/config-plugins';

import { CAPTURES_DIRECTORY } from '@/services/persistence';

const IMAGES = { domain: 'file', path: CAPTURES_DIRECTORY };
const ASYNC_STORAGE = { domain: 'database', path: '.' };
const PREFERENCES = { domain: 'sharedpref', path: '.' };
const SQLITE_DATABASES = { domain: 'file', path: 'SQLite' };

const EXPECTED_RULES_BY_ATTRIBUTE = {
  'android:dataExtractionRules': {
    'data-extraction-rules': { 'cloud-backup': [{ exclude: [{ $: IMAGES }] }] },
  },
  'android:fullBackupContent': {
    'full-backup-content': {
      include: [
        { $: ASYNC_STORAGE },
        { $: PREFERENCES },
        { $: SQLITE_DATABASES },
        { $: { ...IMAGES, requireFlags: 'deviceToDeviceTransfer' } },
      ],
    },
  },
};

/** Checks that both rule formats leave the images out of cloud backup, and only out of that. */
export async function checkBackupRules(
  manifest: AndroidManifest,
  resourceDirectory: string,
): Promise<void> {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  for (const [attribute, expectedRules] of Object.entries(EXPECTED_RULES_BY_ATTRIBUTE)) {
    const resourceName = application.$[attribute]?.replace('@', '');
    assert(resourceName, `the manifest lacks ${attribute}`);
    const rules = await XML.readXMLAsync({
      path: path.join(resourceDirectory, `${resourceName}.xml`),
    });
    // The clone gives the parser's objects the prototype that a strict comparison expects.
    assert.deepEqual(structuredClone(rules), expectedRules);
  }
}
