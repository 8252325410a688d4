import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { DeleteCaptureSheet } from '../../components/sheets/DeleteCaptureSheet';

export function DeleteButton({ captureId }: { captureId: string }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="trash" label={t('common.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <DeleteCaptureSheet captureId={captureId} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
