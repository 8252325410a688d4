import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BoundingBox } from '@/api/generated';
import { DimmedSurroundings } from '@/components/DimmedSurroundings';
import { FullScreenModal } from '@/components/FullScreenModal';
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
import { removeTilt } from '@/domain/translation/pageTilt';
import { analyzePage } from '@/domain/translation/textBlocks';
import { useIsFileMissing } from '@/state/useIsFileMissing';
import { usePagePhotos } from '@/state/usePages';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

type QuoteProps = { photo: PagePhoto; quote: string };
type HighlightProps = { photo: PagePhoto; boxes: BoundingBox[]; size: Size; view: Size };

function centerRectangle(size: Size, parent: Size): Rectangle {
  return { ...size, x: (parent.width - size.width) / 2, y: (parent.height - size.height) / 2 };
}

/** Outlines `boxes` on an upright page, and then turns the outline to the page's tilt. */
function Highlight({ photo, boxes, size, view }: HighlightProps): ReactNode {
  const styles = useStyles();
  const { tiltDegrees } = analyzePage(photo.textLines, size);
  const { x, y, width, height } = getEnclosingBox(
    boxes.map((box) => removeTilt(projectRegion(box, { x: 0, y: 0, ...size }), tiltDegrees, size)),
  );
  // A square with the view's diagonal as its side dims the whole view at any angle.
  const side = Math.hypot(view.width, view.height);
  const layer = centerRectangle({ width: side, height: side }, view);
  const image = centerRectangle(size, layer);
  const region = {
    x: image.x + x - spacing.xs,
    y: image.y + y - spacing.xs / 2,
    width: width + 2 * spacing.xs,
    height: height + spacing.xs,
  };
  return (
    <View style={[toPositionStyle(layer), { transform: [{ rotate: `${tiltDegrees}deg` }] }]}>
      <DimmedSurroundings size={layer} excludedRegions={[region]} />
      <View style={[styles.highlight, toPositionStyle(region)]} />
    </View>
  );
}

function HighlightedPhoto({ photo, quote, view }: QuoteProps & { view: Size }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = fitSize({ width: photo.imageWidth, height: photo.imageHeight }, view);
  const image = centerRectangle(size, view);
  const boxes = findQuoteBoxes(photo.textLines, quote);
  const region = boxes.length > 0 ? projectRegion(getEnclosingBox(boxes), image) : undefined;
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
      {region && <Highlight photo={photo} boxes={boxes} size={size} view={view} />}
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
    <FullScreenModal onClose={onClose} onLayout={handleLayout} style={styles.screen}>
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
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.photoViewerBackground },
  fill: { flex: 1 },
  highlight: { borderRadius: radii.textBlock, borderWidth: 1.5, borderColor: colors.accentFill },
  closeButton: { position: 'absolute', left: spacing.gutter },
}));
