import { EMPTY_BATCH } from '@/domain/batch';
import { createDefaultSettings } from '@/domain/settings';
import { deleteAllRows } from '@/storage/deleteAllRows';
import { reconcileAllFiles } from './capture/captureFiles';
import type { WorkflowContext } from './workflowContext';

/** Keeps the month's quota, the plan, the install id and the choice about crash reports. */
export async function clearAllData(context: WorkflowContext): Promise<void> {
  const { services, database, settings, activeUpload } = context;
  // The photos of a running import are temporary files, so this also ends that import.
  await context.locks.files.runExclusive(async () => {
    await services.fileStore.deleteAllTemporaryFiles();
    await deleteAllRows(database);
  });
  activeUpload.getState()?.controller.abort();
  await reconcileAllFiles(context);
  await context.formDrafts.saveState({ drafts: [] });
  await context.batch.saveState(EMPTY_BATCH);

  const { installId, crashReports } = settings.getState();
  await settings.saveState({ ...createDefaultSettings(installId, services.locale), crashReports });
}
