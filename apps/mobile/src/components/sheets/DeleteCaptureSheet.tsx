import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../state/RuntimeContext';
import { deleteCapture } from '../../workflows/capture/deleteCapture';
import { useSaveErrorHandler } from '../toast/useSaveErrorHandler';
import { ConfirmSheet } from './ConfirmSheet';

type DeleteCaptureSheetProps = { captureId: string; onClose: () => void };

export function DeleteCaptureSheet({ captureId, onClose }: DeleteCaptureSheetProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const handleSaveError = useSaveErrorHandler();
  return (
    <ConfirmSheet
      icon="trash"
      title={t('result.deletion.title')}
      message={t('result.deletion.message')}
      confirmLabel={t('result.deletion.confirm')}
      isDestructive
      onConfirm={() => void deleteCapture(runtime, captureId).catch(handleSaveError)}
      onClose={onClose}
    />
  );
}
