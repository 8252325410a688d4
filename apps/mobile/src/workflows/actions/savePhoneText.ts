import { getPhoneText } from '@/domain/capture';
import { COMPLETED_ACTION_VERSION } from '@/domain/completedAction';
import { i18n } from '@/i18n/i18n';
import { findCapture } from '@/storage/captures';
import type { WorkflowContext } from '../workflowContext';
import { type ActionOutcome, runExclusively, storeCompletion } from './runAction';
import { createCaptureNote } from './saveNote';

/**
 * Saves the text of a capture that has no card yet as a note. It is recorded as the card's
 * `saveNote`, so the card later offers to update this note instead of adding a second one.
 */
export function savePhoneText(context: WorkflowContext, captureId: string): Promise<ActionOutcome> {
  const request = { captureId, type: 'saveNote' } as const;
  return runExclusively(context, request, async () => {
    const capture = await findCapture(context.database, captureId);
    const text = capture && !capture.completedActions.saveNote ? getPhoneText(capture) : '';
    if (text === '') return { status: 'cancelled' };

    const [title = '', ...bodyLines] = text.split('\n');
    const output = { title, body: bodyLines.join('\n') };
    const id = await createCaptureNote(context, captureId, output);
    const record = { version: COMPLETED_ACTION_VERSION, targetId: id, input: { text }, output };
    await storeCompletion(context, request, record);
    return { status: 'written', message: i18n.t('actions.saveNote.created'), targetId: id };
  });
}
