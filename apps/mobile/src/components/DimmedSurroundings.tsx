import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Mask, Rect } from 'react-native-svg';

import type { Rectangle, Size } from '@/domain/imageGeometry';
import { maskColors } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

/** Dims its parent, which has `size`, everywhere but in `excludedRegions`. */
export function DimmedSurroundings({
  size,
  excludedRegions,
}: {
  size: Size;
  excludedRegions: Rectangle[];
}): ReactNode {
  const { width, height } = size;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Mask id="surroundings">
        <Rect width={width} height={height} fill={maskColors.opaque} />
        {excludedRegions.map((region, index) => (
          <Rect
            key={index}
            {...region}
            rx={Math.min(radii.textBlock, region.height / 2)}
            fill={maskColors.transparent}
          />
        ))}
      </Mask>
      <Rect
        width={width}
        height={height}
        fill={useColors().cropDimming}
        mask="url(#surroundings)"
      />
    </Svg>
  );
}
