import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, DividedList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheets/Sheet';
import { showToast } from '@/components/toast/toastStore';
import { getCardFields } from '@/domain/fields/cardValues';
import { useRuntime } from '@/state/RuntimeContext';
import { useIsFileMissing } from '@/state/useIsFileMissing';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';
import { listShareFormats, shareCard, type ShareFormat } from '@/workflows/actions/shareCard';
import { useCaptureId, useCard, useCardEditor, useCardTone } from '../card/CardContext';

const FORMAT_ICONS: Record<ShareFormat, IconName> = {
  vCard: 'userSquare',
  iCalendar: 'calendar',
  text: 'alignLeft',
  photo: 'mediaImage',
};
const TILE_SIZE = 40;

function useShareFormats(): ShareFormat[] {
  const formats = useCard(listShareFormats) ?? [];
  const isPhotoMissing = useIsFileMissing(useCard(({ imagePath }) => imagePath) ?? '');
  return isPhotoMissing ? formats.filter((format) => format !== 'photo') : formats;
}

export function ShareSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const captureId = useCaptureId();
  const tone = useCardTone();
  const { setActivePath } = useCardEditor();
  const formats = useShareFormats();
  const hasPassword = useCard((capture) => Boolean(getCardFields(capture).password));
  const { mutate, isPending } = useMutation({
    mutationFn: (format: ShareFormat) => shareCard(runtime, captureId, format),
    onSuccess(outcome) {
      if (outcome.status === 'needsValue') setActivePath(outcome.path);
    },
    onError: () => showToast({ type: 'error', message: t('actions.share.failed') }),
    // iOS cannot present its share sheet over a sheet that is closing.
    onSettled: onClose,
  });

  return (
    <Sheet onClose={onClose}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {t('actions.share.title')}
        </AppText>
        <Card>
          <DividedList inset={spacing.lg + TILE_SIZE + spacing.md}>
            {formats.map((format) => (
              <Row
                key={format}
                disabled={isPending}
                onPress={() => mutate(format)}
                style={styles.row}
              >
                <IconTile icon={FORMAT_ICONS[format]} tone={tone} size={TILE_SIZE} />
                <View style={styles.texts}>
                  <AppText variant="bodyStrong">
                    {t(`actions.share.formats.${format}.label`)}
                  </AppText>
                  <AppText variant="meta" color={hasPassword ? 'warningText' : 'textSecondary'}>
                    {hasPassword
                      ? t('actions.share.includesPassword')
                      : t(`actions.share.formats.${format}.description`)}
                  </AppText>
                </View>
                <Icon name="navArrowRight" size={18} color="textTertiary" />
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
  row: { paddingVertical: spacing.md },
  texts: { flex: 1 },
});
