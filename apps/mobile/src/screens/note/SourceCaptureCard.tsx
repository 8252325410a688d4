import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CaptureThumbnail } from '@/components/CaptureThumbnail';
import { FullPhoto } from '@/components/FullPhoto';
import { Icon } from '@/components/Icon';
import { TintPressable } from '@/components/TintView';
import { useHasLargeText } from '@/components/useHasLargeText';
import { isTextUnreadable } from '@/domain/capture';
import { useStackNavigation } from '@/navigation/routes';
import { useCapture } from '@/state/useCapture';
import { useIsFileMissing } from '@/state/useIsFileMissing';
import { getKindAppearance } from '@/theme/kindAppearance';
import { radii, spacing } from '@/theme/metrics';

const THUMBNAIL = { size: 96, width: 128 };
const SMALL_THUMBNAIL = { size: 64 };

export function SourceCaptureCard({ captureId }: { captureId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const capture = useCapture(captureId, (storedCapture) => storedCapture);
  const isImageMissing = useIsFileMissing(capture?.imagePath ?? '');
  const hasLargeText = useHasLargeText();
  if (!capture) return null;

  if (isTextUnreadable(capture) && !isImageMissing) {
    return (
      <FullPhoto capture={capture} onPress={() => navigation.navigate('Photo', { captureId })} />
    );
  }

  const { tone } = getKindAppearance(capture.kind);
  return (
    <TintPressable
      tone={tone}
      onPress={() => navigation.navigate('Result', { captureId }, { pop: true })}
      style={styles.card}
    >
      <CaptureThumbnail capture={capture} {...(hasLargeText ? SMALL_THUMBNAIL : THUMBNAIL)} />
      <View style={styles.texts}>
        <AppText variant="caption" color={tone}>
          {t('common.fromCapture')}
        </AppText>
        <AppText variant="bodyStrong">{t(`kinds.${capture.kind}.name`)}</AppText>
      </View>
      <Icon name="navArrowRight" color={tone} />
    </TintPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.panel,
  },
  texts: { flex: 1, paddingVertical: spacing.sm },
});
