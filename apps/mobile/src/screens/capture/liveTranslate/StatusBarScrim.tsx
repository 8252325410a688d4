import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

const FADE_HEIGHT = 64;

/** Keeps the status bar readable over any camera frame: light icons on a dark gradient. */
export function StatusBarScrim(): ReactNode {
  const { cameraBackground } = useColors();
  const isFocused = useIsFocused();
  const height = useSafeAreaInsets().top + FADE_HEIGHT;
  return (
    <View aria-hidden style={styles.scrim}>
      {isFocused && <StatusBar style="light" />}
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={cameraBackground} stopOpacity={0.7} />
            <Stop offset={1} stopColor={cameraBackground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
