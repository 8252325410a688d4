import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { showToast } from '@/components/toast/toastStore';
import { getCardFields } from '@/domain/fields/cardValues';
import { useRuntime } from '@/state/RuntimeContext';
import { usePagePhotos } from '@/state/usePages';
import type { IconName } from '@/theme/icons';
import { iconSizes, spacing } from '@/theme/metrics';
import { listShareFormats, shareCard, type ShareFormat } from '@/workflows/actions/shareCard';
import {
  useCaptureId,
  useCard,
  useCardEditor,
  useCardTone,
  useIsPhotoMissing,
} from '../card/CardContext';

const FORMAT_ICONS: Record<ShareFormat, IconName> = {
  vCard: 'userSquare',
  iCalendar: 'calendar',
  text: 'alignLeft',
  photo: 'mediaImage',
};
const TILE_SIZE = 40;

/** `captureId` is that of a page for the format `photo`. */
type ShareOption = { format: ShareFormat; captureId: string; label: string };

function useShareOptions(): ShareOption[] {
  const { t } = useTranslation();
  const captureId = useCaptureId();
  const formats = useCard(listShareFormats) ?? [];
  const photos = usePagePhotos(captureId);
  const isPhotoMissing = useIsPhotoMissing();
  return formats.flatMap<ShareOption>((format) => {
    const option = { format, captureId, label: t(`actions.share.formats.${format}.label`) };
    if (format !== 'photo') return option;
    if (isPhotoMissing) return [];
    if (photos.length < 2) return option;
    return photos.map(({ id, pageNumber }) => ({
      format,
      captureId: id,
      label: t('pages.sharePage', { number: pageNumber }),
    }));
  });
}

export function ShareSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const tone = useCardTone();
  const { setActivePath } = useCardEditor();
  const options = useShareOptions();
  const hasPassword = useCard((capture) => Boolean(getCardFields(capture).password));
  const { mutate, isPending } = useMutation({
    mutationFn: ({ captureId, format }: ShareOption) => shareCard(runtime, captureId, format),
    onSuccess(outcome) {
      if (outcome.status === 'needsValue') setActivePath(outcome.path);
    },
    onError: () => showToast({ type: 'error', message: t('actions.share.failed') }),
    // iOS cannot present its share sheet over a sheet that is closing.
    onSettled: onClose,
  });

  return (
    <MenuSheet
      title={t('actions.share.title')}
      onClose={onClose}
      dividerInset={spacing.lg + TILE_SIZE + spacing.md}
    >
      {options.map(({ format, captureId, label }) => (
        <Row
          key={label}
          disabled={isPending}
          onPress={() => mutate({ format, captureId, label })}
          style={styles.row}
        >
          <IconTile icon={FORMAT_ICONS[format]} tone={tone} size={TILE_SIZE} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{label}</AppText>
            <AppText variant="meta" color={hasPassword ? 'warningText' : 'textSecondary'}>
              {hasPassword
                ? t('actions.share.includesPassword')
                : t(`actions.share.formats.${format}.description`)}
            </AppText>
          </View>
          <Icon name="navArrowRight" size={iconSizes.pill} color="textTertiary" />
        </Row>
      ))}
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  texts: { flex: 1 },
});
