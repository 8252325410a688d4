import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SourcePhoto } from '@/services/imaging';
import { useServices } from '@/services/ServicesContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { showToast } from '../toast/toastStore';
import { MenuSheet } from './MenuSheet';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'mediaImage' },
] as const;

type PhotoSourceSheetProps = {
  title: string;
  message?: string;
  /** Receives a temporary file that has not passed the card and ID check. */
  onPhoto: (photo: SourcePhoto) => void;
  onClose: () => void;
};

/** Gets one photo from the library or the system's camera. Android allows only one camera view. */
export function PhotoSourceSheet({
  title,
  message,
  onPhoto,
  onClose,
}: PhotoSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { imagePicker, permissions } = useServices();

  async function takePhoto(): Promise<SourcePhoto | null> {
    if ((await permissions.requestPermission('camera')) === 'granted') {
      return imagePicker.takePhoto();
    }
    showToast({
      type: 'error',
      message: t('common.photoSource.denied'),
      actions: [
        { label: t('common.openSettings'), onPress: () => void permissions.openSettings() },
      ],
    });
    return null;
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (source: 'camera' | 'library') =>
      source === 'camera' ? takePhoto() : imagePicker.pickPhoto(),
    onSuccess(photo) {
      if (photo) onPhoto(photo);
    },
    onError: () => showToast({ type: 'error', message: t('common.photoSource.failed') }),
    // iOS cannot present its picker over a sheet that is closing.
    onSettled: onClose,
  });

  return (
    <MenuSheet title={title} message={message} onClose={onClose}>
      {SOURCES.map(({ source, icon }) => (
        <Row key={source} disabled={isPending} onPress={() => mutate(source)}>
          <Icon name={icon} />
          <AppText variant="bodyStrong">{t(`common.photoSource.${source}`)}</AppText>
        </Row>
      ))}
    </MenuSheet>
  );
}
