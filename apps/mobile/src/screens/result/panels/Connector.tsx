import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing } from '@/theme/metrics';
import { type ForegroundColor, useForegroundColor } from '@/theme/useColors';
import { useCardTone } from '../card/CardContext';

const LINE_PATTERNS = {
  dots: { strokeWidth: 2, strokeDasharray: '0.1 6' },
  dashes: { strokeWidth: 3, strokeDasharray: '5 8' },
};

type DashedLineProps = { pattern: keyof typeof LINE_PATTERNS; color: ForegroundColor };

/** Fills the free width of a row. */
export function DashedLine({ pattern, color }: DashedLineProps): ReactNode {
  const { strokeWidth, strokeDasharray } = LINE_PATTERNS[pattern];
  const stroke = useForegroundColor(color);
  return (
    <View aria-hidden style={[styles.line, { height: strokeWidth }]}>
      <Svg width="100%" height={strokeWidth} style={StyleSheet.absoluteFill}>
        <Line
          x1={strokeWidth}
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={stroke}
          strokeWidth={strokeWidth}
          strokeDasharray={strokeDasharray}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** The dotted line between the two ends of a stay or a journey, with `children` at its centre. */
export function Connector({ children }: { children: ReactNode }): ReactNode {
  const tone = useCardTone();
  return (
    <View style={styles.connector}>
      <DashedLine pattern="dots" color={tone} />
      {children}
      <DashedLine pattern="dots" color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  connector: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  line: { flex: 1 },
});
