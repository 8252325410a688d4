import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/state/RuntimeContext';
import { useCapture } from '@/state/useCapture';
import { deleteCapture } from '@/workflows/capture/deleteCapture';
import { deleteNote } from '@/workflows/deleteEntry';
import { useSaveErrorHandler } from '../toast/useSaveErrorHandler';
import { ConfirmSheet } from './ConfirmSheet';

const DELETIONS = {
  capture: { deleteEntry: deleteCapture, textKey: 'result.deletion' },
  note: { deleteEntry: deleteNote, textKey: 'notes.deletion' },
} as const;

export type DeletionTarget = { type: keyof typeof DELETIONS; id: string };

export function DeleteSheet({
  type,
  id,
  onClose,
}: DeletionTarget & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  const { deleteEntry, textKey } = DELETIONS[type];
  // Null for a note.
  const isReceipt = useCapture(id, ({ completedActions }) => 'logExpense' in completedActions);
  if (isReceipt === undefined) return null;
  return (
    <ConfirmSheet
      icon="trash"
      title={t(`${textKey}.title`)}
      message={t(isReceipt ? 'result.deletion.receiptMessage' : `${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      isDestructive
      onConfirm={() => void deleteEntry(runtime, id).catch(handleSaveError)}
      onClose={onClose}
    />
  );
}
