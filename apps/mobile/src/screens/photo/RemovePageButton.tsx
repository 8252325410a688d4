import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { useStackNavigation } from '@/navigation/routes';
import { useRuntime } from '@/state/RuntimeContext';
import { deleteCapture } from '@/workflows/capture/deleteCapture';

type RemovePageButtonProps = { pageId: string; pageNumber: number };

export function RemovePageButton({ pageId, pageNumber }: RemovePageButtonProps): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'pages.removal' });
  const runtime = useRuntime();
  const navigation = useStackNavigation();
  const handleSaveError = useSaveErrorHandler();
  const [isConfirming, setIsConfirming] = useState(false);

  function removePage(): void {
    navigation.goBack();
    deleteCapture(runtime, pageId).catch(handleSaveError);
  }

  return (
    <>
      <IconButton
        icon="trash"
        label={t('button')}
        variant="camera"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon="trash"
          title={t('title', { number: pageNumber })}
          message={t('message')}
          confirmLabel={t('confirm')}
          onConfirm={removePage}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
