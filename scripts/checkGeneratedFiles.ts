/** Regenerates the API types and the app's migrations, and fails if that changes a file. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { exitWithMessage } from './prerequisites';

const GENERATED_DIRECTORIES = [
  'apps/mobile/src/api/generated',
  'apps/mobile/src/storage/migrations',
];

function readGeneratedFiles(): string {
  const paths = GENERATED_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(directory, entry.name)),
  );
  return ['apps/api/openapi.json', ...paths].map((path) => readFileSync(path, 'utf8')).join();
}

const contentBefore = readGeneratedFiles();
execSync('npm run generate:api && npm run generate:migration');
if (readGeneratedFiles() !== contentBefore) {
  exitWithMessage('Generated files were out of date and have been rewritten. Commit them.');
}
