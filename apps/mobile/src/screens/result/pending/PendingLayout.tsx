import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DeleteButton } from '@/components/DeleteButton';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { StoredImage } from '@/components/StoredImage';
import { canDisplayPhoto, type Capture } from '@/domain/capture';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { ScanLine } from './ScanLine';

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
  const [isImageMissing, setIsImageMissing] = useState(false);
  // While scanning, the footer's Cancel deletes the capture.
  const header = (
    <StackHeader right={!isScanning && <DeleteButton type="capture" id={capture.id} />} />
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.photo}>
          {canDisplayPhoto(capture) && !isImageMissing ? (
            <StoredImage
              path={capture.imagePath}
              onError={() => setIsImageMissing(true)}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name={isImageMissing ? 'mediaImage' : 'shieldCheck'} size={48} color="neutral" />
          )}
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
    minHeight: 175,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.tones.neutral.tint,
  },
  texts: { gap: spacing.xs, marginTop: 6, paddingHorizontal: spacing.xs },
}));
