import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../state/RuntimeContext';
import { deleteNote } from '../../workflows/deleteEntry';
import { useSaveErrorHandler } from '../toast/useSaveErrorHandler';
import { ConfirmSheet } from './ConfirmSheet';

type DeleteNoteSheetProps = { noteId: string; onClose: () => void };

export function DeleteNoteSheet({ noteId, onClose }: DeleteNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  return (
    <ConfirmSheet
      icon="trash"
      title={t('notes.deletion.title')}
      message={t('notes.deletion.message')}
      confirmLabel={t('notes.deletion.confirm')}
      isDestructive
      onConfirm={() => void deleteNote(runtime, noteId).catch(handleSaveError)}
      onClose={onClose}
    />
  );
}
