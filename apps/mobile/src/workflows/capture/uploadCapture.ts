/** The only module that sends an image off the phone. */
import type { ExtractRequest } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import type { CaptureKind, Extraction, TextLine } from '@/api/generated';
import { API_LIMITS } from '@/api/generated/constants.gen';
import { zTextLine } from '@/api/generated/zod.gen';
import { type Capture, hasAcceptedReply } from '@/domain/capture';
import { isQueued, isUploadable } from '@/domain/captureState';
import { findCapture } from '@/storage/captures';
import { hasQuotaFor } from '../quota';
import type { WorkflowContext } from '../workflowContext';
import { hasImage } from './captureFiles';
import { type ReplyRefusal, storeReply } from './storeReply';

export type UploadRefusal =
  'blocked' | 'needsConsent' | 'needsQuota' | 'imageMissing' | ReplyRefusal;

const textLinesSchema = zTextLine.array().min(1).max(API_LIMITS.maxTextLineCount);

async function findUploadRefusal(
  context: WorkflowContext,
  capture: Capture,
): Promise<UploadRefusal | null> {
  const { sensitivity } = capture.state;
  if (!(await hasImage(context, capture))) return 'imageMissing';
  if (sensitivity === 'certain') return 'blocked';
  if (!isUploadable(sensitivity)) return 'needsConsent';
  if (!(await hasQuotaFor(context, capture))) return 'needsQuota';
  return null;
}

/** Without lines that are accurate and within the API's limits, the server runs its own OCR. */
function getSendableLines({ services }: WorkflowContext, capture: Capture): TextLine[] | undefined {
  if (!hasAcceptedReply(capture) && !services.textRecognizer.isAccurate) return undefined;
  return textLinesSchema.safeParse(capture.textLines).data;
}

/** A later page is read as its card's kind, and a filled-in card as the kind that the user chose. */
async function findCardKind(
  { database }: WorkflowContext,
  page: Capture,
): Promise<CaptureKind | undefined> {
  const card = page.parentId ? await findCapture(database, page.parentId) : page;
  return card?.state.status === 'ready' ? card.kind : undefined;
}

/** Retries once if the reply is invalid. */
async function requestExtraction(
  context: WorkflowContext,
  capture: Capture,
  { kindHint, signal }: { kindHint?: CaptureKind; signal: AbortSignal },
): Promise<Extraction> {
  const { api, services, settings, activeUpload } = context;
  const uri = services.fileStore.getUri(capture.imagePath);
  const request: ExtractRequest = {
    image: await services.fileStore.createUploadPart({
      uri,
      name: 'photo.jpg',
      type: 'image/jpeg',
    }),
    kindHint,
    locale: services.locale.languageTag,
    capturedAt: capture.capturedAt,
    homeCurrency: settings.getState().homeCurrency,
    textLines: getSendableLines(context, capture),
  };
  const onUploaded = (): void =>
    activeUpload.setState((upload) => upload && { ...upload, isSent: true });

  try {
    return await api.extractFields(request, { signal, onUploaded });
  } catch (error) {
    if (!(error instanceof ApiError && error.kind === 'invalidReply')) throw error;
    return api.extractFields(request, { signal });
  }
}

export function abortUpload({ activeUpload }: WorkflowContext, captureId: string): void {
  const upload = activeUpload.getState();
  if (upload?.captureId === captureId) upload.controller.abort();
}

/**
 * Extracts the capture's fields, makes it ready and counts it once. Returns the reason if the
 * upload or its reply is refused, and rejects with an ApiError if the request fails.
 * `newKind` is for a card's change of kind; without it, the capture must be the queue's.
 */
export function uploadCapture(
  context: WorkflowContext,
  captureId: string,
  newKind?: CaptureKind,
): Promise<UploadRefusal | null> {
  const { database, activeUpload } = context;
  return context.locks.upload.runExclusive(async () => {
    // Registered before the row is read, so that a cancellation either precedes the read or aborts.
    const controller = new AbortController();
    activeUpload.setState({ captureId, controller, isSent: false });
    try {
      const capture = await findCapture(database, captureId);
      if (!capture) throw new ApiError('cancelled');
      const refusal = await findUploadRefusal(context, capture);
      if (refusal) return refusal;
      // The user can cancel or enter the details while this call waits for the lock.
      const { state } = capture;
      const isDue = newKind
        ? state.status === 'ready'
        : isQueued(state) && state.status !== 'pending';
      if (!isDue) throw new ApiError('cancelled');

      const kindHint = newKind ?? (await findCardKind(context, capture));
      const { signal } = controller;
      const extraction = await requestExtraction(context, capture, { kindHint, signal });
      return await storeReply(context, capture, extraction, newKind !== undefined);
    } finally {
      activeUpload.setState(null);
    }
  });
}
