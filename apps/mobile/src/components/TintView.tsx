import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { IsOnTintContext, useColors } from '@/theme/useColors';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

/** Gives its children the colours for a tint that the caller draws, such as a pressable's. */
export function OnTint({ children }: { children: ReactNode }): ReactNode {
  return <IsOnTintContext value>{children}</IsOnTintContext>;
}

/** A view on a tone's tint. Tints are light in both themes, so its children are drawn dark. */
export function TintView({ tone, style, ...viewProps }: ViewProps & { tone: ToneName }): ReactNode {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <OnTint>
      <View style={[{ backgroundColor }, style]} {...viewProps} />
    </OnTint>
  );
}

type TintPressableProps = ScalePressableProps & { tone: ToneName };

/** A `TintView` that is a button. */
export function TintPressable({ tone, style, ...pressableProps }: TintPressableProps): ReactNode {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <OnTint>
      <ScalePressable style={[{ backgroundColor }, style]} {...pressableProps} />
    </OnTint>
  );
}
