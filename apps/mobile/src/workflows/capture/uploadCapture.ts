/** The only place where an image leaves the phone. */
import type { ExtractRequest } from '@/api/apiClient';
import { ApiError } from '@/api/apiError';
import type { CaptureKind, Extraction, TextLine } from '@/api/generated';
import { zTextLine } from '@/api/generated/zod.gen';
import { type Capture, READY_STATE } from '@/domain/capture';
import { listEditedValueKeys } from '@/domain/fields/editing';
import { getMonthKey } from '@/domain/localTime';
import { findCapture, updateCapture } from '@/storage/captures';
import { hasRemainingQuota, syncQuota } from '../quota';
import type { WorkflowContext } from '../workflowContext';

export type UploadRefusal = 'needsConsent' | 'needsQuota' | 'imageMissing';

const MAX_TEXT_LINE_COUNT = 1000;
const textLinesSchema = zTextLine.array().min(1).max(MAX_TEXT_LINE_COUNT);

async function findUploadRefusal(
  context: WorkflowContext,
  capture: Capture,
): Promise<UploadRefusal | null> {
  if (!(await context.services.fileStore.hasFile(capture.imagePath))) return 'imageMissing';
  if (capture.sensitivity !== 'clear') return 'needsConsent';
  if (capture.countedMonthKey === null && !(await hasRemainingQuota(context))) return 'needsQuota';
  return null;
}

/** Without lines that are accurate and within the API's limits, the server runs its own OCR. */
function getSendableLines({ services }: WorkflowContext, capture: Capture): TextLine[] | undefined {
  if (!services.textRecognizer.isAccurate) return undefined;
  return textLinesSchema.safeParse(capture.textLines).data;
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

/**
 * Extracts the capture's fields, makes it ready and counts it once. Returns the reason if the
 * capture may not be uploaded, and rejects with an ApiError if the request fails.
 */
export function uploadCapture(
  context: WorkflowContext,
  captureId: string,
  kindHint?: CaptureKind,
): Promise<UploadRefusal | null> {
  const { database, services, activeUpload } = context;
  return context.locks.upload.runExclusive(async () => {
    // Registered before the row is read, so that a deletion either precedes the read or aborts.
    const controller = new AbortController();
    activeUpload.setState({ captureId, controller, isSent: false });
    try {
      const capture = await findCapture(database, captureId);
      if (!capture) throw new ApiError('cancelled');
      const refusal = await findUploadRefusal(context, capture);
      if (refusal) return refusal;

      const { signal } = controller;
      const extraction = await requestExtraction(context, capture, { kindHint, signal });
      await updateCapture(database, captureId, (currentCapture) => ({
        ...extraction,
        ...READY_STATE,
        confirmedFields: listEditedValueKeys(currentCapture),
        countedMonthKey: currentCapture.countedMonthKey ?? getMonthKey(services.clock.getNow()),
      }));
      await syncQuota(context);
      return null;
    } finally {
      activeUpload.setState(null);
    }
  });
}
