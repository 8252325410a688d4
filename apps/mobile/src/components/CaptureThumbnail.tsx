import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Capture } from '@/domain/capture';
import { canDisplayPhoto } from '@/domain/captureState';
import type { ToneName } from '@/theme/colors';
import { getKindAppearance } from '@/theme/kindAppearance';
import { iconSizes } from '@/theme/metrics';
import { CutoutSticker } from './CutoutSticker';
import { Icon } from './Icon';
import { memoByValue } from './memoByValue';
import { StoredImage } from './StoredImage';
import { TintView } from './TintView';

const CORNER_RADIUS_RATIO = 0.29;

type CaptureThumbnailProps = {
  capture: Pick<Capture, 'kind' | 'state' | 'imagePath' | 'cutoutPath'>;
  size: number;
  /** Defaults to `size`, which gives a square. */
  width?: number;
  /** Defaults to the tone of the capture's kind. */
  tone?: ToneName;
};

function ThumbnailContent({ capture }: Pick<CaptureThumbnailProps, 'capture'>): ReactNode {
  // A path instead of a flag, because a list recycles this component for other captures.
  const [missingPath, setMissingPath] = useState<string | null>(null);
  const isBlurred = capture.state.status === 'undecided';
  const hasCard = capture.state.status === 'ready';
  const path = (hasCard && capture.cutoutPath) || capture.imagePath;
  const handleError = (): void => setMissingPath(path);

  if (!canDisplayPhoto(capture.state) && !isBlurred) {
    return <Icon name="shieldCheck" size={iconSizes.large} color="neutral" />;
  }
  if (path === missingPath) {
    const { icon, tone } = getKindAppearance(capture.kind);
    return <Icon name={icon} size={iconSizes.large} color={tone} />;
  }
  // A photo without a cutout is fitted whole too, and gets the same outline.
  return hasCard ? (
    <CutoutSticker path={path} outlineWidth={2} onError={handleError} style={styles.sticker} />
  ) : (
    <StoredImage
      path={path}
      isBlurred={isBlurred}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const CaptureThumbnail = memoByValue(function CaptureThumbnail({
  capture,
  size,
  width = size,
  tone = getKindAppearance(capture.kind).tone,
}: CaptureThumbnailProps): ReactNode {
  const borderRadius = size * CORNER_RADIUS_RATIO;
  return (
    <TintView tone={tone} aria-hidden style={[styles.frame, { width, height: size, borderRadius }]}>
      <ThumbnailContent capture={capture} />
    </TintView>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  sticker: { width: '74%', height: '74%', transform: [{ rotate: '-5deg' }] },
});
