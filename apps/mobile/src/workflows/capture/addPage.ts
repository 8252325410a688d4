import type { Capture } from '@/domain/capture';
import { canAddPage } from '@/domain/pages/cardPages';
import type { SourcePhoto } from '@/services/imaging';
import { findCapture } from '@/storage/captures';
import { listLaterPages } from '@/storage/pages';
import type { AppRuntime } from '../appRuntime';
import { checkCapture } from './checkCapture';
import { storePhoto } from './storePhoto';

/**
 * Stores `photo` as the card's next page, checks it on the phone and queues it for extraction.
 * Returns the checked page, or null if the card has been deleted or takes no further page.
 */
export async function addPage(
  runtime: AppRuntime,
  captureId: string,
  photo: SourcePhoto,
): Promise<Capture | null> {
  const { database, services, queue } = runtime;
  const card = await findCapture(database, captureId);
  const laterPages = await listLaterPages(database, captureId);
  if (!card || !canAddPage(card, laterPages.length)) {
    await services.fileStore.deleteTemporaryFile(photo.uri);
    return null;
  }

  const pageId = await storePhoto(runtime, photo, { parentId: captureId });
  try {
    await checkCapture(runtime, pageId);
    return await findCapture(database, pageId);
  } finally {
    queue.processNewCaptures();
  }
}
