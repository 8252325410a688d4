import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureThumbnail } from '@/components/CaptureThumbnail';
import { EmptyState } from '@/components/EmptyState';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import type { Capture } from '@/domain/capture';

const THUMBNAIL_SIZE = { regular: 132, short: 88 };

type EmptyThreadProps = { capture: Capture; suggestions: ReactNode };

export function EmptyThread({ capture, suggestions }: EmptyThreadProps): ReactNode {
  const { t } = useTranslation();
  const thumbnailSize = THUMBNAIL_SIZE[useIsShortScreen() ? 'short' : 'regular'];
  return (
    <EmptyState
      illustration={<CaptureThumbnail capture={capture} size={thumbnailSize} />}
      title={t('chat.emptyTitle')}
      message={t('chat.freeQuestions')}
    >
      {suggestions}
    </EmptyState>
  );
}
