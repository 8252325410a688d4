import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { toPositionStyle } from '@/components/positionStyle';
import { ScalePressable } from '@/components/ScalePressable';
import { StoredImage } from '@/components/StoredImage';
import { useLayoutSize } from '@/components/useLayoutSize';
import { type FieldPath, getValueKey } from '@/domain/fields/fieldPath';
import { frameRegion } from '@/domain/imageGeometry';
import { useStackNavigation } from '@/navigation/routes';
import { useIsFileMissing } from '@/state/useIsFileMissing';
import { usePagePhotos } from '@/state/usePages';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useCaptureId, useCard, useCardTone } from '../card/CardContext';

const CROP_HEIGHT = 98;
/** The fraction of the crop that the region may take up. The rest shows its surroundings. */
const REGION_FRACTION = { width: 0.82, height: 0.6 };
const HIGHLIGHT_SIDE_PADDING = 8;
const OUTLINE_WIDTH = 3;

/** The part of the photo that the value at `path` was read from. Pressing it opens the photo. */
export function SourceCrop({ path }: { path: FieldPath }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = useCardTone();
  const navigation = useStackNavigation();
  const captureId = useCaptureId();
  const [viewport, handleLayout] = useLayoutSize();
  const region = useCard(({ fieldRegions }) => fieldRegions[getValueKey(path)]);
  const pageId = region?.pageId ?? captureId;
  const photo = usePagePhotos(captureId).find(({ id }) => id === pageId);
  const isPhotoMissing = useIsFileMissing(photo?.imagePath ?? '');
  if (!region || !photo || isPhotoMissing) return null;

  const imageSize = { width: photo.imageWidth, height: photo.imageHeight };
  const frame = viewport && frameRegion(imageSize, region, viewport, REGION_FRACTION);
  return (
    <ScalePressable onPress={() => navigation.navigate('Photo', { captureId, pageId })}>
      <View style={styles.header}>
        <Icon name="zoomIn" color={tone} />
        <AppText variant="chip" color={tone} style={styles.heading}>
          {t('result.editor.source')}
        </AppText>
        <Icon name="expand" size={iconSizes.small} color={tone} strokeWidth={2.2} />
      </View>
      <View style={styles.border}>
        <View onLayout={handleLayout} style={styles.viewport}>
          {frame && (
            <>
              <View style={toPositionStyle(frame.image)}>
                <StoredImage path={photo.imagePath} style={styles.image} />
              </View>
              <View
                style={[styles.highlight, toPositionStyle(frame.region, HIGHLIGHT_SIDE_PADDING)]}
              />
            </>
          )}
        </View>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
  heading: { flex: 1 },
  border: {
    padding: OUTLINE_WIDTH,
    borderRadius: radii.input,
    backgroundColor: colors.cutoutOutline,
  },
  viewport: {
    height: CROP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.input - 3,
    backgroundColor: colors.surfaceMuted,
  },
  image: { flex: 1 },
  highlight: {
    borderRadius: radii.textBlock,
    borderWidth: 2.5,
    borderColor: colors.accentFill,
    // The spread dims everything around the region.
    boxShadow: `0 0 0 400px ${colors.cropDimming}`,
  },
}));
