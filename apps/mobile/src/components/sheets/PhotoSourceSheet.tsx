import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { SourcePhoto } from '@/services/imaging';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Card, DividedList } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { showToast } from '../toast/toastStore';
import { Sheet } from './Sheet';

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
    <Sheet onClose={onClose}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
        </View>
        <Card>
          <DividedList>
            {SOURCES.map(({ source, icon }) => (
              <Row key={source} disabled={isPending} onPress={() => mutate(source)}>
                <Icon name={icon} />
                <AppText variant="bodyStrong">{t(`common.photoSource.${source}`)}</AppText>
              </Row>
            ))}
          </DividedList>
        </Card>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  texts: { gap: spacing.xs },
});
