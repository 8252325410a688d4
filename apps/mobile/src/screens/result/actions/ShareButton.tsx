import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useCardEditor } from '../card/CardContext';
import { ShareSheet } from './ShareSheet';

export function ShareButton(): ReactNode {
  const { t } = useTranslation();
  const { setActivePath } = useCardEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    setActivePath(null);
    setIsSheetOpen(true);
  }

  return (
    <>
      <IconButton icon="shareIos" label={t('common.share')} onPress={openSheet} />
      {isSheetOpen && <ShareSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
