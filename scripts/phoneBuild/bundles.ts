import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { exportBundles } from './expoCli';

const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;
/** Catches the accidental import of a whole icon or data package. */
const MAX_BUNDLE_MEGABYTES = 8.5;

type ExportMetadata = { fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }> };
/** Each source path starts at the repository root, with a slash. */
type SourceMap = { sources: string[]; debugId: string };

function checkBundle(platform: string, bundlePath: string): void {
  assert.equal(path.extname(bundlePath), '.hbc', `the ${platform} bundle is not Hermes bytecode`);

  const megabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  console.log(`The ${platform} bundle is ${megabytes.toFixed(2)} MB.`);
  assert(
    megabytes <= MAX_BUNDLE_MEGABYTES,
    `the ${platform} bundle exceeds the limit of ${MAX_BUNDLE_MEGABYTES} MB`,
  );

  const { sources, debugId }: SourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert(
    readFileSync(bundlePath).includes(`sentry-dbid-${debugId}`),
    `the ${platform} bundle lacks its source map's debug id, ${debugId}`,
  );
  // If the format of the paths changed, the search for dev/ would pass without testing anything.
  assert(sources.includes('/apps/mobile/index.ts'), 'the source map lacks /apps/mobile/index.ts');
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(developmentSources, []);
}

export function checkBundles(outputDirectory: string): void {
  assert.throws(() => exportBundles(outputDirectory, ''), /set EXPO_PUBLIC_API_URL/);

  exportBundles(outputDirectory, 'https://api.example.com');
  const metadataPath = path.join(outputDirectory, 'metadata.json');
  const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync(metadataPath, 'utf8'));
  for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
}
