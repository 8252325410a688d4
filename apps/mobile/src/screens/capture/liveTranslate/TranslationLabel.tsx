import type { ReactNode } from 'react';
import { type TextStyle, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Label } from '@/domain/liveTranslate/labelLayout';
import { LABEL_PADDING, LINE_HEIGHT_RATIO } from '@/domain/liveTranslate/labelShapes';
import { radii, shadows } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

function getPositionStyle({ bounds: { x, y, width, height }, isVertical }: Label): ViewStyle {
  if (!isVertical) return { left: x, top: y, width, height };
  // A view rotates around its center.
  const offset = (height - width) / 2;
  const transform = [{ rotate: '90deg' }];
  return { left: x - offset, top: y + offset, width: height, height: width, transform };
}

function getFontStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, flexShrink: 0 };
}

export function TranslationLabel({ label }: { label: Label }): ReactNode {
  const styles = useStyles();
  // A label's size follows the print, so it grows with the zoom instead of the system's text size.
  // No `adjustsFontSizeToFit`: with a fixed `lineHeight`, iOS can shrink the text to 4 pt.
  // No `numberOfLines` either, which could cut off a final "prohibited".
  return (
    <View
      accessible
      accessibilityHint={label.source}
      style={[styles.label, getPositionStyle(label)]}
    >
      <AppText
        align={label.isCentered ? 'center' : 'left'}
        allowFontScaling={false}
        variant="chip"
        color="onTranslation"
        style={getFontStyle(label.fontSize)}
      >
        {label.target}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    position: 'absolute',
    justifyContent: 'center',
    paddingHorizontal: LABEL_PADDING.horizontal,
    borderRadius: radii.textBlock,
    backgroundColor: colors.translationBackground,
    boxShadow: shadows.textBlock,
  },
}));
