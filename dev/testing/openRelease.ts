import { readFileSync } from 'node:fs';

import { findCapture } from '@/storage/captures';
import { ROW_ID } from '@/storage/database';
import { captures } from '@/storage/schema';

import { createFakeServices } from '../fakes/createFakeServices';
import { createInMemorySqlConnection } from '../fakes/storage';
import { launchRuntime } from './runtime';

/** Launches the app, offline, on the data that release `version` stored and a photo at each path. */
export async function openRelease(version: string, imagePaths: string[] = []) {
  const directory = `${__dirname}/releases/${version}`;
  const fakes = await createFakeServices({ isOnline: false });
  const connection = await createInMemorySqlConnection(readFileSync(`${directory}/inkhop.db`));
  fakes.services.openSqlConnection = async () => connection;
  const storedItems = JSON.parse(readFileSync(`${directory}/storedItems.json`, 'utf8'));
  Object.entries<string>(storedItems).forEach(([key, value]) => fakes.storedItems.set(key, value));
  for (const path of imagePaths) {
    await fakes.services.fileStore.storeTemporaryFile(fakes.imaging.createPhoto({}), path);
  }

  const { runtime } = await launchRuntime(fakes);
  const idRows = await runtime.database.runQuery((builder) =>
    builder.select({ id: captures.id }).from(captures).orderBy(ROW_ID),
  );
  const rows = await Promise.all(idRows.map(({ id }) => findCapture(runtime.database, id)));
  return { ...runtime, rows, findCard: (kind) => rows.find((row) => row.kind === kind) };
}
