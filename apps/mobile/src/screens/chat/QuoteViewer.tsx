import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { MissingPhoto } from '@/components/MissingPhoto';
import { toPositionStyle } from '@/components/positionStyle';
import { StoredImage } from '@/components/StoredImage';
import { useLayoutSize } from '@/components/useLayoutSize';
import { ZoomView } from '@/components/ZoomView';
import type { PagePhoto } from '@/domain/capture';
import { findQuoteBoxes } from '@/domain/chatSources';
import {
  fitSize,
  getEnclosingBox,
  projectRegion,
  type Rectangle,
  type Size,
} from '@/domain/imageGeometry';
import { useIsFileMissing } from '@/state/useIsFileMissing';
import { usePagePhotos } from '@/state/usePages';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { DimmedSurroundings } from '../result/linePicker/DimmedSurroundings';

type QuoteProps = { photo: PagePhoto; quote: string };

function findHighlight({ photo, quote }: QuoteProps, image: Rectangle): Rectangle | undefined {
  const boxes = findQuoteBoxes(photo.textLines, quote);
  if (boxes.length === 0) return undefined;
  const region = projectRegion(getEnclosingBox(boxes), image);
  return { ...region, x: region.x - spacing.xs, width: region.width + 2 * spacing.xs };
}

function HighlightedPhoto({ photo, quote, view }: QuoteProps & { view: Size }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = fitSize({ width: photo.imageWidth, height: photo.imageHeight }, view);
  const image = { ...size, x: (view.width - size.width) / 2, y: (view.height - size.height) / 2 };
  const region = findHighlight({ photo, quote }, image);
  return (
    <ZoomView key={`${view.width}x${view.height}`} initialFocus={region && { region, view }}>
      <View style={toPositionStyle(image)}>
        <StoredImage
          path={photo.imagePath}
          alt={t('result.photo')}
          allowDownscaling={false}
          style={styles.fill}
        />
      </View>
      {region && (
        <>
          <DimmedSurroundings size={view} excludedRegions={[region]} />
          <View style={[styles.highlight, toPositionStyle(region)]} />
        </>
      )}
    </ZoomView>
  );
}

type QuoteViewerProps = { captureId: string; quote: string; onClose: () => void };

/** The page that prints `quote`, zoomed to its lines, or the first page if none can be located. */
export function QuoteViewer({ captureId, quote, onClose }: QuoteViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.md;
  const [view, handleLayout] = useLayoutSize();
  const photos = usePagePhotos(captureId);
  const photo =
    photos.find(({ textLines }) => findQuoteBoxes(textLines, quote).length > 0) ?? photos[0];
  const isMissing = useIsFileMissing(photo?.imagePath ?? '');
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView onLayout={handleLayout} style={styles.screen}>
        <StatusBar style="light" />
        {photo && isMissing && <MissingPhoto color="onCamera" />}
        {!isMissing && view && photo && (
          <HighlightedPhoto key={photo.id} photo={photo} quote={quote} view={view} />
        )}
        <IconButton
          icon="xmark"
          label={t('common.close')}
          variant="camera"
          onPress={onClose}
          style={[styles.closeButton, { top }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.photoViewerBackground },
  fill: { flex: 1 },
  highlight: { borderRadius: radii.textBlock, borderWidth: 1.5, borderColor: colors.accentFill },
  closeButton: { position: 'absolute', left: spacing.gutter },
}));
