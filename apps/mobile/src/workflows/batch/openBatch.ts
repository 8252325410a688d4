/** The changes to the one open batch. */
import { isSameDay } from 'date-fns/isSameDay';

import { EMPTY_BATCH } from '@/domain/batch';
import type { SourcePhoto } from '@/services/imaging';
import type { AppRuntime } from '../appRuntime';
import { storePhoto } from '../capture/storePhoto';
import { tagCaptures } from '../capture/tagCaptures';
import type { WorkflowContext } from '../workflowContext';
import { type BatchItem, isOpenItem, listBatchItems } from './batchItems';

function resetBatch({ batch }: WorkflowContext): Promise<void> {
  return batch.saveState({ ...EMPTY_BATCH, selectedMode: batch.getState().selectedMode });
}

async function resetFinishedBatch(context: WorkflowContext): Promise<void> {
  if (context.batch.getState().captureIds.length === 0) return;
  if (!(await listBatchItems(context)).some(isOpenItem)) await resetBatch(context);
}

/** The batch's captures stay in History. */
export function closeBatch(context: WorkflowContext): Promise<void> {
  return context.locks.batch.runExclusive(() => resetBatch(context));
}

/** Closes the batch if each of its captures is done or deleted. */
export function closeFinishedBatch(context: WorkflowContext): Promise<void> {
  return context.locks.batch.runExclusive(() => resetFinishedBatch(context));
}

/** Whether the batch has run, and only photos of earlier days that need a check remain. */
function isAbandoned(items: BatchItem[], now: Date): boolean {
  return (
    items.some(({ group }) => group === 'done') &&
    items.every(({ group }) => group === 'done' || group === 'attention') &&
    !items.some(({ capture }) => isSameDay(capture.createdAt, now))
  );
}

/** New photos may be of another occasion, so a tag must not pass between them and finished ones. */
function prepareForNewPhotos(context: WorkflowContext): Promise<void> {
  const { batch, locks, services } = context;
  return locks.batch.runExclusive(async () => {
    if (batch.getState().captureIds.length === 0) return;
    const items = await listBatchItems(context);
    const captureIds = items.filter(isOpenItem).map(({ id }) => id);
    if (captureIds.length === 0 || isAbandoned(items, services.clock.getNow())) {
      await resetBatch(context);
    } else if (captureIds.length < items.length) {
      await batch.saveState({ captureIds });
    }
  });
}

function storeBatchPhoto(context: WorkflowContext, photo: SourcePhoto): Promise<void> {
  const { batch, locks, services } = context;
  const { captureId = services.createUuid() } = photo;
  return locks.batch.runExclusive(async () => {
    // The id is stored first, so that a killed app leaves no capture outside its batch.
    await batch.saveState({
      captureIds: [...new Set([...batch.getState().captureIds, captureId])],
    });
    await storePhoto(context, { ...photo, captureId }, { tag: batch.getState().tag });
  });
}

/** Resolves once `photo` is stored. The queue checks and extracts it in the background. */
export async function addPhotoToBatch(runtime: AppRuntime, photo: SourcePhoto): Promise<void> {
  await prepareForNewPhotos(runtime);
  await storeBatchPhoto(runtime, photo);
  runtime.queue.processNewCaptures();
}

/**
 * Stores all `photos` before the first is checked, so that a killed app loses as few as possible.
 * `failedCount` is the number of photos that could not be stored.
 */
export async function addPhotosToBatch(
  runtime: AppRuntime,
  photos: SourcePhoto[],
  onProgress?: (index: number) => void,
): Promise<{ failedCount: number }> {
  await prepareForNewPhotos(runtime);
  // In single mode the camera would hide the batch.
  if (runtime.batch.getState().selectedMode === 'single') {
    await runtime.batch.saveState({ selectedMode: null });
  }

  let failedCount = 0;
  for (const [index, photo] of photos.entries()) {
    onProgress?.(index);
    try {
      await storeBatchPhoto(runtime, photo);
    } catch (error) {
      runtime.reportError(error);
      failedCount += 1;
    }
  }
  runtime.queue.processNewCaptures();
  return { failedCount };
}

/** A card that was given another tag than the batch's keeps it. */
export function setBatchTag(context: WorkflowContext, tag: string | null): Promise<void> {
  const { batch, locks } = context;
  return locks.batch.runExclusive(async () => {
    const previousTag = batch.getState().tag;
    const captureIds = (await listBatchItems(context))
      .filter(({ capture }) => capture.tag === null || capture.tag === previousTag)
      .map(({ id }) => id);
    await tagCaptures(context, captureIds, tag);
    await batch.saveState({ tag });
  });
}

export function toggleBatchItem({ batch }: WorkflowContext, captureId: string): Promise<void> {
  const { untickedIds } = batch.getState();
  return batch.saveState({
    untickedIds: untickedIds.includes(captureId)
      ? untickedIds.filter((id) => id !== captureId)
      : [...untickedIds, captureId],
  });
}
