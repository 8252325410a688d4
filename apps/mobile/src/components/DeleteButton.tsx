import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { DeleteSheet, type DeletionTarget } from './sheets/DeleteSheet';

/** The header button that deletes a capture or a note after a confirmation. */
export function DeleteButton(target: DeletionTarget): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="trash" label={t('common.delete')} onPress={() => setIsConfirming(true)} />
      {isConfirming && <DeleteSheet {...target} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
