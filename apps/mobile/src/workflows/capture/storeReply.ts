/** The server can read text that the phone could not, so its reply passes the check too. */
import type { Extraction, TextLine } from '@/api/generated';
import { type Capture, type CaptureChanges, hasAcceptedReply } from '@/domain/capture';
import { isQueued } from '@/domain/captureState';
import { carryOverValues } from '@/domain/kinds/carryOver';
import { getMonthKey } from '@/domain/localTime';
import { extendTypedLists } from '@/domain/pages/rebaseEdits';
import { detectSensitiveContent } from '@/domain/sensitive/detectSensitiveContent';
import type { Sensitivity } from '@/domain/sensitive/sensitivity';
import { findCapture, transitionCapture } from '@/storage/captures';
import { acceptReply } from '@/storage/pages';
import { syncQuota } from '../quota';
import type { WorkflowContext } from '../workflowContext';
import { listFilePaths } from './captureFiles';
import { applyQuarantineEvent } from './quarantine';

/** The reply was discarded because it shows, or may show, a payment card or an ID. */
export type ReplyRefusal = 'sensitiveReply' | 'unsureReply';

const WHOLE_IMAGE = { x: 0, y: 0, width: 1, height: 1 };

/** A 1.0.0 server sends its text without lines. */
function listReplyLines({ textLines, recognizedText }: Extraction): TextLine[] {
  if (textLines.length > 0) return textLines;
  return recognizedText.split('\n').map((text) => ({ text, boundingBox: WHOLE_IMAGE }));
}

/** Consent, or an earlier reply that became the card, overrides `unsure` but never `certain`. */
function getReplySensitivity(capture: Capture, extraction: Extraction): Sensitivity {
  const sensitivity = detectSensitiveContent({ lines: listReplyLines(extraction), barcodes: [] });
  const isAccepted = capture.state.sensitivity === 'consented' || hasAcceptedReply(capture);
  return sensitivity === 'unsure' && isAccepted ? 'clear' : sensitivity;
}

async function discardReply(
  context: WorkflowContext,
  captureId: string,
  sensitivity: 'unsure' | 'certain',
): Promise<void> {
  const event = { type: 'flag', sensitivity, now: context.services.clock.getNow() } as const;
  // The user may have filled in the card during the request.
  const capture = await findCapture(context.database, captureId);
  if (capture?.state.status !== 'ready') return applyQuarantineEvent(context, captureId, event);
  // After a change of kind, the user is asked about an unsure reply instead.
  if (sensitivity === 'unsure' && !isQueued(capture.state)) return;

  // A card keeps its values, which the user may have typed. It never expires, so a blocked photo
  // is deleted now.
  await context.locks.files.runExclusive(async () => {
    const blockedPaths = sensitivity === 'certain' ? listFilePaths(capture) : [];
    for (const path of blockedPaths) await context.services.fileStore.deleteFile(path);
    await transitionCapture(context.database, captureId, event, eraseFirstPageText);
  });
}

function eraseFirstPageText({ firstPageReading, recognizedText }: Capture): CaptureChanges {
  if (!firstPageReading) return { textLines: [], recognizedText: '' };
  return {
    textLines: [],
    recognizedText: recognizedText.slice(firstPageReading.recognizedText.length),
    firstPageReading: { ...firstPageReading, recognizedText: '' },
  };
}

function getReplyChanges(page: Capture, extraction: Extraction): CaptureChanges {
  const textLines = extraction.textLines.length > 0 ? extraction.textLines : page.textLines;
  if (page.parentId !== null) return { ...extraction, textLines };

  const { edits, confirmedFields } = carryOverValues(page, extraction.kind);
  const isFilledIn = page.fields === null && page.kind === extraction.kind;
  return {
    ...extraction,
    textLines,
    edits: isFilledIn ? extendTypedLists({ ...page, edits }, extraction.fields) : edits,
    confirmedFields,
  };
}

/** Makes the page ready and counts its capture once, unless the check flags the reply. */
export async function storeReply(
  context: WorkflowContext,
  capture: Capture,
  extraction: Extraction,
  isKindChange: boolean,
): Promise<ReplyRefusal | null> {
  const sensitivity = getReplySensitivity(capture, extraction);
  if (sensitivity !== 'clear') {
    await discardReply(context, capture.id, sensitivity);
    return sensitivity === 'certain' ? 'sensitiveReply' : 'unsureReply';
  }

  function getChanges(page: Capture, card: Capture): CaptureChanges | null {
    // The user chose another kind during the request. The page stays queued, and is read again.
    const isStale = !isKindChange && card.state.status === 'ready' && card.kind !== extraction.kind;
    return isStale ? null : getReplyChanges(page, extraction);
  }

  const monthKey = getMonthKey(context.services.clock.getNow());
  await acceptReply(context.database, capture.id, getChanges, monthKey);
  await syncQuota(context);
  return null;
}
