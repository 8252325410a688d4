/** The on-device check that every capture passes before it may be uploaded. */
import type { TextLine, WifiFields } from '@/api/generated';
import {
  type Capture,
  getNextPendingReason,
  MAX_ATTEMPT_COUNT,
  READY_STATE,
  type Sensitivity,
  toFailedState,
  toPendingState,
} from '@/domain/capture';
import { parseWifiCode } from '@/domain/wifi';
import type { AppServices } from '@/services/appServices';
import { findCapture, updateCapture } from '@/storage/captures';
import { readBarcodes } from '../readBarcodes';
import type { WorkflowContext } from '../workflowContext';
import { blockCapture } from './blockCapture';
import { addCutoutInBackground } from './cutout';
import { inspectPhoto } from './inspectPhoto';

type Inspection = { sensitivity: Sensitivity; textLines: TextLine[]; wifi: WifiFields | null };

const FAILED_INSPECTION: Inspection = { sensitivity: 'unsure', textLines: [], wifi: null };

function findWifiFields(barcodes: string[]): WifiFields | null {
  return barcodes.map(parseWifiCode).find((fields) => fields !== null) ?? null;
}

async function inspectImage(services: AppServices, capture: Capture): Promise<Inspection> {
  const { getUri } = services.fileStore;
  const { barcodes, ...inspection } = await inspectPhoto(services, {
    image: {
      uri: getUri(capture.imagePath),
      width: capture.imageWidth,
      height: capture.imageHeight,
    },
    tileSourceUri: capture.tileSourcePath && getUri(capture.tileSourcePath),
  });
  return { ...inspection, wifi: findWifiFields(barcodes) };
}

function getStateAfterCheck(capture: Capture, { sensitivity, wifi }: Inspection): Partial<Capture> {
  // A Wi-Fi code is never uploaded, so it needs neither consent nor quota.
  if (wifi) return { ...READY_STATE, kind: 'wifi', fields: wifi };
  return capture.pendingReason === 'quota' ? {} : toPendingState(getNextPendingReason(sensitivity));
}

export async function hasWifiCode(context: WorkflowContext, captureId: string): Promise<boolean> {
  const capture = await findCapture(context.database, captureId);
  if (!capture) return false;
  const uri = context.services.fileStore.getUri(capture.imagePath);
  return findWifiFields(await readBarcodes(context.services, uri)) !== null;
}

/** Does nothing for a capture that has already been checked or deleted. */
export function checkCapture(context: WorkflowContext, captureId: string): Promise<void> {
  const { services, database } = context;
  return context.locks.check.runExclusive(async () => {
    const capture = await findCapture(database, captureId);
    if (capture?.status !== 'pending' || capture.sensitivity !== 'unchecked') return;
    if (!(await services.fileStore.hasFile(capture.imagePath))) {
      await updateCapture(database, captureId, () => toFailedState('imageMissing'));
      return;
    }

    // The attempt is stored first, so an image that crashes a recognizer cannot do so forever.
    await updateCapture(database, captureId, () => ({ attemptCount: capture.attemptCount + 1 }));
    const inspection =
      capture.attemptCount < MAX_ATTEMPT_COUNT
        ? await inspectImage(services, capture)
        : FAILED_INSPECTION;
    if (inspection.sensitivity === 'certain') return blockCapture(context, captureId, 'certain');

    await updateCapture(database, captureId, (currentCapture) => ({
      ...getStateAfterCheck(currentCapture, inspection),
      sensitivity: inspection.sensitivity,
      textLines: inspection.textLines,
      tileSourcePath: null,
      attemptCount: 0,
    }));
    if (capture.tileSourcePath) await services.fileStore.deleteFile(capture.tileSourcePath);
    if (inspection.wifi || inspection.sensitivity === 'clear') {
      addCutoutInBackground(context, capture);
    }
  });
}
