import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DeleteButton } from '@/components/DeleteButton';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { Icon } from '@/components/Icon';
import { MissingPhoto } from '@/components/MissingPhoto';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { StoredImage } from '@/components/StoredImage';
import type { Capture } from '@/domain/capture';
import { canDisplayPhoto } from '@/domain/captureState';
import { useIsFileMissing } from '@/state/useIsFileMissing';
import { iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { ScanLine } from './ScanLine';

function PhotoContent({ capture: { state, imagePath } }: { capture: Capture }): ReactNode {
  const isImageMissing = useIsFileMissing(imagePath);
  if (isImageMissing) return <MissingPhoto color="neutral" />;
  if (!canDisplayPhoto(state))
    return <Icon name="shieldCheck" size={iconSizes.placeholder} color="neutral" />;
  return <StoredImage path={imagePath} style={StyleSheet.absoluteFill} />;
}

type PendingLayoutProps = {
  capture: Capture;
  isScanning?: boolean;
  title?: string;
  message?: string;
  footer?: ReactNode;
  children?: ReactNode;
};

/** The photo, above a description of what is happening to it. */
export function PendingLayout({
  capture,
  isScanning = false,
  title,
  message,
  footer,
  children,
}: PendingLayoutProps): ReactNode {
  const styles = useStyles();
  return (
    <Screen
      header={<StackHeader right={<DeleteButton type="capture" id={capture.id} />} />}
      footer={<DoubleTapGuard style={styles.footer}>{footer}</DoubleTapGuard>}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.photo}>
          <PhotoContent capture={capture} />
          {isScanning && <ScanLine />}
        </View>
        {title !== undefined && (
          <View style={styles.texts}>
            <AppText role="heading" aria-live="polite" variant="title">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
          </View>
        )}
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  photo: {
    flex: 1,
    minHeight: sizes.resultPanel,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.tones.neutral.panel,
  },
  footer: { gap: spacing.sm },
  texts: { gap: spacing.xs, marginTop: spacing.sm, paddingHorizontal: spacing.xs },
}));
