import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { type TextVariant, typography } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

type AppTextInputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  variant?: TextVariant;
};

/** A bare input in the app's type. Its container draws the label and the focus state. */
export function AppTextInput({
  label,
  variant = 'bodyStrong',
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={typography[variant].maxScale}
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.accentFill}
      cursorColor={colors.accentText}
      style={[typography[variant].style, styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});
