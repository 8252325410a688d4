import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/state/RuntimeContext';
import { shareNote } from '@/workflows/shareNote';
import { hideToast, showToast } from './toastStore';

/** Returns a function that shares a note, and shows a failure in a toast. */
export function useShareNote(): (noteId: string) => void {
  const { t } = useTranslation();
  const runtime = useRuntime();

  return (noteId) => {
    // The error of an earlier attempt must not outlast a retry.
    hideToast();
    shareNote(runtime, noteId).catch((error) => {
      runtime.reportError(error);
      showToast({ type: 'error', message: t('notes.shareFailed') });
    });
  };
}
