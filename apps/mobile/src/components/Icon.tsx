import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { type IconName, icons } from '@/theme/icons';
import { iconSizes } from '@/theme/metrics';
import { type ForegroundColor, useForegroundColor } from '@/theme/useColors';

type IconProps = {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
  strokeWidth?: number;
  isFilled?: boolean;
};

export function Icon({
  name,
  size = iconSizes.row,
  color = 'textPrimary',
  strokeWidth = 1.8,
  isFilled = false,
}: IconProps): ReactNode {
  const foregroundColor = useForegroundColor(color);
  return (
    <View aria-hidden>
      <SvgXml
        xml={icons[name]}
        width={size}
        height={size}
        color={foregroundColor}
        fill={isFilled ? foregroundColor : 'none'}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
