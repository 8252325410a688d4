/** The server can read text that the phone could not, so its reply passes the check too. */
import type { Extraction, TextLine } from '@/api/generated';
import type { Capture } from '@/domain/capture';
import { carryOverValues } from '@/domain/kinds/carryOver';
import { getMonthKey } from '@/domain/localTime';
import { detectSensitiveContent } from '@/domain/sensitive/detectSensitiveContent';
import type { Sensitivity } from '@/domain/sensitive/sensitivity';
import { transitionCapture } from '@/storage/captures';
import { syncQuota } from '../quota';
import type { WorkflowContext } from '../workflowContext';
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
  const isAccepted = capture.state.sensitivity === 'consented' || capture.countedMonthKey !== null;
  return sensitivity === 'unsure' && isAccepted ? 'clear' : sensitivity;
}

async function discardReply(
  context: WorkflowContext,
  capture: Capture,
  sensitivity: 'unsure' | 'certain',
): Promise<void> {
  const event = { type: 'flag', sensitivity, now: context.services.clock.getNow() } as const;
  if (capture.state.status !== 'ready') return applyQuarantineEvent(context, capture.id, event);
  // After a change of kind the card keeps its values, which the user may have typed.
  if (sensitivity === 'certain') {
    await transitionCapture(context.database, capture.id, event, () => ({
      textLines: [],
      recognizedText: '',
    }));
  }
}

/** Makes the capture ready and counts it once, unless the check flags the reply. */
export async function storeReply(
  context: WorkflowContext,
  capture: Capture,
  extraction: Extraction,
): Promise<ReplyRefusal | null> {
  const sensitivity = getReplySensitivity(capture, extraction);
  if (sensitivity !== 'clear') {
    await discardReply(context, capture, sensitivity);
    return sensitivity === 'certain' ? 'sensitiveReply' : 'unsureReply';
  }

  const monthKey = getMonthKey(context.services.clock.getNow());
  await transitionCapture(
    context.database,
    capture.id,
    { type: 'acceptReply' },
    (storedCapture) => ({
      ...extraction,
      textLines: extraction.textLines.length > 0 ? extraction.textLines : storedCapture.textLines,
      ...carryOverValues(storedCapture, extraction.kind),
      countedMonthKey: storedCapture.countedMonthKey ?? monthKey,
    }),
  );
  await syncQuota(context);
  return null;
}
