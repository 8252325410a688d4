import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { radii } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

type SkeletonProps = { width: DimensionValue; height: number; borderRadius?: number };

export function Skeleton({
  width,
  height,
  borderRadius = radii.textBlock,
}: SkeletonProps): ReactNode {
  const backgroundColor = useColors().surfaceMuted;
  return <View aria-hidden style={{ width, height, borderRadius, backgroundColor }} />;
}
