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
import type { Capture } from '@/domain/capture';
import { findQuoteBoxes } from '@/domain/chatSources';
import {
  fitSize,
  getEnclosingBox,
  projectRegion,
  type Rectangle,
  type Size,
} from '@/domain/imageGeometry';
import { useIsFileMissing } from '@/state/useIsFileMissing';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { DimmedSurroundings } from '../result/linePicker/DimmedSurroundings';

type QuoteProps = { capture: Capture; quote: string };

function findHighlight({ capture, quote }: QuoteProps, image: Rectangle): Rectangle | undefined {
  const boxes = findQuoteBoxes(capture.textLines, quote);
  if (boxes.length === 0) return undefined;
  const region = projectRegion(getEnclosingBox(boxes), image);
  return { ...region, x: region.x - spacing.xs, width: region.width + 2 * spacing.xs };
}

function HighlightedPhoto({ capture, quote, view }: QuoteProps & { view: Size }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = fitSize({ width: capture.imageWidth, height: capture.imageHeight }, view);
  const image = { ...size, x: (view.width - size.width) / 2, y: (view.height - size.height) / 2 };
  const region = findHighlight({ capture, quote }, image);
  return (
    <ZoomView key={`${view.width}x${view.height}`} initialFocus={region && { region, view }}>
      <View style={toPositionStyle(image)}>
        <StoredImage
          path={capture.imagePath}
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

/** The full-screen photo, zoomed to the lines that print `quote` if they can be located. */
export function QuoteViewer({
  capture,
  quote,
  onClose,
}: QuoteProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.md;
  const [view, handleLayout] = useLayoutSize();
  const isMissing = useIsFileMissing(capture.imagePath);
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
        {isMissing && <MissingPhoto color="onCamera" />}
        {!isMissing && view && <HighlightedPhoto capture={capture} quote={quote} view={view} />}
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
