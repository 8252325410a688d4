import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { ProgressRing, Spinner } from '@/components/ProgressRing';
import { useHasLargeText } from '@/components/useHasLargeText';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import type { PdfProgress } from '@/workflows/report/printPdf';

const RING_SIZE = 28;
/** That of the buttons which it replaces. */
const MIN_HEIGHT = 58;

type PdfProgressBarProps = { progress: PdfProgress; onCancel: () => void };

/** Is no sheet, because iOS cannot present the share sheet while a modal is closing. */
export function PdfProgressBar({ progress, onCancel }: PdfProgressBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { completedPhotoCount, photoCount } = progress;
  const isPrinting = completedPhotoCount === photoCount;
  return (
    <View style={styles.bar}>
      {isPrinting ? (
        <Spinner size={RING_SIZE} color="green" />
      ) : (
        <ProgressRing size={RING_SIZE} color="green" fraction={completedPhotoCount / photoCount} />
      )}
      <View accessible role="progressbar" style={styles.texts}>
        {!hasLargeText && <AppText variant="chip">{t('report.progress.title')}</AppText>}
        <AppText variant="metaStrong" color="textSecondary" isTabular>
          {isPrinting
            ? t('report.progress.printing')
            : t('report.progress.photos', { position: completedPhotoCount + 1, total: photoCount })}
        </AppText>
      </View>
      <Pill variant="muted" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
