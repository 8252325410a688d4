import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { MissingPhoto } from '@/components/MissingPhoto';
import { StoredImage } from '@/components/StoredImage';
import { ZoomView } from '@/components/ZoomView';
import { type StackScreenProps, useStackNavigation } from '@/navigation/routes';
import { useCapture } from '@/state/useCapture';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

function PhotoViewer({ imagePath }: { imagePath?: string | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.md;
  const navigation = useStackNavigation();
  const [isMissing, setIsMissing] = useState(false);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {isMissing && <MissingPhoto color="onCamera" />}
      {imagePath && !isMissing && (
        <ZoomView>
          <StoredImage
            path={imagePath}
            alt={t('result.photo')}
            contentFit="contain"
            allowDownscaling={false}
            onError={() => setIsMissing(true)}
            style={StyleSheet.absoluteFill}
          />
        </ZoomView>
      )}
      <IconButton
        icon="xmark"
        label={t('common.close')}
        variant="camera"
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, { top }]}
      />
    </View>
  );
}

function CapturePhotoViewer({ captureId }: { captureId: string }): ReactNode {
  return <PhotoViewer imagePath={useCapture(captureId, ({ imagePath }) => imagePath)} />;
}

export function PhotoScreen({ route: { params } }: StackScreenProps<'Photo'>): ReactNode {
  return 'captureId' in params ? <CapturePhotoViewer {...params} /> : <PhotoViewer {...params} />;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.photoViewerBackground },
  closeButton: { position: 'absolute', left: spacing.gutter },
}));
