import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DimmedSurroundings } from '@/components/DimmedSurroundings';
import { toPositionStyle } from '@/components/positionStyle';
import { StoredImage } from '@/components/StoredImage';
import { useLayoutSize } from '@/components/useLayoutSize';
import { ZoomView } from '@/components/ZoomView';
import type { PagePhoto } from '@/domain/capture';
import {
  frameRegion,
  getEnclosingBox,
  projectRegion,
  type Rectangle,
  separateLines,
} from '@/domain/imageGeometry';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

/** The fraction of the viewport that the photo's text takes up before the user zooms. */
const TEXT_FRACTION = { width: 0.84, height: 0.88 };
/** The space to the left and right of a line's text, as a fraction of the line's thickness. */
const LINE_SIDE_PADDING = 0.3;
/** In points, between the outlines of two lines that touch. */
const LINE_GAP = 1;
const BADGE_SIZE = 22;

function getOutline({ x, y, width, height }: Rectangle): Rectangle {
  const padding = Math.min(width, height) * LINE_SIDE_PADDING;
  return {
    x: x - padding,
    y,
    width: width + 2 * padding,
    height: Math.max(height - LINE_GAP, LINE_GAP),
  };
}

type LineButtonProps = {
  text: string;
  bounds: Rectangle;
  /** The line's position in the selection, from 1, or 0 if it is not selected. */
  position: number;
  onPress: () => void;
};

function LineButton({ text, bounds, position, onPress }: LineButtonProps): ReactNode {
  const styles = useStyles();
  // On a dense page a full-size badge would cover the neighbouring lines at any zoom.
  const badgeScale = Math.min(1, (1.5 * bounds.height) / BADGE_SIZE);
  return (
    <Pressable
      role="checkbox"
      aria-label={text}
      aria-checked={position > 0}
      onPress={onPress}
      style={[styles.line, toPositionStyle(bounds), position > 0 && styles.selectedLine]}
    >
      {position > 0 && (
        <View style={[styles.badge, { transform: [{ scale: badgeScale }] }]}>
          <AppText variant="tag" color="onCamera" allowFontScaling={false}>
            {position}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

type SelectableLinesProps = {
  photo: PagePhoto;
  /** Indices into `photo.textLines`, in the order in which they were selected. */
  selectedIndices: number[];
  onToggle: (lineIndex: number) => void;
};

/** The photo, framed around its text, with a button on each recognized line. */
export function SelectableLines({
  photo,
  selectedIndices,
  onToggle,
}: SelectableLinesProps): ReactNode {
  const styles = useStyles();
  const [viewport, handleLayout] = useLayoutSize();
  const { imagePath, imageWidth, imageHeight, textLines } = photo;

  function renderPhoto(image: Rectangle): ReactNode {
    const boxes = textLines.map(({ boundingBox }) =>
      projectRegion(boundingBox, { ...image, x: 0, y: 0 }),
    );
    const outlines = separateLines(boxes).map(getOutline);
    return (
      <View style={toPositionStyle(image)}>
        <View style={styles.photo}>
          <StoredImage path={imagePath} allowDownscaling={false} style={styles.fill} />
          <DimmedSurroundings size={image} excludedRegions={outlines} />
        </View>
        {outlines.map((bounds, index) => (
          <LineButton
            key={index}
            text={textLines[index]?.text ?? ''}
            bounds={bounds}
            position={selectedIndices.indexOf(index) + 1}
            onPress={() => onToggle(index)}
          />
        ))}
      </View>
    );
  }

  const textBox = getEnclosingBox(textLines.map(({ boundingBox }) => boundingBox));
  const imageSize = { width: imageWidth, height: imageHeight };
  return (
    <View testID="photoViewport" onLayout={handleLayout} style={styles.viewport}>
      <ZoomView hasButtons>
        {viewport && renderPhoto(frameRegion(imageSize, textBox, viewport, TEXT_FRACTION).image)}
      </ZoomView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden', margin: spacing.sm, borderRadius: radii.card },
  photo: { flex: 1, overflow: 'hidden', borderRadius: radii.tile, pointerEvents: 'none' },
  line: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.textBlock,
    borderWidth: 1,
    borderColor: colors.cutoutOutline,
  },
  selectedLine: {
    zIndex: 1,
    borderWidth: 2,
    borderColor: colors.accentFill,
    backgroundColor: colors.lineSelected,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginRight: -0.75 * BADGE_SIZE,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.accentFill,
    backgroundColor: colors.onAccent,
  },
}));
