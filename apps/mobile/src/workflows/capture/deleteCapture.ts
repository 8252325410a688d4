import { subHours } from 'date-fns/subHours';

import type { FileStore } from '@/services/persistence';
import {
  type CaptureFiles,
  deleteCaptureRow,
  listBlockedCaptureIds,
  listCaptureFilePage,
} from '@/storage/captures';
import type { Database } from '@/storage/database';
import type { WorkflowContext } from '../workflowContext';

const BLOCKED_RETENTION_HOURS = 24;

function listFilePaths({ imagePath, tileSourcePath, cutoutPath }: CaptureFiles): string[] {
  return [imagePath, tileSourcePath, cutoutPath].filter((path) => path !== null);
}

export async function deleteCaptureFiles(fileStore: FileStore, files: CaptureFiles): Promise<void> {
  for (const path of listFilePaths(files)) await fileStore.deleteFile(path);
}

/** Also aborts the capture's upload. Expenses and notes made from it stay. */
export async function deleteCapture(context: WorkflowContext, captureId: string): Promise<void> {
  const capture = await deleteCaptureRow(context.database, captureId);
  const upload = context.activeUpload.getState();
  if (upload?.captureId === captureId) upload.controller.abort();
  if (!capture) return;
  await context.locks.files.runExclusive(() =>
    deleteCaptureFiles(context.services.fileStore, capture),
  );
}

export async function deleteExpiredBlockedCaptures(context: WorkflowContext): Promise<void> {
  const maxCreatedAt = subHours(context.services.clock.getNow(), BLOCKED_RETENTION_HOURS);
  for (const captureId of await listBlockedCaptureIds(context.database, maxCreatedAt)) {
    await deleteCapture(context, captureId);
  }
}

/** Reads a page at a time, so that a screen's query never waits for the whole table. */
async function listReferencedPaths(database: Database): Promise<Set<string>> {
  const paths = new Set<string>();
  let cursor: number | null = 0;
  while (cursor !== null) {
    const page = await listCaptureFilePage(database, cursor);
    for (const path of page.rows.flatMap(listFilePaths)) paths.add(path);
    cursor = page.nextCursor;
  }
  return paths;
}

/** Deletes the files that no capture refers to, which a killed app can leave behind. */
export function deleteOrphanFiles({ services, database, locks }: WorkflowContext): Promise<void> {
  return locks.files.runExclusive(async () => {
    const referencedPaths = await listReferencedPaths(database);
    for (const path of await services.fileStore.listFiles()) {
      if (!referencedPaths.has(path)) await services.fileStore.deleteFile(path);
    }
  });
}
