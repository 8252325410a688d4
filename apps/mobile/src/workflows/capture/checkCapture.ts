/** The on-device check that every capture passes before it may be uploaded. */
import type { Capture } from '@/domain/capture';
import { MAX_ATTEMPT_COUNT } from '@/domain/captureState';
import { parseWifiCode } from '@/domain/wifi';
import type { AppServices } from '@/services/appServices';
import { transitionCapture } from '@/storage/captures';
import { hasQuotaFor } from '../quota';
import type { WorkflowContext } from '../workflowContext';
import { hasImage } from './captureFiles';
import { addCutoutInBackground } from './cutout';
import { inspectPhoto, type PhotoInspection } from './inspectPhoto';
import { applyQuarantineEvent } from './quarantine';

const FAILED_INSPECTION: PhotoInspection = { sensitivity: 'unsure', textLines: [], barcodes: [] };

function inspectCapture(services: AppServices, capture: Capture): Promise<PhotoInspection> {
  const { getUri } = services.fileStore;
  const { imagePath, imageWidth: width, imageHeight: height, tileSourcePath } = capture;
  return inspectPhoto(services, {
    image: { uri: getUri(imagePath), width, height },
    tileSourceUri: tileSourcePath && getUri(tileSourcePath),
  });
}

async function acceptPhoto(
  context: WorkflowContext,
  capture: Capture,
  { textLines, barcodes }: PhotoInspection,
): Promise<void> {
  const { database } = context;
  const changes = { textLines };
  const wifiFields = barcodes.map(parseWifiCode).find((fields) => fields !== null);
  if (wifiFields) {
    // A Wi-Fi code is never uploaded, so it needs no quota.
    await transitionCapture(database, capture.id, { type: 'readWifiCode' }, () => ({
      ...changes,
      kind: 'wifi',
      fields: wifiFields,
    }));
  } else {
    const hasQuota = await hasQuotaFor(context, capture);
    await transitionCapture(database, capture.id, { type: 'passCheck', hasQuota }, () => changes);
  }
  if (capture.parentId === null) addCutoutInBackground(context, capture);
}

/** Does nothing for a capture that has already been checked or deleted. */
export function checkCapture(context: WorkflowContext, captureId: string): Promise<void> {
  const { services, database } = context;
  return context.locks.check.runExclusive(async () => {
    // The attempt is stored first, so an image that crashes a recognizer cannot do so forever.
    const capture = await transitionCapture(database, captureId, { type: 'startCheck' });
    if (capture?.state.status !== 'checking') return;
    if (!(await hasImage(context, capture))) {
      await transitionCapture(database, captureId, { type: 'fail', reason: 'imageMissing' });
      return;
    }

    const inspection =
      capture.state.attemptCount <= MAX_ATTEMPT_COUNT
        ? await inspectCapture(services, capture)
        : FAILED_INSPECTION;
    const { sensitivity } = inspection;
    const hasConsent = capture.state.sensitivity === 'consented';
    if (sensitivity === 'clear' || (sensitivity === 'unsure' && hasConsent)) {
      return acceptPhoto(context, capture, inspection);
    }
    const now = services.clock.getNow();
    return applyQuarantineEvent(context, captureId, { type: 'flag', sensitivity, now });
  });
}
