import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { AppTextInput } from '@/components/AppTextInput';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { InputBox } from '@/components/InputBox';
import type { TextFormat } from '@/domain/fields/descriptors';
import { type FieldPath, isSamePath } from '@/domain/fields/fieldPath';
import { spacing } from '@/theme/metrics';
import { useActivePath, useCardEditor, useCardTone } from '../card/CardContext';
import { FIELD_ICONS } from '../fields/fieldIcons';
import { useFieldDisplay } from '../fields/useFieldDisplay';
import { AlternativeChips } from './AlternativeChips';
import { INPUT_OPTIONS } from './inputOptions';
import { PickFromPhotoButton } from './PickFromPhotoButton';
import { useDraft } from './useDraft';
import { useFieldNavigation } from './useFieldNavigation';

const TYPING_PAUSE_MS = 700;

/** Whether `text` changed within the last TYPING_PAUSE_MS. */
function useIsTyping(text: string): boolean {
  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text !== settledText;
}

export function TextEditor({ path, format }: { path: FieldPath; format: TextFormat }): ReactNode {
  const { t } = useTranslation();
  const tone = useCardTone();
  const inputRef = useRef<TextInput>(null);
  const { setActivePath } = useCardEditor();
  const isActive = useActivePath((activePath) => isSamePath(activePath, path));
  const { nextPath, confirmAndMoveTo } = useFieldNavigation(path);
  const { label, error } = useFieldDisplay(path);
  const [text, changeText] = useDraft(path);
  const isTyping = useIsTyping(text);
  // A body uses the full width, and has too much text to clear with one tap.
  const isBody = format === 'markdown';
  const icon = path.cell?.column === 'extension' ? 'hashtag' : FIELD_ICONS[path.fieldId];

  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive]);

  const clearButton = (
    <IconButton
      icon="xmarkCircle"
      label={t('result.editor.clear')}
      variant="plain"
      onPress={() => changeText('')}
      style={styles.clearButton}
    />
  );
  return (
    <>
      <InputBox
        label={label}
        isFocused={isActive}
        // A half-typed value is not a mistake yet.
        error={isTyping ? undefined : error}
        leading={!isBody && <Icon name={icon} color={tone} />}
        trailing={!isBody && isActive && text !== '' && clearButton}
      >
        <AppTextInput
          {...INPUT_OPTIONS[format]}
          ref={inputRef}
          label={label}
          value={text}
          autoFocus={isActive}
          scrollEnabled={false}
          onChangeText={changeText}
          onFocus={() => setActivePath(path)}
          onSubmitEditing={() => confirmAndMoveTo(nextPath)}
        />
      </InputBox>
      {isActive && <AlternativeChips path={path} onSelect={changeText} />}
      {isActive && <PickFromPhotoButton path={path} onPick={changeText} />}
    </>
  );
}

const styles = StyleSheet.create({
  clearButton: { margin: -spacing.md },
});
