import { type ReactNode, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, type TextInput, type TextInputProps } from 'react-native';

import type { IconName } from '@/theme/icons';
import { iconSizes } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';
import { AppTextInput } from '../AppTextInput';
import { Icon } from '../Icon';
import { InputBox } from '../InputBox';

type FormInputProps = TextInputProps & {
  /** The name of a string value of the enclosing `FormScreen`. */
  name: string;
  label: string;
  variant?: TextVariant;
  error?: string;
  /** Draws the input as a row of a card that starts with this icon. */
  rowIcon?: IconName;
  /** Makes the return key insert a line break instead of closing the keyboard. */
  allowsLineBreaks?: boolean;
};

/** A labelled input that wraps its text and grows with it. */
export function FormInput({
  name,
  label,
  error,
  rowIcon,
  allowsLineBreaks = false,
  ...inputProps
}: FormInputProps): ReactNode {
  const { field } = useController({ name });
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <InputBox
        label={label}
        isFocused={isFocused}
        error={error}
        isInCard={rowIcon !== undefined}
        leading={rowIcon && <Icon name={rowIcon} color="textSecondary" />}
        trailing={rowIcon && <Icon name="editPencil" size={iconSizes.pill} color="textTertiary" />}
      >
        <AppTextInput
          ref={inputRef}
          label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline
          scrollEnabled={false}
          blurOnSubmit={!allowsLineBreaks}
          enterKeyHint={allowsLineBreaks ? 'enter' : 'done'}
          {...inputProps}
        />
      </InputBox>
    </Pressable>
  );
}
