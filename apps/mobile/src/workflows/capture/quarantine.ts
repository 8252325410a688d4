/** A flagged capture has no stored text, and its images are outside the phone's backups. */
import { type CaptureChanges, EMPTY_EXTRACTION } from '@/domain/capture';
import {
  type CaptureEvent,
  type CaptureState,
  getNextState,
  isFlagged,
} from '@/domain/captureState';
import { BLOCKED_DIRECTORY, CAPTURES_DIRECTORY, type FileStore } from '@/services/persistence';
import { type CaptureFiles, findCapture, transitionCapture } from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';
import { getFileName, listFilePaths, reconcileFiles } from './captureFiles';

type QuarantineEvent = Extract<CaptureEvent, { type: 'flag' | 'giveConsent' | 'refuseConsent' }>;

function getPathForState(path: string, state: CaptureState): string {
  return `${isFlagged(state) ? BLOCKED_DIRECTORY : CAPTURES_DIRECTORY}/${getFileName(path)}`;
}

function getChangesForState(files: CaptureFiles, state: CaptureState): CaptureChanges {
  const paths = {
    imagePath: getPathForState(files.imagePath, state),
    tileSourcePath: files.tileSourcePath && getPathForState(files.tileSourcePath, state),
  };
  if (!isFlagged(state)) return paths;
  return {
    ...paths,
    ...EMPTY_EXTRACTION,
    cutoutPath: null,
    translation: null,
    completedActions: {},
  };
}

/** Returns the new paths of the files that exist. */
async function moveFilesForState(
  fileStore: FileStore,
  files: CaptureFiles,
  state: CaptureState,
): Promise<string[]> {
  const newPaths: string[] = [];
  for (const path of listFilePaths(files)) {
    if (!(await fileStore.hasFile(path))) continue;
    const newPath = getPathForState(path, state);
    if (newPath !== path) await fileStore.moveFile(path, newPath);
    newPaths.push(newPath);
  }
  return newPaths;
}

/** Applies `event`, and moves the capture into or out of quarantine as its new state requires. */
export function applyQuarantineEvent(
  { services: { fileStore }, database, locks }: WorkflowContext,
  captureId: string,
  event: QuarantineEvent,
): Promise<void> {
  return locks.files.runExclusive(async () => {
    const capture = await findCapture(database, captureId);
    const state = capture && getNextState(capture.state, event);
    if (!state) return;

    // The files move first, because a screen loads a path as soon as the row has it.
    const storedPaths = await moveFilesForState(fileStore, capture, state);
    try {
      await transitionCapture(database, captureId, event, () => getChangesForState(capture, state));
    } finally {
      // Deletes a dropped cutout, and moves the files back if the write failed.
      const storedCapture = await findCapture(database, captureId);
      await reconcileFiles(
        fileStore,
        storedPaths,
        storedCapture ? listFilePaths(storedCapture) : [],
      );
    }
  });
}
