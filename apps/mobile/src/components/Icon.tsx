import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type JsxAST, parse, SvgAst } from 'react-native-svg';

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

const parsedIcons: Partial<Record<IconName, JsxAST | null>> = {};

function getParsedIcon(name: IconName): JsxAST | null {
  return (parsedIcons[name] ??= parse(icons[name]));
}

export const Icon = memo(function Icon({
  name,
  size = iconSizes.row,
  color = 'textPrimary',
  strokeWidth = 1.8,
  isFilled = false,
}: IconProps): ReactNode {
  const foregroundColor = useForegroundColor(color);
  return (
    <View aria-hidden>
      <SvgAst
        ast={getParsedIcon(name)}
        override={{
          width: size,
          height: size,
          color: foregroundColor,
          fill: isFilled ? foregroundColor : 'none',
          strokeWidth,
        }}
      />
    </View>
  );
});
