import { type ReactNode, useEffect, useMemo, useRef } from 'react';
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
import { COLUMN_ICONS, useFieldIcon } from '../fields/fieldIcons';
import { useFieldDisplay } from '../fields/useFieldDisplay';
import { AlternativeChips } from './AlternativeChips';
import { INPUT_OPTIONS } from './inputOptions';
import { PickFromPhotoButton } from './PickFromPhotoButton';
import { useDraft } from './useDraft';
import { useFieldNavigation } from './useFieldNavigation';

type TextEditorProps = { path: FieldPath; format: TextFormat };

type DraftInputProps = TextEditorProps & {
  label: string;
  error: string | undefined;
  icon: ReactNode;
  onSubmit: () => void;
};

/** The only part of a card that a keystroke renders. */
function DraftInput({ path, format, label, error, icon, onSubmit }: DraftInputProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const { setActivePath } = useCardEditor();
  const isActive = useActivePath((activePath) => isSamePath(activePath, path));
  const { text, isTyping, typeText, replaceText } = useDraft(path);
  // A body uses the full width, and has too much text to clear with one tap.
  const isBody = format === 'markdown';

  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive]);

  // These keep their identity, so that a keystroke renders the input alone.
  const clearButton = useMemo(
    () => (
      <IconButton
        icon="xmarkCircle"
        label={t('result.editor.clear')}
        variant="plain"
        onPress={() => replaceText('')}
        style={styles.clearButton}
      />
    ),
    [t, replaceText],
  );
  const suggestions = useMemo(
    () => (
      <>
        <AlternativeChips path={path} onSelect={replaceText} />
        <PickFromPhotoButton path={path} onPick={replaceText} />
      </>
    ),
    [path, replaceText],
  );

  return (
    <>
      <InputBox
        label={label}
        isFocused={isActive}
        // A half-typed value is not a mistake yet.
        error={isTyping ? undefined : error}
        leading={!isBody && icon}
        trailing={!isBody && isActive && text !== '' && clearButton}
      >
        <AppTextInput
          {...INPUT_OPTIONS[format]}
          ref={inputRef}
          label={label}
          value={text}
          autoFocus={isActive}
          scrollEnabled={false}
          onChangeText={typeText}
          onFocus={() => setActivePath(path)}
          onSubmitEditing={onSubmit}
        />
      </InputBox>
      {isActive && suggestions}
    </>
  );
}

export function TextEditor({ path, format }: TextEditorProps): ReactNode {
  const tone = useCardTone();
  const { nextPath, confirmAndMoveTo } = useFieldNavigation(path);
  const { label, error, hint } = useFieldDisplay(path);
  const fieldIcon = useFieldIcon(path.fieldId);
  const iconName = (path.cell && COLUMN_ICONS[path.cell.column]) ?? fieldIcon;
  return (
    <DraftInput
      path={path}
      format={format}
      label={label}
      error={error ?? hint}
      icon={<Icon name={iconName} color={tone} />}
      onSubmit={() => confirmAndMoveTo(nextPath)}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { margin: -spacing.md },
});
