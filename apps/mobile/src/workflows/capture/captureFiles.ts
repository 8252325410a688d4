/** Keeps the stored files in step with the rows that refer to them. */
import type { FileStore } from '@/services/persistence';
import { type CaptureFiles, listCaptureFilePage } from '@/storage/captures';
import type { Database } from '@/storage/database';
import { listNoteImagePaths } from '@/storage/notes';
import type { WorkflowContext } from '../workflowContext';

export function listFilePaths({ imagePath, tileSourcePath, cutoutPath }: CaptureFiles): string[] {
  return [imagePath, tileSourcePath, cutoutPath].filter((path) => path !== null);
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Waits for any file move that is in progress. */
export function hasImage(
  { services, locks }: WorkflowContext,
  { imagePath }: Pick<CaptureFiles, 'imagePath'>,
): Promise<boolean> {
  return locks.files.runExclusive(() => services.fileStore.hasFile(imagePath));
}

/** Moves each stored file to the referenced path that has its name, or deletes it if none has. */
export async function reconcileFiles(
  fileStore: FileStore,
  storedPaths: string[],
  referencedPaths: string[],
): Promise<void> {
  const referencedPathsByName = new Map(referencedPaths.map((path) => [getFileName(path), path]));
  for (const path of storedPaths) {
    const referencedPath = referencedPathsByName.get(getFileName(path));
    if (referencedPath === undefined) await fileStore.deleteFile(path);
    else if (referencedPath !== path) await fileStore.moveFile(path, referencedPath);
  }
}

/** Reads a page at a time, so that a screen's query never waits for the whole table. */
async function listReferencedPaths(database: Database): Promise<string[]> {
  const paths: string[] = [];
  let cursor: number | null = 0;
  while (cursor !== null) {
    const page = await listCaptureFilePage(database, cursor);
    paths.push(...page.rows.flatMap(listFilePaths));
    cursor = page.nextCursor;
  }
  // Notes are read last, because a capture that is deleted meanwhile passes its image to them.
  return [...paths, ...(await listNoteImagePaths(database))];
}

/** Deletes the orphan files and undoes the unfinished moves that a killed app can leave behind. */
export function reconcileAllFiles({ services, database, locks }: WorkflowContext): Promise<void> {
  return locks.files.runExclusive(async () => {
    const referencedPaths = await listReferencedPaths(database);
    await reconcileFiles(services.fileStore, await services.fileStore.listFiles(), referencedPaths);
  });
}
