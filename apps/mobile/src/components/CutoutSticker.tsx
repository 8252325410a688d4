import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/theme/useColors';
import { StoredImage } from './StoredImage';

/** A thicker outline needs more copies for its corners to look round. */
const COPIES_PER_OUTLINE_POINT = 3;
const SHADOW_OPACITY = 0.1;

type Layer = { x: number; y: number; tintColor?: string; opacity?: number };

type CutoutStickerProps = {
  path: string;
  outlineWidth: number;
  style: StyleProp<ViewStyle>;
  onError: () => void;
};

/** Draws a cutout over tinted, offset copies of itself, which form its shadow and outline. */
export function CutoutSticker({
  path,
  outlineWidth,
  style,
  onError,
}: CutoutStickerProps): ReactNode {
  const colors = useColors();
  const copyCount = outlineWidth * COPIES_PER_OUTLINE_POINT;
  const layers: Layer[] = [
    { x: 0, y: outlineWidth * 2.4, tintColor: colors.onAccent, opacity: SHADOW_OPACITY },
    ...Array.from({ length: copyCount }, (_, index) => ({
      x: outlineWidth * Math.cos((2 * Math.PI * index) / copyCount),
      y: outlineWidth * Math.sin((2 * Math.PI * index) / copyCount),
      tintColor: colors.cutoutOutline,
    })),
    { x: 0, y: 0 },
  ];
  return (
    <View aria-hidden style={style}>
      {layers.map(({ x, y, tintColor, opacity }, index) => (
        <StoredImage
          key={index}
          path={path}
          contentFit="contain"
          tintColor={tintColor}
          onError={onError}
          style={[
            StyleSheet.absoluteFill,
            { opacity, transform: [{ translateX: x }, { translateY: y }] },
          ]}
        />
      ))}
    </View>
  );
}
