import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

export function ViewfinderCorners(): ReactNode {
  const { onCamera } = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      {CORNERS.map((position, index) => (
        <View
          key={index}
          style={[styles.corner, position, { transform: [{ rotate: `${index * 90}deg` }] }]}
        >
          <Svg width={40} height={40} fill="none">
            <Path
              d="M2 38V20Q2 2 20 2H38"
              stroke={onCamera}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, margin: spacing.gutter, pointerEvents: 'none' },
  corner: { position: 'absolute' },
});
