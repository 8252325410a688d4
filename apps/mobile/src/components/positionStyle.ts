import type { ViewStyle } from 'react-native';

import type { Rectangle } from '@/domain/imageGeometry';

export function toPositionStyle({ x, y, width, height }: Rectangle, sidePadding = 0): ViewStyle {
  return {
    position: 'absolute',
    left: x - sidePadding,
    top: y,
    width: width + 2 * sidePadding,
    height,
  };
}
