import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { searchItems } from '@/domain/searchText';
import { MAX_TAG_LENGTH, resolveTag, type TagPurpose } from '@/domain/tag';
import { useRecentTags } from '@/state/useRecentTags';
import { spacing } from '@/theme/metrics';
import { AppText } from '../AppText';
import { AppTextInput } from '../AppTextInput';
import { Button } from '../Button';
import { GroupHeading } from '../GroupHeading';
import { InputBox } from '../InputBox';
import { Pill } from '../Pill';
import { Sheet } from './Sheet';

const MAX_SUGGESTION_COUNT = 6;

type TagSheetProps = {
  purpose: TagPurpose;
  value: string | null;
  /** Called after `onClose` if the tag has changed, with null if it was removed. */
  onChange: (tag: string | null) => void;
  onClose: () => void;
};

/** Edits a tag, and offers the recent ones. Closing the sheet in any way keeps the typed text. */
export function TagSheet({ purpose, value, onChange, onClose }: TagSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(value ?? '');
  const otherTags = (useRecentTags() ?? []).filter((tag) => tag !== value);
  const query = text === value ? '' : text;
  const suggestions = searchItems(otherTags, query, (tag) => tag).slice(0, MAX_SUGGESTION_COUNT);
  const inputLabel = t(`tags.${purpose}.inputLabel`);

  function selectTag(tag: string | null): void {
    onClose();
    if (tag !== value) onChange(tag);
  }

  function submitText(): void {
    selectTag(text === value ? value : resolveTag(text, otherTags));
  }

  return (
    <Sheet onClose={submitText}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {t(`tags.${purpose}.label`)}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t(`tags.${purpose}.hint`)}
          </AppText>
        </View>
        <InputBox label={inputLabel} isFocused>
          <AppTextInput
            label={inputLabel}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitText}
            maxLength={MAX_TAG_LENGTH}
            multiline
            scrollEnabled={false}
            blurOnSubmit
            enterKeyHint="done"
            autoFocus
          />
        </InputBox>
        {suggestions.length > 0 && (
          <View style={styles.recent}>
            <GroupHeading>{t('tags.recent')}</GroupHeading>
            <View style={styles.suggestions}>
              {suggestions.map((tag) => (
                <Pill
                  key={tag}
                  icon="label"
                  label={tag}
                  onPress={() => selectTag(tag)}
                  style={styles.suggestion}
                />
              ))}
            </View>
          </View>
        )}
        <View style={styles.buttons}>
          {value !== null && (
            <Button
              label={t(`tags.${purpose}.remove`)}
              variant="outline"
              size="medium"
              onPress={() => selectTag(null)}
              style={styles.button}
            />
          )}
          <Button
            label={t('common.done')}
            size="medium"
            onPress={submitText}
            style={styles.button}
          />
        </View>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  texts: { gap: spacing.xs },
  recent: { gap: spacing.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  suggestion: { maxWidth: '100%' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
